import { FRAME_MS, FRAME_SAMPLES } from '../frames.js';

const MAX_FRAMES = 200;

/** Turns frames that arrive unevenly into one frame for each 20 ms tick. */
export const createPlayout = () => {
  const queue = [];

  return {
    push(timestampMs, frame) {
      if (queue.length < MAX_FRAMES) queue.push(frame);
    },
    pull: () => queue.shift() ?? new Int16Array(FRAME_SAMPLES),
    stats: () => ({ delayMs: queue.length * FRAME_MS, jitterMs: 0, lossPct: 0 })
  };
};
