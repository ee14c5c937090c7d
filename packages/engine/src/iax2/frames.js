/**
 * IAX2 datagrams (RFC 5456) as plain objects.
 *
 *     { kind: 'MINI', source, timestamp, payload }
 *     { kind, source, destination, resent, timestamp, outSeq, inSeq, subclass,
 *       payload, elements }
 *
 * `kind` is a name from the table below. A mini frame carries only the low 16
 * bits of its timestamp. Only the IAX kinds have `elements`.
 */
import { decodeElements, encodeElements } from './elements.js';

const MINI_HEADER = 4;
const FULL_HEADER = 12;
const TOP_BIT = 0x8000;
const CONTROL = 4;
const IAX = 6;

export const NO_BYTES = new Uint8Array(0);
export const HIGHEST_CALL_NUMBER = 0x7fff;

/** Each codec's bit in a format element, which is its voice subclass too. */
export const IAX_FORMATS = { ulaw: 0x4, gsm: 0x2 };

export const codecOfFormat = format =>
  Object.keys(IAX_FORMATS).find(codec => IAX_FORMATS[codec] === format);

// [type, subclass]. Where there is no subclass, it carries a digit or a format.
const KINDS = {
  DTMF: [1],
  VOICE: [2],
  TEXT: [7],
  COMFORT_NOISE: [10],
  RINGING: [CONTROL, 3],
  ANSWER: [CONTROL, 4],
  BUSY: [CONTROL, 5],
  CONGESTION: [CONTROL, 8],
  OPTION: [CONTROL, 11],
  KEY: [CONTROL, 12],
  UNKEY: [CONTROL, 13],
  STOP_TONES: [CONTROL, 0xff],
  NEW: [IAX, 1],
  PING: [IAX, 2],
  PONG: [IAX, 3],
  ACK: [IAX, 4],
  HANGUP: [IAX, 5],
  REJECT: [IAX, 6],
  ACCEPT: [IAX, 7],
  AUTHREQ: [IAX, 8],
  AUTHREP: [IAX, 9],
  INVAL: [IAX, 10],
  LAGRQ: [IAX, 11],
  LAGRP: [IAX, 12],
  REGREQ: [IAX, 13],
  REGAUTH: [IAX, 14],
  REGACK: [IAX, 15],
  REGREJ: [IAX, 16],
  REGREL: [IAX, 17],
  VNAK: [IAX, 18],
  POKE: [IAX, 30],
  CALLTOKEN: [IAX, 40]
};

const ANY_SUBCLASS = 0x100;
const codeOf = (type, subclass = ANY_SUBCLASS) => (type << 9) | subclass;

const NAMES = new Map(
  Object.entries(KINDS).map(([kind, numbers]) => [codeOf(...numbers), kind])
);

const kindOf = (type, subclass) =>
  NAMES.get(codeOf(type, subclass)) ?? NAMES.get(codeOf(type)) ?? 'UNKNOWN';

const read16 = (bytes, at) => (bytes[at] << 8) | bytes[at + 1];

const write16 = (bytes, at, value) => {
  bytes[at] = value >>> 8;
  bytes[at + 1] = value;
};

const withRoomForHeader = (size, body) => {
  const bytes = new Uint8Array(size + body.length);
  bytes.set(body, size);
  return bytes;
};

// Not `subarray`: on a phone's Buffer that runs a constructor written in script.
const bodyAfter = (size, bytes) =>
  new Uint8Array(bytes.buffer, bytes.byteOffset + size, bytes.length - size);

const encodeMini = ({ source, timestamp, payload }) => {
  const bytes = withRoomForHeader(MINI_HEADER, payload);
  write16(bytes, 0, source);
  write16(bytes, 2, timestamp);
  return bytes;
};

const encodeFull = frame => {
  const { elements, payload = NO_BYTES, timestamp } = frame;
  const [type, subclass = frame.subclass ?? 0] = KINDS[frame.kind];
  const body = elements ? encodeElements(elements) : payload;
  const bytes = withRoomForHeader(FULL_HEADER, body);
  write16(bytes, 0, TOP_BIT | frame.source);
  write16(bytes, 2, (frame.resent ? TOP_BIT : 0) | frame.destination);
  write16(bytes, 4, timestamp >>> 16);
  write16(bytes, 6, timestamp);
  bytes.set([frame.outSeq, frame.inSeq, type, subclass], 8);
  return bytes;
};

const decodeMini = bytes => ({
  kind: 'MINI',
  source: read16(bytes, 0),
  timestamp: read16(bytes, 2),
  payload: bodyAfter(MINI_HEADER, bytes)
});

const decodeFull = bytes => {
  const [outSeq, inSeq, type, subclass] = bodyAfter(8, bytes);
  const payload = bodyAfter(FULL_HEADER, bytes);
  const elements = type === IAX ? decodeElements(payload) : undefined;
  if (elements === null) return null;
  return {
    kind: kindOf(type, subclass),
    source: read16(bytes, 0) & HIGHEST_CALL_NUMBER,
    destination: read16(bytes, 2) & HIGHEST_CALL_NUMBER,
    resent: read16(bytes, 2) >= TOP_BIT,
    timestamp: read16(bytes, 4) * 0x10000 + read16(bytes, 6),
    outSeq,
    inSeq,
    subclass,
    payload,
    elements
  };
};

export const encodeIaxFrame = frame =>
  frame.kind === 'MINI' ? encodeMini(frame) : encodeFull(frame);

/** Null for what is malformed, and for video and trunks (call number 0). */
export const decodeIaxFrame = bytes => {
  if (bytes.length < MINI_HEADER) return null;
  const first = read16(bytes, 0);
  if (first < TOP_BIT) return first ? decodeMini(bytes) : null;
  return bytes.length < FULL_HEADER ? null : decodeFull(bytes);
};

/** The header of a reply to a request for which no call is kept. */
export const replyOutsideCall = (request, source) => ({
  source,
  destination: request.source,
  timestamp: request.timestamp,
  outSeq: 0,
  inSeq: 1
});
