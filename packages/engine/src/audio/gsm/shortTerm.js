// The lattice filters that take the vocal tract's ringing out of a frame, and
// put it back. Their inner loops run 2,560 times a tick, so they spell out
// `multiplyRounded` and call `clip` only on overflow.
import { ORDER, decodeLar, reflectionOf } from './vocalTract.js';
import { FRAME_SAMPLES } from '../frames.js';
import { clip } from '../gain.js';

// Over its first 40 samples, a frame's LARs take over from the last frame's.
const SPANS = [
  { end: 13, blend: (old, lar) => (old >> 2) + (lar >> 2) + (old >> 1) },
  { end: 27, blend: (old, lar) => (old >> 1) + (lar >> 1) },
  { end: 40, blend: (old, lar) => (old >> 2) + (lar >> 2) + (lar >> 1) },
  { end: FRAME_SAMPLES, blend: (old, lar) => lar }
];

const analyse = (samples, reflections, memory) => {
  const { length } = samples;
  const stages = reflections.length;
  for (let i = 0; i < length; i++) {
    let forward = samples[i];
    let backward = forward;
    for (let stage = 0; stage < stages; stage++) {
      const reflection = reflections[stage];
      const delayed = memory[stage];
      memory[stage] = backward;
      backward = delayed + ((reflection * forward + 16384) >> 15);
      forward += (reflection * delayed + 16384) >> 15;
      if (backward > 32767 || backward < -32768) backward = clip(backward);
      if (forward > 32767 || forward < -32768) forward = clip(forward);
    }
    samples[i] = forward;
  }
};

const synthesise = (samples, reflections, memory) => {
  const { length } = samples;
  for (let i = 0; i < length; i++) {
    let forward = samples[i];
    for (let stage = ORDER - 1; stage >= 0; stage--) {
      const reflection = reflections[stage];
      let backward = memory[stage];
      forward -= (reflection * backward + 16384) >> 15;
      if (forward > 32767 || forward < -32768) forward = clip(forward);
      backward += (reflection * forward + 16384) >> 15;
      if (backward > 32767 || backward < -32768) backward = clip(backward);
      memory[stage + 1] = backward;
    }
    memory[0] = forward;
    samples[i] = forward;
  }
};

const createLattice = filter => {
  const memory = new Int16Array(ORDER + 1);
  let oldLars = new Array(ORDER).fill(0);

  return (frame, larCodes) => {
    const lars = larCodes.map(decodeLar);
    let start = 0;
    SPANS.forEach(({ end, blend }) => {
      const tract = lars.map((lar, n) => reflectionOf(blend(oldLars[n], lar)));
      filter(frame.subarray(start, end), tract, memory);
      start = end;
    });
    oldLars = lars;
  };
};

/** Gives `(frame, larCodes)`, which turns speech into its residual in place. */
export const createAnalysisFilter = () => createLattice(analyse);

/** Gives `(frame, larCodes)`, which turns a residual into speech in place. */
export const createSynthesisFilter = () => createLattice(synthesise);
