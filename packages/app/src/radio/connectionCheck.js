import { testConnection } from '@fullquiet/engine';

import { NO_AUDIO } from './alerts.js';

/** "Test connection". It needs the tick, and so the audio, but makes no sound. */
export const createConnectionCheck = ({ device, platform, stores, power }) => {
  let test = null;
  let wanted = null;

  const show = connection => stores.checks.setState({ connection });

  const cancel = () => {
    wanted = null;
    test?.cancel();
    show(null);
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
      const stored =
        account.id && device.secrets.get(account.id).catch(() => '');
      const password = account.password ?? (await stored) ?? '';
      const hasAudio = power.isOn() || (await power.start());

      if (stores.checks.getState().connection !== started) return;
      if (hasAudio) wanted = { ...account, password };
      else show({ passed: 0, done: true, fault: NO_AUDIO });
    }
  };
};
