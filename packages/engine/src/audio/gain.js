const clip = value => (value > 32767 ? 32767 : value < -32768 ? -32768 : value);

/** Scales a frame in place by `decibels`, clipped to the 16-bit range. */
export const applyGain = (frame, decibels) => {
  if (!decibels) return frame;
  const factor = 10 ** (decibels / 20);
  for (let i = 0; i < frame.length; i++) frame[i] = clip(frame[i] * factor);
  return frame;
};

/** Adds `other` into `frame`, clipped to the 16-bit range. */
export const mixInto = (frame, other) => {
  for (let i = 0; i < other.length; i++) frame[i] = clip(frame[i] + other[i]);
  return frame;
};

/** The largest magnitude in a frame, from 0 to 32768. */
export const peakOf = frame =>
  Math.max(Math.max.apply(null, frame), -Math.min.apply(null, frame));
