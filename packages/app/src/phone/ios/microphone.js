import { samplesFromBase64 } from '../pcm.js';
import { createRecorder } from '../recorder.js';
import { now } from '../support.js';

const STALLED_AFTER_MS = 500;

/**
 * iOS lets no recording start in the background, so the microphone stays open
 * for the whole call. Unless keyed, what it hears is dropped unread.
 */
export const createMicrophone = emit => {
  let open = false;
  let capturing = false;
  let aliveAt = 0;

  const recorder = createRecorder(text => {
    aliveAt = now();
    if (capturing) emit('mic', samplesFromBase64(text));
  });

  const setOpen = on => {
    open = on;
    aliveAt = now();
    if (on) recorder.restart();
    else recorder.stop();
  };

  // A reset of the system's audio ends the recording without a word.
  const isStalled = () => open && now() - aliveAt > STALLED_AFTER_MS;

  return {
    setOpen,
    isStalled,

    capture(on) {
      capturing = on;
      if (on && isStalled()) setOpen(true);
    }
  };
};
