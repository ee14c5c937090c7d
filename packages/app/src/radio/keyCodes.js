// Android's KeyEvent codes.

const NAMES = {
  5: 'Call',
  24: 'Volume up',
  25: 'Volume down',
  27: 'Camera',
  79: 'Headset button',
  85: 'Play/pause',
  1015: 'XCover key'
};

export const keyName = code => NAMES[code] ?? `Key ${code}`;

const KEYCODE_0 = 7;

/** A handset's number keys, by code. */
export const DIGIT_KEYS = new Map(
  [...'0123456789*#'].map((digit, place) => [KEYCODE_0 + place, digit])
);
