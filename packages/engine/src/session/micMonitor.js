import { FRAME_MS, SAMPLE_RATE } from '../audio/frames.js';
import { peakOf } from '../audio/gain.js';

const FIRST_DATA_LIMIT_MS = 1500;
const DATA_LIMIT_MS = 500;

const CLIPPING_PEAK = 32000;
const AUDIBLE_PEAK = 100;
const CLIPPING_SHOWN_FOR = SAMPLE_RATE;
const SILENT_AFTER = 3 * SAMPLE_RATE;

/** Watches what a microphone delivers: its level, clipping, silence, death. */
export const createMicMonitor = () => {
  let patienceMs = FIRST_DATA_LIMIT_MS;
  let lastTickAt = null;
  let peak = 0;
  let sinceClipping = Infinity;
  let sinceSound = 0;

  const warning = () => {
    if (sinceClipping < CLIPPING_SHOWN_FOR) return 'clipping';
    return sinceSound >= SILENT_AFTER ? 'silent' : null;
  };

  return {
    hear(samples) {
      if (!samples.length) return;
      patienceMs = DATA_LIMIT_MS;
      peak = peakOf(samples);
      sinceClipping =
        peak >= CLIPPING_PEAK ? 0 : sinceClipping + samples.length;
      sinceSound = peak >= AUDIBLE_PEAK ? 0 : sinceSound + samples.length;
    },

    /** Call at each tick. A stall of our own is not the microphone's fault. */
    isDead(nowMs) {
      patienceMs -= Math.min(nowMs - (lastTickAt ?? nowMs), 2 * FRAME_MS);
      lastTickAt = nowMs;
      return patienceMs < 0;
    },

    readings: () => ({ peak, micWarning: warning() })
  };
};
