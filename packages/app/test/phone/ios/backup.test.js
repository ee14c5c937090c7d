import { expect, test } from '@jest/globals';

import { bootPhone } from '../bootPhone.js';

test('files are kept in a folder that iCloud leaves out', async () => {
  const { os, device } = bootPhone();
  await device.files.write('list', 'text');

  expect([...os.disk.keys()]).toEqual([`${os.notBackedUp}/list`]);
});
