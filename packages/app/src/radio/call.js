import { isLive } from '@fullquiet/engine';
import once from 'lodash/once.js';

import { NO_AUDIO } from './alerts.js';
import { SECRETS_LOCKED } from '../store/accounts.js';

const PASSWORD_LOCKED = {
  code: 'passwordLocked',
  title: 'Password unavailable',
  advice: SECRETS_LOCKED
};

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
    let password;
    if (account.protocol === 'iax2') {
      try {
        password = await device.secrets.get(account.id);
      } catch {
        return { fault: PASSWORD_LOCKED };
      }
      if (!password) return { needsPassword: true };
    }
    await permissions.need('microphone');
    await permissions.need('bluetooth');
    if (stores.settings.getState().background) {
      await permissions.need('notifications');
    }
    return (await power.start()) ? { password } : { fault: NO_AUDIO };
  };

  const connect = async accountId => {
    disconnect();
    const account = accounts.find(accountId);
    stores.call.setState(({ outcomes }) => ({
      ...stores.call.getInitialState(),
      outcomes,
      accountId,
      callState: 'connecting'
    }));

    const mine = prepare(account);
    preparing = mine;
    const { password, needsPassword, fault } = await mine;
    if (preparing !== mine) return;

    if (fault) return giveUp('ended', fault);
    if (needsPassword) {
      giveUp('idle');
      return alerts.prompt({ kind: 'password', accountId });
    }
    preparing = null;
    session.connect({ ...account, password });
  };

  power.run({ isBusy: () => preparing !== null });

  device.on('network', network => {
    stores.phone.setState({ online: network.online });
    session.setNetwork(network);
  });

  device.on('foreground', foreground => {
    if (!foreground && !stores.settings.getState().background) disconnect();
  });

  // Other edits of the live account wait for the next Connect.
  stores.accounts.subscribe(() => {
    const { accountId, callState } = stores.call.getState();
    if (!isLive(callState)) return;
    const account = accounts.find(accountId);
    if (!account) return disconnect();
    session.configure({ txGain: account.txGain, rxGain: account.rxGain });
    session.setAutoReconnect(account.autoReconnect);
  });

  return {
    connect,
    disconnect,

    /** For the screens to call: a notification can start the app without them. */
    connectOnOpen: once(() => {
      const { connectOnOpen, selectedAccountId } = stores.settings.getState();
      if (connectOnOpen && accounts.find(selectedAccountId)) {
        connect(selectedAccountId);
      }
    })
  };
};
