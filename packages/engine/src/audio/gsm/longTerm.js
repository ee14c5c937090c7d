// Long-term prediction. A voice repeats itself, so each 5 ms of the residual is
// guessed from an earlier stretch of it, named by a lag and a gain.
import {
  bitLength,
  largestMagnitude,
  multiply,
  multiplyRounded,
  normalise
} from './fixedPoint.js';
import { correlate } from '../correlation.js';
import { mixInto } from '../gain.js';

export const SUBFRAME_SAMPLES = 40;

const MIN_LAG = 40;
const MAX_LAG = 120;
const GAINS = [3277, 11469, 21299, 32767];
const GAIN_THRESHOLDS = [6554, 16384, 26214];

const gainCodeOf = (match, earlier) => {
  if (match <= 0) return 0;
  let power = 0;
  for (let i = 0; i < SUBFRAME_SAMPLES; i++) {
    const scaled = earlier[i] >> 3;
    power += 2 * scaled * scaled;
  }
  if (match >= power) return GAINS.length - 1;
  const part = normalise(match, power);
  const whole = normalise(power, power);
  return GAIN_THRESHOLDS.filter(limit => part > multiply(whole, limit)).length;
};

export const createLongTermPredictor = () => {
  const past = new Int16Array(MAX_LAG);
  let lastLag = MIN_LAG;

  const pastAt = lag => past.subarray(MAX_LAG - lag);

  return {
    /** The `{ lag, gainCode }` that predicts a subframe best. */
    fit(subframe) {
      const shift = Math.max(0, bitLength(largestMagnitude(subframe)) - 9);
      const scaled = subframe.slice();
      for (let i = 0; i < SUBFRAME_SAMPLES; i++) scaled[i] >>= shift;
      const matches = correlate(scaled, past);
      let best = 0;
      let lag = MIN_LAG;
      for (let tried = MIN_LAG; tried <= MAX_LAG; tried++) {
        if (matches[MAX_LAG - tried] <= best) continue;
        best = matches[MAX_LAG - tried];
        lag = tried;
      }
      const match = (2 * best) >> (6 - shift);
      return { lag, gainCode: gainCodeOf(match, pastAt(lag)) };
    },

    /** A lag out of range can only be damage, so the last one stands in. */
    predict({ lag, gainCode }) {
      if (lag >= MIN_LAG && lag <= MAX_LAG) lastLag = lag;
      const earlier = pastAt(lastLag);
      const gain = GAINS[gainCode];
      const prediction = new Int16Array(SUBFRAME_SAMPLES);
      for (let i = 0; i < SUBFRAME_SAMPLES; i++) {
        prediction[i] = multiplyRounded(gain, earlier[i]);
      }
      return prediction;
    },

    /** The residual as a decoder hears it, which later subframes draw on. */
    rebuild(prediction, excitation) {
      const residual = mixInto(prediction, excitation);
      past.set(past.slice(SUBFRAME_SAMPLES));
      past.set(residual, MAX_LAG - SUBFRAME_SAMPLES);
      return residual;
    }
  };
};
