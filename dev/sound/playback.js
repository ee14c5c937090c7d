import { FRAME_MS, createPacer, toFrames } from '@fullquiet/engine';

const FRAME_LIMIT = (10 * 60 * 1000) / FRAME_MS;

// A busy machine ticks late; a stand-in makes that up rather than play slowly.
const CATCH_UP_MS = 200;

/**
 * Plays sounds one after another in real time: `tick` hands `onFrame` one
 * Int16Array(160) for each 20 ms of the clock, and the time at which it was due.
 */
export const createPlayback = ({ now, onFrame }) => {
  const pacer = createPacer(CATCH_UP_MS);
  let sounds = [];
  let waiting = 0;
  let dueAt = -Infinity;

  const playFrame = () => {
    const [sound] = sounds;
    if (sound.played === 0) sound.onStart?.();
    const frame = sound.frames[sound.played++];
    const isLast = sound.played === sound.frames.length;
    waiting--;
    if (isLast) sounds.shift();
    onFrame(frame, dueAt);
    dueAt += FRAME_MS;
    if (isLast) sound.onEnd?.();
  };

  /**
   * Queues frames, with calls before the first and after the last. Gives false,
   * and plays none, if there are none or ten minutes would then be waiting.
   */
  const playFrames = (frames, { onStart, onEnd } = {}) => {
    if (!frames.length || waiting + frames.length > FRAME_LIMIT) return false;
    if (!waiting) dueAt = Math.max(dueAt, Math.round(now()));
    waiting += frames.length;
    sounds.push({ frames, played: 0, onStart, onEnd });
    return true;
  };

  return {
    playFrames,

    /** As `playFrames`, for samples of any length. */
    play: (samples, hooks) =>
      playFrames(toFrames(Int16Array.from(samples)), hooks),

    isPlaying: () => waiting > 0,

    /** Drops whatever is left, with no `onEnd`. */
    stop() {
      sounds = [];
      waiting = 0;
    },

    tick() {
      while (waiting && pacer.take(now())) playFrame();
      if (!waiting) pacer.idle(now());
    }
  };
};
