import { expect, test } from '@jest/globals';

import { bootRadio } from '../bootRadio.js';

const lockedInPhoneCall = async given => {
  const phone = await bootRadio({}, given);
  const offer = () => phone.os.tray.get('resume')?.body;
  phone.os.setInSight(false);
  await phone.advance(1000);
  expect(offer()).toBeUndefined();

  phone.os.setPhoneCall(true);
  await phone.advance(1000);
  return { ...phone, offer };
};

const openAndLock = async ({ os, advance }) => {
  for (const inSight of [true, false]) {
    os.setInSight(inSight);
    await advance(1000);
  }
};

test('an app that is never woken after a phone call has left the offer', async () => {
  const phone = await lockedInPhoneCall();
  phone.os.inPhoneCall = false;
  expect(phone.offer()).toBe('Tap to resume.');

  await openAndLock(phone);
  expect(phone.offer()).toBeUndefined();
  expect(await phone.hearStation()).toBeGreaterThan(0);
});

test('the offer goes when all of the audio comes back by itself', async () => {
  const listener = await lockedInPhoneCall({ refuses: ['microphone'] });
  listener.os.setPhoneCall(false);
  await listener.advance(1000);

  expect(listener.offer()).toBeUndefined();
});

test('a resume that fails makes the offer again', async () => {
  const { os, offer, advance } = await lockedInPhoneCall();
  os.tray.clear();
  os.setPhoneCall(false);
  os.inPhoneCall = true;
  await advance(1000);

  expect(os.warnings.splice(0)).toHaveLength(1);
  expect(offer()).toBe('Tap to resume.');
});

test('a microphone that stays off is offered too, and a tap mends it', async () => {
  const phone = await lockedInPhoneCall();
  phone.os.setPhoneCall(false);
  await phone.advance(2000);
  expect(phone.offer()).toBe('Tap to resume.');

  await openAndLock(phone);
  phone.os.tapOnLockScreen('Talk');
  await phone.advance(3000);
  expect(phone.offer()).toBeUndefined();
  expect(phone.isKeyed()).toBe(true);
});
