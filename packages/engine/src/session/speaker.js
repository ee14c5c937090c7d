import memoize from 'lodash/memoize.js';

import { toFrames } from '../audio/frames.js';
import { applyGain, mixInto, peakOf } from '../audio/gain.js';
import { createPacer } from '../audio/pacer.js';
import { ALERT_TONES, renderNotes } from '../audio/tones.js';

const CATCH_UP_MS = 80;
const DUCKED_DB = -20;
const MOST_TONE_FRAMES = 100;

const SPARE_FRAMES = 3;
const DRIFT_WINDOW_FRAMES = 25;

const framesOfTone = memoize(name => toFrames(renderNotes(ALERT_TONES[name])));

/**
 * Everything the operator hears: live audio or a clip in its place, with alert
 * tones on top. Nothing here has a path to the transmitter.
 *
 * `play(frame)` is the device's, and returns how many frames it has waiting.
 * Event: `clip`, with the id of the one now playing, or null.
 */
export const createSpeaker = ({ play, events, settings, pullLive }) => {
  const pacer = createPacer(CATCH_UP_MS);
  const tones = [];
  let clip = null;
  let lastFrame = null;
  let played = 0;
  let leastWaiting = Infinity;
  let surplus = 0;

  const setClip = next => {
    if (!clip && !next) return;
    clip = next;
    events.emit('clip', next && next.id);
  };

  const nextFrame = nowMs => {
    const live = pullLive(nowMs);
    const recorded = clip?.frames.next().value;
    if (!recorded) setClip(null);
    const gain = clip?.gain ?? settings.rxGain;
    const frame = applyGain(
      recorded ?? live,
      gain + (settings.ducked ? DUCKED_DB : 0)
    );
    lastFrame = frame;
    const heard = tones.length ? mixInto(frame.slice(), tones.shift()) : frame;
    return settings.muted ? heard.fill(0) : heard;
  };

  // A speaker whose clock is slower than ours never empties its queue. Leaving
  // out slots hands that surplus to the playout, which sheds it unheard.
  const watchDrift = waiting => {
    leastWaiting = Math.min(leastWaiting, waiting);
    if (++played % DRIFT_WINDOW_FRAMES) return;
    surplus = leastWaiting - SPARE_FRAMES;
    leastWaiting = Infinity;
  };

  return {
    tick(nowMs) {
      while (pacer.take(nowMs)) {
        if (surplus > 0) surplus--;
        else watchDrift(play(nextFrame(nowMs)));
      }
    },

    playTone(name) {
      if (tones.length < MOST_TONE_FRAMES) tones.push(...framesOfTone(name));
    },

    playClip: (id, frames, gain) =>
      setClip({ id, gain, frames: frames[Symbol.iterator]() }),
    stopClip: () => setClip(null),
    isBusy: () => Boolean(clip || tones.length),
    peak: () => (lastFrame ? peakOf(lastFrame) : 0)
  };
};
