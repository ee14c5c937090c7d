import { BLANK, GOOD, notARow } from './readLines.js';
import { DSTAR_DIAL, YSF_DIAL, modeOfList } from './talkgroupMode.js';
import { NODE_ROW } from './unusable.js';
import { sectionIn, valueOf } from '../ini.js';

// Rows under no heading, whose mode is worked out at the end.
const LOOSE = '';

// Under [MACROS], pyUC.ini lists dial strings that suit every mode.
const LISTS = [LOOSE, 'DMR', 'DSTAR', 'YSF', 'P25', 'NXDN', 'MACROS'];

const DVSWITCH_ROW = /^([^|]*)\| *\| *\|(.*?)\|?$/;
const BRANDMEISTER_ROW = /^\s*(\d+)\s*;\s*([012])\s*;([^;]*)/;
const PYUC_ROW = /^([^=]+)=>?(.*)$/;
const MEANT_AS_A_ROW = /[|;=]\s*[^|;=\s]/;

// A talkgroup or a private call, one of the owner's macros, or a room's name.
const OTHER_DIAL = /^(?:\d{1,10}#?|\*[!-~]{1,100}|[a-z]{1,10}\d\w{0,20})$/i;

const PRIVATE_CALL = '2';
const DMR_PARROT = '9990';

// D-STAR's blanks are part of its eight characters. Any others are padding.
const dialStringIn = written => {
  if (DSTAR_DIAL.test(written)) return written;
  const dial = written.trim();
  return (
    [OTHER_DIAL, YSF_DIAL, DSTAR_DIAL].some(shape => shape.test(dial)) && dial
  );
};

const readRow = (line, section) => {
  const [, dial, name] = DVSWITCH_ROW.exec(line.trimEnd()) ?? [];
  if (dial) return { target: dialStringIn(dial), name };
  const [, id, option, title] = BRANDMEISTER_ROW.exec(line) ?? [];
  if (id) {
    const target = dialStringIn(option === PRIVATE_CALL ? `${id}#` : id);
    return { target, name: title, hint: 'DMR' };
  }
  const [, label, written] = (section !== LOOSE && PYUC_ROW.exec(line)) || [];
  return { target: label && dialStringIn(valueOf(written)), name: label };
};

const toEntry = ({ target, name }) => {
  const number = target.trim();
  const label = name.trim();
  const skip = label.startsWith(`${number} `) ? number.length : 0;
  return { target, label: label.slice(skip).trim() || number, detail: '' };
};

// The stock DMR list leaves off the `#` that makes the parrot a private call.
const toDmrEntry = ({ target, name }) => {
  const isParrot = target === DMR_PARROT && /parrot/i.test(name);
  return toEntry({ target: isParrot ? `${target}#` : target, name });
};

/** Reads a DVSwitch `<MODE>_node_list.txt`, TGList_BM.txt or pyUC.ini. */
export const createTalkgroupReader = options => {
  const lists = {};
  let section = LOOSE;
  let repeats = 0;
  let nodeRows = 0;

  const add = row => {
    lists[section] ??= { rows: [], targets: new Set() };
    const { rows, targets } = lists[section];
    if (targets.has(row.target)) repeats++;
    else rows.push(row);
    targets.add(row.target);
    return GOOD;
  };

  return {
    kind: 'talkgroups',

    read(line) {
      const heading = sectionIn(line);
      if (heading) section = heading.toUpperCase().replace('-', '');
      const otherwise = notARow(line, MEANT_AS_A_ROW.test(line));
      if (heading || otherwise === BLANK || !LISTS.includes(section))
        return BLANK;
      const row = readRow(line, section);
      if (row.target) return add(row);
      if (NODE_ROW.test(line)) nodeRows++;
      return otherwise;
    },

    finish() {
      const loose = lists[LOOSE]?.rows ?? [];
      // A directory's few nodes with no callsign have a talkgroup's shape.
      if (!Object.keys(lists).length || nodeRows > loose.length) return null;
      const mode = loose.length ? modeOfList(loose[0], options) : {};
      if (mode.error) return mode;
      return {
        notes: [
          mode.note,
          repeats && `Repeated entries left out: ${repeats}.`
        ].filter(Boolean),
        lists: Object.entries(lists).map(([heading, { rows }]) => {
          const name = heading || mode.name;
          return { name, rows, toEntry: name === 'DMR' ? toDmrEntry : toEntry };
        })
      };
    }
  };
};
