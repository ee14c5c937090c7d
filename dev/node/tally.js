const DIGITS_KEPT = 4096;
const TEXTS_KEPT = 1000;

/** Counts what callers have done since the node started. */
export const createTally = events => {
  const tally = { keyUps: 0, voiceFrames: 0, digits: '', texts: [] };

  events.on('keyed', (_, on) => on && tally.keyUps++);
  events.on('voice', () => tally.voiceFrames++);
  events.on('digit', (_, digit) => {
    tally.digits = (tally.digits + digit).slice(-DIGITS_KEPT);
  });
  events.on('message', message => {
    tally.texts = [...tally.texts, message].slice(-TEXTS_KEPT);
  });

  return tally;
};
