import { lengthOf } from '../text.js';

const LONGEST_CALLER_ID = 40;
const DMR_ID_DIGITS = 7;

const CALLSIGN =
  /^(?:[A-Z\d]{1,4}\/)?\d?[A-Z]{1,2}\d{1,4}[A-Z]{1,4}(?:[/-][A-Z\d]+)*,?$/;

const NAMELESS = {
  iax2: 'Add your callsign. Some nodes hang up on a nameless caller, so your username will be shown instead.',
  usrp: 'Add your callsign. Some bridges will not let you transmit without one.'
};

// Operators write a zero with a slash, to tell it from the letter O.
const asCallsign = word => word.toUpperCase().replace(/[Ø∅]/g, '0');

export const isCallsign = word => CALLSIGN.test(asCallsign(word));

// A word with a real digit goes first, or Bjørn would become BJ0RN.
const callsignAmong = words =>
  words.find(word => CALLSIGN.test(word.toUpperCase())) ??
  words.find(isCallsign);

// Asterisk writes `"name" <number>`. The number we send is always 0.
const nameIn = text =>
  text
    .replace(/ ?<[\d ()+-]*>$/, '')
    .replace(/^["“](.*)["”]$/, '$1')
    .trim();

/** The callsign is put in capitals; any other words stay as typed. */
export const checkCallerId = (text, { protocol }) => {
  const name = nameIn(text);
  if (!name) return { value: '', warning: NAMELESS[protocol] ?? NAMELESS.iax2 };
  if (lengthOf(name) > LONGEST_CALLER_ID) {
    return { error: `A caller ID is at most ${LONGEST_CALLER_ID} characters.` };
  }
  const words = name.split(' ');
  const callsign = callsignAmong(words);
  if (!callsign) {
    return { value: name, warning: 'That does not look like a callsign.' };
  }
  words[words.indexOf(callsign)] = asCallsign(callsign);
  return { value: words.join(' ') };
};

export const checkDmrId = text => {
  const value = text.replace(/ /g, '');
  if (!value) return { value };
  const rule = `A DMR ID is ${DMR_ID_DIGITS} digits`;
  if (!/^[1-9]\d{0,8}$/.test(value)) return { error: `${rule}.` };
  if (value.length > DMR_ID_DIGITS) {
    return {
      error: `${rule}. Leave off the hotspot suffix.`,
      suggestion: value.slice(0, DMR_ID_DIGITS)
    };
  }
  return value.length < DMR_ID_DIGITS
    ? { value, warning: `${rule} as a rule. Check this one.` }
    : { value };
};
