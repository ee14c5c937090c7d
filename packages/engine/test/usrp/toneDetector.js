const ROWS = { 697: '123A', 770: '456B', 852: '789C', 941: '*0#D' };
const COLUMNS = [1209, 1336, 1477, 1633];
const AUDIBLE = 3000;

/** A frame's amplitude at one frequency, by Goertzel's method. */
export const amplitudeAt = (frame, hertz) => {
  const turn = 2 * Math.cos((2 * Math.PI * hertz) / 8000);
  let last = 0;
  let beforeLast = 0;
  for (const sample of frame) {
    const next = sample + turn * last - beforeLast;
    beforeLast = last;
    last = next;
  }
  const power = last ** 2 + beforeLast ** 2 - turn * last * beforeLast;
  return (2 * Math.sqrt(power)) / frame.length;
};

/** The key that sounds in a frame, or ''. */
export const digitIn = frame => {
  const sounds = hertz => amplitudeAt(frame, hertz) > AUDIBLE;
  const row = ROWS[Object.keys(ROWS).find(sounds)];
  return row?.[COLUMNS.findIndex(sounds)] ?? '';
};

export const digitsIn = frames =>
  frames
    .map(digitIn)
    .filter((digit, i, digits) => digit !== digits[i - 1])
    .join('');
