import { peakOf, renderNotes } from '@fullquiet/engine';

import { bootPhone } from './bootPhone.js';
import { LOGINS, createStandInNode } from '../../../../dev/node/index.js';

const NODE_ADDRESS = '192.0.2.1';

export const STATION_PEAK = 6000;

const ACCOUNT = {
  name: 'Home node',
  protocol: 'iax2',
  host: 'node.test',
  port: 4569,
  nodeNumber: '1999',
  callerId: 'N0CALL',
  txGain: 0,
  rxGain: 0,
  autoReconnect: true,
  ...LOGINS.quick
};

const startNode = async world => {
  world.names[ACCOUNT.host] = NODE_ADDRESS;
  const net = world.netAt(NODE_ADDRESS);
  const { port } = ACCOUNT;
  const node = await createStandInNode({ net, now: world.now, port });
  node.options.parrot = false;
  world.on('tick', node.tick);
  return node;
};

/** The app without its screens, connected to the stand-in node. */
export const bootRadio = async (settings = {}, given = {}) => {
  const phone = bootPhone(given);
  const { os, device, advance, finish, until } = phone;
  const node = await startNode(os.world);
  const radio = require('../../src/radio/index.js').createRadio(device);
  const call = radio.stores.call.getState;

  const onAir = [];
  node.on('audio', frame => onAir.push(frame));

  await finish(radio.ready);
  radio.changeSettings(settings);
  const { id } = await finish(radio.accounts.save(ACCOUNT));
  await finish(radio.call.connect(id));
  await until(() => call().callState === 'connected');
  await advance(500);

  /** Has a station talk, and returns how loud the speaker played it. */
  const hearStation = async () => {
    node.talk(renderNotes([[1000, 1000]], STATION_PEAK));
    await advance(800);
    const peak = peakOf(os.played.at(-1));
    await advance(800);
    return peak;
  };

  const isKeyed = () => node.report().keyed;
  return { ...phone, radio, node, call, onAir, isKeyed, hearStation };
};
