import { SAMPLE_RATE } from '@fullquiet/engine';

import { createRandom } from '../sim/random.js';

const VOWEL_RMS = 2100;
const FRICATIVE_RMS = 600;
const ROOM_NOISE_PEAK = 20;
const EDGE_SAMPLES = 160;

// The first three formants of "ee", "eh", "a", "ah", "aw", "oo" and "er", in Hz.
const VOWELS = [
  [270, 2290, 3010],
  [530, 1840, 2480],
  [660, 1720, 2410],
  [730, 1090, 2440],
  [570, 840, 2410],
  [300, 870, 2240],
  [490, 1350, 1690]
];

const createResonator = bandwidthHz => {
  const radius = Math.exp((-Math.PI * bandwidthHz) / SAMPLE_RATE);
  let last = 0;
  let beforeLast = 0;
  return (input, hertz) => {
    const turn = 2 * radius * Math.cos((2 * Math.PI * hertz) / SAMPLE_RATE);
    const output = input + turn * last - radius * radius * beforeLast;
    beforeLast = last;
    last = output;
    return output;
  };
};

/** Draws `ms` of `sampleAt(progress)`, at the given level and with soft edges. */
const render = (ms, rms, sampleAt) => {
  const length = Math.round((ms * SAMPLE_RATE) / 1000);
  const sound = Array.from({ length }, (_, i) => sampleAt(i / length));
  const energy = sound.reduce((total, sample) => total + sample * sample, 0);
  const gain = rms / Math.sqrt(energy / length);
  const edge = i => Math.min(1, i / EDGE_SAMPLES, (length - i) / EDGE_SAMPLES);
  return sound.map((sample, i) => sample * gain * edge(i));
};

// Pulses from the vocal folds ring three formants, which glide from one vowel
// to another while the pitch rises or falls.
const vowel = (between, usualPitch) => {
  const pick = () => VOWELS[Math.floor(between(0, VOWELS.length))];
  const [from, to] = [pick(), pick()];
  const formants = [90, 120, 180].map(createResonator);
  const pitch = usualPitch * between(0.8, 1.25);
  const bend = between(-0.2, 0.2);
  let phase = 0;
  return render(between(120, 300), VOWEL_RMS * between(0.6, 1.4), progress => {
    phase = (phase + (pitch * (1 + bend * progress)) / SAMPLE_RATE) % 1;
    const pulse = phase < 0.25 ? Math.sin(8 * Math.PI * phase) : 0;
    return formants.reduce(
      (sound, ring, n) => ring(sound, from[n] + (to[n] - from[n]) * progress),
      pulse + between(-0.04, 0.04)
    );
  });
};

const fricative = between => {
  const ring = createResonator(900);
  const hertz = between(2200, 3400);
  return render(between(50, 110), FRICATIVE_RMS, () =>
    ring(between(-1, 1), hertz)
  );
};

/**
 * Wordless babble at about -25 dBFS that starts at once: phrases of a few
 * syllables, with pauses of under half a second. Each seed is another talker.
 */
export const generateVoice = (seconds, seed = 1) => {
  const random = createRandom(seed);
  const between = (low, high) => low + (high - low) * random();
  const samples = new Int16Array(Math.round(seconds * SAMPLE_RATE));
  const usualPitch = between(95, 210);
  let at = 0;

  const say = sound => {
    for (let i = 0; i < sound.length && at < samples.length; i++) {
      samples[at++] = sound[i] + between(-ROOM_NOISE_PEAK, ROOM_NOISE_PEAK);
    }
  };

  while (at < samples.length) {
    for (let syllables = between(2, 7); syllables > 0; syllables--) {
      if (random() < 0.3) say(fricative(between));
      say(vowel(between, usualPitch));
    }
    say(new Int16Array(Math.round(between(0.1, 0.45) * SAMPLE_RATE)));
  }
  return samples;
};
