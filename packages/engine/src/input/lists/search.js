import uniq from 'lodash/uniq.js';

import { TO_DETAIL, TO_LABEL, fold } from './listFile.js';
import { tidy } from '../text.js';

const LONGEST_QUERY = 100;

// A text that starts with a rare character is found three times as fast.
const LABEL_START = TO_LABEL.slice(1);

const wordsOf = query =>
  fold(tidy(query).slice(0, LONGEST_QUERY))
    .split(/\s+/)
    .map(word => word.replace(/^#|\.$/g, ''))
    .filter(Boolean);

// The start of the first key from `from` on that holds every needle, or -1. Each
// needle in turn leaps over all the keys that lack it.
const nextKeyWith = (keys, needles, from) => {
  let start = from;
  for (let held = 0, turn = 0; held < needles.length; turn++) {
    const at = keys.indexOf(needles[turn % needles.length], start);
    if (at < 0) return -1;
    const key = keys.lastIndexOf('\n', at);
    held = key === start ? held + 1 : 1;
    start = key;
  }
  return start;
};

const narrow = ({ pages }, needles) => ({
  needles,
  pages: pages.filter(({ keys }) => nextKeyWith(keys, needles, 0) >= 0)
});

// A stricter match is sought only on the pages that hold a looser one, so no
// page is read to its end more than three times.
const rankMatches = (pages, words) => {
  const phrase = words.join(' ');
  const distinct = uniq(words);
  const anywhere = narrow({ pages }, distinct);
  const wordStarts = narrow(
    anywhere,
    distinct.map(word => ` ${word}`)
  );
  const targetStarts = narrow(wordStarts, [`\n ${phrase}`]);
  const labelStarts = narrow(wordStarts, [LABEL_START + phrase]);
  return [
    narrow(targetStarts, [`\n ${phrase}${TO_LABEL}`]),
    narrow(labelStarts, [LABEL_START + phrase + TO_DETAIL]),
    targetStarts,
    labelStarts,
    narrow(
      wordStarts,
      distinct.map(word => ` ${word} `)
    ),
    wordStarts,
    anywhere
  ];
};

/** The offsets of the best rows, given pages as `{ start, keys }`. */
export const searchPages = (allPages, query, limit) => {
  const words = wordsOf(query);
  const ranks = words.length
    ? rankMatches(allPages, words)
    : [{ pages: allPages, needles: ['\n'] }];
  const found = new Set();
  for (const { pages, needles } of ranks) {
    for (const { start, keys } of pages) {
      for (let from = 0; from >= 0 && found.size < limit;) {
        const key = nextKeyWith(keys, needles, from);
        if (key < 0) break;
        found.add(start + key);
        from = keys.indexOf('\n', key + 1);
      }
    }
  }
  return [...found];
};
