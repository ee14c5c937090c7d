import { expect, test } from '@jest/globals';

import { bootPhone } from './bootPhone.js';

test('a file is written, replaced and removed', async () => {
  const { os, device } = bootPhone();
  const { files } = device;
  await files.write('list', 'old');
  await files.write('list', 'new');
  expect(await files.read('list')).toBe('new');

  await files.remove('list');
  await files.remove('list');
  expect(await files.read('list')).toBeNull();
  expect(os.disk.size).toBe(0);
});

test('a write cut off at any step leaves the old file or the new', async () => {
  const { os, device } = bootPhone();
  const found = new Set();
  for (let steps = 0; steps < 6; steps++) {
    await device.files.write('list', 'old');
    os.diskSteps = steps;
    await Promise.allSettled([device.files.write('list', 'new')]);
    os.diskSteps = Infinity;
    found.add(await device.files.read('list'));
  }

  expect([...found]).toEqual(['old', 'new']);
});

test('a picked file is read, and its copy deleted', async () => {
  const { os, device } = bootPhone();
  expect(await device.files.pick()).toBeNull();

  os.picks = { name: 'iax.conf', bytes: Uint8Array.of(1, 2, 3) };
  const picked = await device.files.pick();
  expect(picked).toMatchObject({ name: 'iax.conf', size: 3 });
  expect(await picked.bytes()).toEqual(os.picks.bytes);
  expect(os.disk.size).toBe(0);
});

test('a password stays on this phone, readable while it is locked', async () => {
  const { os, device } = bootPhone();
  await device.secrets.set('a-1_B', 'secret');
  expect(await device.secrets.get('a-1_B')).toBe('secret');
  expect(os.keychain.get('a-1_B').keychainAccessible).toBe(
    'afterFirstUnlockThisDeviceOnly'
  );

  await device.secrets.remove('a-1_B');
  expect(await device.secrets.get('a-1_B')).toBeNull();
});
