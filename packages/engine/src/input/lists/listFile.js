/**
 * A list as the app stores it. It is searched as it stands, with the built-in
 * `indexOf`, so opening one builds nothing.
 *
 *     header   One line of JSON: { version, count, length, pages }
 *     rows     "\n target TO_LABEL label TO_DETAIL detail ", for each entry
 *     keys     The rows again, folded for searching
 *
 * Rows and keys are both `length` long, so an offset means the same in each. A
 * page is `{ start, end, lowest, highest }`: some rows, and their range of targets.
 */
import { parseJson } from '../text.js';

const VERSION = 1;
const PAGE_ROWS = 256;

export const TO_LABEL = ' \x1e ';
export const TO_DETAIL = ' \x1f ';

// Not the dot, which keeps a frequency or a host in one piece.
const WORD_BREAKS = [',', '-', '/', '_', '(', ')', ':', '[', ']', '"'];
const ACCENTED = /[\u00c0-\u024f\u1e00-\u1eff]/g;

const plainLetter = letter =>
  /ø/i.test(letter) ? '0' : letter.normalize('NFD')[0];

/** Drops case, accents and punctuation, and keeps every character in its place. */
export const fold = text =>
  WORD_BREAKS.reduce(
    // On Hermes this is several times faster than replacing by pattern.
    (folded, mark) => folded.split(mark).join(' '),
    text.replace(ACCENTED, plainLetter).toLowerCase()
  );

/** Orders numbers by size, so that the pages of a sorted list do not overlap. */
export const sortKey = target => target.padStart(8);

export const decodeRow = row => {
  const labelAt = row.indexOf(TO_LABEL);
  const detailAt = row.indexOf(TO_DETAIL, labelAt + TO_LABEL.length);
  return {
    target: row.slice(2, labelAt),
    label: row.slice(labelAt + TO_LABEL.length, detailAt),
    detail: row.slice(detailAt + TO_DETAIL.length, -1)
  };
};

const encodePage = entries => {
  let lowest = sortKey(entries[0].target);
  let highest = lowest;
  const rows = entries.map(({ target, label, detail }) => {
    const key = sortKey(target);
    if (key > highest) highest = key;
    else if (key < lowest) lowest = key;
    return `\n ${target}${TO_LABEL}${label}${TO_DETAIL}${detail} `;
  });
  return { text: rows.join(''), lowest, highest };
};

/** Yields the number of rows done after each page, and returns the file's text. */
export function* writeListFile(rows, toEntry) {
  const texts = [];
  const keys = [];
  const pages = [];
  let length = 0;
  for (let at = 0; at < rows.length; at += PAGE_ROWS) {
    const entries = rows.slice(at, at + PAGE_ROWS).map(toEntry);
    const { text, lowest, highest } = encodePage(entries);
    texts.push(text);
    keys.push(fold(text));
    pages.push({ start: length, end: length + text.length, lowest, highest });
    length += text.length;
    yield at + entries.length;
  }
  const header = { version: VERSION, count: rows.length, length, pages };
  return [JSON.stringify(header)].concat(texts, keys, '\n').join('');
}

/** The header, with where the rows and keys start; null if it cannot be used. */
export const readHeader = text => {
  const rowsAt = text.indexOf('\n');
  const { version, count, length, pages } =
    parseJson(text.slice(0, rowsAt)) ?? {};
  const isWhole =
    version === VERSION &&
    text.length === rowsAt + 2 * length + 1 &&
    text.endsWith('\n') &&
    Array.isArray(pages) &&
    pages.every(Boolean);
  return isWhole ? { count, pages, rowsAt, keysAt: rowsAt + length } : null;
};
