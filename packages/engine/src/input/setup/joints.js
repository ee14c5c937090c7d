// "Port (UDP):" and "the password for your phone is".
const QUALIFIER =
  /^["*]*(?: ?\([^()]{1,40}\)(?=\**\s*(?:[:=|–—-]|is ))| (?:for|of|to|on) (?:node \d+|[a-z' ]{1,30}?)(?=:| is\b))?\**/i;

const AS_IN_A_FORM = { sure: true, takes: 'word' };

// Each is a shape, what it means, and what it means after a line's first word.
const JOINTS = [
  [/^ (?:is|are|will be):\s*/i, AS_IN_A_FORM],
  [
    /^ (?:is|are|as|will be|should be)(?: (?:now|still|at|on))?(?:\s+|$)/i,
    { sure: true, takes: 'lastWord' }
  ],
  [/^ (?:set to|to|of|at)(?:\s+|$)/i, {}],
  [
    /^(?: ?#)?\s*(?:=>|->|→|\.{2,}:?|[:=|：])(?:\*{1,2}(?=\s|$))?\s*/,
    AS_IN_A_FORM,
    { sure: true, takes: 'line' }
  ],
  [
    /^(?: ?#)?(?:\s*[-–—]+\s|\s*\t|\s\s)\s*/,
    { sure: true, takes: 'lastWord' },
    { sure: true, takes: 'line' }
  ],
  [/^ ?# /, { sure: true }],
  [/^[,;](?=\S+$)/, {}, AS_IN_A_FORM],
  [/^ (?=\S+$)/, {}, { takes: 'lastWord' }],
  [/^$/, {}, AS_IN_A_FORM],
  [/^ ?/, {}]
].map(([shape, anywhere, atOpening = anywhere]) => ({
  shape,
  anywhere,
  atOpening
}));

/**
 * Reads what joins a label to its value, which tells how far to trust the label.
 * It is `sure` unless named in passing. Any label takes a value that has the
 * field's look; `takes` allows more: a plain word if it is the `lastWord` of its
 * clause, any `word`, or the rest of the `line`.
 */
export const readJoint = (text, opensLine) => {
  const [qualifier] = QUALIFIER.exec(text);
  const rest = text.slice(qualifier.length);
  const joint = JOINTS.find(({ shape }) => shape.test(rest));
  const { sure, takes } = opensLine ? joint.atOpening : joint.anywhere;
  return {
    sure,
    takes,
    qualifier,
    length: qualifier.length + joint.shape.exec(rest)[0].length
  };
};
