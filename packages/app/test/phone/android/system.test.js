import { expect, test } from '@jest/globals';

import { bootPhone } from '../bootPhone.js';

test('before Android 12, Bluetooth needs no asking', async () => {
  const { device } = bootPhone({ apiLevel: 24 });

  expect(await device.permissions.request('bluetooth')).toBe(true);
});

test("a settings page that is missing gives way to the app's own", async () => {
  const { os, device } = bootPhone();
  await device.openSettings('accessibility');
  expect(os.settingsPage).toBe('android.settings.ACCESSIBILITY_SETTINGS');

  os.lacksSettingsPages = true;
  await device.openSettings('battery');
  expect(os.settingsPage).toBe('app');
});
