// Linear prediction. The shape of the vocal tract during a frame is eight
// reflection coefficients, which travel as log-area ratios (LARs).
import {
  bitLength,
  divide,
  largestMagnitude,
  multiply,
  multiplyRounded,
  normalise
} from './fixedPoint.js';
import { correlate } from '../correlation.js';
import { FRAME_SAMPLES } from '../frames.js';
import { clip } from '../gain.js';

export const ORDER = 8;

export const LAR_QUANTISERS = [
  { bits: 6, slope: 20480, offset: 0, inverseSlope: 13107 },
  { bits: 6, slope: 20480, offset: 0, inverseSlope: 13107 },
  { bits: 5, slope: 20480, offset: 2048, inverseSlope: 13107 },
  { bits: 5, slope: 20480, offset: -2560, inverseSlope: 13107 },
  { bits: 4, slope: 13964, offset: 94, inverseSlope: 19223 },
  { bits: 4, slope: 15360, offset: -1792, inverseSlope: 17476 },
  { bits: 3, slope: 8534, offset: -341, inverseSlope: 31454 },
  { bits: 3, slope: 9036, offset: -1144, inverseSlope: 29708 }
];

// A loud frame is scaled down to keep the sums within 32 bits. The standard
// then codes that rounded frame, so the rounding is written back.
const autocorrelate = frame => {
  const shift = Math.max(0, bitLength(largestMagnitude(frame)) - 11);
  const half = (1 << shift) >> 1;
  const padded = new Int16Array(FRAME_SAMPLES + ORDER);
  for (let i = 0; i < FRAME_SAMPLES; i++) {
    const scaled = (frame[i] + half) >> shift;
    padded[i] = scaled;
    frame[i] = scaled << shift;
  }
  const sums = correlate(padded.subarray(0, FRAME_SAMPLES), padded);
  return sums.map(sum => normalise(sum, sums[0]));
};

const schurRecursion = correlations => {
  const reflections = new Array(ORDER).fill(0);
  const p = correlations.slice();
  const k = correlations.slice();
  for (let n = 0; n < ORDER; n++) {
    const magnitude = clip(Math.abs(p[1]));
    if (p[0] < magnitude) break;
    const reflection = divide(magnitude, p[0]) * (p[1] > 0 ? -1 : 1);
    reflections[n] = reflection;
    p[0] = clip(p[0] + multiplyRounded(p[1], reflection));
    for (let m = 1; m < ORDER - n; m++) {
      p[m] = clip(p[m + 1] + multiplyRounded(k[m], reflection));
      k[m] = clip(k[m] + multiplyRounded(p[m + 1], reflection));
    }
  }
  return reflections;
};

// Three straight lines stand in for the logarithm, and for its inverse.
const larOf = reflection => {
  if (reflection < 0) return -larOf(-reflection);
  if (reflection < 22118) return reflection >> 1;
  return reflection < 31130 ? reflection - 11059 : (reflection - 26112) << 2;
};

export const reflectionOf = lar => {
  if (lar < 0) return -reflectionOf(-lar);
  if (lar < 11059) return lar << 1;
  return lar < 20070 ? lar + 11059 : clip((lar >> 2) + 26112);
};

const encodeLar = (lar, n) => {
  const { bits, slope, offset } = LAR_QUANTISERS[n];
  const middle = 1 << (bits - 1);
  const code = middle + ((multiply(slope, lar) + offset + 256) >> 9);
  return Math.max(0, Math.min(code, 2 * middle - 1));
};

export const decodeLar = (code, n) => {
  const { bits, offset, inverseSlope } = LAR_QUANTISERS[n];
  const level = (code - (1 << (bits - 1))) << 10;
  return 2 * multiplyRounded(inverseSlope, level - 2 * offset);
};

/** The eight LAR codes of a frame. */
export const measureVocalTract = frame =>
  schurRecursion(autocorrelate(frame)).map(larOf).map(encodeLar);
