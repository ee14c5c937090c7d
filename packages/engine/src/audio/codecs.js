import { gsm } from './gsm/gsm.js';
import { ulaw } from './ulaw.js';

/**
 * Each codec has:
 *
 *     frameBytes       The size of 20 ms on the wire.
 *     createEncoder()  Gives `Int16Array(160) => Uint8Array`.
 *     createDecoder()  Gives `Uint8Array => Int16Array`, for any bytes at all.
 *
 * Make one encoder and one decoder per call, since they may carry state from
 * frame to frame. Both always return a new array.
 */
export const CODECS = { ulaw, gsm };
