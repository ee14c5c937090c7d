import { FRAME_MS } from '../frames.js';

/** A step this long, in timestamps or in arrivals, breaks the stream. */
export const BREAK_MS = 1000;

// Refused frames are copies or stragglers, unless they keep coming in order
// while nothing else does: then the sender's clock has gone back.
const RESTART_FRAMES = 3;
const MOST_REFUSED = 50;

/** Whether a step in timestamps is to the very next frame, give or take. */
export const isOneFrame = stepMs => stepMs > 0 && stepMs < 1.5 * FRAME_MS;

/**
 * Gives each frame a `position` on a timeline that runs on smoothly when the
 * sender's timestamps jump, and marks the first after a jump as `abrupt`.
 * `offer(frame)` takes it from there, and tells whether it had a place for it.
 */
export const createTimeline = offer => {
  let shiftMs = 0;
  let newest = null;
  let refused = [];

  const place = frame => {
    frame.position = frame.timestampMs + shiftMs;
    newest ??= frame;
    if (frame.position < newest.position - BREAK_MS) return false;
    if (frame.position > newest.position) newest = frame;
    return offer(frame);
  };

  const restartAt = frame => {
    const elapsedMs = Math.max(FRAME_MS, frame.arrivedAt - newest.arrivedAt);
    shiftMs = newest.position + elapsedMs - frame.timestampMs;
    frame.abrupt = true;
  };

  const hasJumpedAhead = ({ timestampMs, arrivedAt }) =>
    timestampMs + shiftMs - newest.position >
    arrivedAt - newest.arrivedAt + BREAK_MS;

  const hasJumpedBack = ({ arrivedAt }) =>
    refused.length >= RESTART_FRAMES &&
    arrivedAt - newest.arrivedAt >= RESTART_FRAMES * FRAME_MS;

  const refuse = frame => {
    const last = refused[refused.length - 1];
    if (last && !isOneFrame(frame.timestampMs - last.timestampMs)) refused = [];
    if (refused.push(frame) > MOST_REFUSED) refused.shift();
    if (!hasJumpedBack(frame)) return;
    restartAt(refused[0]);
    refused.splice(0).forEach(place);
  };

  return frame => {
    if (newest && hasJumpedAhead(frame)) restartAt(frame);
    if (place(frame)) refused = [];
    else refuse(frame);
  };
};
