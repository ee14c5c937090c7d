import assert from 'node:assert/strict';
import { test } from 'node:test';

import { jitterUpTo, outage, play, send } from './rig.js';
import { generateVoice } from '../../../../dev/sound/voice.js';
import {
  createPlayout,
  peakOf,
  renderNotes,
  toFrames
} from '../../src/audio/index.js';

// A click is a step far larger than any that the sound itself takes.
const largestStep = sound =>
  sound.reduce(
    (most, x, i) => Math.max(most, Math.abs(x - (sound[i - 1] ?? 0))),
    0
  );

const without = (packets, from, count) => packets.toSpliced(from, count);

const LINKS = {
  cuts: frames => send(frames, { delay: outage(500, 1500) }),
  repeats: frames => send(frames, { delay: ms => 0.1 * ms }),
  'short holes': frames => send(frames).filter((_, n) => n % 13 && n % 17),
  'a long hole': frames => without(send(frames), 101, 12),
  'wild jitter': frames => send(frames, { delay: jitterUpTo(400) })
};

const SOUNDS = [
  ...[[83], [137], [110, 173], [311]].map(hz => renderNotes([[6000, ...hz]])),
  generateVoice(6, 2)
];

for (const [name, sendOver] of Object.entries(LINKS)) {
  test(`no clicks from ${name}`, () => {
    for (const original of SOUNDS) {
      const { sound } = play(sendOver(toFrames(original)));
      const limit = largestStep(original) + peakOf(original) / 8;
      assert.ok(peakOf(sound) > peakOf(original) / 2);
      assert.ok(largestStep(sound) < limit, `${largestStep(sound)} > ${limit}`);
    }
  });
}

test('a lost frame is filled with the same note, in phase', () => {
  const packets = send(toFrames(renderNotes([[900, 125]])));
  const whole = play(packets).sound;
  const patched = play(without(packets, 20, 1)).sound;
  const upToHoleEnd = patched.subarray(0, 25 * 160);
  assert.ok(peakOf(upToHoleEnd.map((x, i) => x - whole[i])) < 1500);
});

test('when the stream stops, the sound fades out within 100 ms', () => {
  const { sound } = play(send(toFrames(renderNotes([[900, 125]])).slice(0, 1)));
  const peaks = toFrames(sound).map(peakOf).filter(Boolean);
  assert.equal(peaks.length, 6);
  assert.deepEqual(
    peaks,
    peaks.toSorted((a, b) => b - a)
  );
});

test('made-up sound is never louder than what came', () => {
  const tone = renderNotes([[400, 1000]], 8000);
  assert.equal(peakOf(play(send(toFrames(tone))).sound), peakOf(tone));
});

test('callers may change the frames they push and pull', () => {
  const frames = toFrames(generateVoice(1));
  const expected = toFrames(play(send(frames)).sound);
  const playout = createPlayout();
  expected.forEach((frame, n) => {
    if (frames[n]) playout.push(20 * n, frames[n], 20 * n);
    frames[n]?.fill(999);
    const pulled = playout.pull(20 * n);
    assert.deepEqual(pulled, frame);
    pulled.fill(999);
  });
});
