import { isNodeNumber } from './texts.js';

// With a longer name, a radio-mode caller is unlisted and gets no node lists.
const NAME_LIMIT = 8;

const CALLSIGN = /^\d?[A-Z]{1,2}\d+[A-Z]+$/;
const LETTER = /[a-z]/i;

// In VP2E/N0CALL both parts have the shape, and the longer is the operator's.
const callsignIn = word =>
  word
    .toUpperCase()
    .split(/[^A-Z0-9]+/)
    .filter(part => CALLSIGN.test(part))
    .sort((a, b) => b.length - a.length)[0];

// Spaces and commas would split the name in the node's own texts.
const plain = text => text.replace(/[^\w./-]/g, '').slice(0, NAME_LIMIT);

// A name of digits alone would make us pose as the node of that number.
const standIn = name => (isNodeNumber(name) ? plain(`U${name}`) : name);

/** The name that other stations see: from the caller ID, else the username. */
export const wireCallsign = ({ callerId, username }) => {
  const words = (callerId ?? '').replace(/Ø/g, '0').split(/\s+/);
  const names = [...words.map(callsignIn).filter(Boolean), ...words].map(plain);
  return (
    names.find(name => LETTER.test(name)) ?? standIn(plain(username ?? ''))
  );
};
