import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  EVENTS,
  PHONE,
  connect,
  createRig,
  isVoice,
  levelFrame,
  nameOf
} from './rig.js';
import { dialAndConnect } from './scriptedNode.js';
import { LOGINS } from '../../../../dev/node/index.js';

test('it unkeys, says goodbye, and hangs up if the node does not', async () => {
  const { transport, speak, sent, fault, untilClosed } = await dialAndConnect();
  transport.key();
  await speak([levelFrame(1), levelFrame(1), levelFrame(1)]);
  transport.close();
  await untilClosed();
  const [unkey, goodbye, hangup] = sent.slice(-3);
  assert.equal(
    [unkey, goodbye, hangup].map(nameOf).join(),
    'UNKEY,!!DISCONNECT!!,HANGUP'
  );
  assert.ok(hangup.sentAt - goodbye.sentAt >= 200);
  assert.equal(fault(), undefined);
});

for (const [kind, login] of Object.entries(LOGINS)) {
  test(`closing at the ${kind} account's first ring forms no link`, async () => {
    const { transport, open, sent, received, world, node } = await createRig();
    let lastSent;
    transport.on('callState', ({ state }) => {
      if (state !== 'ringing') return;
      transport.close();
      lastSent = sent.at(-1).kind;
    });
    open({ ...login, register: false });
    await world.advance(2000);
    assert.equal(lastSent, 'HANGUP');
    assert.equal(node.report().calls, 0);
    assert.ok([...sent, ...received].every(frame => frame.kind !== 'TEXT'));
  });
}

test('closing before the challenge has come leaves no half-open call', async () => {
  const { transport, open, sent, world, untilClosed } = await createRig();
  open({ register: false });
  await world.until(() => sent.length === 2);
  transport.close();
  await untilClosed();
  assert.equal(sent.map(nameOf).join(), 'NEW,NEW,HANGUP,ACK');
});

test('INVAL ends a call whose hang-up cannot get through', async () => {
  const { transport, lose, world, node, untilClosed } = await connect();
  lose(PHONE, ({ kind }) => kind === 'TEXT');
  transport.close();
  assert.ok((await untilClosed()) < 1000);
  await world.advance(20);
  assert.equal(node.report().calls, 0);
});

test('a listener may close it inside any event', async () => {
  for (let closeAt = 1; ; closeAt++) {
    const { transport, open, speak, sent, heard, world, node } =
      await createRig();
    let count = 0;
    let sentBefore;
    const onEvent = () => {
      if (++count !== closeAt) return;
      transport.close();
      sentBefore = sent.length;
    };
    EVENTS.forEach(event => transport.on(event, onEvent));
    open();
    await world.advance(400);
    node.talk(new Int16Array(320));
    node.sendText('QSY 2');
    transport.key();
    await speak([levelFrame(1), levelFrame(1), levelFrame(1)]);
    if (count < closeAt) break;

    await world.advance(1000);
    assert.equal(heard.closed.length, 1);
    assert.deepEqual(heard.callState.at(-1), { state: 'ended' });
    assert.deepEqual([world.socketsAt(PHONE), node.report().calls], [0, 0]);
    assert.ok(!sent.slice(sentBefore).some(isVoice), `event ${closeAt}`);
  }
});
