import { createSession } from '@fullquiet/engine';

import { announceFailedSaves, createAlerts } from './alerts.js';
import { followAudioFocus } from './audioFocus.js';
import { createBridge } from './bridge.js';
import { createCall } from './call.js';
import { announceCall } from './callNotices.js';
import { createConnectionCheck } from './connectionCheck.js';
import { createDigits } from './digits.js';
import { createHardware } from './hardware.js';
import { createHeard } from './heard.js';
import { remindToIdentify } from './idReminder.js';
import { createLists } from './lists.js';
import { showOnLockScreen } from './lockScreen.js';
import { keepLog } from './log.js';
import { createMessages } from './messages.js';
import { createMicCheck } from './micCheck.js';
import { mirrorSession } from './mirror.js';
import { createNodes } from './nodes.js';
import { createPermissions } from './permissions.js';
import { createPower } from './power.js';
import { createPtt } from './ptt.js';
import { createAccountActions } from '../store/accounts.js';
import { createFavouriteActions } from '../store/favourites.js';
import { createStores } from '../store/index.js';
import { createMacroActions } from '../store/macros.js';

/**
 * Joins the engine, the stores and a device (see docs/device.md). It lives
 * outside React, so the call goes on when Android destroys the screens.
 * `comingSoon` shows rows for unbuilt features.
 */
export const createRadio = (device, { transports, comingSoon } = {}) => {
  const data = createStores(device.storage);
  const { stores, storage } = data;
  const platform = { net: device.net, now: device.now, transports };
  const session = createSession({ ...platform, play: device.audio.play });

  // Each part is built from those above it.
  const parts = { device, platform, session, stores };
  parts.accounts = createAccountActions(data, device.secrets);
  parts.macros = createMacroActions(data);
  parts.favourites = createFavouriteActions(data);
  parts.permissions = createPermissions(parts);
  parts.power = createPower(parts);
  parts.alerts = createAlerts(parts);
  parts.lists = createLists(parts);
  mirrorSession(parts);
  parts.call = createCall(parts);
  parts.ptt = createPtt(parts);
  parts.digits = createDigits(parts);
  followAudioFocus(parts);
  announceCall(parts);
  showOnLockScreen(parts);
  remindToIdentify(parts);
  keepLog(parts);
  announceFailedSaves(parts);

  return {
    ready: storage.load(),
    comingSoon,
    stores,
    storage,
    accounts: parts.accounts,
    macros: parts.macros,
    favourites: parts.favourites,
    lists: parts.lists,
    call: parts.call,
    ptt: parts.ptt,
    sendDigits: parts.digits.send,
    nodes: createNodes(parts),
    bridge: createBridge(parts),
    messages: createMessages(parts),
    heard: createHeard(parts),
    hardware: device.hardware && createHardware(parts),
    connectionCheck: createConnectionCheck(parts),
    micCheck: createMicCheck(parts),
    changeSettings: stores.settings.setState,
    notify: parts.alerts.notify,
    closePrompt: () => parts.alerts.prompt(null),
    clipboard: device.clipboard,
    openSettings: device.openSettings,
    lockOrientation: device.lockOrientation
  };
};
