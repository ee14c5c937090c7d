import { SAMPLE_RATE } from './frames.js';

const FADE_SAMPLES = 24;

/**
 * Renders notes one after another. A note is `[ms, ...hertz]`: its frequencies
 * sound together, each at `amplitude`, and a note with none is a rest.
 */
export const renderNotes = (notes, amplitude = 6000) => {
  const lengths = notes.map(([ms]) => (ms * SAMPLE_RATE) / 1000);
  const samples = new Int16Array(lengths.reduce((a, b) => a + b, 0));
  let start = 0;
  notes.forEach(([, ...frequencies], note) => {
    const length = lengths[note];
    for (const hertz of frequencies) {
      const step = (2 * Math.PI * hertz) / SAMPLE_RATE;
      for (let i = 0; i < length; i++) {
        const fade = Math.min(1, i / FADE_SAMPLES, (length - i) / FADE_SAMPLES);
        samples[start + i] += amplitude * fade * Math.sin(step * i);
      }
    }
    start += length;
  });
  return samples;
};

/** The sounds that only the operator hears. Each has a shape of its own. */
// prettier-ignore
export const ALERT_TONES = {
  registered: [[100, 660]],
  connected: [[80, 660], [120, 880]],
  disconnected: [[80, 880], [120, 660]],
  warning: [[80, 1200], [60], [80, 1200]],
  timeout: [[160, 1200], [160, 900], [320, 600]],
  cutOff: [[100, 900], [40], [100, 450], [40], [100, 450]],
  error: [[240, 330, 350]],
  pip: [[40, 1000]],
  identify: [[80, 780], [40], [80, 980], [40], [160, 780]]
};
