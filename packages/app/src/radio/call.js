import { isLive } from '@fullquiet/engine';
import once from 'lodash/once.js';

import { NO_AUDIO } from './alerts.js';
import { PASSWORD_MISSING, findPassword } from './password.js';

/** Connect and Disconnect, with all that the phone must grant first. */
export const createCall = parts => {
  const { device, session, stores, accounts, permissions, power, alerts } =
    parts;
  // Set while the phone is being asked; a later Connect or Disconnect clears it.
  let preparing = null;

  const giveUp = (callState, fault = null) => {
    preparing = null;
    stores.call.setState({ callState, fault });
  };

  const disconnect = () => {
    if (preparing) giveUp('idle');
    session.disconnect();
  };

  const prepare = async account => {
    const { password, fault } = await findPassword(device.secrets, account);
    if (fault) return { fault };
    await permissions.need('microphone');
    await permissions.need('bluetooth');
    if (stores.settings.getState().background) {
      await permissions.need('notifications');
    }
    return (await power.start()) ? { password } : { fault: NO_AUDIO };
  };

  // Other edits of the live account wait for the next Connect.
  const followEdits = () => {
    const { accountId, callState } = stores.call.getState();
    if (!isLive(callState)) return;
    const account = accounts.find(accountId);
    if (!account) return disconnect();
    session.configure({ txGain: account.txGain, rxGain: account.rxGain });
    session.setAutoReconnect(account.autoReconnect);
  };

  const connect = async accountId => {
    const account = accounts.find(accountId);
    if (!account) return;
    disconnect();
    stores.call.setState(({ outcomes }) => ({
      ...stores.call.getInitialState(),
      outcomes,
      accountId,
      account,
      callState: 'connecting'
    }));

    const mine = prepare(account);
    preparing = mine;
    const { password, fault } = await mine;
    if (preparing !== mine) return;

    if (fault === PASSWORD_MISSING) {
      giveUp('idle');
      return alerts.prompt({ kind: 'password', accountId });
    }
    if (fault) return giveUp('ended', fault);
    preparing = null;
    session.connect({ ...account, password });
    followEdits();
  };

  power.run({ isBusy: () => preparing !== null });

  device.on('network', network => {
    stores.phone.setState({ online: network.online });
    session.setNetwork(network);
  });

  device.on('foreground', foreground => {
    if (!foreground && !stores.settings.getState().background) disconnect();
  });

  stores.accounts.subscribe(followEdits);

  return {
    connect,
    disconnect,

    /** For the screens to call: a notification can start the app without them. */
    connectOnOpen: once(() => {
      const { connectOnOpen, selectedAccountId } = stores.settings.getState();
      if (connectOnOpen) connect(selectedAccountId);
    })
  };
};
