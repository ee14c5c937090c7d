import assert from 'node:assert/strict';
import { test } from 'node:test';

import { ACCOUNTS } from '../../../../dev/sim/farEnds.js';
import { connectRig, createRig } from '../../../../dev/sim/rig.js';

test('Disconnect while the phone is being asked leaves nothing behind', async () => {
  const { radio, phone, wire, wait, state } = await createRig();
  radio.call.connect('quick');
  radio.call.disconnect();
  await wait(1000);
  assert.deepEqual(
    [wire, phone.state().running, state('call').callState],
    [[], false, 'idle']
  );
});

test('audio that will not start ends the call with the reason', async () => {
  const { radio, device, state } = await createRig();
  device.audio.start = () => Promise.reject(new Error('In use'));
  await radio.call.connect('quick');
  assert.deepEqual(
    [state('call').callState, state('call').fault.code],
    ['ended', 'noAudio']
  );
});

test('a failed start of the audio does not undo the next', async t => {
  const { radio, device, phone, wait } = await createRig();
  let fail;
  t.mock.method(
    device.audio,
    'start',
    () => new Promise((_, reject) => (fail = reject)),
    { times: 1 }
  );
  radio.call.connect('quick');
  await wait();
  const start = device.audio.start;
  device.audio.start = async options => {
    await start(options);
    fail(new Error('In use'));
    await wait();
  };
  await radio.call.connect('quick');
  assert.ok(phone.state().running);
});

for (const [connectOnOpen, selectedAccountId, callState] of [
  [false, 'quick', 'idle'],
  [true, 'deleted', 'idle'],
  [true, 'quick', 'connected']
]) {
  test(`connect on opening ${connectOnOpen}, account ${selectedAccountId}: ${callState}`, async () => {
    const { radio, wait, state } = await createRig({
      settings: { connectOnOpen, selectedAccountId }
    });
    radio.call.connectOnOpen();
    await wait(1000);
    assert.equal(state('call').callState, callState);
  });
}

test('an edit of the live account waits for the next Connect', async () => {
  const { radio, phone, reach, state } = await connectRig();
  await radio.accounts.save({ ...ACCOUNTS.quick, nodeNumber: '1998' });
  phone.setNetwork({ online: true, type: 'cellular' });
  await reach('connected', 1000);

  await radio.call.connect('quick');
  await reach('ended');
  assert.equal(state('call').outcomes.quick.field, 'nodeNumber');
});

test('deleting the live account hangs up', async () => {
  const { radio, node, wait } = await connectRig();
  radio.ptt.latch('screen');
  await radio.accounts.remove('quick');
  await wait(600);
  assert.equal(node.report().calls, 0);
});
