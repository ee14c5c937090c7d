import { LONGEST_PERIOD, PITCH_WINDOW } from './pitch.js';
import { FRAME_MS, FRAME_SAMPLES } from '../frames.js';

const HISTORY = LONGEST_PERIOD + PITCH_WINDOW;

// Under two frames are waiting when one more is added, and perhaps doubled.
const MOST_WAITING = 4 * FRAME_SAMPLES;

export const durationOf = samples => (samples * FRAME_MS) / FRAME_SAMPLES;

/** A sound as long as `from`, which begins as `from` and ends as `to`. */
export const crossfade = (from, to) => {
  const { length } = from;
  const blend = new Int16Array(length);
  for (let i = 0; i < length; i++) {
    blend[i] = from[i] + ((to[i] - from[i]) * (i + 1)) / (length + 1);
  }
  return blend;
};

/** The sound about to be played, after enough of the past to find its pitch. */
export const createTrack = () => {
  const samples = new Int16Array(HISTORY + MOST_WAITING);
  let end = HISTORY;

  return {
    waiting: () => end - HISTORY,

    /** A view of all of it, good until the next change. */
    sound: () => samples.subarray(0, end),

    append(more) {
      samples.set(more, end);
      end += more.length;
    },

    rewind(count) {
      end -= count;
    },

    takeFrame() {
      const frame = samples.slice(HISTORY, HISTORY + FRAME_SAMPLES);
      samples.copyWithin(0, FRAME_SAMPLES, end);
      end -= FRAME_SAMPLES;
      return frame;
    }
  };
};
