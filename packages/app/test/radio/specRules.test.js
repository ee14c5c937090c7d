import {
  checkAccount,
  checkField,
  peakOf,
  renderNotes
} from '@fullquiet/engine';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { ACCOUNTS } from '../../../../dev/sim/farEnds.js';
import { connectRig, createRig } from '../../../../dev/sim/rig.js';
import { createRadio } from '../../src/radio/index.js';

const OFFLINE = { online: false, type: 'none' };

const call = (rig, ...fields) => fields.map(field => rig.state('call')[field]);

const keyUp = async rig => {
  rig.radio.ptt.down('screen');
  await rig.wait(400);
};

const connectDenied = async (name, route = 'speaker') => {
  const rig = await createRig();
  rig.phone.set({ denied: [name], route });
  await rig.connect();
  return rig;
};

test('Field validation', () => {
  const faults = [
    { host: 'two words' },
    { port: 0 },
    { port: 65536 },
    { username: '' },
    { password: '' },
    { nodeNumber: '' },
    { nodeNumber: '12345678' },
    { callerId: 'N'.repeat(41) }
  ];
  assert.equal(checkAccount(ACCOUNTS.quick).error, undefined);
  assert.deepEqual(
    faults.map(fault => checkAccount({ ...ACCOUNTS.quick, ...fault }).field),
    faults.flatMap(Object.keys)
  );
  assert.equal(checkField('digits', '0123456789*#ABCD').error, undefined);
  assert.ok(checkField('digits', '*3E').error);
});

test('Registration state moves', async () => {
  const movesWith = async options => {
    const { radio, node, wait, world } = await createRig();
    const moves = [];
    Object.assign(node.options, options);
    radio.stores.call.subscribe(({ regState, regFault }, before) => {
      if (regState === before.regState) return;
      moves.push([regState, Math.round(world.now() / 1000), regFault?.title]);
    });
    radio.call.connect('quick');
    await wait(10500);
    assert.deepEqual(moves.shift(), ['registering', 0, undefined]);
    return moves;
  };
  assert.deepEqual(await movesWith({}), [['registered', 0, undefined]]);
  assert.deepEqual(await movesWith({ rejectLogins: true }), [
    ['failed', 1, 'Login refused']
  ]);
  assert.deepEqual(await movesWith({ silent: true }), [
    ['failed', 10, 'No reply from the node']
  ]);
});

test('USRP has no registration', async () => {
  const rig = await connectRig('plain');
  assert.deepEqual(call(rig, 'regState', 'callState', 'answered'), [
    'n/a',
    'connected',
    false
  ]);
});

test('Transmit', async () => {
  const rig = await createRig();
  const tones = [];
  rig.phone.on('tone', name => tones.push(name));
  await keyUp(rig);
  rig.radio.ptt.up('screen');
  assert.deepEqual([tones, rig.takeNotices()], [['error'], ['Not connected']]);

  await rig.connect();
  await keyUp(rig);
  assert.ok(rig.state('call').tx && rig.node.report().voiceFrames > 10);
});

test('Transmit timer', async () => {
  const rig = await connectRig('quick', { settings: { pttTimeoutSec: 15 } });
  const after = async ms => {
    await rig.wait(ms);
    return [rig.node.report().keyed, ...rig.takeTones(), ...rig.takeNotices()];
  };
  rig.radio.ptt.down('screen');
  assert.deepEqual(await after(4900), [true]);
  assert.deepEqual(await after(500), [true, 'warning']);
  assert.deepEqual(await after(9500), [true]);
  assert.deepEqual(await after(900), [false, 'timeout', 'Transmit timed out']);

  rig.radio.changeSettings({ pttTimeoutSec: 0 });
  rig.radio.ptt.up('screen');
  rig.radio.ptt.down('screen');
  assert.deepEqual(await after(16000), [true]);
});

test('Full duplex', async () => {
  const rig = await connectRig('plain');
  await keyUp(rig);
  assert.equal(await rig.hearTone(8000), 8000);
  assert.ok(rig.plain.report().keyed);
});

test('Gain', async () => {
  const rig = await connectRig('plain');
  rig.microphone.level = () => -4000;
  await keyUp(rig);
  for (const [gain, level] of [
    [6, 7981],
    [-20, 400],
    [20, 32768]
  ]) {
    await rig.radio.accounts.save({
      ...ACCOUNTS.plain,
      txGain: gain,
      rxGain: gain
    });
    assert.equal(await rig.hearTone(4000), level);
    assert.equal(rig.voice().at(-1).samples[0], -level);
  }
});

