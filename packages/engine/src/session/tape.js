import { FRAME_MS, FRAME_SAMPLES } from '../audio/frames.js';

const CAPACITY = (5 * 60 * 1000) / FRAME_MS; // 4.8 MB

/** An endless loop that holds the last five minutes of frames put on it. */
export const createTape = () => {
  let samples = null;
  let position = 0;

  const offsetOf = at => (at % CAPACITY) * FRAME_SAMPLES;

  return {
    append(frame) {
      samples ??= new Int16Array(CAPACITY * FRAME_SAMPLES);
      samples.set(frame, offsetOf(position++));
    },

    frameAt: at => samples.slice(offsetOf(at), offsetOf(at) + FRAME_SAMPLES),
    position: () => position,
    oldest: () => Math.max(0, position - CAPACITY)
  };
};
