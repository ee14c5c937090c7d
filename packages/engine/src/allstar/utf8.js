import { Buffer } from 'buffer';

export const encodeText = text => Buffer.from(text, 'utf8');

export const decodeText = bytes =>
  Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length).toString('utf8');
