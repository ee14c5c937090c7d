export { CODECS } from './codecs.js';
export {
  FRAME_MS,
  FRAME_SAMPLES,
  SAMPLE_RATE,
  SILENCE,
  createFramer,
  toFrames
} from './frames.js';
export { applyGain, peakOf } from './gain.js';
export { createPacer } from './pacer.js';
export { createPlayout } from './playout/playout.js';
export { ALERT_TONES, renderNotes } from './tones.js';
