import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { connectSession } from './rig.js';
import { createRandom } from '../../../../dev/sim/random.js';
import { joinFrames } from '../../../../dev/sim/sounds.js';
import { generateVoice } from '../../../../dev/sound/voice.js';
import {
  CODECS,
  applyGain,
  decodeIaxFrame,
  renderNotes,
  toFrames
} from '../../index.js';
import { createOvers } from '../../src/session/overs.js';

const random = createRandom(1);
const pause = ms => new Int16Array(ms * 8);
const withHiss = (sound, peak) =>
  sound.map(sample => sample + peak * (random() - random()));

const lengthsOf = frames => {
  const lengths = [];
  const emit = (event, over) =>
    event === 'overEnd' && lengths.push(over.durationMs);
  [...frames, ...toFrames(pause(1100))].forEach(
    createOvers({ events: { emit } }).hear
  );
  return lengths;
};

const SPEECH = generateVoice(3);
const WORD = generateVoice(0.5, 2);
const MORSE = [180, 60, 60, 180, 180, 60].flatMap(ms => [[ms, 800], [60]]);

// Each sound, and how many overs it holds.
const SOUNDS = {
  speech: [[SPEECH], 1],
  'faint speech': [[applyGain(SPEECH.slice(), -15)], 1],
  'clipped speech': [[applyGain(SPEECH.slice(), 26)], 1],
  'speech in hiss': [[withHiss(SPEECH, 500)], 1],
  'one word': [[WORD], 1],
  'speech with a breath in it': [[WORD, pause(500), WORD], 1],
  'speech with 1.5 s of silence in it': [[WORD, pause(1500), WORD], 2],
  'the stock courtesy tone': [[renderNotes([[150, 660, 880]], 2048)], 0],
  'a courtesy tone of three notes': [
    [
      renderNotes(
        [
          [100, 350],
          [100, 500],
          [100, 660]
        ],
        2048
      )
    ],
    0
  ],
  Morse: [[renderNotes(MORSE)], 0],
  'an open squelch': [[withHiss(pause(5000), 4000)], 0]
};

for (const [name, [parts, count]] of Object.entries(SOUNDS)) {
  test(`${name}: ${count} over(s) in either codec`, () => {
    for (const { createEncoder, createDecoder } of Object.values(CODECS)) {
      const [encode, decode] = [createEncoder(), createDecoder()];
      const frames = toFrames(joinFrames([pause(213), ...parts, pause(200)]));
      assert.equal(
        lengthsOf(frames.map(frame => decode(encode(frame)))).length,
        count
      );
    }
  });
}

test('of a real node’s tail, courtesy tone and 0.6 s of speech, only the speech counts', () => {
  const decode = CODECS.gsm.createDecoder();
  const frames = readFileSync(
    new URL('../iax2/fixtures/voice-gsm.jsonl', import.meta.url),
    'utf8'
  )
    .trim()
    .split('\n')
    .map(line => JSON.parse(line))
    .filter(({ from }) => from === 'node')
    .map(({ hex }) => decodeIaxFrame(Uint8Array.from(Buffer.from(hex, 'hex'))))
    .filter(({ kind }) => kind === 'MINI')
    .map(({ payload }) => decode(payload));
  const [length, ...others] = lengthsOf(frames);
  assert.ok(length > 400 && length < 700, `${length} ms`);
  assert.deepEqual(others, []);
});

test('three overs in one unbroken stream are told apart, each with its length', async () => {
  const { node, world, seen } = await connectSession();
  const handOver = renderNotes([[800], [150, 660, 880], [600]], 2048);
  node.talk(
    joinFrames(
      [2, 4, 3].flatMap(seconds => [generateVoice(seconds, seconds), handOver])
    )
  );
  await world.advance(18000);
  assert.deepEqual(
    seen.overEnd.map(({ durationMs }) => Math.round(durationMs / 1000)),
    [2, 4, 3]
  );
});
