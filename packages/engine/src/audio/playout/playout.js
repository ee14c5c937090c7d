import { createConcealer } from './concealer.js';
import { createFrameQueue } from './frameQueue.js';
import { createJitterMeter } from './jitterMeter.js';
import { createPace } from './pace.js';
import { createPause, isQuiet } from './pause.js';
import { createSplicer } from './splicer.js';
import { createTimeline } from './timeline.js';
import { createTrack, durationOf } from './track.js';
import { energyOf } from '../correlation.js';
import { FRAME_MS, FRAME_SAMPLES } from '../frames.js';

const STATS_LIFE_MS = 10000;

/**
 * The jitter buffer: turns frames that arrive unevenly into one frame a tick.
 * Each over starts at a delay that suits the link's recent jitter. A late frame
 * is waited for, not dropped, and the time is won back afterwards.
 *
 *     push(timestampMs, Int16Array(160), nowMs)   On the sender's own clock.
 *     pull(nowMs)   A new Int16Array(160); call it every 20 ms.
 *     stats()       { delayMs, jitterMs, lossPct } of the last few seconds.
 */
export const createPlayout = () => {
  const queue = createFrameQueue();
  const meter = createJitterMeter();
  const pace = createPace(meter);
  const track = createTrack();
  const concealer = createConcealer(track);
  const pause = createPause();
  const splicer = createSplicer(track, pause);
  let playedDelayMs = 0;
  let idleMs = 0;

  const receive = createTimeline(frame => {
    const isQueued = queue.add(frame);
    if (isQueued || queue.wasGivenUp(frame)) {
      frame.dueAt = frame.arrivedAt - meter.measure(frame);
    }
    return isQueued;
  });

  // The sound in hand besides the next frame, and that frame's delay if it
  // were played now.
  const reserveMs = () =>
    queue.lengthMs() - FRAME_MS + durationOf(track.waiting());
  const delayMs = nowMs => {
    const startsAt = nowMs + durationOf(track.waiting());
    return Math.max(startsAt - queue.next().dueAt, reserveMs());
  };

  const warpAt = nowMs => pace.warp(nowMs, delayMs(nowMs), reserveMs());

  const followsOn = () =>
    !queue.gapMs() && !queue.next().abrupt && !concealer.filledMs();

  // With little in hand, a word waits for as long as the pause before it can be
  // carried on. That is better than a break in the middle of the word.
  const holdsWord = () =>
    !concealer.hasFaded() &&
    pause.canGrow(concealer.filledMs() / FRAME_MS + 1) &&
    pace.isLow(reserveMs()) &&
    !isQuiet(energyOf(queue.next().samples));

  // After a gap, a frame waits until it is due. When we are behind, that
  // shortens the hole, but to no less than half or the time it takes to fade.
  const isReady = nowMs => {
    const gapMs = queue.gapMs();
    if (!gapMs) return !holdsWord();
    const isDue = pace.isDue(delayMs(nowMs));
    return isDue && (concealer.hasFaded() || concealer.filledMs() >= gapMs / 2);
  };

  const playNext = nowMs => {
    playedDelayMs = delayMs(nowMs);
    if (followsOn()) {
      const warp = warpAt(nowMs);
      splicer.add(queue.take().samples, warp);
    } else {
      concealer.resume(queue.take().samples);
      splicer.reset();
    }
  };

  // The splicer can only cut into a frame that is not yet needed.
  const needsCut = nowMs =>
    track.waiting() < 2 * FRAME_SAMPLES &&
    queue.next() &&
    followsOn() &&
    warpAt(nowMs) < 0;

  const isIdle = () => !queue.next() && concealer.hasFaded();

  return {
    push(timestampMs, samples, nowMs) {
      receive({ timestampMs, samples: samples.slice(), arrivedAt: nowMs });
    },

    pull(nowMs) {
      idleMs = isIdle() ? idleMs + FRAME_MS : 0;
      if (idleMs) return new Int16Array(FRAME_SAMPLES);
      while (track.waiting() < FRAME_SAMPLES) {
        if (queue.next() && isReady(nowMs)) playNext(nowMs);
        else concealer.fill(FRAME_SAMPLES - track.waiting());
      }
      while (needsCut(nowMs)) playNext(nowMs);
      return track.takeFrame();
    },

    stats() {
      const isRecent = idleMs < STATS_LIFE_MS;
      return {
        delayMs: Math.round(
          concealer.hasFaded() ? pace.targetMs() : playedDelayMs
        ),
        jitterMs: isRecent ? Math.round(meter.jitter().worstMs) : 0,
        lossPct: isRecent ? queue.lossPct() : 0
      };
    }
  };
};
