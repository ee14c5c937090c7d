// The closing quote is the one that only a comment follows.
const QUOTED = /^["“'](.{0,1000}?)["”']\s*(?:[;#].*)?$/;

/** The name in a `[section]` line, or undefined. */
export const sectionIn = line =>
  /^\s*\[([^\]]*)\]\s*(?:[;#].*)?$/.exec(line)?.[1].trim();

/** A value less its comment. Inside quotes, blanks, `;` and `#` are text. */
export const valueOf = written => {
  const text = written.trim();
  return (
    QUOTED.exec(text)?.[1].replace(/\\"/g, '"') ??
    text.split(/;|\s#\s/)[0].trim()
  );
};
