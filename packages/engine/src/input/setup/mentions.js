import { fieldLabelled, nextLabel } from './labels.js';
import { createTableReader } from './tables.js';
import { readValue } from './values.js';

// How far either side of a label is looked at, so a huge line costs no more.
const BEFORE = 80;
const AFTER = 400;

const MAIL_HEADER = /^(?:from|to|cc|bcc|reply-to|date|sent|received):/i;
const LINE_OPENING = /^[\W\d]*(?:(?:your|the|our|my|node)\W*)?$/i;

// "Allmon password" and "SSH port" belong to something else.
const ANOTHER_SERVICE =
  /(?:^\W*|[^:=\s]\s+\(?)(?:e-?mail|mailing|postal|street|mac|web(?: ?site| ?page)?|portal|ssh|https?|tcp|wi-?fi|admin|root|ami|manager|allmon\d?|supermon|allscan|dashboard|zoom|meeting|echolink|irlp|registration)\b(?: (?:page|account|user))?\)?$/i;

const QUALIFIER =
  /^["*]*(?: ?\([^()]{1,40}\)(?=\**\s*(?:[:=|–—-]|is ))| (?:for|of|to|on) [a-z' ]{1,30}?(?=:| is\b))?\**/i;
const AS_IN_A_FORM =
  /^(?: ?#)?(?:\s*(?:=>|->|→|\.{2,}:?|[:=|：])(?:\*{1,2}(?=\s|$))?|\s*[-–—]+(?=\s)|\s*\t|\s\s)\s*|^ ?# ?/;
const AS_IN_A_SENTENCE =
  /^ (?:is|are|will be|should be|set to|to|of|at|as)(?: (?:now|still|at|on))?(:?)(?:\s+|$)/i;

const AS_IN_A_CSV_FILE = /^[,;](?=\S+$)/;
const ONE_WORD = /^ \S+$/;
const IN_A_WEB_ADDRESS = /:\/\/\S*$/;

// What joins a label to its value tells how far the label can be trusted.
const readJoint = (text, opensLine) => {
  const form =
    AS_IN_A_FORM.exec(text) ?? (opensLine && AS_IN_A_CSV_FILE.exec(text));
  const sentence = AS_IN_A_SENTENCE.exec(text);
  if (sentence) {
    const sure = /is|be|as|:/i.test(sentence[0]);
    return {
      length: sentence[0].length,
      sure,
      anyWord: Boolean(sentence[1]),
      lastWord: sure
    };
  }
  if (form)
    return {
      length: form[0].length,
      sure: true,
      anyWord: true,
      ownLine: opensLine
    };
  if (!text) return { length: 0, sure: opensLine, anyWord: opensLine };
  return {
    length: text[0] === ' ' ? 1 : 0,
    lastWord: opensLine && ONE_WORD.test(text)
  };
};

const startsWithLabel = line => {
  const label = nextLabel(line.slice(0, BEFORE));
  return (
    fieldLabelled(line) ||
    /^[a-z ]+:(?: |$)/i.test(line) ||
    (label &&
      LINE_OPENING.test(line.slice(0, label.start)) &&
      /^[*\s:=]/.test(line.slice(label.end)))
  );
};

const readMention = (line, { field, start, end }, lineBelow) => {
  const before = line.slice(Math.max(0, start - BEFORE), start);
  const after = line.slice(end, end + AFTER);
  const [qualifier] = QUALIFIER.exec(after);
  const joint = readJoint(
    after.slice(qualifier.length),
    LINE_OPENING.test(before)
  );
  const valueAt = qualifier.length + joint.length;
  const isBelow = valueAt === after.length;
  if (IN_A_WEB_ADDRESS.test(before)) return null;
  if (isBelow && startsWithLabel(lineBelow)) return null;

  const read = isBelow
    ? readValue(field, lineBelow.slice(0, AFTER), {
        lastWord: joint.lastWord && !lineBelow.endsWith(','),
        anyWord: joint.anyWord && !/\s|,$/.test(lineBelow)
      })
    : readValue(field, after.slice(valueAt), joint);
  return (
    read && {
      ...read,
      field,
      isBelow,
      sure: joint.sure,
      foreign: ANOTHER_SERVICE.test(before) || ANOTHER_SERVICE.test(qualifier),
      end: end + valueAt + read.length
    }
  );
};

const mentionsIn = (line, lineBelow) => {
  const mentions = [];
  for (let label = nextLabel(line); label;) {
    const mention = readMention(line, label, lineBelow);
    if (mention) mentions.push(mention);
    label = nextLabel(line, (mention ?? label).end);
  }
  return mentions;
};

const numberParagraphs = lines => {
  let paragraph = 0;
  return lines.map(text => ({
    text,
    paragraph: text ? paragraph : ++paragraph
  }));
};

/**
 * Each labelled value in some prose, in order: `{ field, value, sure, foreign,
 * note, paragraph }`. It is not `sure` if only named in passing, as in "linked to node
 * 2999", and `foreign` if the label says that it is another service's.
 */
export const findMentions = prose => {
  const lines = numberParagraphs(prose).filter(
    ({ text }) => text && !MAIL_HEADER.test(text)
  );
  const readTableRow = createTableReader();
  let taken = 0;
  return lines.flatMap(({ text, paragraph }, at) => {
    const line = text.slice(taken);
    const mentions =
      readTableRow(line) ?? mentionsIn(line, lines[at + 1]?.text ?? '');
    taken = mentions.find(({ isBelow }) => isBelow)?.length ?? 0;
    return mentions.map(mention => ({ ...mention, paragraph }));
  });
};
