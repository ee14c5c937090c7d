import dgram from 'react-native-udp';

import { native } from './support.js';

const isIpv4 = address => !address.includes(':');

// The library's Buffer is not ours, and its `slice` would share memory.
const plainBytes = ({ buffer, byteOffset, length }) =>
  new Uint8Array(buffer, byteOffset, length);

const wrap = socket => ({
  send(bytes, port, address, onSent) {
    // A datagram that could not be sent is one more that the network lost.
    socket.send(bytes, 0, bytes.length, port, address, () => onSent?.());
  },
  close: () => socket.close()
});

export const net = {
  async resolve(host) {
    const addresses = await native.resolve(host);
    if (!addresses.length) throw new Error(`No address for ${host}`);
    return addresses.find(isIpv4) ?? addresses[0];
  },

  async open(port, onDatagram) {
    const socket = dgram.createSocket({ type: 'udp4' });
    socket.on('message', (bytes, from) => onDatagram(plainBytes(bytes), from));
    try {
      await new Promise((resolve, reject) => {
        // This listener stays, as an error that has none is thrown.
        socket.on('error', reject);
        socket.once('listening', resolve);
        socket.bind(port);
      });
    } catch (error) {
      socket.close();
      throw error;
    }
    return wrap(socket);
  }
};
