import { expect, test } from '@jest/globals';

import { bootWithAudio } from '../bootPhone.js';

const [MIC, VOICE_COMMUNICATION] = [1, 7];

test('a working echo-cancelling source is kept', async () => {
  const { os, audio, advance } = await bootWithAudio();
  expect(os.recording).toBeNull();
  audio.capture(true);
  await advance(2000);

  expect(os.recording.audioSource).toBe(VOICE_COMMUNICATION);
});

test('a dead one gives way to the plain source, for later overs too', async () => {
  const { os, audio, gather, advance } = await bootWithAudio(
    {},
    { deadAudioSource: VOICE_COMMUNICATION }
  );
  const heard = gather('mic');
  audio.capture(true);
  await advance(800);
  expect(heard).not.toHaveLength(0);
  expect(audio.cancelsEcho).toBe(false);

  audio.capture(false);
  audio.capture(true);
  expect(os.recording.audioSource).toBe(MIC);
});

test('a press too short for any data does not turn the microphone on later', async () => {
  const { os, audio, advance } = await bootWithAudio();
  audio.capture(true);
  audio.capture(false);
  await advance(1000);

  expect(os.recording).toBeNull();
  expect(audio.cancelsEcho).toBe(true);
});
