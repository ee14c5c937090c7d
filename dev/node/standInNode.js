import { createNanoEvents } from 'nanoevents';

import { createAccounts } from './accounts.js';
import { createAir } from './air.js';
import { createCaller } from './caller.js';
import { obeyCommands } from './commands.js';
import { routeCall } from './dialPlan.js';
import { createNetwork } from './network.js';
import { createSchedule } from './schedule.js';
import { openSwitchboard } from './switchboard.js';
import { createTally } from './tally.js';

/**
 * An AllStarLink node with stock settings, as far as a client can tell. It runs
 * on any `net` and clock; its owner calls `tick` every 20 ms.
 */
export const createStandInNode = async ({
  net,
  now,
  port = 0,
  nodeNumber = '1999'
}) => {
  // Change these at any time.
  const options = {
    rejectLogins: false,
    // It neither hears nor sends, as if its cable were out.
    silent: false,
    // It plays each over back.
    parrot: true,
    // In its order of choice.
    codecs: ['ulaw', 'gsm'],
    // As app_rpt 3.8 does. With 3.10 a departure waits for the next list.
    tellsDepartures: true
  };
  const events = createNanoEvents();
  const schedule = createSchedule(now);
  let callers = [];

  const present = () => callers.filter(caller => caller.isPresent());
  const listeners = () => present().filter(({ mode }) => mode);

  const node = { now, nodeNumber, options, events, schedule, listeners };
  const tally = createTally(events);
  const air = createAir(node);
  const network = createNetwork(node, air);
  obeyCommands(node, network);
  events.on('voice', (_, frame) => events.emit('audio', frame));

  const admit = (channel, codec) => {
    const caller = createCaller(node, channel, codec);
    callers.push(caller);
    return caller;
  };

  const accounts = createAccounts(node, (...call) =>
    routeCall({ ...node, createCaller: admit }, ...call)
  );
  const switchboard = await openSwitchboard({ ...node, net, port }, accounts);

  const clearDeparted = () => {
    for (const caller of callers) {
      if (!caller.isPresent()) caller.keying.release();
    }
    callers = present();
  };

  return {
    options,
    port: switchboard.port,
    close: switchboard.close,

    /** `audio` gives each frame that a caller has put on the air. */
    on: (event, listener) => events.on(event, listener),

    tick() {
      switchboard.tick();
      clearDeparted();
      callers.forEach(caller => caller.tick());
      schedule.tick();
      air.tick();
    },

    /** A station talks, on this node's radio or a linked one's. Calls queue. */
    talk: (samples, { from = nodeNumber } = {}) => air.talk(samples, `${from}`),

    link: number => network.link(`${number}`),
    unlink: number => network.unlink(`${number}`),
    sendText: (body, from = nodeNumber) =>
      network.broadcast(`M ${from} 0 ${body}`),
    sendRaw: text => listeners().forEach(caller => caller.sendText(text)),

    /** The owner disconnects every caller. */
    kick: () => present().forEach(caller => caller.dismiss()),

    /** Forgets everyone without a word, as a restart does. */
    dropCalls() {
      switchboard.forgetCalls();
      accounts.forgetRegistrations();
    },

    /**
     * `calls` counts the accepted calls that are up; `registered` and `keyed`
     * say whether anyone is; `texts` are `{ from, body }`; `links` are numbers.
     */
    report: () => ({
      calls: present().length,
      registered: accounts.isAnyoneRegistered(),
      keyed: present().some(({ keying }) => keying.isKeyed()),
      links: network.links(),
      ...tally
    })
  };
};
