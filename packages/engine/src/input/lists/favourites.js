import truncate from 'lodash/truncate.js';

import { sectionIn, valueOf } from '../ini.js';
import { BAD, BLANK, GOOD, notARow, readText } from './readLines.js';
import { LONGEST_LABEL, checkField } from '../checkField.js';

const MOST_FAVOURITES = 10000;
const LONGEST_NAME = 200;
const MOST_NAMED_IN_A_NOTE = 8;

const SETTING = /^\s*(label|cmd)s?\s*\[\s*\d*\]\s*=>?(.*)$/i;
const ILINK = /^rpt\s+cmd\s+\S+\s+ilink\s+(\d+)\s+(\d{1,7})$/i;
const DIGITS = /^rpt\s+fun\s+\S+\s+(.+)$/i;

const ILINK_CODES = {
  1: { command: '*1' },
  2: { command: '*2', links: true, listenOnly: true },
  3: { command: '*3', links: true },
  12: { command: '*2', links: true, listenOnly: true, permanent: true },
  13: { command: '*3', links: true, permanent: true }
};

const NOTES = {
  permanent:
    'Permanent links were imported as ordinary ones, which the node will not restore by itself',
  shortened: `Macro labels were cut to ${LONGEST_LABEL} characters`,
  unbound: 'Macros show on every node, though the file kept these for one',
  unknown: 'Not imported, as no keypad command does the same on every node'
};

// A link to a named node is a favourite; any other digits make a macro.
const readCommand = command => {
  const [, code, nodeNumber] = ILINK.exec(command) ?? [];
  const ilink = ILINK_CODES[code];
  if (ilink?.links && Number(nodeNumber)) return { ...ilink, nodeNumber };
  const typed = ilink
    ? `${ilink.command} ${nodeNumber}`
    : DIGITS.exec(command)?.[1];
  return { digits: checkField('digits', typed).value };
};

const writeNote = ([reason, labels]) => {
  const named = labels
    .slice(0, MOST_NAMED_IN_A_NOTE)
    .map(label => `"${label}"`);
  const more = labels.length - named.length;
  return `${NOTES[reason]}: ${named.join(', ')}${more ? ` and ${more} more` : ''}.`;
};

/** Reads the `label[]` and `cmd[]` pairs of AllScan's or Supermon's favorites.ini. */
export const createFavouritesReader = () => {
  const favourites = new Map();
  const macros = new Map();
  const noted = {};
  let onlyNode;
  let waitingLabel = null;

  const note = (reason, label) => (noted[reason] ??= []).push(label);

  const addFavourite = ({ nodeNumber, listenOnly, permanent }, name) => {
    const label = name || `Node ${nodeNumber}`;
    const favourite = {
      nodeNumber,
      label,
      ...(listenOnly && { listenOnly }),
      ...(onlyNode && { onlyNode })
    };
    favourites.set(JSON.stringify(favourite), favourite);
    if (permanent) note('permanent', label);
  };

  const addMacro = ({ digits }, name) => {
    const label = truncate(name || digits, {
      length: LONGEST_LABEL,
      omission: '…'
    });
    macros.set(`${digits}\n${label}`, { label, digits });
    if (name && label !== name) note('shortened', name);
    if (onlyNode) note('unbound', label);
  };

  const addPair = (name, written) => {
    const command = readCommand(written);
    const add =
      (command.nodeNumber && addFavourite) || (command.digits && addMacro);
    if (add) add(command, name);
    else if (written) note('unknown', name || written);
    return add ? GOOD : BAD;
  };

  // A label that no command followed is a bad line, found out late.
  const awaitCommand = label => {
    const verdict = waitingLabel === null ? BLANK : BAD;
    waitingLabel = label;
    return verdict;
  };

  const isFull = () => favourites.size + macros.size > MOST_FAVOURITES;

  return {
    kind: 'favourites',

    read(line) {
      if (isFull()) return BLANK;
      const section = sectionIn(line);
      if (section !== undefined) {
        onlyNode = /^\d+$/.test(section) ? section : undefined;
        return awaitCommand(null);
      }
      const [, key, written] = SETTING.exec(line) ?? [];
      if (!key) return notARow(line, /^\s*\w.*=/.test(line));
      const value = valueOf(written).trim().slice(0, LONGEST_NAME);
      if (/label/i.test(key)) return awaitCommand(value);
      const name = waitingLabel;
      waitingLabel = null;
      return addPair(name, value);
    },

    finish(skipped) {
      if (isFull()) {
        return {
          error: `That file holds over ${MOST_FAVOURITES} favourites. Import a node directory instead, and search it.`
        };
      }
      return (
        favourites.size + macros.size > 0 && {
          skipped: skipped + (waitingLabel === null ? 0 : 1),
          notes: Object.entries(noted).map(writeNote),
          favourites: [...favourites.values()],
          macros: [...macros.values()]
        }
      );
    }
  };
};

/** Gives `{ favourites, skipped }`, and an `error` if no line could be used. */
export const parseFavourites = text => {
  const {
    favourites = [],
    skipped,
    error
  } = readText(text, createFavouritesReader());
  return {
    favourites: favourites.map(({ nodeNumber, label }) => ({
      nodeNumber,
      label
    })),
    skipped,
    ...(error && { error })
  };
};
