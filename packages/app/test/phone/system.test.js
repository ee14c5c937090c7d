import { expect, test } from '@jest/globals';

import { bootPhone } from './bootPhone.js';

test('a prompt does not count as leaving the app', () => {
  const { os, gather } = bootPhone();
  const changes = gather('foreground');
  os.showPrompt();
  expect(changes).toEqual([]);

  [false, true, true].forEach(os.setInSight);
  expect(changes).toEqual([false, true]);
});

test('permissions are granted or refused', async () => {
  const { device, finish } = bootPhone({ refuses: ['notifications'] });
  const { check, request } = device.permissions;

  expect(await finish(check('microphone'))).toBe(false);
  expect(await finish(request('microphone'))).toBe(true);
  expect(await finish(check('microphone'))).toBe(true);
  expect(await finish(request('bluetooth'))).toBe(true);
  expect(await finish(request('notifications'))).toBe(false);
});

test('keeping awake with no activity is logged, not thrown', async () => {
  const { os, device } = bootPhone({ activityDestroyed: true });
  await device.keepAwake(true);

  expect(os.warnings.splice(0)).toEqual(['Error: No current activity']);
});

test('orientation, clipboard and haptics reach the system', async () => {
  const { os, device } = bootPhone();
  const { OrientationLock } = require('expo-screen-orientation');
  const locks = [];
  for (const to of ['portrait', 'landscape', null]) {
    await device.lockOrientation(to);
    locks.push(OrientationLock[os.orientationLock]);
  }
  await device.clipboard.write('1999');
  await device.haptic();

  expect(locks).toEqual(['PORTRAIT_UP', 'LANDSCAPE', 'DEFAULT']);
  expect(await device.clipboard.read()).toBe('1999');
  expect(os.buzzed).toBe(true);
});
