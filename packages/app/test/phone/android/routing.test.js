import { expect, test } from '@jest/globals';

import { IN_CALL, bootWithAudio } from '../bootPhone.js';
import { OUTPUT } from '../standIns/android.js';

const withBluetooth = async (options, given) => {
  const phone = await bootWithAudio(options, given);
  phone.os.connectHeadset('bluetooth');
  await phone.advance(100);
  return phone;
};

test.each([
  ['call', true, 'sco'],
  ['call', false, 'speaker'],
  ['music', true, 'a2dp'],
  ['music', false, 'speaker']
])('%s, Bluetooth allowed: %s, plays on %s', async (profile, bluetooth, on) => {
  const { os } = await withBluetooth({ profile, bluetooth });

  expect(os.playingOn).toBe(OUTPUT[on]);
});

test('changing to music leaves call mode, and keeps the service', async () => {
  const { os, audio, finish } = await bootWithAudio();
  expect(os).toMatchObject({ usage: 2, holds: { callMode: true } });
  expect(audio.cancelsEcho).toBe(true);

  await finish(audio.start({ ...IN_CALL, profile: 'music' }));
  expect(os).toMatchObject({
    usage: 1,
    holds: { callMode: false, service: true }
  });
  expect(audio.cancelsEcho).toBe(false);
});

test('a headset that hangs up its voice link gives way at once', async () => {
  const { os, routes, advance } = await withBluetooth();
  os.playOn(OUTPUT.earpiece);
  await advance(100);

  expect(routes).toEqual(['speaker', 'bluetooth', 'speaker']);
  expect(os.playingOn).toBe(OUTPUT.speaker);
});

test('a voice link gets some seconds to open, and then gives way', async () => {
  const { os, advance } = await withBluetooth({}, { voiceLinkFails: true });
  await advance(4000);
  expect(os.playingOn).toBe(OUTPUT.earpiece);

  await advance(3000);
  expect(os.playingOn).toBe(OUTPUT.speaker);
});
