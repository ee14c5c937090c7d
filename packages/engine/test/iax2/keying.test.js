import assert from 'node:assert/strict';
import { test } from 'node:test';

import { NODE, PHONE, connect, isVoice, levelFrame, nameOf } from './rig.js';
import { LOGINS } from '../../../../dev/node/index.js';
import { peakOf } from '../../index.js';

const speech = frames => Array(frames).fill(levelFrame(4000));

const sendOver = async ({ transport, speak }, frames) => {
  transport.key();
  await speak(speech(frames));
  transport.unkey();
};

const keying = node => {
  const { keyed, keyUps, voiceFrames } = node.report();
  return { keyed, keyUps, voiceFrames };
};

test('an over is framed, and no voice leaves outside it', async () => {
  const rig = await connect();
  const { world, sent, speak, node } = rig;
  await world.advance(100);
  sent.length = 0;
  await speak(speech(2));
  await sendOver(rig, 2);
  await speak(speech(2));
  assert.equal(
    sent
      .filter(({ kind }) => kind !== 'ACK')
      .map(nameOf)
      .join(' '),
    '!NEWKEY1! KEY VOICE MINI MINI COMFORT_NOISE UNKEY'
  );
  assert.ok(sent.find(isVoice).payload.every(byte => byte === 0xff));
  assert.deepEqual(keying(node), { keyed: false, keyUps: 1, voiceFrames: 2 });
});

const CALLERS = {
  'radio mode': LOGINS.radio,
  'a callsign that starts with a digit': {
    ...LOGINS.radio,
    callerId: '2E0AAA'
  },
  'phone mode': LOGINS.phone
};

for (const [caller, account] of Object.entries(CALLERS)) {
  test(`${caller}: neither *99 nor vanishing leaves it keyed`, async () => {
    const { world, transport, speak, lose, node } = await connect(account);
    transport.sendDtmf('*99');
    await world.advance(2000);
    assert.deepEqual([node.report().digits, keying(node).keyUps], ['*99', 0]);

    transport.key();
    await speak(speech(5));
    assert.ok(keying(node).keyed);
    lose(PHONE);
    await world.advance(300);
    assert.ok(!keying(node).keyed);
  });
}

test('an over made in an outage does not key the node afterwards', async () => {
  const rig = await connect();
  const { world, lose, mend, node } = rig;
  lose(PHONE);
  await sendOver(rig, 10);
  mend();
  await world.advance(3000);
  assert.equal(keying(node).keyUps, 0);

  await sendOver(rig, 10);
  await world.advance(100);
  assert.deepEqual(keying(node), { keyed: false, keyUps: 1, voiceFrames: 10 });
});

test('no voice is resent once the over has ended', async () => {
  const rig = await connect();
  rig.lose(NODE);
  await sendOver(rig, 5);
  await rig.world.advance(3000);
  assert.equal(rig.sent.filter(isVoice).length, 6);
});

test('a lost UNKEY does not cut into the next over', async () => {
  const rig = await connect();
  rig.lose(PHONE, ({ kind }) => kind === 'UNKEY', 1);
  await sendOver(rig, 10);
  await rig.world.advance(100);
  await sendOver(rig, 50);
  await rig.world.advance(100);
  const { keyed, keyUps } = keying(rig.node);
  assert.deepEqual([keyed, keyUps], [false, 1]);
});

test('a lost first frame costs a round trip of speech and no more', async () => {
  const rig = await connect();
  rig.lose(PHONE, ({ kind }) => kind === 'VOICE', 1);
  await sendOver(rig, 50);
  assert.ok(keying(rig.node).voiceFrames >= 48);
});

test('timestamps step evenly, and skip a stall', async () => {
  const { world, transport, speak, sent, node } = await connect();
  transport.key();
  for (const stallMs of [20, 100, 1000, 0]) {
    await speak(speech(2));
    await world.advance(stallMs);
  }
  const voice = sent.filter(isVoice);
  const steps = voice
    .slice(1)
    .map(({ timestamp }, at) => timestamp - voice[at].timestamp);
  assert.equal(
    steps.map(ms => (ms > 20 ? 'skip' : ms)).join(' '),
    '20 20 20 20 skip 20 skip 20 20'
  );
  assert.ok(voice.every(each => Math.abs(each.timestamp - each.sentAt) <= 40));
  assert.equal(keying(node).voiceFrames, 8);
});

test('nothing of one GSM over is coded into the next', async () => {
  const rig = await connect({ codec: 'gsm' });
  const peaks = [];
  rig.node.on('audio', frame => peaks.push(peakOf(frame)));
  await sendOver(rig, 3);
  await sendOver(rig, 3);
  const payloads = rig.sent.filter(isVoice).map(({ payload }) => payload);
  assert.deepEqual(payloads.slice(4), payloads.slice(0, 4));
  assert.ok(peaks[0] > 1000);
});
