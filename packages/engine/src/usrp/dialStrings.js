import { LARGEST_ID } from './callerRecord.js';
import { checkPortNumber } from '../input/fields/port.js';
import { singleSpaced, tidy } from '../input/text.js';

export const DIAL_LIMIT = 128;

export const BRIDGE_MODES = [
  { mode: 'DMR', label: 'DMR', unlink: '4000' },
  { mode: 'DSTAR', label: 'D-STAR', unlink: '       U' },
  { mode: 'YSF', label: 'Fusion', unlink: 'disconnect' },
  { mode: 'P25', label: 'P25', unlink: '9999' },
  { mode: 'NXDN', label: 'NXDN', unlink: '9999' }
];

export const unlinkFor = mode =>
  BRIDGE_MODES.find(known => known.mode === mode)?.unlink;

/** Fusion and D-STAR have reflectors: a talkgroup number means nothing there. */
export const hasTalkgroups = mode => mode !== 'YSF' && mode !== 'DSTAR';

/** A leading star runs one of the macros that the bridge's owner has set up. */
export const isBridgeMacro = dialString => dialString.startsWith('*');

export const isDialString = text =>
  text.length <= DIAL_LIMIT && /^ *[!-~][ -~]*$/.test(text);

const TALKGROUP =
  /^(?:tg|talk ?group)?[ :#]*(\d+|\d{1,3}(?:,\d{3})+|\d{3} \d{4}) ?(#?)$/i;
const REFLECTOR =
  /^(REF|XRF|DCS|XLX)[ -]?(\d{1,3}|[A-Z][A-Z\d]{2})[ -]?([A-Z])(?: ?L)?$/;
const REPEATER = /^([A-Z\d]{1,2}\d[A-Z]{1,3})[ -]([A-Z])(?: ?L)?$/;
const DSTAR_COMMAND = /^(?:[EIU]|[A-Z\d]{6}[A-Z]L)$/;
const ROOM = /^([a-z\d-]+(?:\.[a-z\d-]+)*) ?: ?(\d+)$/;

const checkTalkgroup = largestGroup => text => {
  const [, digits, privateMark] = TALKGROUP.exec(text) ?? [];
  if (!digits) {
    return {
      error: 'Enter one talkgroup number, such as 91. Add # for a private call.'
    };
  }
  const number = Number(digits.replace(/\D/g, ''));
  const [what, largest] = privateMark
    ? ['An ID', LARGEST_ID]
    : ['A talkgroup in this mode', largestGroup];
  return number >= 1 && number <= largest
    ? { value: number + privateMark }
    : { error: `${what} is a number from 1 to ${largest}.` };
};

// A D-STAR dial string is exactly eight characters, the last one the command.
const checkReflector = typed => {
  const text = typed.toUpperCase();
  const linkTo = (name, module) => ({ value: `${name.padEnd(6)}${module}L` });
  const [, network, number, module] = REFLECTOR.exec(text) ?? [];
  if (network) return linkTo(network + number.padStart(3, '0'), module);
  const [, repeater, band] = REPEATER.exec(text) ?? [];
  if (repeater) return linkTo(repeater, band);
  return DSTAR_COMMAND.test(text)
    ? { value: text.padStart(8) }
    : { error: 'Enter a reflector and its module letter, such as REF001 C.' };
};

const checkRoom = text => {
  const [, host, digits] = ROOM.exec(text.toLowerCase()) ?? [];
  if (!host) {
    return {
      error: 'Enter the room’s address and port, such as ysf.example.org:42000.'
    };
  }
  const port = checkPortNumber(digits.replace(/^0+/, ''));
  return port.error ? port : { value: `${host}:${port.value}` };
};

const CHECKS = new Map([
  ['DMR', checkTalkgroup(LARGEST_ID)],
  ['DSTAR', checkReflector],
  ['YSF', checkRoom],
  ['P25', checkTalkgroup(0xffff)],
  ['NXDN', checkTalkgroup(0xffff)]
]);

/**
 * Turns what an operator typed into a dial string: `{ value }` or `{ error }`.
 * A macro, and anything in a mode that we do not know, goes as it was typed.
 */
export const checkDialString = (mode, typed) => {
  const text = singleSpaced(tidy(typed));
  if (!text) return { error: 'Enter a talkgroup or reflector.' };
  if (text.length > DIAL_LIMIT) {
    return { error: `A dial string has ${DIAL_LIMIT} characters at most.` };
  }
  const [stray] = /[^ -~]+/.exec(text) ?? [];
  if (stray) return { error: `A bridge cannot dial “${stray}”. Take it out.` };
  const check = CHECKS.get(mode);
  if (!check || isBridgeMacro(text)) return { value: text };
  if (/^(unlink|disconnect)$/i.test(text)) return { value: unlinkFor(mode) };
  return check(text);
};
