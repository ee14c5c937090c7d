import { FRAME_MS } from '@fullquiet/engine';

/** Calls back every 20 ms without drifting. Returns the function that stops. */
export const startTicker = onTick => {
  let nextAt = performance.now();
  let timer;
  const schedule = () => {
    const now = performance.now();
    nextAt = Math.max(nextAt + FRAME_MS, now);
    timer = setTimeout(() => {
      schedule();
      onTick();
    }, nextAt - now);
  };
  schedule();
  return () => clearTimeout(timer);
};
