// The refusals of which we have a recording are in recordedCalls.test.js.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createClient } from './rig.js';
import { dial } from './scriptedNode.js';

const LIMIT = { cause: 'Unauthenticated call limit reached', causeCode: 21 };

// What the node sends, the elements of the last, the fault, and whether to retry.
const ENDINGS = [
  ['REJECT', LIMIT, 'busy', true],
  ['REJECT', { cause: 'Not today' }, 'refused', false],
  ['ACCEPT', { format: 0x20 }, 'codec', false],
  ['ACCEPT HANGUP', { causeCode: 0 }, 'callerIsNode', false],
  ['ACCEPT CONGESTION', {}, 'busy', true],
  ['ACCEPT RINGING HANGUP', { causeCode: 16 }, 'hungUp', true],
  ['ACCEPT ANSWER OPTION HANGUP', { causeCode: 16 }, 'hungUp', true],
  ['ACCEPT ANSWER OPTION INVAL', {}, 'lost', true]
];

for (const [script, elements, code, retry] of ENDINGS) {
  test(`${script} gives the fault ${code}`, async () => {
    const { say, fault, untilClosed } = await dial();
    const kinds = script.split(' ');
    kinds.forEach(kind => say(kind, kind === kinds.at(-1) && { elements }));
    await untilClosed();
    assert.deepEqual([fault().code, fault().retry], [code, retry]);
    assert.equal(fault().said, elements.cause);
    assert.ok(fault().title && fault().advice);
  });
}

test('a server that wants the plain password does not get it', async () => {
  const { say, sent, fault, untilClosed } = await dial({ password: 'hunter2' });
  say('AUTHREQ', { elements: { authMethods: 1, challenge: '1' } });
  await untilClosed();
  assert.equal(fault().code, 'unsafeLogin');
  assert.equal(sent.map(({ kind }) => kind).join(), 'NEW,ACK,HANGUP');
  assert.ok(!Buffer.concat(sent.map(({ bytes }) => bytes)).includes('hunter2'));
});

test('10 s of silence fails both the call and the registration', async () => {
  const { open, reach, fault, heard } = createClient();
  open();
  assert.equal(await reach('ended'), 10000);
  assert.equal(fault().code, 'noReply');
  assert.deepEqual(heard.registration[1], { state: 'failed', fault: fault() });
});

test('ringing may last 45 s and no longer', async () => {
  const { say, reach, fault } = await dial();
  say('ACCEPT');
  say('RINGING');
  assert.equal(await reach('ended'), 45020);
  assert.equal(fault().code, 'noAnswer');
});

test('an unknown host is named, and nothing is sent', async () => {
  const { open, untilClosed, fault, sent } = createClient();
  open({ host: 'node.invalid' });
  await untilClosed();
  assert.equal(fault().field, 'host');
  assert.deepEqual(sent, []);
});
