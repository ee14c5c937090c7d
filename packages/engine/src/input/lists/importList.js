import { createDirectoryReader } from './directory.js';
import { createFavouritesReader } from './favourites.js';
import { writeListFile } from './listFile.js';
import { readLines } from './readLines.js';
import { createTalkgroupReader } from './talkgroups.js';

const READERS = {
  directory: createDirectoryReader,
  favourites: createFavouritesReader,
  talkgroups: createTalkgroupReader
};

// Of the time that an import takes; the rest goes on writing.
const READING_SHARE = 0.75;

function* rescaled(steps, toProgress) {
  let step = steps.next();
  for (; !step.done; step = steps.next()) yield toProgress(step.value);
  return step.value;
}

/**
 * Imports a file in slices of about 2 ms, yielding the progress from 0 to 1 after
 * each. `fileName` and the bridge's `mode` tell what a bare talkgroup list is for.
 * Returns `{ error }`, or `{ skipped, notes }` with, for the kind
 *
 *     favourites   favourites: [{ nodeNumber, label, listenOnly?, onlyNode? }]
 *                  and macros: [{ label, digits }]
 *     directory    lists: [{ name: 'nodes', count, text }], for `openList`
 *     talkgroups   the same, each list named after its mode, or MACROS
 */
export function* importList(kind, bytes, options = {}) {
  const reading = readLines(bytes, READERS[kind](options));
  const read = yield* rescaled(reading, part => part * READING_SHARE);
  if (read.error) return { error: read.error };
  if (!read.lists) {
    yield 1;
    return read;
  }
  const lists = [];
  for (const { name, rows, toEntry } of read.lists) {
    const text = yield* rescaled(writeListFile(rows, toEntry), done => {
      const part = (lists.length + done / rows.length) / read.lists.length;
      return READING_SHARE + part * (1 - READING_SHARE);
    });
    lists.push({ name, count: rows.length, text });
  }
  return { ...read, lists };
}
