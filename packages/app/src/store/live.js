import { subscribeWithSelector } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

const create = state => createStore(subscribeWithSelector(() => state));

/** What the screens show of the radio. Memory only; `src/radio` writes it. */
export const createLiveStores = () => ({
  call: create({
    accountId: null,
    // As it was at Connect: most edits wait for the next call.
    account: null,
    regState: 'unregistered',
    regFault: null,
    callState: 'idle',
    ringing: false,
    fault: null,
    retryCount: 0,
    codec: null,
    // Whether anything at all has come from the far end.
    answered: false,
    tx: false,
    txSource: null,
    txLatched: false,
    sendingTones: false,
    // The node that digits are passed on to, after `*4`.
    remoteNode: null,
    // How each account's last call ended: its fault, or null.
    outcomes: {}
  }),

  // Changes ten times a second at most. Read each value by its own selector.
  meters: create({
    level: 0,
    micWarning: null,
    txSeconds: 0,
    overSeconds: 0,
    durationSeconds: 0,
    retrySeconds: null,
    bytesSent: 0,
    bytesRecv: 0,
    rttMs: null,
    lossPct: 0,
    jitterMs: 0,
    bufferMs: 0,
    missedKeepAlives: 0,
    poorLink: false
  }),

  nodes: create({ linked: [], pending: {} }),

  bridge: create({
    mode: null,
    talkgroup: null,
    wanted: null,
    wayBack: null,
    menu: [],
    menuOpen: false
  }),

  heard: create({ current: null, overs: [], playing: null }),
  lists: create({ opened: {}, progress: null }),
  outbox: create({ sending: [], drafts: {} }),
  log: create({ lines: [] }),
  checks: create({ connection: null, microphone: null }),
  hardware: create({ presses: [], keyServiceOn: false }),
  storage: create({ loaded: false, problems: {} }),

  phone: create({
    online: true,
    foreground: true,
    route: 'speaker',
    interruption: 'ended',
    // Only those asked for so far: true or false.
    permissions: {}
  }),

  attention: create({ notice: null, prompt: null })
});
