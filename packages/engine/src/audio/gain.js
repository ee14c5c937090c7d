/** Holds a value within the 16-bit range. */
export const clip = value =>
  value > 32767 ? 32767 : value < -32768 ? -32768 : value;

/** Scales a frame in place by `decibels`, clipped to the 16-bit range. */
export const applyGain = (frame, decibels) => {
  if (!decibels) return frame;
  const factor = 10 ** (decibels / 20);
  const { length } = frame;
  for (let i = 0; i < length; i++) frame[i] = clip(frame[i] * factor);
  return frame;
};

/** Adds `other` into `frame`, clipped to the 16-bit range. */
export const mixInto = (frame, other) => {
  const { length } = other;
  for (let i = 0; i < length; i++) frame[i] = clip(frame[i] + other[i]);
  return frame;
};

/** The largest magnitude in a frame, from 0 to 32768. */
export const peakOf = frame => {
  const { length } = frame;
  let peak = 0;
  for (let i = 0; i < length; i++) {
    const sample = frame[i];
    if (sample > peak) peak = sample;
    else if (-sample > peak) peak = -sample;
  }
  return peak;
};
