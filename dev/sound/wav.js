import { SAMPLE_RATE } from '@fullquiet/engine';
import { readFileSync, writeFileSync } from 'node:fs';
import wavefile from 'wavefile';

// Node loads its CommonJS build, which has no named exports.
// eslint-disable-next-line import/no-named-as-default-member
const { WaveFile } = wavefile;

const ADVICE = 'Save it as an 8000 Hz, 16-bit, mono WAV file.';

const parse = path => {
  const bytes = readFileSync(path);
  try {
    return new WaveFile(bytes);
  } catch (cause) {
    throw new Error(`${path} is not a WAV file. ${ADVICE}`, { cause });
  }
};

/** The samples of an 8 kHz, 16-bit, mono WAV file; throws on any other. */
export const readWav = path => {
  const wav = parse(path);
  const { sampleRate, numChannels } = wav.fmt;
  if (
    sampleRate === SAMPLE_RATE &&
    wav.bitDepth === '16' &&
    numChannels === 1
  ) {
    return wav.getSamples(false, Int16Array);
  }
  const layout = numChannels === 1 ? 'mono' : `${numChannels} channels`;
  const found = `${sampleRate} Hz, ${wav.fmt.bitsPerSample}-bit, ${layout}`;
  throw new Error(`${path} is ${found}. ${ADVICE}`);
};

export const writeWav = (path, samples) => {
  const wav = new WaveFile();
  wav.fromScratch(1, SAMPLE_RATE, '16', samples);
  writeFileSync(path, wav.toBuffer());
};
