import assert from 'node:assert/strict';
import { test } from 'node:test';

import { dialAndConnect } from './scriptedNode.js';
import { CODECS } from '../../index.js';

const decode = CODECS.ulaw.createDecoder();
const ramp = length => Uint8Array.from({ length }, (_, at) => at % 127);

const listen = async () => {
  const call = await dialAndConnect();
  return {
    ...call,
    times: () => call.heard.audio.map(({ timestamp }) => timestamp),
    async play(timestamp, payload = ramp(160)) {
      call.put({ kind: 'MINI', timestamp, payload });
      await call.world.advance(20);
    }
  };
};

test('timestamps run on through the wrap, in or out of order', async () => {
  const { world, play, times } = await listen();
  const sent = [65500, 65540, 65520, 65560];
  await world.advance(65000);
  for (const timestamp of sent) await play(timestamp);
  assert.deepEqual(times(), sent);
});

test('and through minutes of silence, on a clock 2% slow', async () => {
  const { world, play, times } = await listen();
  await play(100);
  await world.advance(200000);
  await play(196100);
  assert.deepEqual(times(), [100, 196100]);
});

test('packets of any length become frames with no sample lost', async () => {
  const { world, play, times, heard } = await listen();
  const whole = ramp(966);
  let at = 0;
  for (const length of [160, 6, 160, 80, 320, 240]) {
    await play(100 + Math.floor(at / 8), whole.subarray(at, at + length));
    at += length;
  }
  await world.advance(200);
  assert.deepEqual(times(), [100, 120, 140, 160, 180, 200, 220]);
  assert.deepEqual(
    heard.audio.flatMap(({ frame }) => [...frame]),
    [...decode(whole), ...new Int16Array(154)]
  );
});

test('long and short packets keep their own time when out of order', async () => {
  const { play, times } = await listen();
  await play(140, ramp(320));
  await play(100, ramp(320));
  await play(200, ramp(80));
  await play(180);
  await play(400);
  assert.deepEqual(times(), [140, 160, 100, 120, 180, 200, 400]);
});

test('a repeated or empty packet is not played', async () => {
  const { play, times } = await listen();
  for (const timestamp of [100, 120, 100, 120]) await play(timestamp);
  await play(140, []);
  assert.deepEqual(times(), [100, 120]);
});

test('a full frame changes the codec, and an unknown one is not played', async () => {
  const { say, play, times } = await listen();
  const gsm = CODECS.gsm.createEncoder()(new Int16Array(160));
  say('VOICE', { subclass: 0x20, timestamp: 100, payload: ramp(80) });
  await play(120, ramp(80));
  say('VOICE', { subclass: 0x02, timestamp: 140, payload: gsm });
  await play(160, gsm);
  assert.deepEqual(times(), [140, 160]);
});
