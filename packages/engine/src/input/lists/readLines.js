import { Buffer } from 'buffer';

import { explainUnusable } from './unusable.js';
import { linesOf } from '../text.js';

const MAX_LIST_MB = 20;
export const MAX_LIST_BYTES = MAX_LIST_MB * 1024 * 1024;
export const LIST_TOO_LARGE = `That file is over ${MAX_LIST_MB} MB, far more than any list. Check that it is the right one.`;

// About 2 ms of work on Hermes. A line that does not fit in a slice is no row.
const SLICE_BYTES = 4096;
const MOST_TITLE_LINES = 5;

// What a line's reader makes of it.
export const GOOD = 'good';
export const BAD = 'bad';
export const BLANK = 'blank';
/** Not even meant as a row: a title if it comes first, else a bad line. */
export const WORDS = 'words';

// Comments, and the empty rows that a spreadsheet leaves.
const NOTHING = /^[;#]|^[|,\s]*$/;

/** The verdict on a line that is no row. */
export const notARow = (line, meantAsOne) => {
  if (NOTHING.test(line.trim())) return BLANK;
  return meantAsOne ? BAD : WORDS;
};

const isLineEnd = byte => byte === 10 || byte === 13;

// Ending at a line's end also keeps the bytes of one character together.
const endOfLastLine = (bytes, start) => {
  let end = start + SLICE_BYTES;
  if (end >= bytes.length) return bytes.length;
  while (end > start && !isLineEnd(bytes[end - 1])) end--;
  return end;
};

const createTally = () => {
  const tally = { good: 0, skipped: 0, titles: 0 };
  const count = verdict => {
    if (verdict === GOOD) tally.good++;
    else if (
      verdict === WORDS &&
      !tally.good &&
      tally.titles < MOST_TITLE_LINES
    )
      tally.titles++;
    else if (verdict !== BLANK) tally.skipped++;
  };
  return { tally, count };
};

/**
 * Feeds a UTF-8 file to `reader.read(line)`, and yields the progress, from 0 to
 * 1, after each slice. Returns `{ skipped }` with what `reader.finish(skipped)` gives,
 * or with an `error` if that is nothing.
 */
export function* readLines(bytes, reader) {
  if (bytes.length > MAX_LIST_BYTES) {
    return { skipped: 0, error: LIST_TOO_LARGE };
  }
  const file = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  const { tally, count } = createTally();
  let inLongLine = false;
  for (let start = 0; start < file.length;) {
    const end = endOfLastLine(file, start);
    if (end > start) {
      const lines = linesOf(
        file.toString('utf8', start, end).replace('\ufeff', '')
      );
      for (let at = 0; at < lines.length; at++) {
        count(at === 0 && inLongLine ? BAD : reader.read(lines[at]));
      }
    }
    inLongLine = end === start;
    start = inLongLine ? start + SLICE_BYTES : end;
    yield start / file.length;
  }
  const result = reader.finish(tally.skipped);
  if (result) return { skipped: tally.skipped, ...result };
  return {
    skipped: tally.skipped + tally.titles,
    error: explainUnusable(reader.kind, file.toString('utf8', 0, SLICE_BYTES))
  };
}

/** The same for a text, all at once. */
export const readText = (text, reader) => {
  const steps = readLines(
    Buffer.from(text.slice(0, MAX_LIST_BYTES + 1)),
    reader
  );
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
};
