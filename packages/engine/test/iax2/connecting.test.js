import assert from 'node:assert/strict';
import { test } from 'node:test';

import { NODE, connect, createRig, levelFrame, nameOf } from './rig.js';
import { dial } from './scriptedNode.js';
import { LOGINS } from '../../../../dev/node/index.js';

for (const [kind, login] of Object.entries(LOGINS)) {
  test(`the ${kind} account connects step by step`, async () => {
    const { heard, states, node } = await connect(login);
    assert.deepEqual(heard.progress, ['found', 'answered', 'accepted']);
    assert.equal(states('callState').join(), 'connecting,ringing,connected');
    assert.equal(node.report().calls, 1);
  });
}

test('NEW has the callsign, number 0 and one codec', async () => {
  const { sent } = await connect({
    callerId: 'VE3/N0CALL mobile',
    codec: 'gsm'
  });
  const { elements } = sent.find(({ kind }) => kind === 'NEW');
  const { callingName, callingNumber, format, capability } = elements;
  assert.deepEqual(
    [callingName, callingNumber, format, capability],
    ['N0CALL', '0', 2, 2]
  );
});

test('the log has neither the password nor its hash', async () => {
  const { heard } = await connect();
  assert.ok(heard.log.length > 3);
  assert.doesNotMatch(heard.log.join(), /secret|[0-9a-f]{32}/);
});

test('a server that only answers is connected after 8 s', async () => {
  const { say, sayText, reach, sent, world } = await dial();
  const handshakes = () => sent.filter(frame => nameOf(frame) === '!NEWKEY1!');
  say('ACCEPT');
  say('ANSWER');
  assert.equal(await reach('connected'), 8020);
  assert.equal(handshakes().length, 1);

  // It was a node after all, whose long greeting swallowed the handshake.
  sayText('L ');
  await world.advance(100);
  assert.equal(handshakes().length, 2);
});

test('a lost challenge is asked for, not waited for', async () => {
  const { open, lose, reach } = await createRig();
  lose(NODE, ({ kind }) => kind === 'AUTHREQ', 3);
  open();
  assert.ok((await reach('connected')) < 5000);
});

test('voice reaches our call when a repeated NEW opened two', async () => {
  const { open, lose, reach, transport, speak, node } = await createRig();
  lose(NODE, ({ kind }) => kind !== 'CALLTOKEN', 2);
  open({ register: false });
  await reach('connected');
  transport.key();
  await speak(Array(150).fill(levelFrame(1000)));
  assert.equal(node.report().voiceFrames, 150);
});

test('a round trip of 3 s still gives one call', async () => {
  const { node, states, world } = await connect({}, { delayMs: 1500 });
  await world.advance(40000);
  assert.equal(node.report().calls, 1);
  assert.equal(states('callState').at(-1), 'connected');
});
