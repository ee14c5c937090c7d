import clamp from 'lodash/clamp.js';

import { MOST_WARP } from './splicer.js';
import { FRAME_MS } from '../frames.js';

// The target is this far over the jitter. It is at least the first figure until
// the jitter is known, and never over the second.
const MARGIN_MS = 15;
const FIRST_TARGET_MS = 80;
const MOST_TARGET_MS = 520;

// Delay under the target, or further than this over it, is put right in about
// this time.
const SLACK_MS = 20;
const CATCH_UP_MS = 1500;

// An excess must last, or bunched ticks would hurry and slow speech by turns.
const PATIENCE_MS = 200;

/** Decides what delay to aim for, and how fast to play in order to get there. */
export const createPace = meter => {
  let onTimeAt = -Infinity;

  const targetMs = () => {
    const leastMs = meter.hasSettled() ? FRAME_MS : FIRST_TARGET_MS;
    return clamp(meter.jitter().worstMs + MARGIN_MS, leastMs, MOST_TARGET_MS);
  };

  const isLow = reserveMs =>
    reserveMs < Math.max(FRAME_MS, targetMs() - meter.jitter().usualMs);

  return {
    targetMs,

    /** Whether this is the tick nearest the target, with a frame in hand. */
    isDue: delayMs => delayMs >= Math.max(FRAME_MS, targetMs() - FRAME_MS / 2),

    /**
     * Whether there is less in hand than the link's usual jitter leaves. If so,
     * an outage may have begun, and what is left must be made to last.
     */
    isLow,

    /** The share by which to lengthen speech, or shorten it if negative. */
    warp(nowMs, delayMs, reserveMs) {
      const lackMs = isLow(reserveMs) ? Infinity : targetMs() - delayMs;
      if (lackMs >= -SLACK_MS) onTimeAt = nowMs;
      if (lackMs < 0 && nowMs - onTimeAt < PATIENCE_MS) return 0;
      return clamp(lackMs / CATCH_UP_MS, -MOST_WARP, MOST_WARP);
    }
  };
};
