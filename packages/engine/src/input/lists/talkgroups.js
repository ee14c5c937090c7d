import { sectionIn, valueOf } from './ini.js';
import { BAD, BLANK, GOOD, notARow } from './readLines.js';
import { NODE_ROW } from './unusable.js';

// pyUC.ini also lists dial strings that suit every mode, under [MACROS].
const PYUC_LISTS = ['DMR', 'DSTAR', 'YSF', 'P25', 'NXDN', 'MACROS'];

// Rows outside any section, whose mode is worked out at the end.
const LOOSE = '';

const FILE_NAMES = [
  ['P25', /p25/i],
  ['NXDN', /nxdn/i],
  ['DMR', /dmr|tgif|brandmeister|_bm/i]
];
const DIAL_SHAPES = [
  ['YSF', /^(?:disconnect|[\w.-]+:\d+)$/i],
  ['DSTAR', /^[A-Z\d ]{7}[A-Z]$/]
];

const BRANDMEISTER_ROW = /^\s*(\d+)\s*;\s*([012])\s*;([^;]*)/;
const PRIVATE_CALL = '2';
const DMR_UNLINK = '4000';
const P25_AND_NXDN_UNLINK = '9999';
const DMR_PARROT = '9990';
const DIAL_STRING = /^(?=.*\S)[ -{}~]{1,100}$/;
const PADDED_NUMBER_OR_ADDRESS = /^\s*(\d+#?|[\w.-]+:\d+|disconnect)\s*$/;

const readListRow = line => {
  const at = line.indexOf('|||');
  if (at >= 0) return { dial: line.slice(0, at), name: line.slice(at + 3) };
  const [, id, option, name] = BRANDMEISTER_ROW.exec(line) ?? [];
  return (
    id && { dial: option === PRIVATE_CALL ? `${id}#` : id, name, mode: 'DMR' }
  );
};

const readPyUcRow = line => {
  const [, name, written] = /^\s*([^\s;#=][^=]*)=>?(.*)$/.exec(line) ?? [];
  return name && { dial: valueOf(written), name };
};

const toEntry = ({ target, name }) => {
  const number = target.trim();
  const label = name.trim();
  return {
    target,
    label:
      (label.startsWith(`${number} `)
        ? label.slice(number.length).trim()
        : label) || number,
    detail: ''
  };
};

// The stock DMR list leaves off the `#` that makes the parrot a private call.
const toDmrEntry = row =>
  toEntry(
    row.target === DMR_PARROT && /parrot/i.test(row.name)
      ? { ...row, target: `${DMR_PARROT}#` }
      : row
  );

// What the first row proves, then what the file's name says, then mere hints.
const modeOf = ({ target, mode }, fileName) =>
  DIAL_SHAPES.find(([, shape]) => shape.test(target))?.[0] ??
  FILE_NAMES.find(([, shape]) => shape.test(fileName))?.[0] ??
  (target === DMR_UNLINK ? 'DMR' : mode);

// P25 and NXDN lists look alike, down to the row that unlinks.
const couldBeFor = ({ target }, mode) =>
  mode === 'P25' ||
  mode === 'NXDN' ||
  (mode === 'DMR' && target !== P25_AND_NXDN_UNLINK);

/** Reads a DVSwitch `<MODE>_node_list.txt`, TGList_BM.txt or pyUC.ini. */
export const createTalkgroupReader = ({ fileName = '', mode }) => {
  const lists = new Map();
  let section = LOOSE;
  let repeats = 0;
  let nodeRows = 0;

  const add = ({ dial, name, mode }) => {
    // Blanks are part of any other dial string: D-STAR's have eight characters.
    const target = PADDED_NUMBER_OR_ADDRESS.exec(dial)?.[1] ?? dial;
    if (!DIAL_STRING.test(target)) return BAD;
    if (!lists.has(section))
      lists.set(section, { rows: [], targets: new Set() });
    const { rows, targets } = lists.get(section);
    if (targets.has(target)) repeats++;
    else rows.push({ target, name, mode });
    targets.add(target);
    return GOOD;
  };

  return {
    kind: 'talkgroups',

    read(line) {
      const heading = sectionIn(line);
      if (heading) section = heading.toUpperCase().replace('-', '');
      if (heading || (section !== LOOSE && !PYUC_LISTS.includes(section)))
        return BLANK;
      const verdict = notARow(line, /[|;=]\s*[^|;=\s]/.test(line));
      const row =
        verdict !== BLANK &&
        (readListRow(line) || (section !== LOOSE && readPyUcRow(line)));
      if (!row && NODE_ROW.test(line)) nodeRows++;
      return row ? add(row) : verdict;
    },

    finish() {
      const loose = lists.get(LOOSE)?.rows ?? [];
      // A directory's few nodes with no callsign have a talkgroup's shape.
      if (!lists.size || nodeRows > loose.length) return null;
      const [first] = loose;
      const told = first && modeOf(first, fileName);
      const assumed = first && !told && couldBeFor(first, mode) && mode;
      if (first && !told && !assumed) {
        return {
          error:
            'That list does not say which mode it is for. Change to that mode, or put DMR, P25 or NXDN in the file name, and import it again.'
        };
      }
      return {
        notes: [
          assumed &&
            `The file does not name its mode, so it was imported for ${assumed}.`,
          repeats && `Repeated entries left out: ${repeats}.`
        ].filter(Boolean),
        lists: [...lists].map(([heading, { rows }]) => {
          const name = heading || told || assumed;
          return { name, rows, toEntry: name === 'DMR' ? toDmrEntry : toEntry };
        })
      };
    }
  };
};
