// No screen is mounted in these tests, and on Android no timer ever fires.
import { expect, test } from '@jest/globals';

import { STATION_PEAK, bootRadio } from './bootRadio.js';

const bootLocked = async settings => {
  const phone = await bootRadio(settings);
  phone.os.setInSight(false);
  return phone;
};

test('the call and its registration are kept alive, and heard', async () => {
  const { radio, node, hearStation, advance } = await bootLocked();
  const changes = [];
  radio.stores.call.subscribe(
    call => call.callState,
    state => changes.push(state)
  );
  await advance(75000);

  expect(changes).toEqual([]);
  expect(node.report()).toMatchObject({ calls: 1, registered: true });
  expect((await hearStation()) / STATION_PEAK).toBeCloseTo(1, 1);
});

test.each([
  ['the network', ({ os }, gone) => os.joinNetwork(gone ? 'none' : 'cellular')],
  ['the node', ({ node }, gone) => (node.options.silent = gone)]
])('after losing %s it reconnects, and can talk', async (_, setGone) => {
  const phone = await bootLocked();
  const { os, call, isKeyed, advance, until } = phone;
  const held = os.held();
  setGone(phone, true);
  await until(() => call().callState === 'reconnecting');
  await advance(5000);
  expect(os.held()).toEqual(held);

  setGone(phone, false);
  await until(() => call().callState === 'connected');
  await advance(1500);
  os.tapOnLockScreen('Talk');
  await advance(2000);
  expect(isKeyed()).toBe(true);
  expect(os.openSockets()).toBe(1);
});

test('the transmit timeout unkeys, and says so', async () => {
  const { os, isKeyed, advance } = await bootLocked({ pttTimeoutSec: 15 });
  os.tapOnLockScreen('Talk');
  await advance(14500);
  expect(isKeyed()).toBe(true);

  await advance(1000);
  expect(isKeyed()).toBe(false);
  expect([...os.tray.values()].map(({ title }) => title)).toContain(
    'Transmit timed out'
  );
});
