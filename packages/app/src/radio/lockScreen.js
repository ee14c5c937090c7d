import { isLive } from '@fullquiet/engine';
import { shallow } from 'zustand/vanilla/shallow';

import { callLabel, registrationLabel } from './wording.js';

/** The persistent notification, and its actions. */
export const showOnLockScreen = ({ device, stores, accounts, call, ptt }) => {
  let shown = null;

  const statusOf = state => {
    const account = accounts.find(state.accountId);
    if (!account || !isLive(state.callState)) return null;
    const keyed = state.tx || state.sendingTones;
    const activity = keyed ? 'Transmitting' : callLabel(state);
    const text =
      state.account.protocol === 'usrp'
        ? activity
        : `${registrationLabel(state)} · ${activity}`;
    return { title: account.name, text, keyed };
  };

  const update = () => {
    const status = statusOf(stores.call.getState());
    if (shallow(status, shown)) return;
    shown = status;
    if (status) device.notifications.showStatus(status);
    else device.notifications.clearStatus();
  };

  stores.call.subscribe(update);
  stores.accounts.subscribe(update);

  // Talk and Stop are apart, so that a tap on a stale Stop can never key.
  const actions = {
    talk: () => ptt.latch('notification'),
    stop: ptt.stop,
    disconnect: call.disconnect
  };

  device.on('input', ({ kind, action }) => {
    if (kind === 'notification') actions[action]?.();
  });
};
