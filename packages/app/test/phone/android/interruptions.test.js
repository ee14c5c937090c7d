import { expect, test } from '@jest/globals';

import { bootWithAudio } from '../bootPhone.js';
import { OUTPUT } from '../standIns/android.js';

const [GAIN, LOSS, MAY_DUCK] = [1, -1, -3];

test('a phone call is told at once, and its route is left alone', async () => {
  const { os, interruptions, advance } = await bootWithAudio();
  os.setPhoneCall(true);
  expect(interruptions.at(-1)).toBe('began');

  os.connectHeadset('wired');
  await advance(200);
  expect(os.holds.callMode).toBe(false);

  os.setPhoneCall(false);
  await advance(200);
  expect(interruptions.at(-1)).toBe('ended');
  expect(os.playingOn).toBe(OUTPUT.wired);
});

test('audio started during a phone call waits for its end', async () => {
  const phone = await bootWithAudio({}, { inPhoneCall: true });
  phone.os.setPhoneCall(false);
  await phone.advance(200);

  expect(phone.interruptions).toEqual(['began', 'ended']);
});

test('a prompt ducks, and a lasting loss needs a resume', async () => {
  const { os, audio, interruptions, advance, finish } = await bootWithAudio();
  for (const change of [MAY_DUCK, GAIN, LOSS]) {
    os.changeFocus(change);
    await advance(200);
  }
  expect(interruptions.splice(0)).toEqual([
    'ended',
    'ducked',
    'ended',
    'began'
  ]);

  await finish(audio.resume());
  expect(interruptions).toEqual(['ended']);
});

test('a speaker that dies is opened again', async () => {
  const { os, interruptions, advance } = await bootWithAudio();
  os.breakSpeaker();
  await advance(300);

  expect(interruptions).toEqual(['ended', 'began', 'ended']);
  expect(os.holds.speaker).toBe(true);
});

test('only a lasting loss offers a resume, until audio stops', async () => {
  const { os, audio, advance } = await bootWithAudio();
  const isOfferedAfter = async event => {
    event();
    await advance(300);
    return os.tray.has('resume');
  };
  os.setInSight(false);

  expect(await isOfferedAfter(() => os.setPhoneCall(true))).toBe(false);
  expect(await isOfferedAfter(() => os.changeFocus(LOSS))).toBe(true);
  expect(await isOfferedAfter(audio.stop)).toBe(false);
});
