const LARGEST_GAIN_DB = 20;
export const LONGEST_TIMEOUT_SEC = 600;
export const STOCK_TIMEOUT_SEC = 180;

const GAIN = /^([+-]?) ?(\d+(?:[.,]\d+)?|[.,]\d+) ?(?:db)?$/i;

const DURATIONS = [
  [/^(\d+) ?(?:s|secs?|seconds?)?$/i, seconds => seconds],
  [/^(\d+) ?(?:m|mins?|minutes?)$/i, minutes => minutes * 60],
  [/^(\d+):([0-5]\d)$/, (minutes, seconds) => minutes * 60 + seconds],
  [/^off$/i, () => 0],
  [/^$/, () => STOCK_TIMEOUT_SEC]
];

const secondsIn = text => {
  const [shape, toSeconds] = DURATIONS.find(([each]) => each.test(text)) ?? [];
  return shape ? toSeconds(...shape.exec(text).slice(1).map(Number)) : null;
};

export const checkGain = text => {
  const [, sign, digits] = GAIN.exec(text.replace(/^[−–]/, '-') || '0') ?? [];
  const size = Number(digits?.replace(',', '.'));
  const rounded = Math.round(size * 100) / 100;
  return size <= LARGEST_GAIN_DB
    ? { value: sign === '-' && rounded ? -rounded : rounded }
    : { error: `Gain is −${LARGEST_GAIN_DB} to +${LARGEST_GAIN_DB} dB.` };
};

export const checkTimeout = text => {
  const value = secondsIn(text);
  if (value === null || value > LONGEST_TIMEOUT_SEC) {
    return { error: `The timeout is 0–${LONGEST_TIMEOUT_SEC} whole seconds.` };
  }
  return value === 0 || value > STOCK_TIMEOUT_SEC
    ? {
        value,
        warning: `Most nodes cut you off after ${STOCK_TIMEOUT_SEC} seconds, with no warning.`
      }
    : { value };
};
