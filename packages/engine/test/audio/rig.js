import { createRandom } from '../../../../dev/sim/random.js';
import {
  FRAME_MS,
  FRAME_SAMPLES,
  createPlayout
} from '../../src/audio/index.js';

// Frame n holds only the value `FIRST_LEVEL + n`, so the output names it.
const FIRST_LEVEL = 1000;

export const numbered = count =>
  Array.from({ length: count }, (_, n) =>
    new Int16Array(FRAME_SAMPLES).fill(FIRST_LEVEL + n)
  );

/** The numbered frames in a sound, in the order played, with their times. */
export const heardIn = sound => {
  const heard = [];
  let run = 0;
  sound.forEach((level, i) => {
    run = level === sound[i - 1] ? run + 1 : 0;
    const number = level - FIRST_LEVEL;
    if (run !== FRAME_SAMPLES / 2 || number < 0) return;
    if (number !== heard.at(-1)?.number)
      heard.push({ number, atMs: (i - run) / 8 });
  });
  return heard;
};

export const numbersIn = sound => heardIn(sound).map(({ number }) => number);

export const jitterUpTo = (mostMs, seed = 1) => {
  const random = createRandom(seed);
  return () => random() * mostMs;
};

/** Holds back what is sent from `fromMs` until the outage is over. */
export const outage = (fromMs, lengthMs) => sentMs =>
  sentMs < fromMs ? 0 : Math.max(0, fromMs + lengthMs - sentMs);

/** One over as packets. `delay` and `stamp` take the time it has run for. */
export const send = (
  frames,
  { startMs = 0, delay = () => 0, stamp = ms => startMs + ms } = {}
) =>
  frames.map((samples, n) => ({
    samples,
    timestampMs: stamp(n * FRAME_MS),
    arrivalMs: startMs + n * FRAME_MS + delay(n * FRAME_MS)
  }));

/** Plays packets out. `stats` are those at the time of the last arrival. */
export const play = (packets, tailMs = 1000) => {
  const playout = createPlayout();
  const due = packets.toSorted((a, b) => a.arrivalMs - b.arrivalMs);
  const ticks = Math.ceil((due.at(-1).arrivalMs + tailMs) / FRAME_MS);
  const sound = new Int16Array(ticks * FRAME_SAMPLES);
  let stats;
  for (let tick = 0, next = 0; tick < ticks; tick++) {
    for (; due[next]?.arrivalMs <= tick * FRAME_MS; next++) {
      const { timestampMs, samples, arrivalMs } = due[next];
      playout.push(timestampMs, samples, arrivalMs);
      stats = playout.stats();
    }
    sound.set(playout.pull(tick * FRAME_MS), tick * FRAME_SAMPLES);
  }
  return { sound, stats, playout };
};
