import { onTab } from './scene.js';

const CLUB = { callerId: '1998' };
const ALEX = {
  callerId: 'N1CALL',
  name: 'Alex',
  dmrId: '7654321',
  talkgroup: '91'
};

const connected = (prepare, more) => ({
  args: { connect: true, prepare, ...more }
});

export default {
  title: 'Talk',
  args: { directory: true, routes: onTab('talk') }
};

export const Idle = {};

export const Offline = {
  args: { prepare: ({ phone }) => phone.setNetwork({ online: false }) }
};

export const Connecting = {
  args: {
    accounts: ['longest'],
    frozen: true,
    prepare: ({ radio }) => radio.call.connect('longest')
  }
};

export const Failed = { args: { connect: true, rejectLogin: true } };
export const Quiet = connected();
export const Receiving = connected(({ hear }) => hear(CLUB, 12, 7400), {
  frozen: true
});

export const Transmitting = connected(({ radio, hear, advance }) => {
  hear(CLUB, 2);
  radio.ptt.down('hardware');
  advance(42000);
});

export const LatchedAndClipping = connected(
  async ({ radio, advance }) => {
    await radio.accounts.save({ ...radio.accounts.find('home'), txGain: 20 });
    radio.ptt.latch('screen');
    advance(3000);
  },
  { settings: { pttMode: 'toggle', pttTimeoutSec: 0 } }
);

export const TimedOut = connected(undefined, {
  settings: { pttTimeoutSec: 5 },
  arrive({ radio, advance }) {
    radio.ptt.down('hardware');
    advance(5100);
  }
});

export const Reconnecting = connected(
  ({ farEnd, advance }) => {
    farEnd().drop();
    advance(200);
  },
  { frozen: true }
);

export const NoNetwork = connected(Offline.args.prepare);

export const PoorLink = connected(({ farEnd, advance }) => {
  farEnd().emit('health', { rttMs: 840, missedKeepAlives: 1 });
  advance(600);
});

export const LinkHealth = connected(PoorLink.args.prepare, {
  act: ({ tap }) => tap(/Registered/)
});

export const MicrophoneDenied = {
  args: {
    async prepare({ radio, phone, advance }) {
      phone.set({ denied: ['microphone'] });
      await radio.call.connect('home');
      advance(500);
      radio.ptt.down('hardware');
    }
  }
};

export const PrivateCall = connected(
  ({ hear }) => hear({ ...ALEX, private: true }, 2),
  { accounts: ['bridge'] }
);

export const HeardEmpty = connected(undefined, {
  routes: ['Station', 'Heard']
});

export const Heard = connected(
  ({ hear }) => {
    hear(null, 2);
    hear({ ...ALEX, callerId: 'N2CALL', name: 'Sam' }, 6);
    hear(ALEX, 4);
  },
  { accounts: ['bridge'], routes: ['Station', 'Heard'] }
);
