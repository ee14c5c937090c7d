// Regular pulse excitation. What prediction leaves of a subframe is sent as
// every third sample: which of four grids, its peak, and 13 pulses of 3 bits.
import {
  bitLength,
  largestMagnitude,
  multiply,
  multiplyRounded
} from './fixedPoint.js';
import { SUBFRAME_SAMPLES } from './longTerm.js';
import { clip } from '../gain.js';

export const PULSES = 13;

const GRIDS = 4;
const SPACING = 3;
const FILTER_REACH = 5;
const MANTISSAS = [18431, 20479, 22527, 24575, 26623, 28671, 30719, 32767];
const INVERSES = [29128, 26215, 23832, 21846, 20165, 18725, 17476, 16384];

// A peak code is a small floating-point number.
const SCALES = Array.from({ length: 64 }, (_, peakCode) => {
  let exponent = Math.max(0, (peakCode >> 3) - 1);
  let mantissa = peakCode - 8 * exponent;
  for (; mantissa < 8; exponent--) mantissa = 2 * mantissa + 1;
  return {
    shift: 6 - exponent,
    factor: MANTISSAS[mantissa - 8],
    inverse: INVERSES[mantissa - 8]
  };
});

// The error of the prediction, low-passed so that two samples in three can go.
const weightedError = (subframe, prediction) => {
  const error = new Int16Array(SUBFRAME_SAMPLES + 2 * FILTER_REACH);
  for (let i = 0; i < SUBFRAME_SAMPLES; i++) {
    error[i + FILTER_REACH] = clip(subframe[i] - prediction[i]);
  }
  const weighted = new Int16Array(SUBFRAME_SAMPLES);
  for (let i = 0; i < SUBFRAME_SAMPLES; i++) {
    const sum =
      8192 * error[i + 5] +
      5741 * (error[i + 4] + error[i + 6]) +
      2054 * (error[i + 3] + error[i + 7]) -
      374 * (error[i + 1] + error[i + 9]) -
      134 * (error[i] + error[i + 10]);
    weighted[i] = clip((sum + 4096) >> 13);
  }
  return weighted;
};

const strongestGrid = weighted => {
  let strongest = 0;
  let most = 0;
  for (let grid = 0; grid < GRIDS; grid++) {
    let energy = 0;
    for (let n = 0; n < PULSES; n++) {
      const scaled = weighted[grid + SPACING * n] >> 2;
      energy += scaled * scaled;
    }
    if (energy <= most) continue;
    most = energy;
    strongest = grid;
  }
  return strongest;
};

export const encodeExcitation = (subframe, prediction) => {
  const weighted = weightedError(subframe, prediction);
  const grid = strongestGrid(weighted);
  const pulses = new Int16Array(PULSES);
  for (let n = 0; n < PULSES; n++) pulses[n] = weighted[grid + SPACING * n];

  const peak = largestMagnitude(pulses);
  const exponent = bitLength(peak >> 9);
  const peakCode = (peak >> (exponent + 5)) + 8 * exponent;
  const { shift, inverse } = SCALES[peakCode];
  for (let n = 0; n < PULSES; n++) {
    pulses[n] = (multiply(pulses[n] << shift, inverse) >> 12) + 4;
  }
  return { grid, peakCode, pulses };
};

export const decodeExcitation = ({ grid, peakCode, pulses }) => {
  const { shift, factor } = SCALES[peakCode];
  const half = (1 << shift) >> 1;
  const excitation = new Int16Array(SUBFRAME_SAMPLES);
  for (let n = 0; n < PULSES; n++) {
    const level = multiplyRounded(factor, (2 * pulses[n] - 7) << 12);
    excitation[grid + SPACING * n] = (level + half) >> shift;
  }
  return excitation;
};
