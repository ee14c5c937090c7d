import { WebSocketServer } from 'ws';

import { LOOPBACK, createNodeNet } from '../nodeNet.js';

/** UDP for one page. Its sockets close when it does. */
const udpFor = (page, push) => {
  const net = createNodeNet();
  const sockets = new Map();

  const close = port => {
    sockets.get(port)?.close();
    sockets.delete(port);
  };
  page.on('close', () => [...sockets.keys()].forEach(close));

  return {
    close,
    resolve: net.resolve,

    async open(wanted) {
      const socket = await net.open(wanted, (bytes, from) =>
        push('datagram', socket.port, [...bytes], from)
      );
      sockets.set(socket.port, socket);
      if (page.readyState !== page.OPEN) close(socket.port);
      return socket.port;
    },

    send: (port, bytes, toPort, address) =>
      new Promise(resolve =>
        sockets.get(port).send(Uint8Array.from(bytes), toPort, address, resolve)
      )
  };
};

const serve = (page, commands) => {
  const send = message => page.send(JSON.stringify(message));
  const methods = {
    ...commands,
    ...udpFor(page, (event, ...values) => send({ event, values }))
  };

  page.on('message', async data => {
    const { id, method, values } = JSON.parse(data);
    try {
      send({ id, result: await methods[method](...values) });
    } catch (error) {
      send({ id, error: error.message });
    }
  });
};

/**
 * Lets our own page, and no other, send UDP and work the stand-ins. Any web
 * site can open a WebSocket to loopback, but none can choose its Origin.
 */
export const attachPageSocket = (httpServer, commands) => {
  const isOurs = origin =>
    [LOOPBACK, 'localhost'].some(
      host => origin === `http://${host}:${httpServer.address().port}`
    );
  const server = new WebSocketServer({
    noServer: true,
    verifyClient: ({ origin }) => isOurs(origin)
  });

  httpServer.on('upgrade', (request, socket, head) => {
    if (request.url !== '/bench') return;
    server.handleUpgrade(request, socket, head, page => serve(page, commands));
  });
};
