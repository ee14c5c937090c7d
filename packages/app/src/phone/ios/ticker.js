import { FRAME_MS } from '@fullquiet/engine';

import { now } from '../support.js';

/**
 * iOS runs timers for as long as audio plays. On screen they fire with the
 * display's frames, which would stretch a plain 20 ms interval to 33.
 */
export const createTicker = onTick => {
  let timer = null;
  let dueAt = 0;

  const schedule = () => {
    dueAt = Math.max(dueAt, now() - FRAME_MS) + FRAME_MS;
    timer = setTimeout(() => {
      schedule();
      onTick();
    }, dueAt - now());
  };

  return {
    start() {
      if (timer !== null) return;
      dueAt = now();
      schedule();
    },

    stop() {
      clearTimeout(timer);
      timer = null;
    }
  };
};
