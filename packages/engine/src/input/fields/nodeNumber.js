const LABEL = '(?:node ?)?(?:(?:number|no\\.?) ?)?(?:[#:] ?){0,2}';
const ALLSTAR = new RegExp(
  `^(?:(?:asl(?:3 )?|all ?star ?(?:link)?) ?)?${LABEL}(\\d+)$`,
  'i'
);
const ECHOLINK = new RegExp(`^(?:echo ?link|el) ?${LABEL}(\\d{1,6})$`, 'i');
const LINK_COMMAND = /^\* ?(?:[1-4]|7[1-3]|81[1-3]) ?(\d{1,7})$/;
const USUAL = /^(?:\d{4,6}|3\d{6})$/;

const refuse = text => {
  const suggestion = LINK_COMMAND.exec(text)?.[1];
  return suggestion
    ? {
        error: `That is a link command. The node number in it is ${suggestion}.`,
        suggestion
      }
    : { error: 'A node number is 1–7 digits, such as 1999, with no letters.' };
};

export const checkNodeNumber = text => {
  const echoLink = ECHOLINK.exec(text)?.[1];
  if (echoLink) {
    return {
      value: `3${echoLink.padStart(6, '0')}`,
      warning:
        'This is an EchoLink station. A node can link to it, but you cannot log in to it.'
    };
  }
  const value = ALLSTAR.exec(text)?.[1];
  if (!value) return refuse(text);
  if (value.length > 7) return { error: 'A node number is 1–7 digits.' };
  return USUAL.test(value)
    ? { value }
    : { value, warning: 'Check this number: public nodes have 4 to 6 digits.' };
};
