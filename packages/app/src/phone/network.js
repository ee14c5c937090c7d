import { addEventListener, configure } from '@react-native-community/netinfo';
import isEqual from 'lodash/isEqual.js';

export const watchNetwork = events => {
  // Left on, this polls a web server; and a node may be on a LAN with no internet.
  configure({ reachabilityShouldRun: () => false });

  let last;
  addEventListener(({ isConnected, type }) => {
    const network = { online: isConnected !== false, type };
    if (isEqual(network, last)) return;
    last = network;
    events.emit('network', network);
  });
};
