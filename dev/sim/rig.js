import { createRadio } from '@fullquiet/app/src/radio/index.js';
import { FRAME_SAMPLES, renderNotes } from '@fullquiet/engine';
import { setImmediate as settle } from 'node:timers/promises';

import { ACCOUNTS, createFarEnds } from './farEnds.js';
import { tonesIn, usualHeight } from './sounds.js';
import { createStandInDevice } from '../device/standInDevice.js';

/** Change `chunk`, `dead` and `level` at any time. */
const createMicrophone = phone => {
  let owed = 0;
  const microphone = {
    chunk: FRAME_SAMPLES,
    dead: false,
    level: () => 4000,

    record() {
      const isRecording = phone.state().capturing && !microphone.dead;
      owed = isRecording ? owed + FRAME_SAMPLES : 0;
    },

    deliver() {
      const { chunk, level } = microphone;
      for (; owed >= chunk; owed -= chunk) {
        phone.speak(new Int16Array(chunk).fill(level()));
      }
    }
  };
  return microphone;
};

/** JavaScript's one thread: while it is stalled, whatever arrives has to wait. */
const createThread = () => {
  const waiting = [];
  const thread = {
    stalled: false,
    run: job => (thread.stalled ? waiting.push(job) : job()),
    catchUp: () => waiting.splice(0).forEach(job => job())
  };
  return thread;
};

/**
 * The whole radio, bar its screens, on a stand-in phone among the far ends.
 * It starts with `accounts` and `settings` saved. `shelves` are the phone's
 * `storage`, `secrets` and `files`, and `conditions` are the network's.
 */
export const createRig = async ({
  accounts = Object.values(ACCOUNTS),
  settings,
  shelves,
  conditions
} = {}) => {
  const isOffline = () => !phone.state().network.online;
  const farEnds = await createFarEnds({ drops: isOffline, ...conditions });
  const { world, platform } = farEnds;
  const thread = createThread();
  const { device, phone } = createStandInDevice({
    ...shelves,
    now: world.now,
    net: {
      ...platform.net,
      open: (port, receive) =>
        platform.net.open(port, (...datagram) =>
          thread.run(() => receive(...datagram))
        )
    }
  });
  const microphone = createMicrophone(phone);
  const radio = createRadio(device, { transports: platform.transports });
  const state = name => radio.stores[name].getState();
  const played = [];
  const notices = [];

  phone.on('played', frame => played.push(frame));
  radio.stores.attention.subscribe(
    attention => attention.notice,
    notice => notices.push(notice)
  );
  world.on('tick', () => {
    microphone.record();
    if (thread.stalled) return;
    thread.catchUp();
    microphone.deliver();
    phone.tick();
  });

  const wait = async (ms = 0) => {
    await settle();
    await world.advance(ms);
    await settle();
  };

  /** Gives the time it took. */
  const reach = async (callState, limitMs) => {
    await settle();
    return world.until(() => state('call').callState === callState, limitMs);
  };

  await radio.ready;
  await Promise.all(accounts.map(radio.accounts.save));
  if (settings) await radio.changeSettings(settings);

  return {
    ...farEnds,
    device,
    phone,
    microphone,
    thread,
    radio,
    state,
    played,
    wait,
    reach,

    /** Connects, and lets the sounds of that pass. */
    async connect(accountId = 'quick') {
      await radio.call.connect(accountId);
      await reach('connected');
      await wait(1000);
      played.length = 0;
    },

    /** The plain peer sends a tone. Gives the height at which it is played. */
    async hearTone(height) {
      farEnds.plain.talk(renderNotes([[400, 1000]], height));
      played.length = 0;
      await wait(1000);
      return usualHeight(played);
    },

    // What was heard and shown since these were last asked.
    takeTones: () => tonesIn(played.splice(0)),
    takeNotices: () => notices.splice(0).map(({ title }) => title),

    async stall(ms) {
      await settle();
      thread.stalled = true;
      await world.advance(ms);
      thread.stalled = false;
    }
  };
};

export const connectRig = async (accountId, options) => {
  const rig = await createRig(options);
  await rig.connect(accountId);
  return rig;
};
