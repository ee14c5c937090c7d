import assert from 'node:assert/strict';
import { test } from 'node:test';

import { connectRig } from '../../../../dev/sim/rig.js';

const last = ({ state }, ...fields) =>
  fields.map(field => state('messages').items.at(-1)[field]);

test('a text pops up, and is kept unread for its account', async () => {
  const rig = await connectRig();
  rig.node.sendText('QSY 2', 'N1CALL');
  await rig.wait(100);
  rig.radio.messages.markRead('radio');
  assert.deepEqual(rig.takeNotices(), ['Message from N1CALL']);
  assert.deepEqual(last(rig, 'accountId', 'direction', 'body', 'unread'), [
    'quick',
    'in',
    'QSY 2',
    true
  ]);
  rig.radio.messages.markRead('quick');
  assert.deepEqual(last(rig, 'unread'), [false]);
});

test('a text that looks like a command arrives as a message', async () => {
  const rig = await connectRig();
  assert.deepEqual(rig.radio.messages.send('!!DISCONNECT!!'), {});
  assert.deepEqual(last(rig, 'unsent'), [true]);
  await rig.wait(200);
  assert.deepEqual(last(rig, 'unsent'), [false]);
  assert.deepEqual(rig.node.report().texts, [
    { from: 'N0CALL', body: '!!DISCONNECT!!' }
  ]);
});

test('a text that cannot go is refused, or stays marked unsent', async () => {
  const rig = await connectRig();
  const { send } = rig.radio.messages;
  assert.ok(send('x'.repeat(256)).error);
  rig.node.options.silent = true;
  send('QRT');
  rig.radio.call.disconnect();
  await rig.wait(1000);
  assert.deepEqual(send('73'), { error: 'Not connected' });
  assert.deepEqual(last(rig, 'body', 'unsent'), ['QRT', true]);
  assert.deepEqual(rig.takeNotices(), ['Message not sent']);
});
