import { checkGain, checkTimeout } from './fields/amounts.js';
import { checkSpacedDigits, withoutSpaces } from './fields/digits.js';
import { checkHost } from './fields/host.js';
import { checkCallerId, checkDmrId } from './fields/identity.js';
import { checkNodeNumber } from './fields/nodeNumber.js';
import { checkPort, checkRxPort } from './fields/port.js';
import { lengthOf, singleSpaced, tidy } from './text.js';
import { checkMessage } from '../allstar/index.js';

export const LONGEST_ACCOUNT_NAME = 32;
export const LONGEST_LABEL = 20;

// Far more than any field holds, so that no rule need fear a huge paste.
const LONGEST_TEXT = 2000;

// A node compares these letter by letter, so their inner blanks stay too.
const EXACT_FIELDS = ['username', 'password'];

const upTo = (most, what) => value => {
  if (!value) return { error: `Enter the ${what}.` };
  return lengthOf(value) > most
    ? { error: `A ${what} is at most ${most} characters.` }
    : { value };
};

const oneOf = (spellings, error) => text => {
  const found = spellings.find(([, spelling]) => spelling.test(text));
  return found ? { value: found[0] } : { error };
};

const neededForIax2 =
  rule =>
  (text, { protocol }) =>
    !text && protocol === 'usrp' ? { value: '' } : rule(text);

const checkIntentAction = value =>
  /^[!-~]{0,255}$/.test(value)
    ? { value }
    : { error: 'An action has no spaces or accents: com.example.PTT, say.' };

const RULES = {
  name: upTo(LONGEST_ACCOUNT_NAME, 'name'),
  protocol: oneOf(
    [
      ['iax2', /^iax ?2?$/i],
      ['usrp', /^usrp$/i]
    ],
    'Choose IAX2 or USRP.'
  ),
  host: checkHost,
  port: checkPort,
  username: neededForIax2(upTo(80, 'username')),
  password: neededForIax2(upTo(255, 'password')),
  nodeNumber: neededForIax2(checkNodeNumber),
  callerId: checkCallerId,
  codec: oneOf(
    [
      ['ulaw', /^(?:(?:m?u|[µμ])-?law)?$/i],
      ['gsm', /^gsm$/i]
    ],
    'The codec is ulaw or gsm.'
  ),
  usrpRxPort: checkRxPort,
  usrpPeer: oneOf(
    [
      ['bridge', /^bridge$/i],
      ['plain', /^plain$/i]
    ],
    'Choose what is at the far end: a bridge, or plain audio.'
  ),
  dmrId: checkDmrId,
  txGain: checkGain,
  rxGain: checkGain,
  autoReconnect: oneOf(
    [
      [true, /^(?:true|yes|on|1)?$/i],
      [false, /^(?:false|no|off|0)$/i]
    ],
    'Auto-reconnect is true or false.'
  ),
  label: upTo(LONGEST_LABEL, 'label'),
  digits: checkSpacedDigits,
  pttTimeoutSec: checkTimeout,
  intentAction: checkIntentAction,
  body: checkMessage
};

/**
 * The one rule set for whatever an operator types. Gives
 * `{ value, also?, warning? }`, where `also` holds other fields that the text
 * named, or `{ error, suggestion? }`, where `suggestion` is a text to offer in
 * its place. `protocol` and `port` choose what an empty field defaults to.
 */
export const checkField = (field, typed, { protocol, port } = {}) => {
  const text = tidy(String(typed ?? ''));
  if (text.length > LONGEST_TEXT) {
    return { error: 'That is far too long for this field.' };
  }
  const spaced = EXACT_FIELDS.includes(field) ? text : singleSpaced(text);
  return RULES[field](spaced, { protocol, port });
};

/** Keypad digits as they are sent: all of them, or an error. */
export const checkDigits = typed => {
  const { value, error } = checkField('digits', typed);
  return error ? { error } : { value: withoutSpaces(value) };
};
