/** A seeded stand-in for Math.random: Park and Miller's minimal standard. */
export const createRandom = seed => {
  const MODULUS = 2147483647;
  let state = (Math.abs(seed) % (MODULUS - 1)) + 1;
  const next = () => {
    state = (state * 48271) % MODULUS;
    return (state - 1) / (MODULUS - 1);
  };
  // Neighbouring seeds begin alike.
  next();
  next();
  return next;
};
