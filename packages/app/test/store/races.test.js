import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as later } from 'node:timers/promises';

import { HOME, NEW_ACCOUNT, createDisk, storedIn } from './disk.js';
import { createStandInDevice } from '../../../../dev/device/standInDevice.js';
import { createRadio } from '../../src/radio/index.js';

const namesOn = disk =>
  storedIn(disk.contents(), 'accounts').items.map(({ name }) => name);

const startLoading = (disk, faults) =>
  createRadio(
    createStandInDevice({ now: () => 0, ...disk.shelves(faults) }).device
  );

test('an account saved while the others load joins them', async () => {
  const disk = createDisk();
  await startLoading(disk, { secrets: { set: () => later() } }).accounts.save(
    NEW_ACCOUNT
  );
  assert.deepEqual(namesOn(disk), ['Home node', 'DMR bridge', 'New']);
});

test('no change at any moment of loading saves the defaults', async () => {
  const written = [];
  const set = (key, text) => written.push(JSON.parse(text).state.pttTimeoutSec);
  const radio = startLoading(createDisk(), { storage: { set } });
  while (!radio.stores.storage.getState().loaded) {
    await null;
    radio.changeSettings({ idReminder: true });
  }
  await later();
  assert.deepEqual(new Set(written), new Set([120]));
});

test('edits made at once all take effect', async () => {
  const disk = createDisk();
  const { accounts } = (await disk.startApp()).radio;
  await Promise.all([
    accounts.save(NEW_ACCOUNT),
    accounts.duplicate(HOME.id),
    accounts.remove(HOME.id)
  ]);
  assert.deepEqual(namesOn(disk), ['DMR bridge', 'New', 'Home node copy']);
});

test('a slow write does not land on top of a later one', async () => {
  const disk = createDisk();
  let writes = 0;
  const { radio } = await disk.startApp({
    storage: { set: () => writes++ || later() }
  });
  await Promise.all(
    [10, 20, 30, 40].map(pttTimeoutSec =>
      radio.changeSettings({ pttTimeoutSec })
    )
  );
  assert.equal(storedIn(disk.contents(), 'settings').pttTimeoutSec, 40);
  assert.equal(writes, 2);
});
