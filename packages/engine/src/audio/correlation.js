/** The sum of the squares of the samples. */
export const energyOf = samples => {
  const { length } = samples;
  let energy = 0;
  for (let i = 0; i < length; i++) {
    const sample = samples[i];
    energy += sample * sample;
  }
  return energy;
};

/**
 * Slides `pattern` along `signal` and gives the sum of their products at each
 * place. The number of places, which is the difference of their lengths plus
 * one, must be a multiple of nine.
 *
 * This is the engine's hottest loop, and without a JIT an array read costs
 * three multiplications. So nine sums are built at once from a window held in
 * local variables: two reads for nine products instead of eighteen.
 */
// prettier-ignore
export const correlate = (pattern, signal) => {
  const { length } = pattern;
  const places = signal.length - length + 1;
  const sums = [];
  for (let at = 0; at < places; at += 9) {
    let x0 = signal[at], x1 = signal[at + 1], x2 = signal[at + 2];
    let x3 = signal[at + 3], x4 = signal[at + 4], x5 = signal[at + 5];
    let x6 = signal[at + 6], x7 = signal[at + 7];
    let s0 = 0, s1 = 0, s2 = 0, s3 = 0, s4 = 0, s5 = 0, s6 = 0, s7 = 0, s8 = 0;
    for (let i = 0; i < length; i++) {
      const weight = pattern[i];
      const x8 = signal[at + i + 8];
      s0 += weight * x0; x0 = x1;
      s1 += weight * x1; x1 = x2;
      s2 += weight * x2; x2 = x3;
      s3 += weight * x3; x3 = x4;
      s4 += weight * x4; x4 = x5;
      s5 += weight * x5; x5 = x6;
      s6 += weight * x6; x6 = x7;
      s7 += weight * x7; x7 = x8;
      s8 += weight * x8;
    }
    sums.push(s0, s1, s2, s3, s4, s5, s6, s7, s8);
  }
  return sums;
};
