import { FIELD_NAMES } from './finding.js';
import { nextLabel } from './labels.js';
import { isCallsign } from '../fields/identity.js';
import { tidy } from '../text.js';

// Words that stand where a value would, and only speak of it.
const TALK = `a an and as in no not on or the to i i'll it's my our we your ask see
  sent will same above below attached none n/a tba tbc tbd details settings info
  information credentials setup reset required needed unchanged wrong incorrect
  correct case.sensitive lower.?case upper.?case thanks cheers regards 73`;
const PLACEHOLDER = /^(?:[*•x]{3,}|\[.*\]|\(.*\))\.?$|^<.*>/i;
const STARTS_WITH_TALK = new RegExp(
  `^(?:${TALK.replace(/'/g, "['’]").split(/\s+/).join('|')})(?:[.,:!]?$|[.,:]? )`,
  'i'
);

const QUOTED = [
  ['"', '["”]'],
  ['[“„]', '["”“]'],
  ["['‘]", "['’]"],
  ['`', '`'],
  ['«', '»'],
  ['\\*\\*(?!\\*)', '\\*\\*']
].map(
  ([opening, closing]) =>
    new RegExp(`^${opening}(.*?)${closing}(?=[.:!?)*|}]*(?:[\\s,;]|$))`)
);

const ASIDE = /\s(?:[(;|]|<-|←|[-–—#] |\s)|\t/;
const CLAUSE_END = /^(?:[.,;!)]|\s*$| (?:and|with|\())/;
const END_PUNCTUATION = /[.,;:!?)]$/;
const ALTERNATIVE = /^(?:,| or| and| &| ?\/) ?#?\d{4}|^ or /;

/** What stands between the quotes that open a text, or undefined. */
export const quotedAtStart = text =>
  QUOTED.find(shape => shape.test(text))?.exec(text)[1];

const isTalk = text => STARTS_WITH_TALK.test(text) || PLACEHOLDER.test(text);

const bareWord = text =>
  tidy(/^[^\s,;|]*/.exec(text)[0]).replace(/[.:!?)>\]*]+$/, '');

// In a sentence, a plain word after "login" is more likely the sentence going on.
const isLogin = (text, takes) => {
  if (isTalk(text)) return false;
  const word = bareWord(text);
  const rest = text.slice(word.length);
  if (takes === 'word' || takes === 'line' || /[\d_#$%@]/.test(word))
    return true;
  const label = nextLabel(rest);
  const endsAtNextField =
    label?.start === 0 && /^(?: ?[:=-]| \S*\d)/.test(rest.slice(label.end));
  return endsAtNextField || (takes === 'lastWord' && CLAUSE_END.test(rest));
};

const opensField = (text, { start, end }) =>
  /\s/.test(text[start]) && /^(?: ?[:=#]| - | \d{4})/.test(text.slice(end));

const beforeNextField = text => {
  let label = nextLabel(text, 1);
  while (label && !opensField(text, label)) label = nextLabel(text, label.end);
  return label ? text.slice(0, label.start) : text;
};

// A label that opens no field is a word itself, so the first label settles it.
const hasWordsBeforeNextField = text => {
  const label = nextLabel(text);
  const end = label && opensField(text, label) ? label.start : text.length;
  return /\w/.test(text.slice(0, end));
};

// On a line of its own a value may hold spaces. In a sentence it is one word.
const wholeValue = (text, takes) => {
  const [word] = /^\S*/.exec(text);
  return takes === 'line' && !/[.,;]$/.test(word)
    ? tidy(beforeNextField(text).split(ASIDE)[0]).replace(/ [/|-]$/, '')
    : word;
};

const readHost = (text, takes) => {
  const word = bareWord(text).replace(/^[<[]|[<\](].*/g, '');
  if (word.includes('@') || /^dynamic$/i.test(word)) return null;
  const hasDots = /\.[a-z]{2}|\d\.\d+\.\d/i.test(word);
  return (
    (hasDots || (takes === 'line' && word === text && !isTalk(word))) && word
  );
};

const readCallerId = (text, takes) =>
  takes === 'line' && !isTalk(text)
    ? wholeValue(text, takes).replace(/[.,;]$/, '')
    : isCallsign(bareWord(text)) && bareWord(text);

// All of `45 69` or `45.69` is taken, for the field's rule to refuse.
const readNumber = text =>
  /^(?:(?:udp|asl|node) )?[#*]?(?:\d{1,3} (?=\d))?\d(?:\w|[.,-]\d|\/(?:udp|tcp))*/i.exec(
    text
  )?.[0];

const READERS = {
  protocol: text => /^(?:iax ?2?|usrp)\b/i.exec(text)?.[0],
  name: (text, takes) => takes && !isTalk(text) && wholeValue(text, takes),
  host: readHost,
  port: readNumber,
  username: (text, takes) => isLogin(text, takes) && bareWord(text),
  password: (text, takes) => isLogin(text, takes) && wholeValue(text, takes),
  nodeNumber: readNumber,
  callerId: readCallerId,
  usrpRxPort: readNumber,
  dmrId: readNumber
};

const doubtAbout = (field, value, rest) => {
  const name = FIELD_NAMES[field];
  if (ALTERNATIVE.test(rest)) {
    return `The text gives more than one ${name} in a row, and the first was taken.`;
  }
  if (field !== 'password' && field !== 'username') return undefined;
  const mark = END_PUNCTUATION.exec(value)?.[0];
  if (mark) {
    return `The ${name} ends in "${mark}", which was kept. Remove it if it only belongs to the sentence.`;
  }
  if (value.includes(' ')) {
    return `The ${name} was read with spaces in it. Check where it ends.`;
  }
  return !CLAUSE_END.test(rest) && hasWordsBeforeNextField(rest)
    ? `More text follows the ${name} on its line. Check where it ends.`
    : undefined;
};

/**
 * The value at the start of the text after a label: `{ value, length, note? }`,
 * or null if that is no value of this field. `takes` comes from the joint.
 */
export const readValue = (field, text, takes) => {
  const quoted = quotedAtStart(text);
  if (quoted !== undefined) {
    return quoted ? { value: quoted, length: quoted.length + 2 } : null;
  }
  const value = READERS[field](text, takes);
  if (!value) return null;
  const note = doubtAbout(field, value, text.slice(value.length));
  return { value, length: value.length, note };
};
