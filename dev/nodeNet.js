import { createSocket } from 'node:dgram';
import { lookup } from 'node:dns/promises';
import { once } from 'node:events';

export const LOOPBACK = '127.0.0.1';

/**
 * The engine's `net` on Node's sockets. They listen on loopback alone, unless
 * the host last looked up is on another machine.
 */
export const createNodeNet = () => {
  let listenOn = LOOPBACK;

  return {
    async resolve(host) {
      const { address } = await lookup(host, { family: 4 });
      listenOn = address.startsWith('127.') ? LOOPBACK : '0.0.0.0';
      return address;
    },

    async open(port, onDatagram) {
      const socket = createSocket('udp4', onDatagram);
      try {
        await once(socket.bind(port, listenOn), 'listening');
      } catch (error) {
        socket.close();
        throw error;
      }
      // A datagram that fails is a datagram lost, which the engine expects.
      socket.on('error', () => {});
      return {
        port: socket.address().port,
        send: (bytes, toPort, address, onSent) =>
          socket.send(bytes, toPort, address, () => onSent?.()),
        close: () => socket.close()
      };
    }
  };
};
