// `trim` knows the no-break space and the byte-order mark, but not the
// zero-width characters and direction marks that mail and chat apps add.
const UNSEEN = /[\s\u200b-\u200f\u202a-\u202e\u2060]/;

/** Drops whatever cannot be seen from both ends of a text. */
export const tidy = text => {
  let start = 0;
  let end = text.length;
  while (start < end && UNSEEN.test(text[start])) start++;
  while (start < end && UNSEEN.test(text[end - 1])) end--;
  return text.slice(start, end);
};

/** Puts a text on one line, with one space between words. */
export const singleSpaced = text => text.replace(/\s+/g, ' ');

/** The length as a person counts it: an emoji is one character, not two. */
export const lengthOf = text => Array.from(text).length;

/** Splits at any system's line ends. On Hermes a pattern is six times slower. */
export const linesOf = text =>
  text.split('\r\n').join('\n').split('\r').join('\n').split('\n');

/** The value that a text holds, or null if it is not JSON. */
export const parseJson = text => {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
};
