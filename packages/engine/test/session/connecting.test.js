import assert from 'node:assert/strict';
import { test } from 'node:test';

import { connectSession, openSession } from './rig.js';
import { ACCOUNTS } from '../../../../dev/sim/farEnds.js';

test('a call registers, connects, counts bytes and closes', async () => {
  const { session, world, seen, states, sockets, node } =
    await connectSession();
  const { bytesSent, bytesRecv } = session.readings();
  assert.ok(bytesSent > 0 && bytesRecv > 0);

  session.disconnect();
  await world.until(() => !session.isBusy(), 1000);
  assert.deepEqual(
    [...new Set(states('callState'))],
    ['connecting', 'connected', 'ended']
  );
  assert.deepEqual(states('registration'), [
    'registering',
    'registered',
    'unregistered'
  ]);
  assert.equal(seen.closed.length, 1);
  assert.equal(sockets() + node.report().calls, 0);
});

test('an account that cannot register still calls, and asks only once', async () => {
  const { session, world, sent, states, reach } = await connectSession('radio');
  await world.advance(2000);
  const asked = sent('REGREQ').length;
  assert.equal(states('registration').at(-1), 'notNeeded');

  session.setNetwork({ online: false });
  session.setNetwork({ online: true });
  await reach('connected');
  assert.equal(sent('REGREQ').length, asked);
  assert.equal(states('registration').at(-1), 'notNeeded');
});

test('ringing is shown, and may last longer than silence may', async () => {
  const { seen, times } = await connectSession('phone');
  assert.ok(seen.callState.some(({ ringing }) => ringing));
  assert.ok(times.callState.at(-1) > 10000);
  assert.ok(seen.callState.every(({ fault }) => !fault));
});

for (const [accountId, codec] of [
  ['quick', 'gsm'],
  ['gsm', 'ulaw']
]) {
  test(`a node that only takes ${codec} is called again with it`, async () => {
    const { session, node, seen, reach } = await openSession();
    node.options.codecs = [codec];
    session.connect({ ...ACCOUNTS[accountId], autoReconnect: false });
    await reach('connected');
    assert.equal(seen.callState.at(-1).codec, codec);
    assert.ok(seen.callState.every(({ fault }) => !fault));
  });
}

test('a node that takes neither codec ends the call', async () => {
  const { session, node, seen, reach } = await openSession();
  node.options.codecs = [];
  session.connect(ACCOUNTS.quick);
  await reach('ended');
  assert.equal(seen.callState.at(-1).fault.field, 'codec');
});

test('a second call waits for the first one’s port', async () => {
  const { session, reach, sockets, bridge } = await connectSession('bridge');
  session.connect(ACCOUNTS.plain);
  await reach('connected', 1000);
  assert.equal(sockets(), 1);
  assert.equal(bridge.report().joined, false);
});
