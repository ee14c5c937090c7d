import { LOGINS, createStandInNode } from '../../../../dev/node/index.js';
import { createWorld } from '../../../../dev/sim/world.js';
import {
  FRAME_MS,
  createIax2Transport,
  decodeIaxFrame,
  decodeText
} from '../../index.js';

export const NODE = '192.0.2.1';
export const PHONE = '192.0.2.2';
export const PORT = 4569;

export const EVENTS = [
  'registration',
  'callState',
  'progress',
  'audio',
  'text',
  'nodeStatus',
  'linkReply',
  'talker',
  'health',
  'bytes',
  'log',
  'closed'
];

export const levelFrame = level => new Int16Array(160).fill(level);
export const isVoice = ({ kind }) => kind === 'VOICE' || kind === 'MINI';

/** A frame's kind, or its words if it is a text. */
export const nameOf = ({ kind, payload }) =>
  kind === 'TEXT' ? decodeText(payload).replace('\0', '') : kind;

/** An unopened transport in a new world, and all that it sends and reports. */
export const createClient = (conditions = {}) => {
  const world = createWorld(conditions);
  const { now, random } = world;
  const net = world.netAt(PHONE);
  const transport = createIax2Transport({ net, now, random });
  const heard = Object.fromEntries(EVENTS.map(event => [event, []]));
  const sent = [];
  const received = [];

  for (const event of EVENTS) {
    transport.on(event, (value, frame) =>
      heard[event].push(frame ? { timestamp: value, frame } : value)
    );
  }
  world.on('tick', transport.tick);
  world.on('datagram', ({ bytes, from, sentAt }) =>
    (from.address === PHONE ? sent : received).push({
      ...decodeIaxFrame(bytes),
      bytes,
      from,
      sentAt
    })
  );

  const states = event => heard[event].map(({ state }) => state);

  return {
    world,
    transport,
    heard,
    sent,
    received,
    states,
    fault: () => heard.callState.at(-1).fault,
    reach: state => world.until(() => states('callState').includes(state)),
    untilClosed: () => world.until(() => heard.closed.length),

    open: account =>
      transport.open({
        host: NODE,
        port: PORT,
        nodeNumber: '1999',
        callerId: 'N0CALL',
        ...LOGINS.quick,
        ...account
      }),

    /** Loses the first `count` frames from `address` that fit. */
    lose(address, fits = () => true, count = Infinity) {
      world.conditions.drops = ({ bytes, from }) =>
        from.address === address && fits(decodeIaxFrame(bytes)) && count-- > 0;
    },

    mend() {
      world.conditions.drops = () => false;
    },

    async speak(frames) {
      for (const frame of frames) {
        transport.sendAudio(frame);
        await world.advance(FRAME_MS);
      }
    }
  };
};

/** A client, and a stand-in node for it to call. */
export const createRig = async conditions => {
  const client = createClient(conditions);
  const { world } = client;
  const net = world.netAt(NODE);
  const node = await createStandInNode({ net, now: world.now, port: PORT });
  node.options.parrot = false;
  world.on('tick', node.tick);
  return { ...client, node };
};

export const connect = async (account, conditions) => {
  const rig = await createRig(conditions);
  rig.open(account);
  await rig.reach('connected');
  return rig;
};
