import { LOGINS } from './node/index.js';

const COMMON = {
  callerId: 'N0CALL',
  txGain: 0,
  rxGain: 0,
  autoReconnect: true
};

/** Ready-made accounts for the stand-in node and bridge. */
export const standInAccounts = ({
  host,
  nodePort,
  bridgePort,
  receivePort
}) => {
  const onNode = (login, name) => ({
    ...COMMON,
    ...LOGINS[login],
    id: `stand-in-${login}`,
    name,
    protocol: 'iax2',
    host,
    port: nodePort,
    nodeNumber: '1999',
    codec: 'ulaw'
  });

  return {
    quick: onNode('quick', 'Home node'),
    radio: onNode('radio', 'Radio-mode login'),
    phone: onNode('phone', 'Phone-mode login'),
    bridge: {
      ...COMMON,
      id: 'stand-in-bridge',
      name: 'DMR bridge',
      protocol: 'usrp',
      host,
      port: bridgePort,
      usrpRxPort: receivePort,
      usrpPeer: 'bridge',
      dmrId: '1234567'
    }
  };
};
