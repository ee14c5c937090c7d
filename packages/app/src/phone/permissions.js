import {
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync
} from 'expo-audio';
import {
  getPermissionsAsync,
  requestPermissionsAsync
} from 'expo-notifications';
import { PermissionsAndroid, Platform } from 'react-native';

const ANDROID_12 = 31;
const BLUETOOTH_CONNECT = 'android.permission.BLUETOOTH_CONNECT';

const isBluetoothFree = () =>
  Platform.OS !== 'android' || Platform.Version < ANDROID_12;

const granted = ask => async () => (await ask()).granted;

const PERMISSIONS = {
  microphone: {
    check: granted(getRecordingPermissionsAsync),
    request: granted(requestRecordingPermissionsAsync)
  },
  notifications: {
    check: granted(getPermissionsAsync),
    request: granted(requestPermissionsAsync)
  },
  bluetooth: {
    check: async () =>
      isBluetoothFree() || PermissionsAndroid.check(BLUETOOTH_CONNECT),
    request: async () =>
      (await PermissionsAndroid.request(BLUETOOTH_CONNECT)) === 'granted'
  }
};

const check = name => PERMISSIONS[name].check();

export const permissions = {
  check,

  // On Android even a request for what is granted needs an activity.
  request: async name => (await check(name)) || PERMISSIONS[name].request()
};
