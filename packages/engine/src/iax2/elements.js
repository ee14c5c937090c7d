import { decodeText, encodeText } from '../allstar/index.js';

const VALUE_LIMIT = 255;

const text = {
  write: value => encodeText(value).subarray(0, VALUE_LIMIT),
  read: decodeText
};

const opaque = { write: bytes => bytes, read: bytes => bytes };

const unsigned = size => ({
  write: value =>
    Array.from({ length: size }, (_, at) => value >>> (8 * (size - 1 - at))),
  read: bytes =>
    bytes.length === size
      ? bytes.reduce((value, byte) => value * 256 + byte, 0)
      : undefined
});

// The information elements that we use, numbered as in RFC 5456 section 8.6.
const ELEMENTS = {
  calledNumber: { id: 1, ...text },
  callingNumber: { id: 2, ...text },
  callingName: { id: 4, ...text },
  username: { id: 6, ...text },
  capability: { id: 8, ...unsigned(4) },
  format: { id: 9, ...unsigned(4) },
  version: { id: 11, ...unsigned(2) },
  authMethods: { id: 14, ...unsigned(2) },
  challenge: { id: 15, ...text },
  md5Result: { id: 16, ...text },
  refresh: { id: 19, ...unsigned(2) },
  cause: { id: 22, ...text },
  causeCode: { id: 42, ...unsigned(1) },
  callToken: { id: 54, ...opaque }
};

const NAMES = new Map(
  Object.entries(ELEMENTS).map(([name, { id }]) => [id, name])
);

export const encodeElements = elements =>
  Uint8Array.from(
    Object.entries(elements).flatMap(([name, value]) => {
      const { id, write } = ELEMENTS[name];
      const bytes = write(value);
      return [id, bytes.length, ...bytes];
    })
  );

/** The elements that we know, by name; null if one runs past the end. */
export const decodeElements = bytes => {
  const elements = {};
  for (let at = 0; at < bytes.length;) {
    const end = at + 2 + (bytes[at + 1] ?? 0);
    if (end > bytes.length) return null;
    const name = NAMES.get(bytes[at]);
    if (name) elements[name] = ELEMENTS[name].read(bytes.subarray(at + 2, end));
    at = end;
  }
  return elements;
};
