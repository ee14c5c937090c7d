import memoize from 'lodash/memoize.js';

const twoDigits = number => String(number).padStart(2, '0');

/** 0:42, 12:41 or 1:02:03. */
export const clock = seconds => {
  const minutes = Math.floor(seconds / 60);
  const head =
    minutes < 60
      ? minutes
      : `${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}`;
  return `${head}:${twoDigits(seconds % 60)}`;
};

export const dataSize = bytes => {
  if (bytes < 1000) return `${bytes} B`;
  const [value, unit] =
    bytes < 999500 ? [bytes / 1e3, 'kB'] : [bytes / 1e6, 'MB'];
  return `${value.toFixed(value < 9.95 ? 1 : 0)} ${unit}`;
};

export const decibels = value =>
  `${['−', '', '+'][Math.sign(value) + 1]}${Math.abs(value)} dB`;

/** "just now", or the time since `then` followed by `suffix`. */
export const age = (then, now, suffix = '') => {
  const minutes = Math.floor((now - then) / 60000);
  if (minutes < 1) return 'just now';
  const hours = minutes < 60 ? '' : `${Math.floor(minutes / 60)} h `;
  return `${hours}${minutes % 60} min${suffix}`;
};

const DATE_FORMATS = {
  minute: { hour: '2-digit', minute: '2-digit' },
  second: { hour: '2-digit', minute: '2-digit', second: '2-digit' },
  day: { day: 'numeric', month: 'long', year: 'numeric' }
};

// Making a formatter is slow on a phone; using one is not.
const formatter = memoize(
  to => new Intl.DateTimeFormat(undefined, DATE_FORMATS[to])
);

/** A moment in the phone's own style, to the `minute`, `second` or `day`. */
export const when = (at, to) => formatter(to).format(new Date(at));

export const joined = (...parts) => parts.filter(Boolean).join(' · ');
