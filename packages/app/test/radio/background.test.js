import assert from 'node:assert/strict';
import { test } from 'node:test';

import { connectRig } from '../../../../dev/sim/rig.js';

const lock = async (...options) => {
  const rig = await connectRig(...options);
  rig.phone.setForeground(false);
  return rig;
};

test('the lock screen shows the call, and its actions work', async () => {
  const { phone, node, wait } = await lock();
  const after = async action => {
    phone.tapNotification(action);
    await wait(600);
    return [phone.state().status?.text, node.report().keyed];
  };
  assert.equal(phone.state().status.title, 'Home node');
  assert.deepEqual(await after('stop'), ['Registered · Connected', false]);
  assert.deepEqual(await after('talk'), ['Registered · Transmitting', true]);
  assert.deepEqual(await after('stop'), ['Registered · Connected', false]);
  assert.deepEqual(await after('disconnect'), [undefined, false]);
});

test('digits sent as tones show as a transmission, which Stop ends', async () => {
  const { phone, radio, plain, wait } = await lock('plain');
  const sending = radio.sendDigits('1234567890');
  await wait(200);
  assert.equal(phone.state().status.text, 'Transmitting');
  phone.tapNotification('stop');
  await wait(700);
  assert.equal(phone.state().status.text, 'Connected');
  assert.deepEqual([plain.report().keyed, await sending], [false, false]);
});

test('pop-ups become notifications, and audio runs on through a reconnect', async () => {
  const { phone, node, wait, reach, takeNotices } = await lock();
  node.sendText('QSY 2');
  await wait(200);
  phone.setNetwork({ online: false });
  await wait(5000);
  assert.deepEqual(
    phone.state().posts.map(({ title, stopRetrying }) => [title, stopRetrying]),
    [
      ['Message from 1999', false],
      ['No network', true]
    ]
  );
  assert.deepEqual(takeNotices(), []);
  phone.setNetwork({ online: true });
  await reach('connected', 1000);
});

test('with background off, leaving the app disconnects', async () => {
  const { phone, node, wait, sockets } = await lock('quick', {
    settings: { background: false }
  });
  await wait(1500);
  assert.equal(node.report().calls + sockets(), 0);
  assert.equal(phone.state().running, false);
});
