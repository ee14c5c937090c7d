import { FRAME_MS, FRAME_SAMPLES } from '../audio/frames.js';

const QUIET_DB = 20; // -70 dBFS

// From one frame to the next, in dB.
const HELD = 0.1;
const LEVEL_MOVED = 2.5;
const TIMBRE_MOVED = 2;
const SWITCHED = 14;

const EVIDENCE = { speech: 1, noise: -0.1, tone: -1, quiet: -1 };
const ENOUGH_EVIDENCE = 2.5;
const MOST_EVIDENCE = 7;

// After a breath no longer than this, speech needs no new proof.
const BREATH_FRAMES = 600 / FRAME_MS;

// Samples two and four apart give bands around 2 and 1 kHz, both free of hum.
const levelsOf = frame => {
  let high = 1;
  let low = 1;
  for (let i = 4; i < FRAME_SAMPLES; i++) {
    const sample = frame[i];
    const near = sample - frame[i - 2];
    const far = sample - frame[i - 4];
    high += near * near;
    low += far * far;
  }
  return {
    level: 10 * Math.log10(high / FRAME_SAMPLES),
    timbre: 10 * Math.log10(high / low)
  };
};

const soundsLike = (before, after) => {
  if (Math.min(before.level, after.level) < QUIET_DB) return 'quiet';
  const level = Math.abs(after.level - before.level);
  const timbre = Math.abs(after.timbre - before.timbre);
  if (level > SWITCHED || Math.max(level, timbre) < HELD) return 'tone';
  return level > LEVEL_MOVED || timbre > TIMBRE_MOVED ? 'speech' : 'noise';
};

/**
 * Tells speech from courtesy tones, Morse and hiss, which can be as loud. Tones
 * switch on, hold and switch off, and hiss barely moves; only speech keeps
 * gliding in level and timbre.
 *
 * The function it returns takes each frame in turn. It gives 0, or for speech
 * how many frames ago the evidence began, so that the caller can go back for
 * those that passed before it was sure.
 */
export const createSpeechDetector = () => {
  let previous = { level: 0, timbre: 0 };
  let evidence = 0;
  let length = 0;
  let sinceSpeech = Infinity;

  return frame => {
    const levels = levelsOf(frame);
    const sound = soundsLike(previous, levels);
    previous = levels;
    evidence = Math.max(0, Math.min(evidence + EVIDENCE[sound], MOST_EVIDENCE));
    length = evidence ? length + 1 : 0;
    const isProved = evidence >= ENOUGH_EVIDENCE || sinceSpeech < BREATH_FRAMES;
    sinceSpeech = sound === 'speech' && isProved ? 0 : sinceSpeech + 1;
    return sinceSpeech ? 0 : length;
  };
};
