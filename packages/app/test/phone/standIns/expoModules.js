import { createFileSystem } from './fileSystem.js';
import { expoModule } from './nativeModule.js';
import { createNotificationModules } from './notifications.js';

const createAudio = os => {
  os.tones = [];
  return {
    AudioRecorder: class {},
    AudioPlayer: class {
      constructor({ uri }, updateInterval, keepAudioSessionActive) {
        os.insist(keepAudioSessionActive, 'A tone would end the audio session');
        this.uri = uri;
      }
      play() {
        os.tones.push(os.disk.get(this.uri));
      }
      remove() {}
      release() {}
    },
    async setAudioModeAsync() {
      os.insist(os.platform === 'ios', 'The mode turns the speakerphone on');
      os.insist(!os.held().length, 'Setting the mode cuts the audio of a call');
    },
    getRecordingPermissionsAsync: async () => ({
      granted: os.granted.has('microphone')
    }),
    requestRecordingPermissionsAsync: async () => ({
      granted: os.ask('microphone')
    })
  };
};

const createSecureStore = os => {
  os.keychain = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
    getValueWithKeyAsync: async key => os.keychain.get(key)?.value ?? null,
    setValueWithKeyAsync: async (value, key, options) =>
      os.keychain.set(key, { value, ...options }),
    deleteValueWithKeyAsync: async key => os.keychain.delete(key)
  };
};

const createKeepAwake = os => {
  const set = on => async () => {
    if (os.activityDestroyed) throw new Error('No current activity');
    os.screenKeptOn = on;
  };
  return { activate: set(true), deactivate: set(false) };
};

const pickDocument = os => {
  if (!os.picks) return { canceled: true, assets: null };
  const uri = 'file:///cache/picked';
  os.disk.set(uri, os.picks.bytes);
  return { canceled: false, assets: [{ name: os.picks.name, uri }] };
};

/** The native sides of Expo's libraries, by the names that they ask for. */
export const createExpoModules = os => ({
  ...createNotificationModules(os),
  ExpoGo: null,
  ExponentConstants: {},
  FileSystem: createFileSystem(os),
  ExpoAudio: createAudio(os),
  ExpoSecureStore: createSecureStore(os),
  ExpoKeepAwake: createKeepAwake(os),
  ExpoDocumentPicker: { getDocumentAsync: async () => pickDocument(os) },
  ExpoHaptics: { impactAsync: async () => (os.buzzed = true) },
  ExpoScreenOrientation: expoModule({
    lockAsync: async lock => (os.orientationLock = lock)
  }),
  ExpoClipboard: expoModule({
    getStringAsync: async () => os.clipboard,
    setStringAsync: async text => (os.clipboard = text)
  })
});
