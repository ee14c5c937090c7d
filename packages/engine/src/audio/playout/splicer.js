import { PITCH_WINDOW, SHORTEST_PERIOD, findPeriod } from './pitch.js';
import { crossfade } from './track.js';
import { energyOf } from '../correlation.js';
import { FRAME_SAMPLES } from '../frames.js';

/** Speech is never made longer or shorter by more than this share. */
export const MOST_WARP = 0.24;

// A smaller change is in no hurry, so it waits for a pause.
const LEAST_WARP = 0.035;

// A cut blends two periods into one, so they must be more alike than for a
// repeat, which keeps both. A hiss can lose a sliver, but would buzz if that
// were repeated.
const CUT = { hiss: SHORTEST_PERIOD, mismatch: 0.35 };
const REPEAT = { hiss: 0, mismatch: 1 };

const mismatchAround = (sound, seam, period) => {
  let total = 0;
  for (let i = seam; i < seam + period; i++) {
    const difference = sound[i] - sound[i - period];
    total += difference * difference;
  }
  return total;
};

/**
 * Changes the pace of speech but not its pitch, by cutting or repeating one
 * pitch period (in a pause, one frame) at the seam between two frames.
 */
export const createSplicer = (track, pause) => {
  let allowance = 0;
  let lastEnergy = 0;

  const lengthInPause = warp => {
    const frames = Math.sign(warp);
    if (!pause.canGrow(frames)) return 0;
    pause.grow(frames);
    return FRAME_SAMPLES;
  };

  const lengthInSpeech = (warp, energy) => {
    if (Math.abs(warp) < LEAST_WARP || allowance < PITCH_WINDOW) return 0;
    const { hiss, mismatch } = warp < 0 ? CUT : REPEAT;
    const sound = track.sound();
    const seam = sound.length - FRAME_SAMPLES;
    const period = findPeriod(sound.subarray(0, seam + PITCH_WINDOW)) ?? hiss;
    if (period > allowance) return 0;
    if (mismatchAround(sound, seam, period) > mismatch * energy) return 0;
    allowance -= period;
    return period;
  };

  const splice = (warp, samples, length) => {
    const before = track.sound().slice(-FRAME_SAMPLES - length, -FRAME_SAMPLES);
    const after = samples.subarray(0, length);
    if (warp < 0) {
      track.rewind(FRAME_SAMPLES + length);
      track.append(crossfade(before, after));
      track.append(samples.subarray(length));
    } else {
      track.rewind(FRAME_SAMPLES);
      track.append(crossfade(after, before));
      track.append(samples);
    }
  };

  return {
    /**
     * Adds a frame that follows on from the track. `warp` is the share by which
     * to lengthen the sound, or shorten it if negative.
     */
    add(samples, warp) {
      const energy = energyOf(samples);
      const softer = Math.min(energy, lastEnergy);
      lastEnergy = energy;
      pause.hear(energy);

      const earned = FRAME_SAMPLES * Math.abs(warp || MOST_WARP);
      allowance = Math.min(allowance + earned, FRAME_SAMPLES);
      track.append(samples);
      // A cut reaches back into the frame before, which must still be waiting.
      if (!warp || (warp < 0 && track.waiting() < 2 * FRAME_SAMPLES)) return;
      const length = lengthInPause(warp) || lengthInSpeech(warp, softer);
      if (length) splice(warp, samples, length);
    },

    /** After a hole, the sound gets a moment to settle. */
    reset() {
      allowance = 0;
      pause.end();
    }
  };
};
