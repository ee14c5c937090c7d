import {
  FRAME_MS,
  FRAME_SAMPLES,
  createFramer,
  toFrames
} from '../audio/frames.js';

const SAMPLES_PER_MS = FRAME_SAMPLES / FRAME_MS;

// Timestamps are whole milliseconds, and a packet's length need not be.
const ROUNDING_MS = 2;
const REMAINDER_WAIT_MS = 100;

/** Turns timed audio of any length into timed frames of 20 ms. */
export const createRecutter = (now, onFrame) => {
  let frameTimestamp = 0;
  let pushedAt = 0;

  const framer = createFramer(frame => {
    onFrame(frameTimestamp, frame);
    frameTimestamp += FRAME_MS;
  });

  const passStraggler = (timestamp, samples) =>
    toFrames(samples).forEach((frame, index) =>
      onFrame(timestamp + index * FRAME_MS, frame)
    );

  return {
    push(timestamp, samples) {
      const waiting = framer.waiting();
      if (!waiting && samples.length === FRAME_SAMPLES) {
        onFrame(timestamp, samples);
        return;
      }
      const gapMs = timestamp - frameTimestamp - waiting / SAMPLES_PER_MS;
      if (waiting && gapMs < -ROUNDING_MS) {
        passStraggler(timestamp, samples);
        return;
      }
      if (gapMs > ROUNDING_MS) framer.flush();
      if (!framer.waiting()) frameTimestamp = timestamp;
      pushedAt = now();
      framer.push(samples);
    },

    tick() {
      if (now() - pushedAt >= REMAINDER_WAIT_MS) framer.flush();
    }
  };
};
