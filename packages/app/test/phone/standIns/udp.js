import { Buffer } from 'buffer';

import { PHONE_ADDRESS } from './os.js';

/** The native side of react-native-udp, on the simulated network. */
export const createUdpSockets = (os, emit) => {
  const net = os.world.netAt(PHONE_ADDRESS);
  const sockets = new Map();
  os.openSockets = () => sockets.size;

  const receiverFor = id => (bytes, from) =>
    emit(`udp-${id}-data`, {
      ...from,
      data: Buffer.from(bytes).toString('base64')
    });

  return {
    createSocket: id => sockets.set(id, null),

    async bind(id, port, address, options, done) {
      os.insist(address === undefined, 'Binding to an address turns IPv6 off');
      try {
        sockets.set(id, await os.later(() => net.open(port, receiverFor(id))));
      } catch (error) {
        return done(error.message);
      }
      done(null, { address: null, port });
    },

    send(id, text, port, address, done) {
      os.insist(/^[\d.]+$|:/.test(address), 'A name is looked up at each send');
      if (!os.network.isConnected) {
        return os.later(() => done('Network is unreachable'));
      }
      sockets.get(id).send(Buffer.from(text, 'base64'), port, address);
      os.later(done);
    },

    close(id, done) {
      sockets.get(id)?.close();
      const error = sockets.delete(id) ? undefined : 'no client found';
      os.later(() => done(error));
    }
  };
};
