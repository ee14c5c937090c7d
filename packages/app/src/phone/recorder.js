import { FRAME_SAMPLES, SAMPLE_RATE } from '@fullquiet/engine';
import LiveAudioStream from 'react-native-live-audio-stream';

const FORMAT = {
  sampleRate: SAMPLE_RATE,
  channels: 1,
  bitsPerSample: 16,
  bufferSize: FRAME_SAMPLES * 2
};

/**
 * The microphone library, which reports no failure: data just does not come.
 * `onData` gets 16-bit samples in base64.
 */
export const createRecorder = onData => {
  let running = false;

  LiveAudioStream.on('data', text => {
    if (running) onData(text);
  });

  const stop = () => {
    if (running) LiveAudioStream.stop();
    running = false;
  };

  return {
    stop,

    restart(options) {
      stop();
      LiveAudioStream.init({ ...FORMAT, ...options });
      LiveAudioStream.start();
      running = true;
    }
  };
};
