import assert from 'node:assert/strict';
import { test } from 'node:test';

import { ACCOUNTS } from '../../../../dev/sim/farEnds.js';
import { connectRig, createRig } from '../../../../dev/sim/rig.js';

const SAVED = { ...ACCOUNTS.radio, password: undefined };

const check = async ({ radio, state, wait }, account) => {
  radio.connectionCheck.start(account);
  await wait(2000);
  const { passed, fault } = state('checks').connection;
  return fault?.code ?? passed;
};

test('it tries the stored password, and leaves the phone as it was', async () => {
  const rig = await createRig();
  assert.equal(await check(rig, SAVED), 4);
  assert.deepEqual(
    [rig.sockets(), rig.phone.state().running, rig.state('call').callState],
    [0, false, 'idle']
  );
});

test('a missing password is not blamed on the node', async () => {
  const rig = await createRig();
  await rig.device.secrets.remove(SAVED.id);
  assert.equal(await check(rig, SAVED), 'passwordMissing');
  assert.deepEqual(rig.wire, []);
});

test('it never disturbs the live call', async () => {
  const rig = await connectRig('bridge');
  assert.equal(await check(rig, SAVED), 4);
  assert.equal(await check(rig, ACCOUNTS.plain), 'inUse');
  assert.equal(
    await check(rig, { ...ACCOUNTS.bridge, usrpRxPort: 32002 }),
    'inUse'
  );
  assert.ok(rig.bridge.report().joined);
});

test('cancelling closes its socket and shows nothing more', async () => {
  const rig = await createRig();
  rig.node.options.silent = true;
  assert.equal(await check(rig, SAVED), 1);
  rig.radio.connectionCheck.cancel();
  await rig.wait(1000);
  assert.deepEqual([rig.sockets(), rig.state('checks').connection], [0, null]);
});
