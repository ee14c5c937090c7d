import assert from 'node:assert/strict';
import { test } from 'node:test';

import { HOME, NEW_ACCOUNT, SAMPLE, createDisk, storedIn } from './disk.js';

test('macros are added, edited, moved and deleted, and keep their order', async () => {
  const disk = createDisk();
  const { macros } = (await disk.startApp()).radio;
  const [hub, time] = storedIn(SAMPLE, 'macros').items;
  await macros.save({ label: 'Status', digits: '*70' });
  await macros.save({ ...hub, label: 'Hub' });
  await macros.move(hub.id, 2);
  await macros.remove(time.id);
  assert.deepEqual(
    storedIn(disk.contents(), 'macros').items.map(({ order, label }) => [
      order,
      label
    ]),
    [
      [0, 'Status'],
      [1, 'Hub']
    ]
  );
});

test('an edited account keeps its age and its place', async () => {
  const { accounts } = (await createDisk().startApp()).radio;
  const { createdAt, sortOrder, ...typed } = HOME;
  await accounts.save(typed);
  assert.deepEqual(accounts.find(HOME.id), HOME);
});

test('an account changed to USRP leaves no password behind', async () => {
  const { radio, device } = await createDisk().startApp();
  await radio.accounts.save({ ...HOME, password: 'Ex4mple' });
  await radio.accounts.save({ ...HOME, protocol: 'usrp' });
  assert.equal(await device.secrets.get(HOME.id), null);
});

test('the name of a copy is cut between characters', async () => {
  const { accounts } = (await createDisk().startApp()).radio;
  await accounts.save({ ...HOME, name: '📻'.repeat(32) });
  const { id } = await accounts.duplicate(HOME.id);
  assert.equal(accounts.find(id).name, `${'📻'.repeat(27)} copy`);
});

test('what would not fit, or not open again, is refused', async () => {
  const disk = createDisk();
  const { accounts, favourites } = (await disk.startApp()).radio;
  const many = Array.from({ length: 2000 }, (_, i) => ({
    list: 'P25',
    target: `${i}`,
    label: ''
  }));
  assert.match((await favourites.add(many)).error, /At most 2000 favourites/);
  assert.match(
    (await accounts.save({ ...NEW_ACCOUNT, rxGain: NaN })).error,
    /Not saved/
  );
  assert.deepEqual(disk.contents(), SAMPLE);
});
