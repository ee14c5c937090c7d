import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { generateVoice } from '../../../../dev/sound/voice.js';
import { energyOf } from '../../src/audio/correlation.js';
import { CODECS, applyGain, toFrames } from '../../src/audio/index.js';

const { gsm, ulaw } = CODECS;

const fromNode = name =>
  JSON.parse(readFileSync(new URL(`fixtures/${name}.json`, import.meta.url)));
const bytesOf = hex => new Uint8Array(Buffer.from(hex, 'hex'));
const samplesOf = hex => new Int16Array(bytesOf(hex).buffer);
const joined = (frames, field) => frames.map(frame => frame[field]).join('');

test('µ-law decodes every code as a node does', () => {
  const codes = Uint8Array.from({ length: 256 }, (_, code) => code);
  const expected = samplesOf(fromNode('ulaw').allCodesDecoded);
  assert.deepEqual(ulaw.createDecoder()(codes), expected);
});

test('µ-law encodes as a node does, but for the 2% it rounds a code away', () => {
  const { frames } = fromNode('ulaw');
  const theirs = bytesOf(joined(frames, 'encoded'));
  const ours = ulaw.createEncoder()(samplesOf(joined(frames, 'pcm')));
  const apart = ours.map((code, i) => Math.abs(code - theirs[i]));
  assert.equal(Math.max(...apart), 1);
  assert.ok(apart.filter(Boolean).length < 0.03 * ours.length);
});

test('µ-law holds the loudest samples at its loudest codes', () => {
  const codes = ulaw.createEncoder()(Int16Array.of(-32768, 0, 32767));
  assert.deepEqual([...codes], [0x00, 0xff, 0x80]);
});

test('GSM encodes and decodes bit for bit as a node does', () => {
  const encode = gsm.createEncoder();
  const decode = gsm.createDecoder();
  for (const { pcm, encoded, decoded } of fromNode('gsm').frames) {
    assert.deepEqual(encode(samplesOf(pcm)), bytesOf(encoded));
    assert.deepEqual(decode(bytesOf(encoded)), samplesOf(decoded));
  }
});

test('GSM decodes the whole frames of a longer packet', () => {
  const frames = fromNode('gsm').frames.slice(0, 2);
  const packet = bytesOf(`${joined(frames, 'encoded')}d0ff`);
  const expected = samplesOf(joined(frames, 'decoded'));
  assert.deepEqual(gsm.createDecoder()(packet), expected);
});

test('GSM plays a frame without its signature as silence', () => {
  const junk = new Uint8Array(gsm.frameBytes).fill(0x7f);
  assert.deepEqual(gsm.createDecoder()(junk), new Int16Array(160));
});

for (const [name, codec] of Object.entries(CODECS)) {
  test(`${name} carries loud speech and leaves its input alone`, () => {
    const encode = codec.createEncoder();
    const decode = codec.createDecoder();
    const voice = applyGain(generateVoice(1, 3), 12);
    let noise = 0;
    for (const frame of toFrames(voice)) {
      const original = frame.slice();
      const bytes = encode(frame);
      assert.equal(bytes.length, codec.frameBytes);
      assert.deepEqual(frame, original);
      noise += energyOf(Array.from(decode(bytes), (x, i) => x - frame[i]));
    }
    assert.ok(noise < energyOf(voice) / 10);
  });

  test(`${name} decodes any bytes at all`, () => {
    const decode = codec.createDecoder();
    const anyBytes = fc.uint8Array({ maxLength: 400, size: 'max' });
    const decodes = bytes => decode(bytes) instanceof Int16Array;
    fc.assert(fc.property(anyBytes, decodes), { seed: 1, numRuns: 300 });
  });
}
