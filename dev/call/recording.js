import { fstatSync, openSync, writeSync } from 'node:fs';

import { writeWav } from '../sound/wav.js';

const RIFF_SIZE_AT = 4;

/**
 * A WAV file that grows frame by frame, so that a long call takes no memory and
 * the file is whole however the process ends.
 */
export const openRecording = path => {
  writeWav(path, []);
  const file = openSync(path, 'r+');
  const headerBytes = fstatSync(file).size;
  let end = headerBytes;

  // Both of the header's sizes count the bytes that follow them.
  const writeSize = position => {
    const size = Buffer.alloc(4);
    size.writeUInt32LE((end - position - size.length) >>> 0);
    writeSync(file, size, { position });
  };

  return {
    add(frame) {
      end += writeSync(file, frame, { position: end });
      writeSize(RIFF_SIZE_AT);
      writeSize(headerBytes - 4);
    }
  };
};
