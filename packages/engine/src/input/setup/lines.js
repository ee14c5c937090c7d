import { valueOf } from '../ini.js';
import { linesOf, tidy } from '../text.js';

const BLOCK_COMMENT = /^[> \t]*;--(?!-)(?:[^;]|;(?!--)){0,4000}?--;/gm;
// One word that starts with # may be a password.
const COMMENT = /^(?:;|#+$|#\S*[\s=])/;
const HEADING = /^\[([^[\]]{1,80})\]+\s*(?:\(([^()]*)\)\s*)?(?:[;#].*)?$/;
const SETTING = /^([\w-]+)\s*=>?(.*)$/;

// A one-line field runs a stanza together: `[USRP] txPort = 1 rxPort = 2`.
const RUN_TOGETHER = /^\[[^[\]]{1,80}\]+(?:\(\w+\))?\s+\w+ ?=/;

const unfold = line =>
  RUN_TOGETHER.test(line) ? line.split(/\s(?=[a-z]+ ?=)/i).map(tidy) : line;

const unquote = line => tidy(tidy(line).replace(/^[>\s]+/, ''));

/** The lines of a paste, less mail quoting, outer blanks and comment lines. */
export const cleanLines = text =>
  linesOf(
    text
      .replace(BLOCK_COMMENT, '')
      .replace(/[\u00a0\u202f]/g, ' ')
      .replace(/[\u2028\u2029]|<br ?\/?>/gi, '\n')
  )
    .map(unquote)
    .filter(line => !COMMENT.test(line))
    .flatMap(unfold);

export const isSetting = line => SETTING.test(line);

// Asterisk keeps a secret's quotes and #, and ends it at any `;` but `\;`.
const settingOf = (key, value) =>
  /^secret$/i.test(key)
    ? tidy(value.replace(/(^|[^\\]);.*/, '$1').replace(/\\;/g, ';'))
    : valueOf(value);

const createSection = (name, parents = '') => ({
  name,
  id: name.toLowerCase(),
  parents: parents.toLowerCase().split(',').map(tidy).filter(Boolean),
  settings: new Map()
});

/**
 * Sorts lines into INI `sections`, whose keys are in lower case, and the `prose`
 * around them. Settings under no heading are in both: in a first section with
 * no name, and in the prose.
 */
export const splitSections = lines => {
  const headless = createSection('');
  const sections = [headless];
  const prose = [];
  let section = headless;
  lines.forEach((line, at) => {
    const [, name, parents] = HEADING.exec(line) ?? [];
    const [, key, value] = SETTING.exec(line) ?? [];
    if (name) {
      section = createSection(tidy(name), parents);
      sections.push(section);
    } else if (key) {
      section.settings.set(key.toLowerCase(), settingOf(key, value));
      if (section === headless) prose.push(line);
    } else {
      // A new paragraph ends a stanza; a comment that a mailer wrapped does not.
      if (line && !lines[at - 1]) section = headless;
      prose.push(line);
    }
  });
  return { sections, prose };
};
