import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  HOME,
  NEW_ACCOUNT,
  SAMPLE,
  createDisk,
  failure,
  storedIn
} from './disk.js';

test('each edit says that it failed, and changes nothing anywhere', async () => {
  const disk = createDisk();
  const { radio, state } = await disk.startApp({ storage: { set: failure } });
  const results = await Promise.all([
    radio.accounts.save(NEW_ACCOUNT),
    radio.accounts.save({ ...NEW_ACCOUNT, id: HOME.id }),
    radio.accounts.duplicate(HOME.id),
    radio.accounts.remove(HOME.id),
    radio.macros.save({ label: 'Status', digits: '*70' }),
    radio.favourites.remove(state('favourites').items[0])
  ]);

  for (const { error } of results) assert.match(error, /Free some space/);
  for (const key of ['accounts', 'macros', 'favourites', 'messages']) {
    assert.deepEqual(state(key), storedIn(SAMPLE, key));
  }
  assert.deepEqual(disk.contents(), SAMPLE);
});

test('a setting applies, is reported unsaved, and is saved once there is room', async () => {
  const disk = createDisk();
  const faults = { storage: { set: failure } };
  const { radio, state, takeNotices } = await disk.startApp(faults);
  await radio.changeSettings({ pttTimeoutSec: 30 });
  assert.deepEqual(takeNotices(), ['Your settings were not saved']);

  delete faults.storage;
  await radio.storage.retry('settings');
  assert.equal(storedIn(disk.contents(), 'settings').pttTimeoutSec, 30);
  assert.deepEqual(state('storage').problems, {});
});
