const IP_AND_UDP_HEADERS = 28;

// A phone's socket discards what it has not sent when it is closed.
const DRAIN_LIMIT_MS = 400;

const nameNotFound = host => ({
  code: 'nameNotFound',
  title: 'Host not found',
  advice: `No address was found for ${host}. Check its spelling and your network.`,
  field: 'host',
  retry: true
});

const cannotBind = port =>
  port
    ? {
        code: 'portInUse',
        title: 'Receive port in use',
        advice: `Port ${port} is taken or not allowed on this phone. Close the app that has it, or choose another.`,
        field: 'usrpRxPort',
        retry: false
      }
    : {
        code: 'noSocket',
        title: 'Network unavailable',
        advice: 'The phone would not open a connection. Check your network.',
        retry: true
      };

/**
 * One UDP socket that talks to one host and is deaf to all others.
 *
 * `net` is the platform's:
 *
 *     net.resolve(host)             A promise of a numeric address.
 *     net.open(port, onDatagram)    A promise of a socket; port 0 is any port.
 *                                   onDatagram(bytes, { address, port })
 *     socket.send(bytes, port, address, onSent)
 *                                   Never throws; calls back, sent or not.
 *     socket.close()
 *
 * `bytes` and `closed` go out on the transport's `events`. `onReady` or
 * `onFault` is called once, unless `close` came first.
 */
export const openEndpoint = (
  { net, now, events },
  { host, port, localPort = 0, onReady, onDatagram, onFault }
) => {
  let address;
  let socket;
  let binding = false;
  let unsent = 0;
  let closingAt = null;
  let closed = false;

  const isClosing = () => closingAt !== null;

  const receive = (bytes, from) => {
    if (isClosing() || from.address !== address) return;
    const received = bytes.length + IP_AND_UDP_HEADERS;
    events.emit('bytes', { sent: 0, received });
    onDatagram(bytes, from.port);
  };

  const finishClosing = () => {
    if (!isClosing() || closed) return;
    if ((binding || unsent) && now() - closingAt < DRAIN_LIMIT_MS) return;
    closed = true;
    socket?.close();
    events.emit('closed');
  };

  const countSent = () => {
    unsent--;
  };

  const start = async () => {
    try {
      address = await net.resolve(host);
      if (isClosing()) return;
      binding = true;
      socket = await net.open(localPort, receive);
    } catch {
      const fault = address ? cannotBind(localPort) : nameNotFound(host);
      if (!isClosing()) onFault(fault);
      return;
    } finally {
      binding = false;
    }
    if (closed) socket.close();
    if (isClosing()) return;
    events.emit('log', `${host} is ${address}, port ${port}`);
    events.emit('progress', 'found');
    onReady();
  };

  start();

  return {
    send(bytes) {
      if (!socket || isClosing()) return;
      unsent++;
      socket.send(bytes, port, address, countSent);
      const sent = bytes.length + IP_AND_UDP_HEADERS;
      events.emit('bytes', { sent, received: 0 });
    },

    /** Stops listening now; a later `tick` closes the socket once it drains. */
    close() {
      closingAt ??= now();
    },

    tick: finishClosing
  };
};
