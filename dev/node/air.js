import { FRAME_MS, SILENCE, renderNotes, toFrames } from '@fullquiet/engine';

import { createPlayback } from '../sound/playback.js';

const PARROT_DELAY_MS = 500;
const PARROT_FRAMES = 180000 / FRAME_MS;

// Silence, the stock courtesy tone, and silence until the transmitter drops.
const TAIL = toFrames(renderNotes([[2000], [150, 660, 880], [850]], 2048));

/**
 * What callers hear, one thing at a time: a station or the parrot, else another
 * caller, else the tail. One that keys without audio hears silence in between.
 */
export const createAir = ({ now, events, options, schedule, listeners }) => {
  const recordings = new Map();
  let talkingNode = null;

  const sendTo = isFor => (frame, dueAt) => {
    for (const caller of listeners()) {
      if (isFor(caller)) caller.sendVoice(frame, dueAt);
    }
  };

  // The tail follows speech in one playback, so that the timestamps run on.
  const programme = createPlayback({ now, onFrame: sendTo(() => true) });
  const wantsFiller = caller => !caller.keying.isByAudio();
  const filler = createPlayback({ now, onFrame: sendTo(wantsFiller) });
  let speeches = 0;

  const playTail = () => {
    if (speeches || recordings.size) return;
    programme.playFrames(TAIL, {
      onEnd: () => listeners().forEach(caller => caller.endVoice())
    });
  };

  const cutTail = () => {
    if (!speeches) programme.stop();
  };

  const speak = (frames, from = null) => {
    cutTail();
    const isQueued = programme.playFrames(frames, {
      onStart() {
        talkingNode = from;
      },
      onEnd() {
        speeches--;
        if (!speeches) talkingNode = null;
        playTail();
      }
    });
    if (isQueued) speeches++;
  };

  const finishOver = caller => {
    const frames = recordings.get(caller);
    recordings.delete(caller);
    playTail();
    if (!options.parrot || !frames.length) return;
    schedule.after(PARROT_DELAY_MS, () => caller.isPresent() && speak(frames));
  };

  events.on('keyed', (caller, on) => {
    if (!on) return finishOver(caller);
    recordings.set(caller, []);
    cutTail();
  });

  events.on('voice', (caller, frame) => {
    const frames = recordings.get(caller);
    if (options.parrot && frames.length < PARROT_FRAMES) frames.push(frame);
    const [firstKeyed] = recordings.keys();
    if (speeches || caller !== firstKeyed) return;
    sendTo(other => other !== caller)(frame, caller.spokenAt());
  });

  return {
    talk: (samples, from) => speak(toFrames(Int16Array.from(samples)), from),

    /** The node whose radio receiver is keyed. Callers and the parrot key none. */
    talkingNode: () => talkingNode,

    tick() {
      const isQuiet = !programme.isPlaying() && !recordings.size;
      if (isQuiet && !filler.isPlaying() && listeners().some(wantsFiller)) {
        filler.playFrames([SILENCE]);
      }
      programme.tick();
      filler.tick();
    }
  };
};
