import { expect, test } from '@jest/globals';

import { bootWithAudio } from './bootPhone.js';

const status = keyed => ({ title: 'Home node', text: `${keyed}`, keyed });

test('the lock screen ends up right after a burst of changes', async () => {
  const { os, device, advance } = await bootWithAudio();
  for (let press = 0; press < 5; press++) {
    device.notifications.showStatus(status(true));
    device.notifications.showStatus(status(false));
  }
  await advance(1200);

  expect(os.lockScreen().labels).toEqual(['Talk', 'Disconnect']);
});

test('the status outlasts a tap that changes nothing', async () => {
  const { os, device, gather, advance } = await bootWithAudio();
  const inputs = gather('input');
  device.notifications.showStatus(status(false));
  await advance(100);
  os.tapOnLockScreen('Talk');
  await advance(100);

  expect(inputs).toEqual([{ kind: 'notification', action: 'talk' }]);
  expect(os.lockScreen().title).toBe('Home node');
});

test('only the latest five pop-ups are kept', async () => {
  const { os, device, advance } = await bootWithAudio();
  for (const title of 'abcdefgh')
    device.notifications.post({ title, text: '' });
  await advance(400);

  const titles = [...os.tray.values()].map(({ title }) => title);
  expect(titles.sort().join('')).toBe('defgh');
});

test('"Stop retrying" works in the background, and goes with the call', async () => {
  const { os, device, gather, advance } = await bootWithAudio();
  const inputs = gather('input');
  os.setInSight(false);
  device.notifications.post({
    title: 'Link lost',
    text: '',
    stopRetrying: true
  });
  await advance(100);
  os.tapInTray('retrying', 'Stop retrying');
  device.notifications.clearStatus();
  await advance(100);

  const tap = { kind: 'notification', action: 'disconnect' };
  expect(inputs).toEqual({ android: [tap, tap], ios: [tap] }[os.platform]);
  expect(os.tray.size).toBe(0);
});
