import { ALERT_TONES, peakOf, renderNotes } from '@fullquiet/engine';
import { expect, test } from '@jest/globals';
import { WaveFile } from 'wavefile';

import { IN_CALL, bootPhone, bootWithAudio } from './bootPhone.js';
import { VOICE_PEAK } from './standIns/recorder.js';

const ramp = Int16Array.from({ length: 320 }, (_, i) => i * 200 - 32000);

test('it ticks every 20 ms from start to stop, then holds nothing', async () => {
  const { os, audio, gather, advance } = await bootWithAudio();
  const ticks = gather('tick');
  audio.capture(true);
  await advance(1000);
  audio.stop();
  await advance(1000);

  expect(ticks).toHaveLength(50);
  expect(os.held()).toEqual([]);
});

test('a stop that overtakes its start leaves nothing running', async () => {
  const { os, device, advance } = bootPhone();
  device.audio.start({ ...IN_CALL, microphone: false });
  await advance(40);
  device.audio.stop();
  await advance(1000);

  expect(os.held()).toEqual([]);
});

test('a start just after a stop is not undone by it', async () => {
  const { os, audio, routes, interruptions, finish } = await bootWithAudio();
  const held = os.held();
  audio.stop();
  await finish(audio.start(IN_CALL));

  expect(os.held()).toEqual(held);
  expect(routes).toEqual(['speaker', 'speaker']);
  expect(interruptions).toEqual(['ended', 'ended']);
});

test('a refused start rejects, and holds nothing', async () => {
  const { os, device, finish } = bootPhone({
    inSight: false,
    inPhoneCall: true
  });

  await expect(finish(device.audio.start(IN_CALL))).rejects.toThrow();
  expect(os.held()).toEqual([]);
});

test('frames are played as given, counted, and bounded', async () => {
  const { os, audio, advance } = await bootWithAudio();
  const frames = [ramp.subarray(0, 160), ramp.subarray(160)];
  expect(frames.map(frame => audio.play(frame))).toEqual([1, 2]);
  await advance(40);
  expect(os.played).toEqual(frames);

  const counts = Array.from({ length: 100 }, () => audio.play(frames[0]));
  expect([counts[0], counts[99]]).toEqual([1, 25]);
});

test('the microphone is heard only while capturing', async () => {
  const { audio, gather, advance } = await bootWithAudio();
  const heard = gather('mic');
  await advance(100);
  audio.capture(true);
  await advance(100);
  audio.capture(false);
  await advance(100);

  expect(heard.map(peakOf)).toEqual(Array(5).fill(VOICE_PEAK));
});

test('the route follows headsets', async () => {
  const { os, routes, advance } = await bootWithAudio();
  for (const headset of ['bluetooth', 'bluetooth', 'wired', 'none']) {
    os.connectHeadset(headset);
    await advance(100);
  }

  expect(routes).toEqual(['speaker', 'bluetooth', 'wired', 'speaker']);
});

test("a tone waits for audio to stop, and is the engine's own", async () => {
  const { os, audio, finish } = await bootWithAudio();
  audio.playTone('error');
  audio.stop();
  await finish(audio.playTone('disconnected'));

  expect(os.tones).toHaveLength(1);
  const wav = new WaveFile(os.tones[0]);
  expect(wav.fmt).toMatchObject({ sampleRate: 8000, numChannels: 1 });
  expect(wav.getSamples(false, Int16Array)).toEqual(
    renderNotes(ALERT_TONES.disconnected)
  );
});
