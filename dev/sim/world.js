import { FRAME_MS } from '@fullquiet/engine';
import { createNanoEvents } from 'nanoevents';

import { createRandom } from './random.js';

const IPV4 = /^\d+(\.\d+){3}$/;

// Enough turns of the microtask queue for a look-up and a bind to finish.
const settlePromises = async () => {
  for (let turn = 0; turn < 4; turn++) await null;
};

/**
 * A virtual clock and a virtual UDP network, for playing minutes of a call in
 * milliseconds. Change `conditions` and `names` at any time.
 *
 * Events: `tick` every 20 ms, and `datagram` ({ bytes, from, to, sentAt }) as
 * each is sent, whether or not it will arrive.
 */
export const createWorld = ({ seed = 1, ...given } = {}) => {
  const random = createRandom(seed);
  const events = createNanoEvents();
  const conditions = {
    delayMs: 10,
    jitterMs: 0,
    loss: 0,
    duplication: 0,
    drops: () => false,
    ...given
  };
  const names = {};
  const sockets = new Map();
  let inFlight = [];
  let clock = 0;
  let nextPort = 40000;

  const carry = datagram => {
    events.emit('datagram', datagram);
    if (conditions.drops(datagram) || random() < conditions.loss) return;
    const copies = random() < conditions.duplication ? 2 : 1;
    for (let copy = 0; copy < copies; copy++) {
      const delay = conditions.delayMs + random() * conditions.jitterMs;
      inFlight.push({ datagram, dueAt: clock + delay });
    }
  };

  const deliver = () => {
    if (!inFlight.length) return;
    const due = inFlight.filter(({ dueAt }) => dueAt <= clock);
    inFlight = inFlight.filter(({ dueAt }) => dueAt > clock);
    for (const { datagram } of due.sort((a, b) => a.dueAt - b.dueAt)) {
      const { bytes, from, to } = datagram;
      sockets.get(`${to.address}:${to.port}`)?.(bytes.slice(), from);
    }
  };

  const netAt = address => ({
    async resolve(host) {
      const found = IPV4.test(host) ? host : names[host];
      if (!found) throw new Error(`ENOTFOUND ${host}`);
      return found;
    },

    async open(wanted, onDatagram) {
      const from = { address, port: wanted || nextPort++ };
      const key = `${address}:${from.port}`;
      if (sockets.has(key)) throw new Error(`EADDRINUSE ${key}`);
      sockets.set(key, onDatagram);
      return {
        port: from.port,
        send(bytes, port, toAddress, onSent) {
          const to = { address: toAddress, port };
          carry({ bytes: new Uint8Array(bytes), from, to, sentAt: clock });
          onSent?.();
        },
        close: () => sockets.delete(key)
      };
    }
  });

  const advance = async ms => {
    for (const end = clock + ms; clock < end;) {
      await settlePromises();
      clock += FRAME_MS;
      deliver();
      events.emit('tick');
    }
    await settlePromises();
  };

  return {
    conditions,
    names,
    random,
    netAt,
    advance,
    now: () => clock,
    on: (event, listener) => events.on(event, listener),

    socketsAt: address =>
      [...sockets.keys()].filter(key => key.startsWith(`${address}:`)).length,

    /** Runs until `isDone()` and gives the time it took; throws at the limit. */
    async until(isDone, limitMs = 60000) {
      const startedAt = clock;
      while (!isDone()) {
        if (clock - startedAt >= limitMs) {
          throw new Error(`Still waiting after ${limitMs} ms for ${isDone}`);
        }
        await advance(FRAME_MS);
      }
      return clock - startedAt;
    }
  };
};
