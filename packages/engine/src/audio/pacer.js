import { FRAME_MS } from './frames.js';

/**
 * Hands out one slot per 20 ms of the clock, however unevenly it is asked.
 * After a late tick it makes up for `catchUpMs` at most, so that a stall never
 * turns into a burst.
 */
export const createPacer = (catchUpMs = FRAME_MS) => {
  let nextAt = null;

  return {
    take(nowMs) {
      nextAt ??= nowMs;
      if (nowMs < nextAt - FRAME_MS / 2) return false;
      nextAt = Math.max(nextAt, nowMs - catchUpMs) + FRAME_MS;
      return true;
    },

    /** There is nothing to send: slots that pass unused are not made up. */
    idle(nowMs) {
      if (nowMs >= nextAt - FRAME_MS / 2) nextAt = null;
    }
  };
};
