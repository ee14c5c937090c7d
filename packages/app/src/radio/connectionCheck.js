import { isLive, testConnection } from '@fullquiet/engine';

import { NO_AUDIO } from './alerts.js';
import { findPassword } from './password.js';

const IN_USE = {
  code: 'inUse',
  title: 'Your call is using these ports',
  advice: 'Disconnect, then test again.'
};

// A port is bound only once, and a bridge would drop the call for the test.
const clash = (one, other) =>
  [one, other].every(account => account?.protocol === 'usrp') &&
  (one.usrpRxPort === other.usrpRxPort ||
    (one.host === other.host && one.port === other.port));

/** "Test connection". It needs the tick, and so the audio, but makes no sound. */
export const createConnectionCheck = parts => {
  const { device, platform, stores, power } = parts;
  let test = null;
  let wanted = null;

  const show = connection => stores.checks.setState({ connection });

  const cancel = () => {
    wanted = null;
    test?.cancel();
    show(null);
  };

  const prepare = async account => {
    const call = stores.call.getState();
    if (isLive(call.callState) && clash(account, call.account)) {
      return { fault: IN_USE };
    }
    const { password, fault } = await findPassword(device.secrets, account);
    if (fault) return { fault };
    const hasAudio = power.isOn() || (await power.start());
    return hasAudio ? { password } : { fault: NO_AUDIO };
  };

  power.run({
    isBusy: () => Boolean(wanted || test),
    tick() {
      test?.tick();
      if (test?.isBusy()) return;
      // The last test's socket is gone by now, so its port is free.
      test = wanted && testConnection(platform, wanted, show);
      wanted = null;
    }
  });

  return {
    cancel,

    /** Without a password, the account's stored one is tried. */
    async start(account) {
      cancel();
      const started = { passed: 0, done: false };
      show(started);
      const { password, fault } = await prepare(account);
      if (stores.checks.getState().connection !== started) return;
      if (fault) show({ passed: 0, done: true, fault });
      else wanted = { ...account, password };
    }
  };
};
