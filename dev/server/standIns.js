import { renderNotes } from '@fullquiet/engine';

import { standInAccounts } from '../accounts.js';
import { createStandInBridge } from '../bridge/index.js';
import { createStandInNode } from '../node/index.js';
import { LOOPBACK, createNodeNet } from '../nodeNet.js';
import { generateVoice } from '../sound/voice.js';
import { startTicker } from '../ticker.js';

const freePort = async net => {
  const socket = await net.open(0, () => {});
  socket.close();
  return socket.port;
};

/** The stand-in node and bridge on free loopback ports, and the panel's commands. */
export const startStandIns = async () => {
  const platform = { net: createNodeNet(), now: () => performance.now() };
  const node = await createStandInNode(platform);
  const bridge = await createStandInBridge(platform);
  const stopTicking = startTicker(() => {
    node.tick();
    bridge.tick();
  });

  const accounts = standInAccounts({
    host: LOOPBACK,
    nodePort: node.port,
    bridgePort: bridge.port,
    receivePort: await freePort(platform.net)
  });

  let overs = 1;
  const speech = () => generateVoice(3, ++overs);

  const commands = {
    accounts: () => accounts,
    report: () => ({
      node: { ...node.report(), ...node.options },
      bridge: bridge.report()
    }),
    setNode: options => Object.assign(node.options, options),
    talk: () => node.talk(speech()),
    tone: () => node.talk(renderNotes([[2000, 1000]], 8000)),
    link: node.link,
    unlink: node.unlink,
    text: node.sendText,
    drop: node.dropCalls,
    bridgeTalk: isPrivate =>
      bridge.talk(speech(), {
        callsign: 'N1CALL',
        name: 'Alex',
        dmrId: 7654321,
        private: isPrivate
      }),
    bridgeMenu: () =>
      bridge.menu([
        { dialString: '91', label: 'World-wide' },
        { dialString: '9990#', label: 'Parrot' }
      ])
  };

  return {
    node,
    bridge,
    accounts,
    commands,
    close() {
      stopTicking();
      node.close();
      bridge.close();
    }
  };
};
