import { createNanoEvents } from 'nanoevents';

import { createLink } from './link.js';

const BRIDGE_PATIENCE_MS = 5000;

const CHECKED_AFTER_LOGIN = ['nodeNumber', 'codec'];

const BRIDGE_SILENT = {
  code: 'noReply',
  title: 'No reply from the bridge',
  advice:
    'Check the host and both ports, and that the bridge is running and can send to this phone.',
  field: 'host',
  retry: true
};

/** What a test can prove, in order. Plain USRP never answers anything. */
export const connectionSteps = ({ protocol, usrpPeer }) => {
  if (protocol === 'iax2') return ['found', 'answered', 'accepted', 'known'];
  return usrpPeer === 'bridge' ? ['found', 'answered'] : ['found'];
};

/**
 * Tries an account without joining anything: it has no transmitter, and hangs
 * up at the first ring, before a node forms the link. `onChange` gets
 * `{ passed, fault, done }`, where `passed` counts the steps proved so far.
 */
export const testConnection = (platform, account, onChange) => {
  const { now } = platform;
  const events = createNanoEvents();
  const link = createLink({ ...platform, events });
  const steps = connectionSteps(account);
  let passed = 0;
  let giveUpAt = Infinity;
  let done = false;

  const finish = fault => {
    if (done) return;
    done = true;
    link.disconnect();
    onChange({ passed, fault, done });
  };

  const pass = step => {
    passed = Math.max(passed, steps.indexOf(step) + 1);
    if (passed === steps.length) finish();
    else onChange({ passed, done });
  };

  events.on('progress', pass);
  events.on('callState', ({ state, ringing, fault }) => {
    if (ringing || state === 'connected') pass('known');
    if (state === 'connected') giveUpAt = now() + BRIDGE_PATIENCE_MS;
    if (CHECKED_AFTER_LOGIN.includes(fault?.field)) pass('accepted');
    if (state === 'ended') finish(fault);
  });
  link.connect({ ...account, register: false, autoReconnect: false });

  return {
    tick() {
      if (now() >= giveUpAt) finish(BRIDGE_SILENT);
      link.tick();
    },
    cancel: () => finish(),
    isBusy: link.isBusy
  };
};
