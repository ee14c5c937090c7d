import { Buffer } from 'buffer';

export const VOICE_PEAK = 8000;

// 1 kHz, so that every frame is alike.
const voice = Int16Array.from(
  { length: 160 },
  (_, i) => VOICE_PEAK * Math.sin((Math.PI * i) / 4)
);

/** The native side of react-native-live-audio-stream, as patched. */
export const createRecorder = (os, emit) => {
  let options;
  let hears = false;
  os.recording = null;
  os.stallRecorder = () => (hears = false);

  os.world.on('tick', () => {
    if (hears) emit('data', Buffer.from(voice.buffer).toString('base64'));
  });

  return {
    addListener() {},
    removeListeners() {},

    init(given) {
      const { sampleRate, channels, bitsPerSample } = given;
      const format = [sampleRate, channels, bitsPerSample].join();
      os.insist(format === '8000,1,16', `Recording as ${format}`);
      options = given;
    },

    start() {
      os.insist(!os.recording, 'A second start leaks the first recorder');
      os.recording = options;
      hears = os.granted.has('microphone') && os.canRecord(options);
    },

    stop() {
      os.recording = null;
      hears = false;
    }
  };
};
