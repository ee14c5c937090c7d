import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  BRIDGE,
  HOME,
  NEW_ACCOUNT,
  SAMPLE,
  createDisk,
  failure,
  storedIn
} from './disk.js';

const KEYS = Object.keys(SAMPLE.storage);
const forEveryKey = value => Object.fromEntries(KEYS.map(key => [key, value]));
const asStored = (state, version = 1) => JSON.stringify({ state, version });

const editEverything = ({ radio }) =>
  Promise.all([
    radio.accounts.save(NEW_ACCOUNT),
    radio.macros.save({ label: 'Status', digits: '*70' }),
    radio.favourites.add([{ list: 'nodes', target: '1998', label: 'Hub' }]),
    radio.messages.markRead(HOME.id),
    radio.changeSettings({ pttTimeoutSec: 30 })
  ]);

for (const text of [
  '',
  'null',
  '[]',
  '{"state":{"items":[{"id"',
  '{"state":7,"version":1}'
]) {
  test(`a damaged value (${text}) is reported, and kept beside the new one`, async () => {
    const disk = createDisk(forEveryKey(text));
    const rig = await disk.startApp();
    assert.deepEqual(rig.state('storage').problems, forEveryKey('damaged'));
    await editEverything(rig);

    const { state } = await disk.startApp();
    assert.deepEqual(state('storage').problems, {});
    assert.equal(state('accounts').items.length, 1);
    for (const key of KEYS)
      assert.equal(disk.contents().storage[`${key}.damaged.1`], text);
  });
}

test('sound rows and settings survive their damaged neighbours', async () => {
  const disk = createDisk({
    accounts: asStored({ items: [null, { ...HOME, port: 'x' }, BRIDGE] }),
    settings: asStored({ pttTimeoutSec: -1, pttMode: 'toggle' })
  });
  const { radio, state } = await disk.startApp();
  assert.deepEqual(state('accounts').items, [BRIDGE]);
  assert.deepEqual(
    [state('settings').pttTimeoutSec, state('settings').pttMode],
    [180, 'toggle']
  );

  await radio.storage.dismiss('accounts');
  const again = await disk.startApp();
  assert.deepEqual(again.state('storage').problems, { settings: 'damaged' });
  assert.ok(!('settings.damaged.2' in disk.contents().storage));
});

test('a second damage does not replace the copy of the first', async () => {
  const disk = createDisk({
    accounts: 'second',
    'accounts.damaged.1': 'first'
  });
  await disk.startApp();
  const { storage } = disk.contents();
  assert.deepEqual(
    [storage['accounts.damaged.1'], storage['accounts.damaged.2']],
    ['first', 'second']
  );
});

const UNTOUCHABLE = {
  'is of a newer format': [
    'newer',
    /Update the app/,
    forEveryKey(asStored({ items: [] }, 2))
  ],
  'cannot be read': ['unreadable', /could not be read/, {}, { get: failure }],
  'is damaged, with no room for a copy,': [
    'unreadable',
    /could not be read/,
    forEveryKey('{'),
    { set: failure }
  ]
};

for (const [name, [problem, advice, stored, storage]] of Object.entries(
  UNTOUCHABLE
)) {
  test(`a value that ${name} is never written over`, async () => {
    const disk = createDisk(stored);
    const before = disk.contents();
    const faults = { storage };
    const rig = await disk.startApp(faults);
    delete faults.storage;
    const [{ error }] = await editEverything(rig);
    assert.match(error, advice);
    assert.deepEqual(rig.state('storage').problems, forEveryKey(problem));
    assert.deepEqual(disk.contents(), before);
  });
}

test('a failed read can be tried again', async () => {
  const disk = createDisk();
  const faults = { storage: { get: failure } };
  const { radio } = await disk.startApp(faults);
  delete faults.storage;
  radio.storage.retry('accounts');
  await radio.accounts.save(NEW_ACCOUNT);
  assert.equal(storedIn(disk.contents(), 'accounts').items.length, 3);
});
