import assert from 'node:assert/strict';
import { test } from 'node:test';

import { joinBridge } from './rig.js';
import {
  USRP_CLOSING,
  USRP_TYPE,
  decodeUsrpPacket,
  isUsrpClosing,
  usrpCaller
} from '../../index.js';

const seconds = count => new Int16Array(8000 * count).fill(1000);
const namesIn = seen => seen.talker.map(talker => talker && talker.callerId);

test('a caller record names the talker', async () => {
  const { world, seen, deliver } = await joinBridge();
  const hex = '081312d687075bccbd00005b02014e3043414c4c00';
  deliver({ type: USRP_TYPE.text, payload: Buffer.from(hex, 'hex') });
  await world.advance(20);
  assert.deepEqual(seen.talker, [
    { callerId: 'N0CALL', dmrId: '1234567', talkgroup: '91' }
  ]);
});

const ID = '7654321';
const BY_ID = { callerId: ID, dmrId: ID, talkgroup: '91' };

for (const [name, given, expected] of [
  ['an ID alone', { dmrId: ID }, BY_ID],
  ['broken JSON', { callsign: '{"call":', dmrId: ID }, BY_ID],
  [
    'a name',
    { callsign: 'N1CALL', name: 'Zoë', talkgroup: '9' },
    { callerId: 'N1CALL', name: 'Zoë', talkgroup: '9' }
  ],
  [
    'a private call',
    { callsign: 'N1CALL', dmrId: ID, private: true },
    { callerId: 'N1CALL', dmrId: ID, private: true }
  ]
]) {
  test(`a talker with ${name} lasts until the closing packet`, async () => {
    const { world, bridge, seen } = await joinBridge();
    bridge.talk(seconds(2), given);
    await world.advance(1000);
    bridge.popUp('Control packets carry keyup 0');
    await world.advance(900);
    assert.deepEqual(seen.talker, [expected]);
    await world.advance(200);
    assert.deepEqual(seen.talker, [expected, null]);
  });
}

test('without closing packets, no over is credited to the wrong station', async () => {
  const { world, bridge, seen } = await joinBridge();
  world.conditions.drops = ({ bytes }) =>
    isUsrpClosing(decodeUsrpPacket(bytes));
  bridge.talk(seconds(1), { callsign: 'N1CALL' });
  bridge.talk(seconds(1), { callsign: 'N2CALL' });
  await world.advance(3100);
  bridge.talk(seconds(1));
  await world.advance(1100);
  assert.deepEqual(namesIn(seen), ['N1CALL', null, 'N2CALL', null]);
  assert.equal(seen.audio.length, 150);
});

test('a repeated record or a late closing packet ends nothing', async () => {
  const { world, bridge, seen, deliver } = await joinBridge();
  bridge.talk(seconds(1));
  await world.advance(1100);
  const record = usrpCaller({ text: 'N1CALL' });
  for (const packet of [record, USRP_CLOSING, record]) deliver(packet, 60);
  await world.advance(100);
  assert.deepEqual(namesIn(seen), ['N1CALL']);
});

test('a talkgroup is not shown in a mode that has none', async () => {
  const { world, transport, bridge, seen } = await joinBridge();
  await transport.sendMode('YSF');
  await world.advance(3000);
  bridge.talk(seconds(1), { callsign: 'N1CALL', talkgroup: '9' });
  await world.advance(100);
  assert.deepEqual(seen.talker, [{ callerId: 'N1CALL' }]);
});

test('the stand-in plays an over back under a name', async () => {
  const { world, transport, seen, speak } = await joinBridge();
  const levels = [];
  transport.on('audio', (_, frame) => levels.push(frame[0]));
  transport.key();
  await speak(3, 77);
  transport.unkey();
  await world.advance(500);
  assert.deepEqual(levels, [77, 77, 77]);
  assert.deepEqual(namesIn(seen), ['PARROT', null]);
});
