import { isOneFrame } from './timeline.js';
import { FRAME_MS } from '../frames.js';

// A listener any further behind would key up over the next station.
const MOST_FRAMES = 180;

// A longer gap in the timestamps is taken for the space between two overs.
const LONGEST_LOSS_MS = 300;
const LOSS_MEMORY_FRAMES = 400;

/** The frames that wait their turn, in order of position and each only once. */
export const createFrameQueue = () => {
  const frames = [];
  let passed = -Infinity;
  let lastLoss = { after: 0, before: 0 };
  let lossShare = 0;

  const gapMs = () => {
    const stepMs = frames[0].position - passed;
    return isOneFrame(stepMs) ? 0 : stepMs - FRAME_MS;
  };

  const take = () => {
    const lostMs = gapMs();
    const frame = frames.shift();
    lossShare -= lossShare / LOSS_MEMORY_FRAMES;
    if (lostMs && lostMs <= LONGEST_LOSS_MS) {
      lossShare += ((1 - lossShare) * lostMs) / FRAME_MS / LOSS_MEMORY_FRAMES;
      lastLoss = { after: passed, before: frame.position };
    }
    passed = frame.position;
    return frame;
  };

  const hasRoomAt = (index, position) => {
    const sinceMs = position - (frames[index - 1]?.position ?? passed);
    if (index === frames.length) return sinceMs > 0;
    return Math.min(sinceMs, frames[index].position - position) > FRAME_MS / 2;
  };

  return {
    take,
    next: () => frames[0],
    lengthMs: () => frames.length * FRAME_MS,
    lossPct: () => 100 * lossShare,

    /** How much is missing before the next frame. */
    gapMs,

    wasGivenUp: ({ position }) =>
      position > lastLoss.after && position < lastLoss.before,

    /** Gives false for a copy, or for a frame whose turn has passed. */
    add(frame) {
      let index = frames.length;
      while (index && frames[index - 1].position > frame.position) index--;
      if (!hasRoomAt(index, frame.position)) return false;
      frames.splice(index, 0, frame);
      if (frames.length > MOST_FRAMES) {
        take();
        frames[0].abrupt = true;
      }
      return true;
    }
  };
};
