// All audio is 8 kHz, 16-bit mono, and moves in frames of 20 ms.
export const SAMPLE_RATE = 8000;
export const FRAME_MS = 20;
export const FRAME_SAMPLES = 160;

/** One frame of it, shared: never write to it. */
export const SILENCE = new Int16Array(FRAME_SAMPLES);

/** Cuts chunks of any length into whole frames, each a new array. */
export const createFramer = onFrame => {
  let frame = new Int16Array(FRAME_SAMPLES);
  let filled = 0;

  const finishFrame = () => {
    const whole = frame;
    frame = new Int16Array(FRAME_SAMPLES);
    filled = 0;
    onFrame(whole);
  };

  return {
    push(samples) {
      for (let at = 0; at < samples.length;) {
        const part = samples.subarray(at, at + FRAME_SAMPLES - filled);
        frame.set(part, filled);
        filled += part.length;
        at += part.length;
        if (filled === FRAME_SAMPLES) finishFrame();
      }
    },

    /** Pads what is left over with silence and hands it on. */
    flush() {
      if (filled) finishFrame();
    },

    /** How many samples wait for the rest of their frame. */
    waiting: () => filled
  };
};

/** Cuts a whole sound into frames, the last one padded with silence. */
export const toFrames = samples => {
  const frames = [];
  const framer = createFramer(frame => frames.push(frame));
  framer.push(samples);
  framer.flush();
  return frames;
};
