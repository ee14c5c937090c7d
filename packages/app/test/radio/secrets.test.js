import { decodeIaxFrame, encodeIaxFrame } from '@fullquiet/engine';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { memoryShelf } from '../../../../dev/device/standInDevice.js';
import { ACCOUNTS } from '../../../../dev/sim/farEnds.js';
import { createRig } from '../../../../dev/sim/rig.js';

const PLAIN_TEXT_METHOD = 1;
const { password } = ACCOUNTS.quick;

test('no password or login hash reaches the log, storage, a notification or the console', async t => {
  const stored = new Map();
  const shelf = memoryShelf(stored);
  const shown = [];
  for (const method of ['log', 'info', 'warn', 'error', 'debug']) {
    t.mock.method(console, method, (...values) => shown.push(values));
  }
  const rig = await createRig({ shelves: { storage: shelf, files: shelf } });
  const { radio, phone, node, wait } = rig;
  phone.on('change', state => shown.push(state));
  for (const store of Object.values(radio.stores))
    store.subscribe(state => shown.push(state));

  await radio.accounts.duplicate('quick');
  await radio.connectionCheck.start(ACCOUNTS.quick);
  await rig.connect();
  phone.setForeground(false);
  node.options.rejectLogins = true;
  phone.setNetwork({ online: true, type: 'cellular' });
  await wait(4000);

  const hashes = rig.wire.flatMap(({ elements }) => elements?.md5Result ?? []);
  const everything = JSON.stringify([shown, [...stored]]);
  assert.ok(hashes.length >= 4);
  assert.match(JSON.stringify(rig.state('log')), /Call ended: Login refused/);
  assert.deepEqual(
    [password, ...hashes].filter(secret => everything.includes(secret)),
    []
  );
});

test('a server that asks for the password in plain text gets none', async () => {
  const { radio, world, reach, state } = await createRig();
  const datagrams = [];
  world.on('datagram', datagram => {
    const frame = decodeIaxFrame(datagram.bytes);
    datagrams.push(datagram.bytes);
    if (!frame.elements?.authMethods) return;
    datagram.bytes = encodeIaxFrame({
      ...frame,
      payload: undefined,
      elements: { authMethods: PLAIN_TEXT_METHOD }
    });
  });
  await radio.call.connect('quick');
  await reach('ended');
  assert.equal(state('call').fault.code, 'unsafeLogin');
  assert.ok(!Buffer.concat(datagrams).includes(password));
});
