import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { openLink, slotsIn } from './rig.js';
import { amplitudeAt, digitIn } from './toneDetector.js';
import { decodeUsrpPacket, peakOf, readUsrpVoice } from '../../index.js';

// Recordings of a real node's USRP channel (app_rpt 3.10.4). The middle of each
// transmission was cut out, which to the transport looks like loss.
const readCapture = (name, side) =>
  readFileSync(new URL(`fixtures/usrp-${name}.jsonl`, import.meta.url), 'utf8')
    .trim()
    .split('\n')
    .map(line => JSON.parse(line))
    .filter(({ from }) => from === side)
    .map(({ hex, ...line }) => {
      const bytes = Buffer.from(hex, 'hex');
      return { ...line, bytes, frame: readUsrpVoice(decodeUsrpPacket(bytes)) };
    });

// In the last of these the node freezes for 2.5 s, then sends its backlog.
for (const [name, slots] of Object.entries({
  receive: [0, 1, 2, 3, 4, 5, 6, 7, 188, 189],
  transmit: [0, 1, 2, 3, 4, 5, 247, 248],
  'dtmf-stall': [0, 1, 58, 59, 60, 61, 118, 119]
})) {
  test(`each frame from the node keeps its place: ${name}`, async () => {
    const { world, seen, deliverBytes } = await openLink();
    for (const { ms, bytes } of readCapture(name, 'node')) {
      await world.advance(ms - world.now());
      deliverBytes(bytes);
    }
    await world.advance(100);
    assert.deepEqual(slotsIn(seen.audio), slots);
  });
}

test('the node’s 1 kHz test tone is read as one', () => {
  const frames = readCapture('receive', 'node').map(({ frame }) => frame);
  const purity = amplitudeAt(frames[7], 1000) / peakOf(frames[7]);
  assert.ok(purity > 0.9, `purity ${purity}`);
});

test('our over is, bar its numbering, the one the node took', async () => {
  const lines = readCapture('transmit', 'client');
  const { world, transport, sent } = await openLink();
  transport.key();
  for (const { frame } of lines.slice(0, -1)) {
    transport.sendAudio(frame);
    await world.advance(20);
  }
  transport.unkey();
  const unnumbered = ({ bytes }) => Buffer.from(bytes).fill(0, 4, 8);
  assert.deepEqual(sent.map(unnumbered), lines.map(unnumbered));
});

test('our tones keep time with those the node obeyed', async () => {
  const obeyed = readCapture('dtmf-inband', 'client').filter(l => l.frame);
  const { world, transport, sent } = await openLink();
  transport.sendDtmf('*31997');
  await world.until(() => sent.length === obeyed.length);
  const keyOf = ({ frame }) => digitIn(frame);
  assert.equal(keyOf(obeyed[0]), '*');
  assert.deepEqual(sent.map(keyOf), obeyed.map(keyOf));
});
