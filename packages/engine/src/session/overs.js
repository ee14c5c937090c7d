import { createSpeechDetector } from './speechDetector.js';
import { createTape } from './tape.js';
import { FRAME_MS } from '../audio/frames.js';

const PAUSE_FRAMES = 1000 / FRAME_MS;

// A short first or last syllable may not pass for speech by itself.
const LEAD_FRAMES = 20;
const TAIL_FRAMES = 15;

// A name that comes this soon after an over began belongs to it.
const LATE_NAME_MS = 1000;

/**
 * Cuts what is received into overs, and keeps their sound for replay. A node
 * streams on between talkers, so an over ends after a second without speech.
 *
 * Events: `overStart`, `overNamed` and `overEnd`, each with the over:
 * `{ id, talker }`, and at its end `durationMs` and its place on the tape.
 */
export const createOvers = ({ events }) => {
  const detect = createSpeechDetector();
  const tape = createTape();
  let sinceSpeech = [];
  let announced = null;
  let over = null;
  let count = 0;

  const keep = frames => {
    frames.forEach(tape.append);
    sinceSpeech = [];
  };

  const lengthMs = () => (tape.position() - over.spokeAt) * FRAME_MS;

  const start = burstFrames => {
    over = { id: ++count, talker: announced, from: tape.position() };
    keep(sinceSpeech.slice(-burstFrames - LEAD_FRAMES));
    over.spokeAt = Math.max(over.from, tape.position() - burstFrames);
    events.emit('overStart', { ...over });
  };

  const end = () => {
    if (over) {
      const durationMs = lengthMs();
      keep(sinceSpeech.slice(0, TAIL_FRAMES));
      const ended = { ...over, durationMs, to: tape.position() };
      over = null;
      events.emit('overEnd', ended);
    }
    sinceSpeech = [];
  };

  /** The over under way is this talker's, and no later one. */
  const name = talker => {
    if (!over) return;
    over.talker = talker;
    events.emit('overNamed', { ...over });
  };

  return {
    /** Takes each frame as it is played, and says whether it is speech. */
    hear(frame) {
      const burstFrames = detect(frame);
      sinceSpeech.push(frame.slice());
      if (burstFrames) {
        if (over) keep(sinceSpeech);
        else start(burstFrames);
      } else if (sinceSpeech.length >= PAUSE_FRAMES) {
        if (over) end();
        else sinceSpeech.shift();
      }
      return burstFrames > 0;
    },

    /** What follows is this talker's; null for nobody known. */
    announce(talker) {
      const isLate = over && !over.talker && lengthMs() < LATE_NAME_MS;
      if (talker && isLate) name(talker);
      else if (!talker || talker.callerId !== announced?.callerId) end();
      announced = talker;
    },

    name,

    /** The frames of an ended over, as far as the tape still holds them. */
    *framesOf({ from, to }) {
      for (let at = from; at < to; at++) {
        if (at >= tape.oldest()) yield tape.frameAt(at);
      }
    },

    isKept: ({ to }) => to > tape.oldest(),
    openMs: () => (over ? lengthMs() : 0)
  };
};
