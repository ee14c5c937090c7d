import { samplesFromBase64 } from '../pcm.js';
import { createRecorder } from '../recorder.js';
import { now } from '../support.js';

// MediaRecorder.AudioSource
const MIC = 1;
const VOICE_COMMUNICATION = 7;

// Early enough for the plain source to answer before the over is given up.
const FALL_BACK_AFTER_MS = 700;

/**
 * Records only while keyed. On some radios the echo-cancelling source gives
 * nothing, and the plain one then serves for the rest of the call.
 */
export const createMicrophone = emit => {
  let audioSource = MIC;
  let capturing = false;
  let fallBackAt = Infinity;

  const recorder = createRecorder(text => {
    fallBackAt = Infinity;
    emit('mic', samplesFromBase64(text));
  });

  const cancelsEcho = () => audioSource === VOICE_COMMUNICATION;

  const capture = on => {
    capturing = on;
    fallBackAt = on && cancelsEcho() ? now() + FALL_BACK_AFTER_MS : Infinity;
    if (on) recorder.restart({ audioSource });
    else recorder.stop();
  };

  const changeSource = source => {
    if (source === audioSource) return;
    audioSource = source;
    capture(capturing);
  };

  return {
    capture,
    cancelsEcho,

    setProfile: profile =>
      changeSource(profile === 'call' ? VOICE_COMMUNICATION : MIC),

    tick() {
      if (now() >= fallBackAt) changeSource(MIC);
    }
  };
};
