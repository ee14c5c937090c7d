// The standard's arithmetic, where 32768 stands for 1. It defines every
// rounding, so each of these must stay exactly as it is.
import { peakOf } from '../gain.js';

export const multiply = (a, b) => (a * b) >> 15;

export const multiplyRounded = (a, b) => (a * b + 16384) >> 15;

/** For `0 <= part <= whole`. */
export const divide = (part, whole) =>
  part && Math.min(Math.floor((part * 32768) / whole), 32767);

export const bitLength = value => 32 - Math.clz32(value);

/** The top 16 bits of `value`, once `largest` is shifted up to fill 31. */
export const normalise = (value, largest) =>
  (value << (31 - bitLength(largest))) >> 16;

export const largestMagnitude = samples => Math.min(peakOf(samples), 32767);
