import { createRandom } from '../sim/random.js';

const JUNK_SHARE = 0.1;
const MOST_EDITS = 4;

// The largest datagram.
const LONGEST_INPUT = 65507;

// What parsers split on, what tables inherit, and what keyboards slip in.
// prettier-ignore
const TOKENS = [
  ...' \t\n\r\0,.:;|=#*@/\\%"\'()[]<>{}-_?\x1e\x1f\x7f\x80\xff',
  ...'\u00a0\u200b\u2028\ufeff\ud83d“”Øßİ９😀',
  '|||', '=>', '%zz', '0', '-1', '65536', '1e999', '99999999999999999999',
  'null', 'constructor', '__proto__', 'toString'
];

/** Seeded inputs: a sample with up to four edits, or now and then raw junk. */
export const createMutator = seed => {
  const random = createRandom(seed);
  const below = limit => Math.floor(random() * limit);
  const pick = choices => choices[below(choices.length)];
  const anyByte = () => String.fromCharCode(below(256));
  const anyPiece = () => (random() < 0.5 ? anyByte() : pick(TOKENS));

  // Mostly short. The rare long run finds patterns that backtrack.
  const runLength = () => Math.floor(2 ** (1 + 12 * random() ** 4));

  // Each gives what takes the place of a span of the input.
  const edits = [
    () => '',
    anyPiece,
    span => anyByte() + span.slice(1),
    span => span.replace(/[^]/g, anyByte),
    span => pick(TOKENS) + span,
    span => pick(TOKENS).repeat(runLength()) + span,
    span => span.repeat(runLength()),
    (span, other) => other.slice(below(other.length)),
    (span, other) => `${span}\n${other}\n`
  ];

  const edit = (input, other) => {
    // Half of all edits fall where a packet has its header.
    const start = below(Math.min(input.length + 1, pick([48, Infinity])));
    const end = random() < 0.1 ? input.length : start + below(8);
    const span = input.slice(start, Math.min(end, start + 64));
    return input.slice(0, start) + pick(edits)(span, other) + input.slice(end);
  };

  const text = samples => {
    if (random() < JUNK_SHARE) {
      return Array.from({ length: below(400) }, anyPiece).join('');
    }
    let input = pick(samples);
    for (let left = below(MOST_EDITS + 1); left > 0; left--) {
      input = edit(input, pick(samples));
    }
    return input.slice(0, LONGEST_INPUT);
  };

  return {
    random,
    below,
    pick,
    text,

    /** Its samples are strings with one byte in each character. */
    bytes: samples => new Uint8Array(Buffer.from(text(samples), 'latin1'))
  };
};
