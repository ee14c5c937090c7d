import {
  FRAME_MS,
  FRAME_SAMPLES,
  createIax2Transport,
  createSession,
  createUsrpTransport,
  decodeIaxFrame
} from '@fullquiet/engine';
import assert from 'node:assert/strict';

import * as wire from './fuzzWireSamples.js';
import { LOGINS, createStandInNode } from '../node/index.js';
import { createWorld } from '../sim/world.js';

const PHONE = '192.0.2.1';
const FAR_END = { address: '192.0.2.2', port: 4569 };
const ACCOUNT = {
  host: FAR_END.address,
  port: FAR_END.port,
  callerId: 'N0CALL'
};
const NODE = { protocol: 'iax2', nodeNumber: '1999', ...LOGINS.quick };
const BRIDGE = { protocol: 'usrp', usrpPeer: 'bridge' };

const INPUTS_PER_TICK = 4;
const SET_UP_MS = 300;
const TYPE_AT = 10;
const ENDS_A_CALL = ['HANGUP', 'REJECT', 'INVAL', 'BUSY', 'CONGESTION'];

/**
 * A whole session, so that what a transport lets through reaches the playout
 * buffer too. It calls again whenever a call ends or has lasted `callMs`.
 */
const openSession = (world, account, callMs = Infinity) => {
  const { now, random } = world;
  const { resolve, open } = world.netAt(PHONE);
  let receive;
  let state = 'ended';
  let calledAt;
  let calls = 0;
  let fed = 0;

  const session = createSession({
    now,
    play() {},
    net: {
      resolve,
      open: (port, listener) => open(port, (receive = listener))
    },
    transports: {
      iax2: platform => createIax2Transport({ ...platform, random }),
      usrp: createUsrpTransport
    }
  });
  session.on('callState', change => (state = change.state));
  session.on('audio', (timestamp, frame) =>
    assert.ok(Number.isFinite(timestamp) && frame.length === FRAME_SAMPLES)
  );
  world.on('tick', () => {
    session.tick();
    if (state !== 'ended' && now() < calledAt + callMs) return;
    calledAt = now();
    calls++;
    session.connect({ ...ACCOUNT, ...account, autoReconnect: false });
  });

  return {
    calls: () => calls,
    isConnected: () => state === 'connected',
    async feed(bytes) {
      receive?.(bytes, FAR_END);
      if (++fed % INPUTS_PER_TICK === 0) await world.advance(FRAME_MS);
    }
  };
};

const startNode = async world => {
  const net = world.netAt(FAR_END.address);
  const node = await createStandInNode({ net, now: world.now, ...FAR_END });
  world.on('tick', node.tick);
  return node;
};

const headerOf = bytes => new DataView(bytes.buffer);

// Without the call's own numbers, nearly every frame would be dropped unread.
const addressAsReply = (bytes, frame, ours, timestamp) => {
  const header = headerOf(bytes);
  if (frame.kind === 'MINI') {
    header.setUint16(0, ours.destination);
    header.setUint16(2, timestamp);
    return;
  }
  header.setUint16(0, 0x8000 | ours.destination);
  header.setUint16(2, ours.source);
  header.setUint32(4, timestamp);
  bytes.set([ours.inSeq, ours.outSeq], 8);
};

const openIaxSetUp = async (world, { bytes, pick }) => {
  await startNode(world);
  let latest = wire.IAX_SET_UP_FRAMES;
  // Spoilt copies of the node's frames get there before the frames themselves.
  world.on('datagram', datagram => {
    if (datagram.to.address !== PHONE) return;
    latest = [...latest.slice(-2), wire.toSample(datagram.bytes)];
  });
  const session = openSession(world, NODE, SET_UP_MS);
  // The node never refuses, so other frames borrow the numbers of its latest.
  const inPlaceOfLatest = frame =>
    latest.at(-1).slice(0, TYPE_AT) + frame.slice(TYPE_AT);
  const draw = () =>
    bytes([...latest, inPlaceOfLatest(pick(wire.IAX_SET_UP_FRAMES))]);
  return { ...session, draw };
};

// The two calls below are spared what would end them, so that a leak adds up.
const openIaxCall = async (world, { bytes, random }) => {
  const node = await startNode(world);
  const session = openSession(world, { ...NODE, register: false });
  let ours;
  world.on('datagram', ({ bytes, from }) => {
    const frame = from.address === PHONE && decodeIaxFrame(bytes);
    if (frame?.kind === 'ACK') ours = frame;
  });
  await world.until(session.isConnected);
  world.on('tick', () => (node.options.silent = session.isConnected()));

  const draw = () => {
    const input = bytes(wire.IAX_CALL_FRAMES);
    const frame = decodeIaxFrame(input);
    if (frame && !ENDS_A_CALL.includes(frame.kind)) {
      const timestamp = random() < 0.9 ? world.now() : frame.timestamp;
      addressAsReply(input, frame, ours, timestamp);
    }
    return input;
  };
  return { ...session, draw };
};

const openUsrpCall = async (world, { bytes, random, pick }) => {
  const session = openSession(world, BRIDGE);
  await world.until(session.isConnected);
  let sequence = 0;

  const draw = () => {
    const input = bytes(wire.USRP_CALL_PACKETS);
    sequence += pick([1, 1, 1, 1, 0, 3, -2]);
    if (input.length >= 8 && random() < 0.98) {
      headerOf(input).setUint32(4, sequence);
    }
    return input;
  };
  return { ...session, draw };
};

const inWorld = open => (mutator, seed) => open(createWorld({ seed }), mutator);

/** Live transports. Each opens as `{ draw, feed, calls }`. */
export const CALLS = {
  'IAX2 set-up': inWorld(openIaxSetUp),
  'IAX2 call': inWorld(openIaxCall),
  'USRP call': inWorld(openUsrpCall)
};
