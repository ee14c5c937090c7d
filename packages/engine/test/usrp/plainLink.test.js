import assert from 'node:assert/strict';
import { test } from 'node:test';

import { ACCOUNT, PHONE, frameOf, openLink } from './rig.js';
import { createWorld } from '../../../../dev/sim/world.js';
import { encodeUsrpPacket, usrpVoice } from '../../index.js';

const VOICE = encodeUsrpPacket(usrpVoice(frameOf(1)), 0);

for (const usrpPeer of ['plain', undefined]) {
  test(`with usrpPeer ${usrpPeer}, no text is sent or obeyed`, async () => {
    const { world, transport, sent, say, callState } = await openLink({
      usrpPeer
    });
    await say('REG:OK');
    await say('REG:EXITING now 0');
    const results = await Promise.all([
      transport.sendText('QSY 2'),
      transport.sendTalkgroup('91', 'DMR'),
      transport.sendMode('YSF'),
      transport.requestNodeStatus()
    ]);
    await world.advance(120000);
    assert.deepEqual(callState(), { state: 'connected' });

    transport.close();
    await world.advance(1000);
    assert.deepEqual(results, [false, false, false, false]);
    assert.deepEqual(sent, []);
  });
}

test('only a USRP packet from the account’s host is an answer', async () => {
  const { world, seen, deliverBytes } = await openLink();
  const stranger = await world.netAt('192.0.2.66').open(ACCOUNT.port, () => {});
  stranger.send(VOICE, ACCOUNT.usrpRxPort, PHONE);
  deliverBytes(VOICE.slice(0, 31));
  deliverBytes(VOICE.with(0, 0));
  await world.advance(100);
  assert.deepEqual(seen.progress, ['found']);

  deliverBytes(VOICE.slice(0, 200));
  deliverBytes(VOICE);
  await world.advance(100);
  assert.deepEqual(seen.progress, ['found', 'answered']);
  assert.equal(seen.audio.length, 1);
});

test('a receive port in use ends the call and names the field', async () => {
  const world = createWorld();
  await world.netAt(PHONE).open(ACCOUNT.usrpRxPort, () => {});
  const { state, fault } = (await openLink({}, world)).callState();
  assert.equal(state, 'ended');
  assert.equal(fault.field, 'usrpRxPort');
  assert.match(fault.advice, /32001/);
});

test('an over is its frames and one closing packet without audio', async () => {
  const { transport, sent, speak } = await openLink();
  transport.key();
  await speak(2);
  transport.unkey();
  transport.key();
  transport.unkey();
  assert.deepEqual(
    sent.map(({ sequence, keyed, bytes }) => [sequence, keyed, bytes.length]),
    [
      [0, true, 352],
      [1, true, 352],
      [2, false, 32]
    ]
  );
});
