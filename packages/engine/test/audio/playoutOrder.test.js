import * as fc from 'fast-check';
import range from 'lodash/range.js';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { jitterUpTo, numbered, numbersIn, outage, play, send } from './rig.js';

const COUNT = 300;
const frames = numbered(COUNT);

const asOvers = optionsOf =>
  range(3).flatMap(n =>
    send(frames.slice(100 * n, 100 * n + 100), {
      startMs: 5000 * n,
      ...optionsOf(n)
    })
  );

const jumpingBy = jumpMs =>
  send(frames, { stamp: ms => 90000 + ms + (ms < 3000 ? 0 : jumpMs) });

const unevenly = () => {
  const extra = jitterUpTo(6);
  let timestampMs = 7;
  return () => (timestampMs += 19 + Math.floor(extra()));
};

const STREAMS = {
  'packets overtake each other': send(frames, { delay: jitterUpTo(70) }),
  'the link stalls for a second': send(frames, { delay: outage(1000, 1000) }),
  'every packet comes three times': [0, 5, 45].flatMap(ms =>
    send(frames, { delay: () => ms })
  ),
  'timestamps step by 19 to 24 ms': send(frames, { stamp: unevenly() }),
  'timestamps jump back a minute': jumpingBy(-60000),
  'timestamps jump back a little': jumpingBy(-207),
  'timestamps jump ahead a minute': jumpingBy(60000),
  'one timestamp is wild': send(frames, {
    stamp: ms => (ms === 2000 ? 2 ** 31 : ms)
  }),
  'each over counts from zero': asOvers(() => ({ stamp: ms => ms })),
  'timestamps stand still between overs': asOvers(n => ({
    stamp: ms => 2000 * n + ms
  }))
};

for (const [name, packets] of Object.entries(STREAMS)) {
  test(`each frame is heard once and in order when ${name}`, () => {
    const { sound, stats } = play(packets);
    assert.deepEqual(numbersIn(sound), range(COUNT));
    assert.equal(stats.lossPct, 0);
  });
}

test('a frame that comes after its turn is not played out of order', () => {
  const { sound } = play(
    send(frames, { delay: ms => (ms === 2000 ? 400 : 0) })
  );
  assert.deepEqual(numbersIn(sound), range(COUNT).toSpliced(100, 1));
});

test('of a flood, only the newest 3.6 s are kept', () => {
  const flood = send(numbered(20000), { delay: ms => -ms });
  const heard = numbersIn(play(flood, 5000).sound);
  assert.deepEqual(heard, range(19820, 20000));
});

test('after any timestamps at all, the next over is heard whole', () => {
  const junk = fc.record({
    timestampMs: fc.oneof(fc.integer(), fc.nat(2000)),
    arrivalMs: fc.nat(1000),
    samples: fc.constant(new Int16Array(160))
  });
  const over = send(frames.slice(0, 60), { startMs: 8000 });
  const recovers = packets =>
    assert.deepEqual(numbersIn(play([...packets, ...over]).sound), range(60));
  fc.assert(
    fc.property(fc.array(junk, { maxLength: 40, size: 'max' }), recovers),
    {
      seed: 1,
      numRuns: 60
    }
  );
});
