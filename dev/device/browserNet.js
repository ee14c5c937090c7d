/** The engine's `net` for a page, whose sockets are the dev process's. */
export const createBrowserNet = server => {
  const listeners = new Map();
  server.on('datagram', (port, bytes, from) =>
    listeners.get(port)?.(Uint8Array.from(bytes), from)
  );

  return {
    resolve: host => server.call('resolve', host),

    async open(wanted, onDatagram) {
      const port = await server.call('open', wanted);
      listeners.set(port, onDatagram);
      return {
        send(bytes, toPort, address, onSent) {
          server
            .call('send', port, [...bytes], toPort, address)
            .then(onSent, onSent);
        },
        close() {
          listeners.delete(port);
          server.call('close', port);
        }
      };
    }
  };
};
