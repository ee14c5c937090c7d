import { BREAK_MS } from './timeline.js';

const FRAMES_A_SECOND = 50;
const SECONDS_REMEMBERED = 30;

// Each second of audio counts this much less than the one after it.
const AGEING = 0.85;

// The share of those seconds in which some frame came later than each figure.
const SHARE_OVER_WORST = 0.06;
const SHARE_OVER_USUAL = 0.7;

const summarise = peaks => {
  const seconds = peaks
    .map((peakMs, age) => ({ peakMs, weight: AGEING ** age }))
    .sort((a, b) => b.peakMs - a.peakMs);
  const total = seconds.reduce((sum, { weight }) => sum + weight, 0);
  const exceededBy = share => {
    let spare = share * total;
    return seconds.find(({ weight }) => (spare -= weight) < 0).peakMs;
  };
  return {
    worstMs: exceededBy(SHARE_OVER_WORST),
    usualMs: exceededBy(SHARE_OVER_USUAL)
  };
};

/**
 * Measures how late frames come, and remembers it from one over to the next. A
 * lone spike is forgotten in about seven seconds, and a rough spell later.
 */
export const createJitterMeter = () => {
  const peaks = [0];
  let transits = [];
  let last = null;
  let count = 0;
  let jitter = summarise(peaks);

  const followsBreak = ({ position, arrivedAt }) =>
    Math.max(position - last.position, arrivedAt - last.arrivedAt) > BREAK_MS;

  const record = latenessMs => {
    const isNewSecond = ++count % FRAMES_A_SECOND === 0;
    if (isNewSecond && peaks.unshift(0) > SECONDS_REMEMBERED) peaks.pop();
    if (!isNewSecond && latenessMs <= peaks[0]) return;
    peaks[0] = latenessMs;
    jitter = summarise(peaks);
  };

  return {
    jitter: () => jitter,
    hasSettled: () => count >= FRAMES_A_SECOND,

    /**
     * How much longer a frame took than the quickest of the last second's. So
     * short a memory follows a sender's clock however it drifts.
     */
    measure(frame) {
      if (last && followsBreak(frame)) transits = [];
      last = frame;
      const transit = frame.arrivedAt - frame.position;
      const isFull = transits.push(transit) > FRAMES_A_SECOND;
      if (isFull) transits.shift();
      const quickest = Math.min.apply(null, transits);
      // Only those after it can show that the first after a break was held up.
      record((isFull ? transit : Math.max(transit, transits[0])) - quickest);
      return transit - quickest;
    }
  };
};
