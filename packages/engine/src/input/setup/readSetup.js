import { Buffer } from 'buffer';
import uniq from 'lodash/uniq.js';
import uniqBy from 'lodash/uniqBy.js';

import { readAnalogBridge, readPyUc } from './bridgeFiles.js';
import { checkFinding, completeCandidate } from './candidate.js';
import { readIaxConf, withoutClientHost } from './iaxConf.js';
import { cleanLines, isSetting, splitSections } from './lines.js';
import { takeOneLiners } from './oneLiners.js';
import { readProse } from './prose.js';

const MAX_PASTE_KB = 256;
const MOST_CANDIDATES = 200;
const MOST_NOTES = 10;

const TOO_LARGE = `That is over ${MAX_PASTE_KB} kB of text. Copy only the part with your settings.`;
const EMPTY =
  'There is nothing to read. Copy your settings first, then paste them.';
const NOT_FOUND =
  'No settings were found. Paste lines such as "Server: node.example.org", an iax: link, or part of iax.conf, Analog_Bridge.ini or pyUC.ini.';

const isTooLarge = text =>
  text.length > MAX_PASTE_KB * 1024 ||
  Buffer.byteLength(text) > MAX_PASTE_KB * 1024;

const refuse = (error, notes = []) => ({ candidates: [], notes, error });

const protocolNamedIn = text => {
  const iax2 = /\biax/i.test(text);
  if (iax2 === /\busrp/i.test(text)) return undefined;
  return iax2 ? 'iax2' : 'usrp';
};

// A known file's settings are kept from the label reader, which would take a
// stanza's `host` or a bridge's `address` for ours.
const findAll = text => {
  const { found, rest } = takeOneLiners(cleanLines(text));
  const { sections, prose } = splitSections(rest);
  const bridges = [...readAnalogBridge(sections), ...readPyUc(sections)];
  const exact = [...readIaxConf(sections), ...bridges, ...found];
  const around = bridges.length
    ? prose.filter(line => !isSetting(line))
    : prose;
  const labelled = readProse(withoutClientHost(exact.length ? around : rest));
  return { exact, labelled };
};

const agree = (one, other) =>
  Object.keys(one).every(
    field => !(field in other) || one[field] === other[field]
  );

// An e-mail often quotes a stanza, and gives the server in its own words.
const combine = (exact, labelled) => {
  if (labelled.length !== 1) return [...exact, ...labelled];
  const [extra] = labelled;
  const hasLogin = extra.account.username || extra.account.password;
  const suits = ({ account }) =>
    agree(account, extra.account) && !(hasLogin && account.protocol === 'usrp');
  const fill = ({ account, notes }) => ({
    account: { ...extra.account, ...account },
    notes: uniq([
      ...notes,
      ...extra.notes,
      'These settings come from two parts of the text. Check that they belong together.'
    ])
  });
  return exact.some(suits)
    ? exact.map(each => (suits(each) ? fill(each) : each))
    : [...exact, extra];
};

// A port or a callsign alone turns up in any message between operators.
const isWorthOffering = ({ account }) =>
  ['host', 'username', 'password', 'nodeNumber', 'usrpRxPort', 'usrpPeer'].some(
    field => account[field]
  );

const toCandidates = findings =>
  uniqBy(findings.map(checkFinding), ({ account }) => JSON.stringify(account));

const withFields = findings =>
  uniqBy(
    findings.filter(({ fields }) => fields),
    ({ fields }) => JSON.stringify(fields)
  );

/**
 * Reads whatever set-up text an operator has to hand. Gives `candidates`, each a
 * partial `account` with `notes` on how it was read, and `notes` on the rest of
 * the text. With no candidate there is an `error` too.
 */
export const readSetup = text => {
  if (isTooLarge(text)) return refuse(TOO_LARGE);
  if (!text.trim()) return refuse(EMPTY);

  const { exact, labelled } = findAll(text);
  const groups = [exact, labelled].map(withFields);
  if (groups.flat().length > MOST_CANDIDATES) {
    return refuse(
      `That holds over ${MOST_CANDIDATES} accounts. Copy only the part with yours.`
    );
  }
  const named = protocolNamedIn(text);
  const read = combine(...groups.map(toCandidates)).map(each =>
    completeCandidate(each, named)
  );
  const candidates = read.filter(isWorthOffering);
  const notes = uniq(
    [...exact, ...labelled]
      .filter(({ fields }) => !fields)
      .concat(read.filter(each => !isWorthOffering(each)))
      .flatMap(each => each.notes)
  ).slice(0, MOST_NOTES);
  return candidates.length ? { candidates, notes } : refuse(NOT_FOUND, notes);
};

/** The partial Accounts in a set-up text. */
export const parseSetup = text =>
  readSetup(text).candidates.map(({ account }) => account);
