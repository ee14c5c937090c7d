import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createRig } from '../../../../dev/sim/rig.js';

test('nothing is asked until Connect, and nothing twice', async t => {
  const { device, radio, state, connect } = await createRig({
    settings: { background: false }
  });
  const request = t.mock.method(device.permissions, 'request');
  assert.deepEqual(state('phone').permissions, {});
  radio.call.connect('quick');
  await connect();
  assert.deepEqual(
    request.mock.calls.flatMap(call => call.arguments),
    ['microphone', 'bluetooth']
  );
});

test('what is granted in the system’s settings works on return, in the same call', async () => {
  const { phone, radio, node, state, connect, wait } = await createRig();
  phone.set({ denied: ['microphone', 'bluetooth'], route: 'bluetooth' });
  await connect();
  phone.setForeground(false);
  phone.set({ denied: [] });
  phone.setForeground(true);
  await wait();
  radio.ptt.down('screen');
  await wait(200);
  assert.ok(node.report().keyed);
  assert.equal(state('phone').route, 'bluetooth');
});

test('a request that fails counts as a refusal', async () => {
  const { device, state, connect } = await createRig();
  device.permissions.request = () => Promise.reject(new Error('No activity'));
  await connect();
  assert.equal(state('phone').permissions.microphone, false);
});
