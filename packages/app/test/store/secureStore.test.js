import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  BRIDGE,
  HOME,
  NEW_ACCOUNT,
  PASSWORD,
  SAMPLE,
  createDisk,
  failure
} from './disk.js';

test('a password follows Duplicate, outlasts an edit and goes with Delete', async () => {
  const disk = createDisk();
  const { radio, state } = await disk.startApp();
  await radio.accounts.save({ ...HOME, name: 'Renamed' });
  const { id } = await radio.accounts.duplicate(HOME.id);
  await radio.accounts.remove(HOME.id);
  assert.deepEqual(disk.contents().secrets, { [id]: PASSWORD });
  assert.deepEqual(
    [state('messages').items, state('settings').selectedAccountId],
    [[], null]
  );
});

test('while it is locked, nothing is half saved and no password is asked for', async () => {
  const disk = createDisk();
  const { radio, state, connect } = await disk.startApp({
    secrets: { get: failure, set: failure, remove: failure }
  });
  assert.match(
    (await radio.accounts.save(NEW_ACCOUNT)).error,
    /Unlock the phone/
  );
  assert.match(
    (await radio.accounts.duplicate(HOME.id)).error,
    /Unlock the phone/
  );
  await radio.call.connect(HOME.id);
  assert.match(state('call').fault.advice, /Unlock the phone/);
  assert.equal(state('attention').prompt, null);
  assert.deepEqual(disk.contents(), SAMPLE);
  await connect(BRIDGE.id);
});

test('once it is emptied, the account stays and its password is asked for', async () => {
  const { radio, device, state, wire, connect } = await createDisk().startApp();
  await device.secrets.remove(HOME.id);
  await radio.call.connect(HOME.id);
  assert.deepEqual(state('attention').prompt, {
    kind: 'password',
    accountId: HOME.id
  });
  assert.deepEqual(wire, []);
  await radio.accounts.save({ ...HOME, password: PASSWORD });
  await connect(HOME.id);
});

test('a password that cannot be decrypted can be replaced', async () => {
  const disk = createDisk();
  const { radio } = await disk.startApp({ secrets: { get: failure } });
  await radio.accounts.save({ ...HOME, password: 'another' });
  assert.deepEqual(disk.contents().secrets, { [HOME.id]: 'another' });
});
