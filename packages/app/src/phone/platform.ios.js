import { AppState, Linking } from 'react-native';

import { createNotifications } from './ios/notifications.js';
import { createSound } from './ios/sound.js';
import { bestEffort, native } from './support.js';

// An `inactive` app is under a prompt, or on its way to one of these two.
const IN_SIGHT = { active: true, background: false };

export const platform = {
  createSound,
  createNotifications,
  createHardware: () => null,
  openSettings: () => bestEffort(Linking.openSettings()),
  excludeFromBackup: uri => native.excludeFromBackup(uri),

  watchSight: listener =>
    AppState.addEventListener('change', state => {
      if (state in IN_SIGHT) listener(IN_SIGHT[state]);
    })
};
