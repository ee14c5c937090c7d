import { expect, test } from '@jest/globals';

import { bootWithAudio } from '../bootPhone.js';

const hearsMicrophone = async ({ audio, gather, advance }) => {
  const heard = gather('mic');
  audio.capture(true);
  await advance(100);
  audio.capture(false);
  return heard.length > 0;
};

test.each([
  ['call', 'allowBluetoothHFP'],
  ['music', 'allowBluetoothA2DP']
])('the %s profile asks for %s', async (profile, option) => {
  const { os } = await bootWithAudio({ profile });

  expect(os.session.iosOptions).toContain(option);
});

test('without the microphone it only plays', async () => {
  const phone = await bootWithAudio({ microphone: false });
  await phone.advance(1000);

  expect(phone.os.session.iosCategory).toBe('playback');
  expect(await hearsMicrophone(phone)).toBe(false);
});

test('after a phone call, audio returns without what piled up', async () => {
  const phone = await bootWithAudio();
  phone.os.setPhoneCall(true);
  phone.audio.play(new Int16Array(160));
  phone.os.setPhoneCall(false);
  await phone.advance(100);

  expect(phone.interruptions).toEqual(['ended', 'began', 'ended']);
  expect(phone.os.played).toEqual([]);
  expect(await hearsMicrophone(phone)).toBe(true);
});

test('a phone call whose end is never told needs a resume', async () => {
  const { os, audio, interruptions, finish } = await bootWithAudio();
  os.setPhoneCall(true);
  await finish(audio.resume());
  expect(os.warnings.splice(0)).toHaveLength(1);
  expect(interruptions.at(-1)).toBe('began');

  os.inPhoneCall = false;
  await finish(audio.resume());
  expect(interruptions.at(-1)).toBe('ended');
});

test('a resume leaves running audio alone', async () => {
  const { os, audio, finish } = await bootWithAudio();
  const { recording } = os;
  await finish(audio.resume());

  expect(os.recording).toBe(recording);
});

test('a recording that ended unnoticed starts again at the next press', async () => {
  const phone = await bootWithAudio();
  phone.os.stallRecorder();
  await phone.advance(1000);

  expect(await hearsMicrophone(phone)).toBe(true);
});

test('playback that ended unnoticed starts again', async () => {
  const { os, audio, device, advance } = await bootWithAudio();
  device.on('tick', () => audio.play(new Int16Array(160)));
  os.holds.engine = false;
  await advance(1000);

  expect(os.played).not.toEqual([]);
});
