import { expect, jest, test } from '@jest/globals';

import { bootPhone } from './bootPhone.js';

const PEER = '192.0.2.1';

test('a name gives its IPv4 address, and an unknown one rejects', async () => {
  const { os, device, finish } = bootPhone();
  os.world.names['node.test'] = PEER;

  expect(await finish(device.net.resolve('node.test'))).toBe(PEER);
  await expect(finish(device.net.resolve('nowhere.test'))).rejects.toThrow();
});

test('part of an array goes out, and comes back, as just its bytes', async () => {
  const { os, device, finish, advance } = bootPhone();
  const echo = await os.world
    .netAt(PEER)
    .open(7, (bytes, from) => echo.send(bytes, from.port, from.address));
  const onDatagram = jest.fn();
  const socket = await finish(device.net.open(0, onDatagram));
  socket.send(Uint8Array.of(9, 0, 255, 128, 9).subarray(1, 4), 7, PEER);
  await advance(100);

  expect(onDatagram).toHaveBeenCalledWith(
    Uint8Array.of(0, 255, 128),
    expect.objectContaining({ address: PEER, port: 7 })
  );
});

test('a send that fails still calls back', async () => {
  const { os, device, finish, advance } = bootPhone();
  const socket = await finish(device.net.open(0, jest.fn()));
  const onSent = jest.fn();
  os.joinNetwork('none');
  socket.send(Uint8Array.of(1), 7, PEER, onSent);
  await advance(40);

  expect(onSent).toHaveBeenCalledTimes(1);
});

test('a port in use rejects, and leaks no socket', async () => {
  const { os, device, finish } = bootPhone();
  const socket = await finish(device.net.open(32001, jest.fn()));
  await expect(finish(device.net.open(32001, jest.fn()))).rejects.toThrow();
  socket.close();

  expect(os.openSockets()).toBe(0);
});

test('each change of network is told once, and no server is polled', async () => {
  const { os, gather, advance } = bootPhone();
  const networks = gather('network');
  await advance(40);
  ['wifi', 'cellular', 'none'].forEach(os.joinNetwork);

  expect(networks).toEqual([
    { online: true, type: 'wifi' },
    { online: true, type: 'cellular' },
    { online: false, type: 'none' }
  ]);
});
