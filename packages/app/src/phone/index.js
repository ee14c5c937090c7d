import AsyncStorage from '@react-native-async-storage/async-storage';
import { createNanoEvents } from 'nanoevents';

import { createAudio } from './audio.js';
import { createFiles } from './files.js';
import { net } from './net.js';
import { watchNetwork } from './network.js';
import { permissions } from './permissions.js';
// With no extension, Metro takes the `.android.js` or the `.ios.js` file.
import { platform } from './platform';
import { secrets } from './secrets.js';
import { now } from './support.js';
import { clipboard, haptic, keepAwake, lockOrientation } from './system.js';

/** The phone as a device; `docs/device.md` is the contract. */
export const createPhoneDevice = () => {
  const events = createNanoEvents();
  watchNetwork(events);

  let wasInSight;
  platform.watchSight(inSight => {
    if (inSight === wasInSight) return;
    wasInSight = inSight;
    events.emit('foreground', inSight);
  });

  return {
    now,
    on: (event, listener) => events.on(event, listener),
    net,
    audio: createAudio(events, platform.createSound),
    permissions,
    openSettings: platform.openSettings,
    storage: AsyncStorage,
    secrets,
    files: createFiles(platform.excludeFromBackup),
    notifications: platform.createNotifications(events),
    hardware: platform.createHardware(events),
    keepAwake,
    haptic,
    lockOrientation,
    clipboard
  };
};
