import { readUsrpCaller } from './callerRecord.js';
import { DIAL_LIMIT, hasTalkgroups, isDialString } from './dialStrings.js';
import { readUsrpText } from './packets.js';
import { parseJson } from '../input/text.js';

// A real status, the longest text, is under a thousand bytes.
const PAYLOAD_LIMIT = 4096;
const NOTICE_LIMIT = 255;

// Values should be strings, but look-alike servers use numbers or omit them.
const isField = value =>
  value === undefined ||
  value === null ||
  Number.isSafeInteger(value) ||
  (typeof value === 'string' && value.length <= DIAL_LIMIT);

/** All the values as text, or none if any is of the wrong kind or size. */
const toFields = (...values) =>
  values.every(isField) ? values.map(value => value?.toString()) : [];

const readStatus = json => {
  const status = parseJson(json);
  const [ambeMode, lastTune, number] = toFields(
    status?.tlv?.ambe_mode,
    status?.last_tune,
    status?.digital?.tg
  );
  if (!ambeMode && !lastTune && !number) return null;
  const mode = ambeMode
    ?.trim()
    .toUpperCase()
    .replace(/^YSF[NW]$/, 'YSF');
  const startsOn = hasTalkgroups(mode) && Number(number) ? number : lastTune;
  return { kind: 'status', mode, talkgroup: lastTune || startsOn };
};

const readTalker = ({ text, dmrId, talkgroup, isPrivate }) => {
  const named = text.startsWith('{') ? parseJson(text) : { call: text };
  const [call, name] = toFields(named?.call, named?.name);
  return {
    kind: 'talker',
    callerId: call?.trim() || dmrId,
    name: name?.trim(),
    dmrId,
    // In a private call that field holds the called ID, which is ours.
    talkgroup: isPrivate ? '' : talkgroup,
    private: isPrivate
  };
};

const readMenuItem = pair => {
  const [dialString, ...rest] = pair.split(',');
  return { dialString, label: rest.join(',').trim() || dialString.trim() };
};

const readMenu = open => pairs => {
  const items = pairs
    .split('|')
    .map(readMenuItem)
    .filter(({ dialString }) => isDialString(dialString));
  return items.length ? { kind: 'menu', items, open } : null;
};

const readNotice = words => {
  const text = words.trim().slice(0, NOTICE_LIMIT);
  return text ? { kind: 'notice', text } : null;
};

const readExit = words => ({
  kind: 'exiting',
  seconds: Number.parseInt(words.split(/\s+/)[2], 10)
});

// The first prefix that fits wins, and its reader gets what follows.
const READERS = [
  ['REG:OK', () => ({ kind: 'accepted' })],
  ['REG:UNREG', () => ({ kind: 'dropped' })],
  ['REG:EXITING', readExit],
  ['INFO:MSG:', readNotice],
  ['INFO:MACRO:', readMenu(true)],
  ['INFO:MENU:', readMenu(false)],
  ['INFO:', readStatus]
];

/** What a text packet means, as `{ kind, ... }`; null if unknown or broken. */
export const readBridgeText = payload => {
  if (payload.length > PAYLOAD_LIMIT) return null;
  const caller = readUsrpCaller(payload);
  if (caller) return readTalker(caller);
  const text = readUsrpText(payload);
  const [prefix, read] = READERS.find(([p]) => text.startsWith(p)) ?? [];
  return read ? read(text.slice(prefix.length)) : null;
};
