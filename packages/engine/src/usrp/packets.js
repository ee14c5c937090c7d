import { Buffer } from 'buffer';

import { FRAME_SAMPLES } from '../audio/index.js';

export const USRP_TYPE = { voice: 0, dial: 1, text: 2, ping: 3, tagged: 4 };

const MAGIC = 0x55535250; // "USRP"
const AT = { magic: 0, sequence: 4, keyed: 12, type: 20, payload: 32 };
const COMMAND_TAG = 5;

/** A packet is `{ type, keyed?, payload? }`; its sender numbers it. */
export const encodeUsrpPacket = ({ type, keyed, payload = [] }, sequence) => {
  const bytes = new Uint8Array(AT.payload + payload.length);
  const view = new DataView(bytes.buffer);
  view.setUint32(AT.magic, MAGIC);
  view.setUint32(AT.sequence, sequence);
  view.setUint32(AT.keyed, keyed ? 1 : 0);
  view.setUint32(AT.type, type, true);
  bytes.set(payload, AT.payload);
  return bytes;
};

/** Gives `{ sequence, type, keyed, payload }`, or null if it is not USRP. */
export const decodeUsrpPacket = ({ buffer, byteOffset, length }) => {
  if (length < AT.payload) return null;
  const view = new DataView(buffer, byteOffset, length);
  if (view.getUint32(AT.magic) !== MAGIC) return null;
  return {
    sequence: view.getUint32(AT.sequence),
    // The type alone is little-endian, and some programs overlook that.
    type: Math.min(view.getUint32(AT.type, true), view.getUint32(AT.type)),
    keyed: view.getUint32(AT.keyed) !== 0,
    payload: new Uint8Array(
      buffer,
      byteOffset + AT.payload,
      length - AT.payload
    )
  };
};

// Samples are little-endian, as every phone is, so they need no conversion.
export const usrpVoice = frame => ({
  type: USRP_TYPE.voice,
  keyed: true,
  payload: new Uint8Array(frame.buffer, frame.byteOffset, frame.byteLength)
});

/** A copy of a packet's frame, or null if it carries none. */
export const readUsrpVoice = ({ type, payload }) =>
  type === USRP_TYPE.voice && payload.length === 2 * FRAME_SAMPLES
    ? new Int16Array(payload.slice().buffer)
    : null;

/** Ends an over. It has no audio, because any audio keys a node. */
export const USRP_CLOSING = { type: USRP_TYPE.voice };

export const isUsrpClosing = ({ type, keyed }) =>
  type === USRP_TYPE.voice && !keyed;

const carrying = type => text => ({ type, payload: Buffer.from(text) });

export const usrpDial = carrying(USRP_TYPE.dial);
export const usrpText = carrying(USRP_TYPE.text);
export const USRP_PING = carrying(USRP_TYPE.ping)('PING');

export const usrpCommand = command => ({
  type: USRP_TYPE.tagged,
  payload: [COMMAND_TAG, command.length, ...Buffer.from(command)]
});

/** Text runs to the first NUL, or else to the end. */
export const readUsrpText = payload => {
  const end = payload.indexOf(0);
  return Buffer.from(end < 0 ? payload : payload.subarray(0, end)).toString();
};
