import { digitsIn } from './usrp/toneDetector.js';
import { createStandInBridge } from '../../../dev/bridge/index.js';
import { createFakeTransport } from '../../../dev/fakeTransport.js';
import { LOGINS, createStandInNode } from '../../../dev/node/index.js';
import { createIax2Transport, createUsrpTransport } from '../index.js';

export const PHONE = '192.0.2.1';
const FAR_END = '192.0.2.2';
const HOST = 'far.example.org';

const overNetwork = async (world, createStandIn, createTransport, account) => {
  const { now, random } = world;
  const standIn = await createStandIn({ net: world.netAt(FAR_END), now });
  const frames = [];
  standIn.options.parrot = false;
  standIn.on('audio', frame => frames.push(frame));
  world.on('tick', standIn.tick);
  world.names[HOST] = FAR_END;
  return {
    standIn,
    transport: createTransport({ net: world.netAt(PHONE), now, random }),
    account: { host: HOST, port: standIn.port, callerId: 'N0CALL', ...account },
    frames: () => frames,
    isKeyed: () => standIn.report().keyed,
    talk: standIn.talk,
    vanish: () => Object.assign(standIn.options, { silent: true })
  };
};

const overUsrp = (world, usrpPeer) =>
  overNetwork(world, createStandInBridge, createUsrpTransport, {
    protocol: 'usrp',
    usrpRxPort: 32001,
    usrpPeer
  });

/** Each transport, with the same few controls over what is at its far end. */
export const PEERS = {
  async IAX2(world) {
    const account = { protocol: 'iax2', nodeNumber: '1999', ...LOGINS.quick };
    const peer = await overNetwork(
      world,
      createStandInNode,
      createIax2Transport,
      account
    );
    const { report } = peer.standIn;
    return {
      ...peer,
      digits: () => report().digits,
      texts: () => report().texts.map(({ body }) => body)
    };
  },

  async 'USRP bridge'(world) {
    const peer = await overUsrp(world, 'bridge');
    return { ...peer, digits: () => peer.standIn.report().dialled.join('') };
  },

  async 'USRP plain'(world) {
    const peer = await overUsrp(world, 'plain');
    return { ...peer, digits: () => digitsIn(peer.frames()) };
  },

  fake({ now }) {
    const transport = createFakeTransport({ now });
    const sent = wanted =>
      transport.sent.filter(({ kind }) => kind === wanted).map(s => s.value);
    return {
      transport,
      account: { protocol: 'iax2' },
      frames: () => sent('audio'),
      digits: () => sent('dtmf').join(''),
      texts: () => sent('text'),
      isKeyed: transport.isKeyed,
      talk: transport.farEnd.play,
      vanish: transport.farEnd.drop
    };
  }
};
