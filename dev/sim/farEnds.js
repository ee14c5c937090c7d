import {
  CODECS,
  FRAME_SAMPLES,
  createIax2Transport,
  createUsrpTransport,
  decodeIaxFrame,
  decodeUsrpPacket,
  readUsrpVoice
} from '@fullquiet/engine';

import { createWorld } from './world.js';
import { standInAccounts } from '../accounts.js';
import { createStandInBridge } from '../bridge/index.js';
import { createStandInNode } from '../node/index.js';

const PHONE = '192.0.2.1';
const HOST = '192.0.2.2';
const PORTS = { node: 4569, bridge: 34001, plain: 34002, receive: 32001 };

const READY_MADE = standInAccounts({
  host: HOST,
  nodePort: PORTS.node,
  bridgePort: PORTS.bridge,
  receivePort: PORTS.receive
});

/** One account for each way to connect. Its key is its id. */
export const ACCOUNTS = Object.fromEntries(
  Object.entries({
    ...READY_MADE,
    gsm: { ...READY_MADE.quick, name: 'GSM', codec: 'gsm' },
    plain: {
      ...READY_MADE.bridge,
      name: 'Plain USRP',
      port: PORTS.plain,
      usrpPeer: 'plain'
    }
  }).map(([id, account]) => [id, { ...account, id }])
);

const decodeUlaw = CODECS.ulaw.createDecoder();

const readIax = bytes => {
  const frame = decodeIaxFrame(bytes);
  frame.isVoice = frame.kind === 'MINI' || frame.kind === 'VOICE';
  if (frame.isVoice && frame.payload.length === FRAME_SAMPLES) {
    frame.samples = decodeUlaw(frame.payload);
  }
  return frame;
};

const readUsrp = bytes => {
  const packet = decodeUsrpPacket(bytes);
  packet.samples = readUsrpVoice(packet);
  packet.isVoice = Boolean(packet.samples);
  return packet;
};

/**
 * A world with a node, a bridge and a plain USRP peer in it, and the `platform`
 * of a phone that can call them. `wire` lists all that the phone sends, decoded,
 * with `at`, `port`, `isVoice` and, unless it is GSM, `samples`.
 */
export const createFarEnds = async conditions => {
  const world = createWorld(conditions);
  const { now, random } = world;
  const wire = [];

  const start = async (create, port, client) => {
    const farEnd = await create({ net: world.netAt(HOST), now, port, client });
    farEnd.options.parrot = false;
    world.on('tick', farEnd.tick);
    return farEnd;
  };

  world.on('datagram', ({ bytes, from, to: { port }, sentAt }) => {
    if (from.address !== PHONE) return;
    const read = port === PORTS.node ? readIax : readUsrp;
    wire.push(Object.assign(read(bytes), { at: sentAt, port }));
  });

  return {
    world,
    wire,
    node: await start(createStandInNode, PORTS.node),
    bridge: await start(createStandInBridge, PORTS.bridge),
    plain: await start(createStandInBridge, PORTS.plain, {
      address: PHONE,
      port: PORTS.receive
    }),
    voice: () => wire.filter(({ isVoice }) => isVoice),
    sent: kind => wire.filter(packet => packet.kind === kind),
    sockets: () => world.socketsAt(PHONE),
    platform: {
      now,
      net: world.netAt(PHONE),
      transports: {
        iax2: given => createIax2Transport({ ...given, random }),
        usrp: createUsrpTransport
      }
    }
  };
};
