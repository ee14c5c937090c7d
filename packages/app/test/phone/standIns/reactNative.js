import { createNanoEvents } from 'nanoevents';

import { createRecorder } from './recorder.js';
import { createUdpSockets } from './udp.js';

const createNetInfo = (os, emit) => {
  os.network = { type: 'wifi', isConnected: true };
  os.world.conditions.drops = () => !os.network.isConnected;

  os.joinNetwork = type => {
    os.network = { type, isConnected: type !== 'none' };
    emit('netInfo.networkStatusDidChange', os.network);
  };

  return {
    configure() {},
    addListener() {},
    removeListeners() {},
    getCurrentState: () => os.later(() => os.network)
  };
};

const createAsyncStorage = () => {
  const rows = new Map();
  const rowAt = key => [key, rows.get(key) ?? null];
  return {
    multiGet: (keys, done) => done(null, keys.map(rowAt)),
    multiSet([[key, value]], done) {
      rows.set(key, value);
      done();
    },
    multiRemove([key], done) {
      rows.delete(key);
      done();
    }
  };
};

/** Puts stand-ins behind React Native and the libraries built on its modules. */
export const standInForReactNative = (os, reactNative) => {
  const { AppState, DeviceEventEmitter, Linking } = reactNative;
  const { NativeModules, PermissionsAndroid, Platform } = reactNative;
  const emit = (event, body) => DeviceEventEmitter.emit(event, body);

  const modules = {
    UdpSockets: createUdpSockets(os, emit),
    RNLiveAudioStream: createRecorder(os, emit),
    RNCNetInfo: createNetInfo(os, emit),
    RNCAsyncStorage: createAsyncStorage()
  };
  for (const [name, value] of Object.entries(modules)) {
    Object.defineProperty(NativeModules, name, { value, configurable: true });
  }
  Object.defineProperty(Platform, 'Version', { value: os.apiLevel });

  os.appState = createNanoEvents();
  AppState.addEventListener = (event, listener) =>
    os.appState.on(event, listener);

  PermissionsAndroid.check = async () => os.granted.has('bluetooth');
  PermissionsAndroid.request = async () =>
    os.apiLevel >= 31 && os.ask('bluetooth') ? 'granted' : 'never_ask_again';

  Linking.openSettings = async () => (os.settingsPage = 'app');
  Linking.sendIntent = async action => {
    if (os.lacksSettingsPages) throw new Error('Could not launch Intent');
    os.settingsPage = action;
  };
};
