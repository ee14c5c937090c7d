import { nextLabel } from './labels.js';
import { isCallsign } from '../fields/identity.js';
import { quotedAtStart, tidy } from '../text.js';

// Words that stand where a login would, and say where to find it.
const NOT_A_LOGIN =
  /^(?:[*•x]{3,}\.?$|<.*>|\[.*\]$|\(.*\)\.?$|(?:your|the|a|an|my|our|same|see|sent|will|to|in|on|as|and|or|not|no|ask|i|i['’]ll|we|below|above|attached|details|settings|info(?:rmation)?|credentials|set-?up|reset|required|needed|unchanged|wrong|incorrect|correct|case[ -]sensitive|(?:lower|upper)[ -]?case|tb[acd]|n\/a|none)(?:[.,:!]?$|[.,:]? ))/i;

const ASIDE = /\s(?:[(;|]|<-|←|[-–—#] |\s)|\t/;
const CLAUSE_END = /^(?:[.,;!)]|\s*$| (?:and|with|\())/;
const END_PUNCTUATION = /[.,;:!?)]$/;

const firstWord = text => /^\S*/.exec(text)[0];

const bareWord = text =>
  tidy(/^[^\s,;|]*/.exec(text)[0]).replace(/[.:!?)>\]*]+$/, '');

const matching = shape => text => shape.exec(text)?.[0];

// In a sentence, a plain word after "login" is more likely the sentence going on.
const isLogin = (text, { anyWord, lastWord }) => {
  const word = bareWord(text);
  if (NOT_A_LOGIN.test(text)) return false;
  return (
    anyWord ||
    /[\d_#$%@]/.test(word) ||
    (lastWord && CLAUSE_END.test(text.slice(word.length)))
  );
};

const readHost = (text, { anyWord }) => {
  const word = bareWord(text).replace(/^[<[]|[<\](].*/g, '');
  if (word.includes('@')) return undefined;
  if (/\.[a-z]{2}|\d\.\d+\.\d/i.test(word)) return word;
  return anyWord &&
    word === text &&
    !/^dynamic$/i.test(word) &&
    !NOT_A_LOGIN.test(word)
    ? word
    : undefined;
};

const beforeNextField = text => {
  for (
    let label = nextLabel(text, 1);
    label;
    label = nextLabel(text, label.end)
  ) {
    const follows = text.slice(label.end);
    if (/\s/.test(text[label.start]) && /^(?: ?[:=#]| \d{4})/.test(follows)) {
      return text.slice(0, label.start);
    }
  }
  return text;
};

// On a line of its own a value may hold spaces. In a sentence it is one word.
const wholeValue = (text, { ownLine }) => {
  const word = firstWord(text);
  return ownLine && !/[.,;]$/.test(word)
    ? tidy(beforeNextField(text).split(ASIDE)[0]).replace(/ [/|-]$/, '')
    : word;
};

const READERS = {
  protocol: matching(/^(?:iax ?2?|usrp)\b/i),
  host: readHost,
  port: matching(/^(?:udp )?\d(?:[\w/-]|[.,]\d)*/i),
  nodeNumber: matching(/^(?:(?:asl|node) )?[#*]?\d(?:\w|[.,]\d)*/i),
  dmrId: matching(/^\d{3} \d{4}\b|^\d+/),
  username: (text, context) => isLogin(text, context) && bareWord(text),
  password: (text, context) =>
    isLogin(text, context) && wholeValue(text, context),
  name: (text, context) => context.anyWord && wholeValue(text, context),
  callerId(text, context) {
    if (NOT_A_LOGIN.test(text)) return undefined;
    if (context.ownLine) return wholeValue(text, context).replace(/[.,;]$/, '');
    return isCallsign(bareWord(text)) && bareWord(text);
  }
};
READERS.usrpRxPort = READERS.port;

const doubtAbout = (password, text) => {
  const mark = END_PUNCTUATION.exec(password)?.[0];
  if (mark) {
    return `The password ends in "${mark}", which was kept. Remove it if it only belongs to the sentence.`;
  }
  if (password.includes(' ')) {
    return 'The password was read with spaces in it. Check where it ends.';
  }
  return /^[\s|]*$/.test(text.slice(password.length))
    ? undefined
    : 'More text follows the password on its line. Check where it ends.';
};

/**
 * The value at the start of the text after a label: `{ value, length, note? }`,
 * or null if that is no value of this field. `context` is what the label's
 * wording allows: `anyWord`, a plain word if it is the `lastWord` of its clause,
 * or several words, as the field has its `ownLine`.
 */
export const readValue = (field, text, context) => {
  const quoted = quotedAtStart(text) ?? /^\*\*([^*].*?)\*\*/.exec(text)?.[1];
  if (quoted !== undefined) {
    return quoted ? { value: quoted, length: quoted.length + 2 } : null;
  }
  const value = READERS[field](text, context);
  if (!value) return null;
  const note = field === 'password' ? doubtAbout(value, text) : undefined;
  return { value, length: value.length, note };
};
