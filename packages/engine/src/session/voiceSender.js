import { FRAME_MS, FRAME_SAMPLES, createFramer } from '../audio/frames.js';
import { applyGain } from '../audio/gain.js';
import { createPacer } from '../audio/pacer.js';

const MOST_QUEUED = 2000 / FRAME_MS;

/**
 * Turns one over's microphone chunks, of any size and timing, into evenly paced
 * frames. It lives for that over only, so nothing can leak into the next.
 */
export const createVoiceSender = transport => {
  const queue = [];
  const pacer = createPacer();
  const framer = createFramer(frame => {
    if (queue.push(frame) > MOST_QUEUED) queue.shift();
  });
  let keyed = false;

  return {
    /** Returns the samples as they will be heard. */
    push(samples, gain) {
      const levelled = applyGain(samples.slice(), gain);
      framer.push(levelled);
      return levelled;
    },

    send(nowMs) {
      if (!queue.length) pacer.idle(nowMs);
      while (queue.length && pacer.take(nowMs)) {
        // Keying waits for sound: while a slow microphone started, a node
        // would unkey again and then drop the first frame of speech.
        if (!keyed) transport.key();
        keyed = true;
        transport.sendAudio(queue.shift());
      }
    },

    /** Call once the last words are in. */
    flush() {
      const { trailingFrames = 0 } = transport;
      framer.flush();
      if (!keyed && !queue.length) return;
      framer.push(new Int16Array(trailingFrames * FRAME_SAMPLES));
    },

    isEmpty: () => !queue.length,

    close() {
      if (keyed) transport.unkey();
    }
  };
};
