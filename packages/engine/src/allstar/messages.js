import { wireCallsign } from './callsign.js';
import { encodeText } from './utf8.js';

export const MESSAGE_LIMIT = 255;
const EVERYONE = '0';

// Line breaks, tabs and the like. A NUL would cut the message short.
const CONTROL_CHARACTERS = /[^ -~\u00a0-\uffff]+/g;

/** A typed message as it will be sent, `{ value }`, or else `{ error }`. */
export const checkMessage = text => {
  const value = text.replace(CONTROL_CHARACTERS, ' ').trim();
  if (!value) return { error: 'Type a message first' };
  // No character takes more than two code units, so a long paste is not counted.
  const fits =
    value.length <= 2 * MESSAGE_LIMIT && [...value].length <= MESSAGE_LIMIT;
  return fits
    ? { value }
    : { error: `A message can have ${MESSAGE_LIMIT} characters at most` };
};

/**
 * The text that carries a message to every linked station; null if it is unfit.
 * Sent bare, it would be read as a command by its first letter.
 */
export const wrapMessage = (account, body) => {
  const { value } = checkMessage(body);
  if (!value) return null;
  // A node drops a message of one byte.
  const padding = encodeText(value).length === 1 ? ' ' : '';
  return `M ${wireCallsign(account)} ${EVERYONE} ${value}${padding}`;
};
