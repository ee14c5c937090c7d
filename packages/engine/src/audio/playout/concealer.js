import { LONGEST_PERIOD, findPeriod } from './pitch.js';
import { crossfade, durationOf } from './track.js';
import { FRAME_SAMPLES } from '../frames.js';
import { peakOf } from '../gain.js';

const FADE_SAMPLES = 5 * FRAME_SAMPLES;
const JOIN_SAMPLES = 16;

// The last pitch period, with its start bent to meet its end without a click.
const loopFrom = sound => {
  const period = findPeriod(sound) ?? LONGEST_PERIOD;
  const loop = sound.slice(-period);
  const peak = peakOf(loop);
  const step = loop[period - 1] - sound[sound.length - period - 1];
  for (let i = 0; i < JOIN_SAMPLES; i++) {
    const bent = loop[i] + step * (1 - (i + 1) / JOIN_SAMPLES);
    loop[i] = Math.max(-peak, Math.min(bent, peak));
  }
  return loop;
};

/** Fills a hole in the track by carrying the voice on as it fades away. */
export const createConcealer = track => {
  let loop = new Int16Array(0);
  let filled = FADE_SAMPLES;

  const invent = count => {
    if (!filled) loop = loopFrom(track.sound());
    const period = loop.length;
    const samples = new Int16Array(count);
    for (let i = 0; i < count && filled < FADE_SAMPLES; i++, filled++) {
      samples[i] = loop[filled % period] * (1 - filled / FADE_SAMPLES);
    }
    return samples;
  };

  return {
    filledMs: () => durationOf(filled),
    hasFaded: () => filled === FADE_SAMPLES,
    fill: count => track.append(invent(count)),

    /** Ends the hole by blending into real sound. */
    resume(samples) {
      track.append(crossfade(invent(JOIN_SAMPLES), samples));
      track.append(samples.subarray(JOIN_SAMPLES));
      filled = 0;
    }
  };
};
