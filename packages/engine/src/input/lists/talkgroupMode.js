const DMR_UNLINK = '4000';
const P25_AND_NXDN_UNLINK = '9999';

export const YSF_DIAL = /^(?:disconnect|[\w.-]{1,253}:\d+)$/i;
export const DSTAR_DIAL = /^(?: {7}|(?=.*\d)[A-Z\d ]{7})[A-Z]$/;

const DIAL_SHAPES = [
  ['YSF', YSF_DIAL],
  ['DSTAR', DSTAR_DIAL]
];
const FILE_NAMES = [
  ['P25', /p25/i],
  ['NXDN', /nxdn/i],
  ['DMR', /dmr|tgif|brandmeister|_bm/i],
  ['YSF', /ysf|fusion/i],
  ['DSTAR', /d-?star/i]
];

const modeMatching = (table, text) =>
  table.find(([, shape]) => shape.test(text))?.[0];

// P25 and NXDN lists look alike, down to the row that unlinks.
const couldBeFor = (target, mode) =>
  mode === 'P25' ||
  mode === 'NXDN' ||
  (mode === 'DMR' && target !== P25_AND_NXDN_UNLINK);

/**
 * The mode of a list with no headings, as `{ name, note? }` or `{ error }`: what
 * its first row proves, else what the file's name says, else what that row hints
 * at, else the bridge's present mode.
 */
export const modeOfList = ({ target, hint }, { fileName = '', mode }) => {
  const name =
    modeMatching(DIAL_SHAPES, target) ??
    modeMatching(FILE_NAMES, fileName) ??
    (target === DMR_UNLINK ? 'DMR' : hint);
  if (name) return { name };
  return couldBeFor(target, mode)
    ? {
        name: mode,
        note: `The file does not name its mode, so it was imported for ${mode}.`
      }
    : {
        error:
          'That list does not say which mode it is for. Change to that mode, or put DMR, P25 or NXDN in the file name, and import it again.'
      };
};
