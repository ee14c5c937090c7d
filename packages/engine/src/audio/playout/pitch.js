import { correlate, energyOf } from '../correlation.js';

// 54 to 333 Hz. A higher voice is found at a multiple of its period.
export const SHORTEST_PERIOD = 24;
export const LONGEST_PERIOD = 149;

export const PITCH_WINDOW = 80;

// On a scale where 1 is an exact repeat.
const LEAST_LIKENESS = 0.6;

/**
 * The pitch period, in samples, at the end of `sound`: the shift at which its
 * last 10 ms are most like what came before. A hiss has none, and gives null.
 */
export const findPeriod = sound => {
  const pattern = sound.subarray(-PITCH_WINDOW);
  const past = sound.subarray(-PITCH_WINDOW - LONGEST_PERIOD);
  const matches = correlate(pattern, past.subarray(0, -SHORTEST_PERIOD));
  let energy = energyOf(pattern) + energyOf(past.subarray(0, PITCH_WINDOW));
  let best = LEAST_LIKENESS;
  let period = null;
  for (let at = 0; at < matches.length; at++) {
    if (2 * matches[at] > best * energy) {
      best = (2 * matches[at]) / energy;
      period = LONGEST_PERIOD - at;
    }
    const leaving = past[at];
    const entering = past[at + PITCH_WINDOW];
    energy += entering * entering - leaving * leaving;
  }
  return period;
};
