import { createOvers } from './overs.js';
import { createPlayout } from '../audio/index.js';

const MOST_ANNOUNCEMENTS = 16;

// The delay is an estimate, and a talker's last word must not become an over.
const NAME_LINGERS_MS = 200;

/** From arriving frames to a steady stream, cut into overs as it is played. */
export const createReceiver = ({ now, events, onSpeech }) => {
  const overs = createOvers({ events });
  let playout = createPlayout();
  let announcements = [];

  return {
    overs,
    push: (timestampMs, frame) => playout.push(timestampMs, frame, now()),
    stats: () => playout.stats(),

    /** A name travels with the audio, so it waits as long as the audio does. */
    announce(talker) {
      const waitMs = playout.stats().delayMs + (talker ? 0 : NAME_LINGERS_MS);
      announcements = announcements
        .filter(waiting => waiting.talker)
        .slice(1 - MOST_ANNOUNCEMENTS);
      announcements.push({ talker, dueAt: now() + waitMs });
    },

    pull(nowMs) {
      while (announcements[0]?.dueAt < nowMs) {
        overs.announce(announcements.shift().talker);
      }
      const frame = playout.pull(nowMs);
      if (overs.hear(frame)) onSpeech();
      return frame;
    },

    /** Each call has a clock of its own, and no call plays another's audio. */
    reset() {
      playout = createPlayout();
      announcements = [];
      overs.announce(null);
    }
  };
};
