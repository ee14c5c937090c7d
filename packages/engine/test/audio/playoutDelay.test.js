import assert from 'node:assert/strict';
import { test } from 'node:test';

import { heardIn, jitterUpTo, numbered, outage, play, send } from './rig.js';
import { generateVoice } from '../../../../dev/sound/voice.js';
import { createPlayout, toFrames } from '../../src/audio/index.js';

const voice = toFrames(generateVoice(20));
const hiss = jitterUpTo(4000);

const startingDelayAfter = packets => {
  const startMs = 60000;
  const { sound } = play([...packets, ...send(numbered(50), { startMs })]);
  return heardIn(sound.subarray(startMs * 8))[0].atMs;
};

test('on a clean link the sound comes through untouched', () => {
  const { sound } = play([
    ...send(voice.slice(0, 60)),
    ...send(voice, { startMs: 5000 })
  ]);
  // It is one tick late. The first frame fades in, and the last may be drawn
  // out, since the end of an over looks like an outage.
  const played = toFrames(sound).slice(252, 250 + voice.length);
  assert.deepEqual(played, voice.slice(1, -1));
});

test('frames that come between ticks are untouched too', () => {
  const { sound } = play([
    ...send(voice.slice(0, 60)),
    ...send(numbered(100), { startMs: 5008 })
  ]);
  const heard = heardIn(sound.subarray(5000 * 8)).slice(1, 90);
  const delays = heard.map(({ number, atMs }) => atMs - 20 * number);
  assert.deepEqual([...new Set(delays)], [40]);
});

test('ticks that come four at a time do not disturb the sound', () => {
  const playout = createPlayout();
  const sound = new Int16Array(1000 * 160);
  numbered(1000).forEach((frame, n) => {
    const nowMs = 20 * (n | 3);
    playout.push(20 * n, frame, nowMs);
    if (n % 4 < 3) return;
    for (let tick = n - 3; tick <= n; tick++) {
      sound.set(playout.pull(nowMs), 160 * tick);
    }
  });
  const settled = heardIn(sound).slice(100, -10);
  const delays = settled.map(({ number, atMs }) => atMs - 20 * number);
  assert.equal(new Set(delays).size, 1);
});

test('an over starts with a delay that suits the one before', () => {
  assert.ok(startingDelayAfter(send(voice)) < 30);
  const delayMs = startingDelayAfter(send(voice, { delay: jitterUpTo(200) }));
  assert.ok(delayMs > 180 && delayMs < 240, `${delayMs} ms`);
});

test('a lone spike is forgotten', () => {
  assert.ok(startingDelayAfter(send(voice, { delay: outage(5000, 400) })) < 30);
});

test('the time lost in an outage is won back', () => {
  const delayAfter = frames =>
    play(send(frames, { delay: outage(1000, 1500) })).stats.delayMs;
  assert.ok(delayAfter(voice.slice(0, 150)) > 1200);
  assert.ok(delayAfter(voice) < 100);
});

const SOUNDS = {
  speech: voice,
  hiss: voice.map(frame => frame.map(() => hiss() - 2000)),
  silence: voice.map(frame => frame.map(() => 0))
};

for (const [name, frames] of Object.entries(SOUNDS)) {
  test(`a clock 2% off builds up no delay in ${name}`, () => {
    for (const drift of [-0.02, 0.02]) {
      const { stats } = play(send(frames, { delay: ms => drift * ms }));
      assert.ok(stats.delayMs < 130, `${stats.delayMs} ms at ${drift}`);
    }
  });
}

test('a clock 2% off loses no frame', () => {
  for (const drift of [-0.02, 0.02]) {
    const { sound } = play(send(numbered(1000), { delay: ms => drift * ms }));
    assert.equal(heardIn(sound).length, 1000);
  }
});

test('an unbroken hour ends with the delay it began with', () => {
  const playout = createPlayout();
  let sent = 0;
  let nowMs = 0;
  for (; nowMs < 3600000; nowMs += 20) {
    for (; sent * 19.98 <= nowMs; sent++) {
      playout.push(sent * 20, voice[sent % voice.length], sent * 19.98);
    }
    playout.pull(nowMs);
  }
  for (const endMs = nowMs + 200; nowMs < endMs; nowMs += 20)
    playout.pull(nowMs);
  assert.deepEqual(playout.pull(nowMs), new Int16Array(160));
});
