import { FRAME_SAMPLES } from '../frames.js';

// A pause is 100 ms under -45 dBFS. Anything shorter is part of a word.
const QUIET_ENERGY = FRAME_SAMPLES * 180 ** 2;
const LEAST_FRAMES = 5;

export const isQuiet = energy => energy < QUIET_ENERGY;

/** Follows the pause under way, if any, which may be halved or doubled. */
export const createPause = () => {
  let heard = 0;
  let played = 0;

  const end = () => {
    heard = 0;
    played = 0;
  };

  return {
    end,

    hear(energy) {
      heard++;
      played++;
      if (!isQuiet(energy)) end();
    },

    /** Whether it can be this many frames longer, or shorter if negative. */
    canGrow: frames =>
      heard >= LEAST_FRAMES &&
      played + frames >= heard / 2 &&
      played + frames <= heard * 2,

    grow(frames) {
      played += frames;
    }
  };
};
