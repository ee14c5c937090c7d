import { peakOf, toFrames } from '@fullquiet/engine';

import { built } from './builds.js';
import { generateVoice } from '../../dev/sound/voice.js';

/** What the browser's microphone says, over and over. */
export const SPOKEN = generateVoice(2, 7);
export const MICROPHONE_FILE = built('microphone.wav');

/** Runs in the page, and keeps all that goes to the sound card. */
export const tapSpeaker = () => {
  window.played = [];
  const { start } = AudioBufferSourceNode.prototype;
  AudioBufferSourceNode.prototype.start = function (...when) {
    window.played.push(this.buffer.getChannelData(0));
    return start.apply(this, when);
  };
};

const loudFrames = samples =>
  toFrames(samples).filter(frame => peakOf(frame) > 1500);

const isIn = (frame, sound) => {
  const limit = 0.15 * frame.reduce((sum, sample) => sum + sample * sample, 0);
  for (let at = 0; at + frame.length <= sound.length; at++) {
    let error = 0;
    for (let i = 0; i < frame.length && error < limit; i++) {
      error += (frame[i] - sound[at + i]) ** 2;
    }
    if (error < limit) return true;
  }
  return false;
};

/** The share of `speech` whose waveform turns up in `sound`, from 0 to 1. */
export const shareFound = (speech, sound) => {
  const frames = loudFrames(speech).filter((_, place) => place % 3 === 0);
  return frames.filter(frame => isIn(frame, sound)).length / frames.length;
};

/** The median, since a busy machine spoils a frame now and then. */
export const usualPeak = sound => {
  const peaks = loudFrames(sound)
    .map(peakOf)
    .sort((a, b) => a - b);
  return peaks.length < 25 ? 0 : peaks[peaks.length >> 1];
};
