import { Buffer } from 'buffer';

// Every phone is little-endian, as its audio is, so these convert nothing.

export const bytesOf = samples =>
  new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength);

export const samplesFromBase64 = text => {
  const { buffer, byteOffset, length } = Buffer.from(text, 'base64');
  return new Int16Array(buffer, byteOffset, length >> 1);
};
