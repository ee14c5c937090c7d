// The first stage of the encoder and the last of the decoder.
import { multiplyRounded } from './fixedPoint.js';
import { FRAME_SAMPLES } from '../frames.js';
import { clip } from '../gain.js';

const OFFSET_POLE = 32735;
const EMPHASIS = 28180;

/** Keeps 13 bits of a frame, removes any DC offset and lifts the treble. */
export const createPreEmphasis = () => {
  let lastInput = 0;
  let lastCentred = 0;
  let filtered = 0;

  return frame => {
    const output = new Int16Array(FRAME_SAMPLES);
    for (let i = 0; i < FRAME_SAMPLES; i++) {
      const input = (frame[i] >> 3) << 2;
      filtered =
        ((input - lastInput) << 15) +
        (filtered >> 15) * OFFSET_POLE +
        multiplyRounded(filtered & 32767, OFFSET_POLE);
      const centred = (filtered + 16384) >> 15;
      output[i] = clip(centred + multiplyRounded(lastCentred, -EMPHASIS));
      lastInput = input;
      lastCentred = centred;
    }
    return output;
  };
};

/** Lowers the treble again and restores the scale, in place. */
export const createDeEmphasis = () => {
  let last = 0;

  return frame => {
    for (let i = 0; i < FRAME_SAMPLES; i++) {
      last = clip(frame[i] + multiplyRounded(last, EMPHASIS));
      frame[i] = clip(2 * last) & ~7;
    }
  };
};
