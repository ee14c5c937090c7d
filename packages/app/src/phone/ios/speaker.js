import { SAMPLE_RATE } from '@fullquiet/engine';
import { AudioContext } from 'react-native-audio-api';

const QUEUE_FRAMES = 25;

/** Plays queued frames, and silence between them, which keeps the app awake. */
export const openSpeaker = () => {
  const context = new AudioContext({ sampleRate: SAMPLE_RATE });
  const source = context.createBufferQueueSource();
  const waiting = [];

  source.onBufferEnded = ({ bufferId }) =>
    waiting.splice(0, waiting.indexOf(bufferId) + 1);
  source.connect(context.destination);
  // The library refuses its own default offset.
  source.start(0, 0);

  const isStalled = () => waiting.length >= QUEUE_FRAMES;

  const toBuffer = frame => {
    const buffer = context.createBuffer(1, frame.length, SAMPLE_RATE);
    const floats = buffer.getChannelData(0);
    for (let i = 0; i < frame.length; i++) floats[i] = frame[i] / 32768;
    return buffer;
  };

  return {
    close: () => context.close(),
    isRunning: () => context.state === 'running',
    isStalled,

    play(frame) {
      if (!isStalled()) waiting.push(source.enqueueBuffer(toBuffer(frame)));
      return waiting.length;
    },

    /** Starts without what was queued while it stood still. */
    resume() {
      source.clearBuffers();
      waiting.length = 0;
      return context.resume();
    }
  };
};
