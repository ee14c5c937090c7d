import noop from 'lodash/noop.js';
import { Linking } from 'react-native';

import { createHardware } from './android/hardware.js';
import { createNotifications } from './android/notifications.js';
import { createSound } from './android/sound.js';
import { bestEffort, native } from './support.js';

const SETTINGS_ACTIONS = {
  accessibility: 'android.settings.ACCESSIBILITY_SETTINGS',
  battery: 'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS'
};

// A radio's cut-down Android may lack a page; the app's own is always there.
const openPage = action =>
  action
    ? Linking.sendIntent(action).catch(() => Linking.openSettings())
    : Linking.openSettings();

export const platform = {
  createSound,
  createNotifications,
  createHardware,
  openSettings: page => bestEffort(openPage(SETTINGS_ACTIONS[page])),

  // The manifest keeps all of the app's files out of backups.
  excludeFromBackup: noop,

  watchSight: listener =>
    native.addListener('visibility', ({ visible }) => listener(visible))
};
