import assert from 'node:assert/strict';
import { test } from 'node:test';

import { FRAME_MS, FRAME_SAMPLES } from '../../index.js';
import { createSpeaker } from '../../src/session/speaker.js';

const THREE_HOURS_MS = 3 * 3600 * 1000;

/** Plays to a device that takes `speed(clock)` frames at each tick. */
const playFor = (ms, speed) => {
  const silence = new Int16Array(FRAME_SAMPLES);
  let waiting = 0;
  let mostWaiting = 0;
  let starvedMs = 0;
  const speaker = createSpeaker({
    settings: { rxGain: 0 },
    pullLive: () => silence,
    play: () => Math.ceil(++waiting)
  });

  for (let clock = 0; clock < ms; clock += FRAME_MS) {
    speaker.tick(clock);
    mostWaiting = Math.max(mostWaiting, waiting);
    starvedMs += FRAME_MS * Math.max(0, speed(clock) - waiting);
    waiting = Math.max(0, waiting - speed(clock));
  }
  return { waiting, mostWaiting, starvedMs };
};

test('a speaker 0.1% slow gathers no delay in three hours, and no gaps', () => {
  const { mostWaiting, starvedMs } = playFor(THREE_HOURS_MS, () => 0.999);
  assert.ok(mostWaiting <= 5, `${mostWaiting} frames waited`);
  assert.equal(starvedMs, 0);
});

test('what gathers while the speaker hangs is shed afterwards', () => {
  const { waiting, mostWaiting } = playFor(5000, clock =>
    clock < 2000 ? 0 : 1
  );
  assert.ok(mostWaiting > 20);
  assert.ok(waiting <= 3);
});
