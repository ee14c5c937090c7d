import { LABELLED_FIELDS, fieldLabelled, nextLabel } from './labels.js';
import { quotedAtStart } from './values.js';
import { tidy } from '../text.js';

const LONGEST_ROW = 1000;
const UNQUOTED_COMMA = /,(?=(?:[^"]*"[^"]*")*[^"]*$)/;
const DIVIDERS = ['|', '\t', ';', UNQUOTED_COMMA, / {2,}/, ' '];
const ANY_DIVIDER = /[|\t;, ]/;
const RULED_LINE = /^[\s|+:=,;─-]*$/;
const HOLDS_A_VALUE = /\d{3}|\.\w/;

// "User/password: n0call / Ex4mple" is a table of one row.
const SLASHED = /^([\w /&]+):(.+)$/;

const cellsOf = (line, divider) => line.split(divider).map(tidy);

// Most cells of a heading are labels; all of them, if only a space divides them.
const tableDividedBy = (line, divider) => {
  const cells = cellsOf(line, divider);
  const filled = cells.filter(Boolean).length;
  const needed = divider === ' ' ? filled : Math.floor(filled / 2) + 1;
  if (needed < 2 || needed > LABELLED_FIELDS) return null;
  const fields = cells.map(cell => cell && fieldLabelled(cell));
  return new Set(fields.filter(Boolean)).size >= needed && { divider, fields };
};

const tableHeadedBy = line =>
  ANY_DIVIDER.test(line) &&
  !HOLDS_A_VALUE.test(line) &&
  nextLabel(line) &&
  DIVIDERS.map(divider => tableDividedBy(line, divider)).find(Boolean);

const readRow = (line, { divider, fields }) => {
  const cells = cellsOf(line, divider);
  // Empty cells at the end of a spreadsheet's row went with its outer blanks.
  const fits =
    divider === '\t'
      ? cells.length <= fields.length
      : cells.length === fields.length;
  if (!fits || cells.filter(Boolean).length < 2) return null;
  return cells
    .map((cell, at) => ({
      field: fields[at],
      value: quotedAtStart(cell) ?? cell,
      sure: true
    }))
    .filter(({ field, value }) => field && value);
};

const readSlashed = line => {
  const match = SLASHED.exec(line);
  if (!match) return null;
  const [, labels, values] = match;
  const table = tableDividedBy(labels.replace(/ and |&/gi, '/'), '/');
  return table ? readRow(values, table) : null;
};

/**
 * Follows tables whose first row holds labels. Give it each line in turn: it
 * returns that line's mentions, or null if the line is in no table.
 */
export const createTableReader = () => {
  let table = null;
  return line => {
    if (line.length > LONGEST_ROW) return null;
    if (RULED_LINE.test(line)) return [];
    const row = table && readRow(line, table);
    if (row) return row;
    table = tableHeadedBy(line);
    return table ? [] : readSlashed(line);
  };
};
