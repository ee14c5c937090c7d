import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { impactAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { OrientationLock, lockAsync } from 'expo-screen-orientation';

import { bestEffort } from './support.js';

const KEEP_AWAKE_TAG = 'transmitting';

const ORIENTATIONS = {
  portrait: OrientationLock.PORTRAIT_UP,
  landscape: OrientationLock.LANDSCAPE
};

export const keepAwake = on =>
  bestEffort(
    (on ? activateKeepAwakeAsync : deactivateKeepAwake)(KEEP_AWAKE_TAG)
  );

export const haptic = () => bestEffort(impactAsync());

export const lockOrientation = to =>
  bestEffort(lockAsync(ORIENTATIONS[to] ?? OrientationLock.DEFAULT));

export const clipboard = {
  read: () => getStringAsync(),
  write: text => setStringAsync(text)
};