test('Auto-reconnect', async () => {
  const rig = await connectRig();
  rig.node.dropCalls();
  const noticedMs = await rig.reach('reconnecting');
  assert.ok(noticedMs >= 15000 && noticedMs <= 20000);
  await rig.reach('connected', 2000);
  rig.phone.setNetwork(OFFLINE);
  assert.equal(rig.state('call').callState, 'reconnecting');
  await rig.wait(5000);
  rig.phone.setNetwork({ online: true, type: 'wifi' });
  await rig.reach('connected', 1000);

  await rig.radio.accounts.save({ ...ACCOUNTS.quick, autoReconnect: false });
  rig.phone.setNetwork(OFFLINE);
  assert.equal(rig.state('call').callState, 'ended');
});

test('Network changes', async () => {
  const rig = await connectRig();
  rig.wire.length = 0;
  rig.phone.setNetwork({ online: true, type: 'cellular' });
  await rig.reach('connected', 1000);
  assert.ok(rig.sent('REGREQ').length > 0 && rig.node.report().registered);
  assert.equal(rig.state('call').regState, 'registered');

  rig.phone.setNetwork(OFFLINE);
  assert.equal(rig.state('phone').online, false);
  assert.equal(rig.state('call').fault.title, 'No network');
});

test('Permissions: microphone is denied', async () => {
  const rig = await connectDenied('microphone');
  await keyUp(rig);
  assert.deepEqual(rig.state('attention').prompt, { kind: 'microphone' });
  assert.deepEqual(rig.voice(), []);
  rig.played.length = 0;
  rig.node.talk(renderNotes([[500, 1000]]));
  await rig.wait(500);
  assert.ok(rig.played.some(frame => peakOf(frame) > 5000));
});

test('Permissions: Bluetooth connect is denied', async () => {
  const rig = await connectDenied('bluetooth', 'bluetooth');
  assert.equal(rig.state('phone').route, 'speaker');
});

test('Permissions: notifications are denied', async () => {
  const rig = await connectDenied('notifications');
  assert.deepEqual(rig.takeNotices(), ['Lock screen status is hidden']);
});

test('Audio routing', async () => {
  const rig = await connectRig();
  assert.equal(rig.phone.state().profile, 'call');
  rig.radio.changeSettings({ audioProfile: 'music' });
  assert.equal(rig.phone.state().profile, 'music');

  await keyUp(rig);
  rig.phone.setRoute('bluetooth');
  assert.ok(rig.state('call').tx);
  rig.phone.setRoute('speaker');
  assert.deepEqual(call(rig, 'tx', 'callState'), [false, 'connected']);
  assert.equal(rig.state('phone').route, 'speaker');
});

test('Hardware PTT', async () => {
  const settings = { hwKeyCode: 230, intentAction: 'org.example.PTT' };
  const { phone, node, wait } = await connectRig('quick', { settings });
  phone.setForeground(false);
  for (const report of [
    down => phone.pressKey(230, down),
    ptt => phone.broadcast('org.example.PTT', { ptt })
  ]) {
    for (const down of [true, false]) {
      report(down);
      await wait(1000);
      assert.equal(node.report().keyed, down);
    }
  }
});

test('Interruptions', async () => {
  const rig = await connectRig('plain');
  await keyUp(rig);
  rig.phone.setInterruption('began');
  rig.wire.length = 0;
  rig.radio.ptt.latch('notification');
  assert.equal(await rig.hearTone(8000), 0);
  rig.phone.setInterruption('ended');
  assert.equal(await rig.hearTone(8000), 8000);
  assert.deepEqual(rig.voice(), []);

  rig.radio.ptt.up('screen');
  await keyUp(rig);
  assert.ok(rig.plain.report().keyed);
});

test('Node pop-ups', async () => {
  const { node, radio, wait, takeNotices, takeTones } = await connectRig();
  node.link(2345);
  await wait(1000);
  assert.deepEqual(
    [takeNotices(), takeTones()],
    [['Node 2345 connected'], ['connected']]
  );

  radio.changeSettings({ tones: { reg: true, conn: false, timeout: true } });
  node.unlink(2345);
  await wait(1000);
  assert.deepEqual(
    [takeNotices(), takeTones()],
    [['Node 2345 disconnected'], []]
  );
});

test('Unfinished features', async () => {
  const { device, radio } = await createRig();
  assert.ok(!radio.comingSoon);
  assert.ok(createRadio(device, { comingSoon: true }).comingSoon);
});
