const toInt16 = sample => Math.max(-1, Math.min(1, sample)) * 32767;

registerProcessor(
  'mic',
  class extends AudioWorkletProcessor {
    process([[samples]]) {
      if (samples) this.port.postMessage(Int16Array.from(samples, toInt16));
      return true;
    }
  }
);
