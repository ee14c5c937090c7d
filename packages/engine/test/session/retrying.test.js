import assert from 'node:assert/strict';
import { test } from 'node:test';

import { connectSession, openSession } from './rig.js';
import { ACCOUNTS } from '../../../../dev/sim/farEnds.js';

const WIFI = { online: true, type: 'wifi' };
const MOBILE = { online: true, type: 'cellular' };
const OFFLINE = { online: false, type: 'none' };

const assertOver = async ({ world, session, wire, seen, sockets }) => {
  await world.until(() => !session.isBusy(), 1000);
  const sent = wire.length;
  session.setNetwork(OFFLINE);
  session.setNetwork(MOBILE);
  await world.advance(5000);
  assert.equal(wire.length, sent);
  assert.equal(sockets(), 0);
  assert.equal(seen.closed.length, 1);
};

const loseNode = async changes => {
  const rig = await connectSession('quick', changes);
  rig.node.options.silent = true;
  await rig.world.until(() => rig.seen.callState.at(-1).fault);
  return rig;
};

test('retries wait min(2^n, 60) s, and start over after a success', async () => {
  const { session, world, node, reach } = await connectSession();
  const waits = [];
  session.on('callState', ({ fault }) => {
    if (fault) waits.push(session.readings().retryInMs / 1000);
  });

  node.options.silent = true;
  await world.until(() => waits.length === 8, 300000);
  node.options.silent = false;
  assert.equal(Math.floor((await reach('connected', 70000)) / 1000), 60);
  node.options.silent = true;
  await reach('reconnecting');
  assert.deepEqual(waits, [1, 2, 4, 8, 16, 32, 60, 60, 1]);
});

const REFUSALS = {
  password: { password: 'wrong' },
  nodeNumber: { nodeNumber: '1998' }
};

for (const [field, change] of Object.entries(REFUSALS)) {
  test(`a refused ${field} is never tried again`, async () => {
    const rig = await openSession();
    rig.session.connect({ ...ACCOUNTS.quick, ...change });
    await rig.reach('ended');
    assert.equal(rig.seen.callState.at(-1).fault.field, field);
    await assertOver(rig);
  });
}

test('a node that disconnects us is not called again', async () => {
  const rig = await connectSession();
  rig.node.kick();
  await rig.reach('ended');
  await assertOver(rig);
});

test('an unknown host is retried only if it was found before', async () => {
  const { session, world, reach } = await openSession();
  const account = { ...ACCOUNTS.quick, host: 'node.example.org' };
  session.connect(account);
  await reach('ended');

  world.names[account.host] = ACCOUNTS.quick.host;
  session.setNetwork(WIFI);
  session.connect(account);
  await reach('connected');
  delete world.names[account.host];
  session.setNetwork(MOBILE);
  await world.advance(2000);
  assert.ok(session.readings().retryInMs > 0);
});

test('with auto-reconnect off, a lost link ends the call', async () => {
  const rig = await loseNode({ autoReconnect: false });
  assert.equal(rig.states('callState').at(-1), 'ended');
  await assertOver(rig);
});

const WAYS_TO_GIVE_UP = {
  Disconnect: session => session.disconnect(),
  'turning auto-reconnect off': session => session.setAutoReconnect(false)
};

for (const [name, giveUp] of Object.entries(WAYS_TO_GIVE_UP)) {
  test(`${name} between two retries closes the call`, async () => {
    const rig = await loseNode();
    await rig.world.until(() => !rig.sockets());
    giveUp(rig.session);
    await assertOver(rig);
  });
}

test('a change of network calls again even with auto-reconnect off', async () => {
  const { session, reach } = await connectSession('quick', {
    autoReconnect: false
  });
  session.setNetwork(WIFI);
  session.setNetwork(MOBILE);
  session.setAutoReconnect(false);
  assert.ok((await reach('connected')) < 1000);
});

test('a new call neither keys again nor repeats digits', async () => {
  const { session, node, speak, reach, isKeyed } = await connectSession();
  node.options.silent = true;
  session.press('screen');
  const delivery = session.sendDtmf('*31998');
  await speak(200);
  session.setNetwork(OFFLINE);
  await speak(1000);

  node.options.silent = false;
  session.setNetwork(WIFI);
  await reach('connected', 1000);
  await speak(1000);
  assert.equal(await delivery, false);
  assert.equal(isKeyed(), false);
  assert.equal(node.report().digits, '');
  assert.equal(node.report().keyUps, 0);
});

test('on a plain link, a new call frees a node that the last left keyed', async () => {
  const { session, world, wire, voice } = await connectSession('plain');
  assert.equal(wire.length, 0);
  session.setNetwork(OFFLINE);
  session.setNetwork(WIFI);
  await world.advance(500);
  assert.ok(wire.length > 0);
  assert.deepEqual(voice(), []);
});

test('a login refused on a reconnect reads as a failed registration', async () => {
  const { node, reach, seen, states } = await connectSession('radio');
  node.options.rejectLogins = true;
  node.dropCalls();
  await reach('ended');
  assert.ok(states('registration').includes('notNeeded'));
  assert.equal(seen.registration.at(-1).state, 'failed');
  assert.equal(seen.registration.at(-1).fault.code, 'login');
});
