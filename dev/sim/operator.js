import { SAMPLE_RATE } from '@fullquiet/engine';

const LONGEST_TAIL_MS = 2000;

// What the microphone may still hold of an over at its release.
const LAST_WORDS = SAMPLE_RATE / 4;

/**
 * What the operator has asked for. It shares no code with the transmitter, and
 * knows only what an operator knows: their own presses, and what is on screen.
 *
 * Each over is spoken at a level of its own, and all else below zero, so the
 * samples on the wire tell when they were said.
 */
export const createOperator = ({ now, screen }) => {
  // The buttons that keep the over open; none if it is latched.
  let holders = null;
  let keyedAt = null;
  let tailUntil = -Infinity;
  let lastWords = 0;
  let overs = 0;
  let presses = 0;

  const overLevel = () => 1000 * (1 + (overs % 8));

  const stop = () => {
    if (!holders) return;
    holders = null;
    tailUntil = now() + LONGEST_TAIL_MS;
    lastWords = LAST_WORDS;
  };

  /** The over may have been stopped, so no button is known to hold it. */
  const doubt = () => holders?.clear();

  return {
    stop,
    doubt,
    overLevel,
    presses: () => presses,
    isHolding: () => holders?.size > 0,
    mayTransmit: () => holders !== null || now() <= tailUntil,
    keyedForMs: () => now() - keyedAt,

    /** Without a `holder`, the over is latched. */
    talk(holder) {
      if (!screen().tx) {
        keyedAt = now();
        overs++;
      }
      presses++;
      holders ??= new Set();
      if (holder) holders.add(holder);
    },

    release: source => (holders?.has(source) ? stop() : doubt()),

    /** The over is at an end, with no tail, until the next press. */
    cutOff() {
      holders = null;
      tailUntil = -Infinity;
      lastWords = 0;
    },

    /** The level of the next `count` samples. */
    speak(count) {
      if (!holders) lastWords -= count;
      return holders || lastWords > 0 ? overLevel() : -1000;
    }
  };
};
