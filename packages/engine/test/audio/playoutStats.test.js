import assert from 'node:assert/strict';
import { test } from 'node:test';

import { jitterUpTo, numbered, play, send } from './rig.js';

const frames = numbered(1500);
const rough = send(frames, { delay: jitterUpTo(150) }).filter((_, n) => n % 20);

const assertNear = (value, expected, within) =>
  assert.ok(Math.abs(value - expected) <= within, `${value}, not ${expected}`);

test('the space between overs is neither loss nor jitter', () => {
  const over = startMs => send(frames.slice(0, 100), { startMs });
  const { stats } = play([0, 2500, 9000].flatMap(over));
  assert.deepEqual(stats, { delayMs: 20, jitterMs: 0, lossPct: 0 });
});

test('a rough link shows its loss, jitter and delay', () => {
  const { stats } = play(rough);
  assertNear(stats.lossPct, 5, 1);
  assertNear(stats.jitterMs, 150, 10);
  assertNear(stats.delayMs, 190, 30);
});

test('old trouble is not reported once the node has long been quiet', () => {
  const { jitterMs, lossPct } = play(rough, 12000).playout.stats();
  assert.deepEqual([jitterMs, lossPct], [0, 0]);
});
