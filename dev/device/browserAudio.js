import {
  ALERT_TONES,
  FRAME_MS,
  SAMPLE_RATE,
  createPacer,
  renderNotes,
  toFrames
} from '@fullquiet/engine';

import { generateVoice } from '../sound/voice.js';

// How far ahead of the sound card we schedule, against a busy page.
const LEAD_S = 0.06;

const RAW = {
  echoCancellation: false,
  noiseSuppression: false,
  autoGainControl: false
};

const createSpeaker = context => {
  let endsAt = 0;
  return samples => {
    // A browser holds sound back until the first click or key.
    if (context.state !== 'running') {
      context.resume();
      return 0;
    }
    const buffer = context.createBuffer(1, samples.length, SAMPLE_RATE);
    buffer.copyToChannel(
      Float32Array.from(samples, sample => sample / 32768),
      0
    );
    const source = new AudioBufferSourceNode(context, { buffer });
    source.connect(context.destination);
    if (endsAt < context.currentTime) endsAt = context.currentTime + LEAD_S;
    source.start(endsAt);
    endsAt += buffer.duration;
    return Math.floor(
      ((endsAt - context.currentTime - LEAD_S) * 1000) / FRAME_MS
    );
  };
};

const listen = async (context, phone) => {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: RAW });
  await context.audioWorklet.addModule('/micWorklet.js');
  const worklet = new AudioWorkletNode(context, 'mic', { numberOfOutputs: 0 });
  worklet.port.onmessage = ({ data }) => phone.speak(data);
  context.createMediaStreamSource(stream).connect(worklet);
};

const speakInstead = (phone, ticks) => {
  const frames = toFrames(generateVoice(8, 1));
  const pacer = createPacer();
  let at = 0;
  phone.set({ generatedVoice: true });
  ticks.addEventListener('message', () => {
    while (pacer.take(performance.now()))
      phone.speak(frames[at++ % frames.length]);
  });
};

/** Gives a stand-in device the computer's microphone and speakers, and a tick. */
export const attachBrowserAudio = ({ device, phone }) => {
  // A page's own timers slow down in a hidden tab; a worker's do not.
  const ticks = new Worker('/tickWorker.js');
  ticks.addEventListener('message', phone.tick);

  let context;
  let speaker;
  const play = samples => {
    context ??= new AudioContext({ sampleRate: SAMPLE_RATE });
    speaker ??= createSpeaker(context);
    return speaker(samples);
  };

  device.audio.play = play;
  phone.on('tone', name => play(renderNotes(ALERT_TONES[name])));

  const stopWaiting = phone.on('change', ({ running }) => {
    if (!running) return;
    stopWaiting();
    play(new Int16Array(1));
    listen(context, phone).catch(() => speakInstead(phone, ticks));
  });
};
