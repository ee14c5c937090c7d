import { MOST_WARP } from './splicer.js';
import { FRAME_MS } from '../frames.js';

// The jitter to allow for: at least this until it is known, and at most this.
const ASSUMED_JITTER_MS = 60;
const MOST_JITTER_MS = 500;

// Delay further than this over the target is won back in about this time.
const SLACK_MS = 25;
const CATCH_UP_MS = 3000;

// It must have lasted, or bunched ticks would hurry and slow speech by turns.
const PATIENCE_MS = 200;

// With less in hand than this share of what the link's usual jitter leaves, an
// outage may have begun. Slowing the speech down then makes it last longer.
const LOW_RESERVE = 0.8;

/** Decides what delay to aim for, and how fast to play in order to get there. */
export const createPace = meter => {
  let onTimeAt = -Infinity;

  const targetMs = () => {
    const leastMs = meter.hasSettled() ? 0 : ASSUMED_JITTER_MS;
    const jitterMs = Math.max(leastMs, meter.jitter().worstMs);
    return Math.min(jitterMs, MOST_JITTER_MS) + FRAME_MS;
  };

  return {
    targetMs,

    /** The share by which to lengthen speech, or shorten it if negative. */
    warp(nowMs, delayMs, reserveMs) {
      const target = targetMs();
      const excessMs = delayMs - target;
      const lowMs = LOW_RESERVE * (target - meter.jitter().usualMs);
      const isShort = excessMs < 0 || reserveMs < lowMs;
      if (isShort || excessMs <= SLACK_MS) onTimeAt = nowMs;
      if (nowMs - onTimeAt < PATIENCE_MS) return isShort ? MOST_WARP : 0;
      return -Math.min(excessMs / CATCH_UP_MS, MOST_WARP);
    }
  };
};
