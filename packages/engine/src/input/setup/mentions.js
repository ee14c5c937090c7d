import { readJoint } from './joints.js';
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
  /(?:^\W*|[^:=\s]\s+\(?)(?:e-?mail|mailing|postal|street|mac|web(?: ?site| ?page)?|portal|ssh|https?|tcp|wi-?fi|root|ami|manager|allmon\d?|supermon|allscan|dashboard|zoom|meeting|echolink|irlp|registration)\b(?: (?:page|account|user|admin))?\)?$|^\W*admin$/i;

const IN_A_WEB_ADDRESS = /:\/\/\S*$/;

const startsWithLabel = line => {
  if (fieldLabelled(line) || /^[a-z ]+:(?: |$)/i.test(line)) return true;
  const label = nextLabel(line.slice(0, BEFORE));
  return (
    label &&
    LINE_OPENING.test(line.slice(0, label.start)) &&
    /^[*\s:=]/.test(line.slice(label.end))
  );
};

// A label that ends its line may have its value on the next, or may have none.
const readBelow = (field, line, takes) => {
  if (startsWithLabel(line)) return null;
  const isDoubtful =
    line.endsWith(',') || (takes !== 'lastWord' && /\s/.test(line));
  return readValue(field, line.slice(0, AFTER), isDoubtful ? undefined : takes);
};

const readMention = (line, { field, start, end }, lineBelow) => {
  const before = line.slice(Math.max(0, start - BEFORE), start);
  const after = line.slice(end, end + AFTER);
  if (IN_A_WEB_ADDRESS.test(before)) return null;

  const { length, qualifier, sure, takes } = readJoint(
    after,
    LINE_OPENING.test(before)
  );
  const isBelow = length === after.length;
  const read = isBelow
    ? readBelow(field, lineBelow, takes)
    : readValue(field, after.slice(length), takes);
  if (!read) return null;
  return Object.assign(read, {
    field,
    isBelow,
    sure,
    foreign: ANOTHER_SERVICE.test(before) || ANOTHER_SERVICE.test(qualifier),
    end: end + length + read.length
  });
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
 * Each labelled value in some prose, in order, as `{ field, value, sure, foreign,
 * note, paragraph }`. It is not `sure` if only named in passing ("we link to node
 * 2999"), and `foreign` if the label says that it is another service's.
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
    return mentions.map(mention => Object.assign(mention, { paragraph }));
  });
};
