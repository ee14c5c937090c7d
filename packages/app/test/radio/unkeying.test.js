import assert from 'node:assert/strict';
import { test } from 'node:test';

import { connectRig } from '../../../../dev/sim/rig.js';

const FORCED = {
  'link lost': ({ phone }) => phone.setNetwork({ online: false }),
  'headset disconnected': ({ phone }) => phone.setRoute('speaker'),
  'the screen turned': ({ radio }) => radio.ptt.screenTurned(),
  'the screen failed': ({ radio }) => radio.ptt.forceUnkey('crash')
};

for (const [reason, happen] of Object.entries(FORCED)) {
  test(`${reason}: the rest is dropped, with a tone and a notice`, async () => {
    const rig = await connectRig();
    rig.phone.setRoute('wired');
    rig.radio.ptt.down('screen');
    await rig.stall(500);
    await rig.wait(200);
    rig.wire.length = 0;
    happen(rig);
    await rig.wait(1000);
    assert.deepEqual(rig.voice(), []);
    assert.equal(rig.takeTones()[0], 'cutOff');
    assert.deepEqual(rig.takeNotices(), [`Transmit stopped: ${reason}`]);
  });
}

for (const [source, staysKeyed] of [
  ['screen', false],
  ['bar', false],
  ['hardware', true]
]) {
  const happenings = {
    'leaving the app': ({ phone }) => phone.setForeground(false),
    'turning the phone': FORCED['the screen turned']
  };
  for (const [name, happen] of Object.entries(happenings)) {
    test(`${name} ${staysKeyed ? 'keeps' : 'ends'} a press of ${source}`, async () => {
      const rig = await connectRig();
      rig.radio.ptt.down(source);
      happen(rig);
      await rig.wait(400);
      assert.equal(rig.node.report().keyed, staysKeyed);
      assert.equal(rig.state('call').callState, 'connected');
    });
  }
}

test('the slim bar never latches', async () => {
  const { radio, wait, state } = await connectRig('quick', {
    settings: { pttMode: 'toggle' }
  });
  for (const [source, latches] of [
    ['bar', false],
    ['screen', true]
  ]) {
    radio.ptt.down(source);
    radio.ptt.up(source);
    await wait(400);
    assert.equal(state('call').tx, latches);
  }
});

test('a stall of our own is not taken for a dead microphone', async () => {
  const { radio, phone, wait, stall, state } = await connectRig();
  radio.ptt.down('screen');
  await wait(100);
  await stall(3000);
  phone.tick();
  assert.ok(state('call').tx);
});
