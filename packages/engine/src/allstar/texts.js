import { decodeText } from './utf8.js';

export const AUDIO_KEYS_TEXT = '!NEWKEY1!';
export const DISCONNECT_TEXT = '!!DISCONNECT!!';

/** The only request for a node's links. The node speaks the reply on the air. */
export const STATUS_DIGITS = '*70';

// Asterisk itself reads no longer datagram.
const TEXT_LIMIT = 4096;

// A list can run to kilobytes, and its first entries show what it is.
const LIST_HEAD = 160;

// No entries, or at least one that is a mode letter and a name. Only the name
// of a phone-mode caller, which ends in -P, is likely to have a space.
const LIST = /^L[ ,]*$|^L (?:.*?,)??[TRCL](?:[^\s,]*|[^,]*-P)(?:,|\s*$)/;

const MODES = { T: 'transceive', R: 'monitor', L: 'monitor', C: 'connecting' };

// Control texts that mean nothing to a client.
const IGNORED = [
  /^$/,
  /^!NEWKEY1?!$/,
  /^!IAXKEY!( \d+)*$/,
  /^K\? \S+ \S+ \d+ \d+$/, // Somebody else's key query
  /^D \S+ \S+ \d+ \S$/, // Relayed digit
  /^I \d+ \S+$/, // Radio ID
  /^C \d+ \S+ \S+$/, // Tone group
  /^G \d+( [-+]?[\d.]+[A-Z]?){2}( \S+)?$/, // Position
  /^R -?\d+$/, // Signal level
  /^V \d+ \S+$/, // Voter
  /^J Remote Frequency\s[^]*$/ // Remote base
];

const READERS = [
  [/^!!DISCONNECT!!$/, () => ({ kind: 'dismissal' })],
  [/^M (\S+) \S+\s+([^]+)$/, (from, body) => ({ kind: 'message', from, body })],
  [
    /^T (\S*\d\S*) ([A-Z][A-Z\d_]+)(?:,(.*))?$/,
    (from, word, rest = '') => ({
      kind: 'telemetry',
      from,
      word,
      fields: rest.split(',')
    })
  ],
  [
    /^K (\S+) (\S+) (\d+) -?\d+$/,
    (asker, nodeNumber, keyed) => ({
      kind: 'keyReply',
      asker,
      nodeNumber,
      keyed: keyed !== '0'
    })
  ],
  ...IGNORED.map(shape => [shape, () => ({ kind: 'ignored' })])
];

const textOf = (bytes, limit) =>
  decodeText(bytes.subarray(0, limit)).split('\0', 1)[0].trim();

/** Other entries in a node's list are people, connected as we are. */
export const isNodeNumber = name => /^\d+$/.test(name);

export const keyQuery = callsign => `K? * ${callsign} 0 0`;

/** Entries such as `T1998`, as `[name, mode]`. Blank ones are left out. */
export const readEntries = entries =>
  entries
    .map(entry => [entry.slice(1).trim(), MODES[entry[0]]])
    .filter(([name, mode]) => name && mode);

/**
 * What the bytes of a text from a node mean, by `kind`:
 *
 *     list       { entries() }, read only if asked for
 *     telemetry  { from, word, fields }
 *     keyReply   { asker, nodeNumber, keyed }
 *     message    { from, body }
 *     plain      { body }: it has the shape of none of the others
 *     dismissal, ignored
 */
export const readNodeText = bytes => {
  if (LIST.test(textOf(bytes, LIST_HEAD))) {
    const entries = () => readEntries(textOf(bytes).slice(2).split(','));
    return { kind: 'list', entries };
  }
  const text = textOf(bytes, TEXT_LIMIT);
  for (const [shape, read] of READERS) {
    const match = shape.exec(text);
    if (match) return read(...match.slice(1));
  }
  return { kind: 'plain', body: text };
};
