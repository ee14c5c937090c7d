import assert from 'node:assert/strict';
import { test } from 'node:test';

import { PHONE, connect, createRig } from './rig.js';
import { dialAndConnect } from './scriptedNode.js';
import { LOGINS } from '../../../../dev/node/index.js';

test('it is kept up, and released on leaving', async () => {
  const { world, node, transport, states, untilClosed } = await connect();
  for (let seconds = 0; seconds < 150; seconds += 5) {
    assert.ok(node.report().registered);
    await world.advance(5000);
  }
  transport.close();
  await untilClosed();
  assert.ok(!node.report().registered);
  assert.equal(
    states('registration').join(),
    'registering,registered,unregistered'
  );
});

test('a radio-mode account does not need it, and asks once', async () => {
  const { world, states, received } = await connect(LOGINS.radio);
  await world.advance(70000);
  assert.deepEqual(states('registration'), ['registering', 'notNeeded']);
  assert.equal(received.filter(({ kind }) => kind === 'REGREJ').length, 1);
});

test('a refused login fails it, with the words of the node', async () => {
  const { open, heard, states, untilClosed } = await createRig();
  open({ password: 'wrong' });
  await untilClosed();
  assert.deepEqual(states('registration'), ['registering', 'failed']);
  assert.equal(heard.registration[1].fault.said, 'No authority found');
});

test('a refused call fails it even after it was granted', async () => {
  const { open, lose, world, node, states, untilClosed } = await createRig();
  lose(PHONE, ({ kind }) => kind === 'NEW', 1);
  open();
  await world.until(() => states('registration').includes('registered'));
  node.options.rejectLogins = true;
  await untilClosed();
  assert.equal(states('registration').at(-1), 'failed');
});

test('unanswered, it fails and recovers while the call goes on', async () => {
  const { open, lose, mend, world, states } = await createRig();
  lose(PHONE, ({ kind }) => kind === 'REGREQ');
  open();
  await world.until(() => states('registration').includes('failed'), 10100);
  mend();
  await world.until(() => states('registration').includes('registered'));
  assert.equal(states('callState').at(-1), 'connected');
});

test('register: false sends and reports none', async () => {
  const { open, sent, heard, untilClosed } = await createRig();
  open({ register: false, password: 'wrong' });
  await untilClosed();
  assert.deepEqual(heard.registration, []);
  assert.ok(sent.every(({ kind }) => !kind.startsWith('REG')));
});

test('a POKE gets its PONG', async () => {
  const { put, world, sent } = await dialAndConnect();
  await world.advance(100);
  put({ kind: 'POKE', source: 626, destination: 0, timestamp: 13 });
  await world.advance(20);
  const { kind, destination, timestamp, inSeq } = sent.at(-1);
  assert.deepEqual([kind, destination, timestamp, inSeq], ['PONG', 626, 13, 1]);
});
