import memoize from 'lodash/memoize.js';

import { renderNotes, toFrames } from '../audio/index.js';

const KEYS = '123A456B789C*0#D';
const ROW_HERTZ = [697, 770, 852, 941];
const COLUMN_HERTZ = [1209, 1336, 1477, 1633];
const TONE_MS = 100;
const REST_MS = 100;

// Four of the longest macros, which key the far end for 26 s.
const WAITING_LIMIT = 128;

const framesOf = memoize(digit => {
  const key = KEYS.indexOf(digit);
  const pair = [ROW_HERTZ[Math.floor(key / 4)], COLUMN_HERTZ[key % 4]];
  return toFrames(renderNotes([[TONE_MS, ...pair], [REST_MS]]));
});

/** Strings of digits that wait to be sent as sound, each whole and in turn. */
export const createDigitTones = () => {
  const waiting = [];
  let framesTaken = 0;

  return {
    /** Resolves to true once its last frame is taken; false if it never is. */
    add: digits =>
      new Promise(resolve => {
        if (waiting.length + digits.length > WAITING_LIMIT) {
          resolve(false);
          return;
        }
        waiting.push(...[...digits].map(digit => ({ digit })));
        waiting[waiting.length - 1].settle = resolve;
      }),

    isEmpty: () => waiting.length === 0,

    takeFrame() {
      const frames = framesOf(waiting[0].digit);
      const frame = frames[framesTaken];
      framesTaken = (framesTaken + 1) % frames.length;
      if (framesTaken === 0) waiting.shift().settle?.(true);
      return frame;
    },

    clear() {
      framesTaken = 0;
      for (const { settle } of waiting.splice(0)) settle?.(false);
    }
  };
};
