// A frame on the wire (RFC 3551, section 4.5.8): a signature, the LAR codes and
// four subframes, each field with its highest bit first.
import { PULSES } from './excitation.js';
import { LAR_QUANTISERS } from './vocalTract.js';

export const FRAME_BYTES = 33;
export const SUBFRAME_STARTS = [0, 40, 80, 120];

const SIGNATURE = 0xd;
const BITS = { signature: 4, lag: 7, gain: 2, grid: 2, peak: 6, pulse: 3 };

const createBitWriter = bytes => {
  let at = 0;
  let pending = 0;
  let count = 0;
  return (value, bits) => {
    pending = (pending << bits) | value;
    count += bits;
    if (count < 8) return;
    count -= 8;
    bytes[at++] = pending >> count;
  };
};

const createBitReader = bytes => {
  let at = 0;
  let pending = 0;
  let count = 0;
  return bits => {
    if (count < bits) {
      pending = (pending << 8) | bytes[at++];
      count += 8;
    }
    count -= bits;
    return (pending >> count) & ((1 << bits) - 1);
  };
};

export const pack = ({ larCodes, subframes }) => {
  const bytes = new Uint8Array(FRAME_BYTES);
  const write = createBitWriter(bytes);
  write(SIGNATURE, BITS.signature);
  LAR_QUANTISERS.forEach(({ bits }, n) => write(larCodes[n], bits));
  subframes.forEach(({ pitch, excitation }) => {
    write(pitch.lag, BITS.lag);
    write(pitch.gainCode, BITS.gain);
    write(excitation.grid, BITS.grid);
    write(excitation.peakCode, BITS.peak);
    for (let n = 0; n < PULSES; n++) write(excitation.pulses[n], BITS.pulse);
  });
  return bytes;
};

/** Gives null for bytes that are not a GSM frame. */
export const unpack = bytes => {
  const read = createBitReader(bytes);
  if (read(BITS.signature) !== SIGNATURE) return null;
  const larCodes = LAR_QUANTISERS.map(({ bits }) => read(bits));
  const subframes = SUBFRAME_STARTS.map(() => ({
    pitch: { lag: read(BITS.lag), gainCode: read(BITS.gain) },
    excitation: {
      grid: read(BITS.grid),
      peakCode: read(BITS.peak),
      pulses: new Int16Array(PULSES).map(() => read(BITS.pulse))
    }
  }));
  return { larCodes, subframes };
};
