import assert from 'node:assert/strict';
import { test } from 'node:test';

import { heardIn, numbered, outage, play, send } from './rig.js';

const silence = count =>
  Array.from({ length: count }, () => new Int16Array(160));

// Each frame that was not heard straight after the one before it.
const disturbedIn = sound =>
  heardIn(sound)
    .filter(
      ({ atMs }, n, all) => n && Math.abs(atMs - all[n - 1].atMs - 20) > 2
    )
    .map(({ number }) => number);

test('a short outage as a word begins is spent in the pause before it', () => {
  const frames = [...silence(150), ...numbered(30), ...silence(10)];
  const { sound } = play(send(frames, { delay: outage(3020, 60) }));
  assert.equal(heardIn(sound).length, 30);
  assert.deepEqual(
    disturbedIn(sound).filter(number => number < 10),
    []
  );
});

test('a last sound after a long pause is not held back for long', () => {
  const { sound } = play(send([...silence(150), ...numbered(1)]));
  const delayMs = heardIn(sound)[0].atMs - 3000;
  assert.ok(delayMs < 150, `${delayMs} ms`);
});

test('a fast clock is made up for in the pauses, not in the words', () => {
  const frames = numbered(1500).map((frame, n) =>
    n >= 200 && n % 50 < 35 ? frame : frame.fill(0)
  );
  const { sound, stats } = play(send(frames, { delay: ms => -0.01 * ms }));
  assert.ok(stats.delayMs < 80, `${stats.delayMs} ms`);
  assert.deepEqual(
    disturbedIn(sound).filter(number => number % 50),
    []
  );
});
