import { peakOf, renderNotes } from '@fullquiet/engine';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { connectRig } from '../../../../dev/sim/rig.js';
import { generateVoice } from '../../../../dev/sound/voice.js';

const SECONDS = 3;

/** Calls `send` at every tick. Gives how often each store changed in a second. */
const updatesDuring = async ({ radio, world, wait }, send) => {
  const rates = {};
  for (const [name, store] of Object.entries(radio.stores)) {
    let count = 0;
    store.subscribe(() => (rates[name] = ++count / SECONDS));
  }
  const stop = world.on('tick', () => send(world.now()));
  await wait(SECONDS * 1000);
  stop();
  return { ...rates };
};

const flood = async (rig, farEnd, perTick, send) => {
  farEnd.talk(renderNotes([[5000, 1000]]));
  await rig.wait(500);
  rig.played.length = 0;
  const { meters, ...others } = await updatesDuring(rig, now => {
    for (let i = 0; i < perTick; i++) send(now + i);
  });
  assert.ok(Math.max(...Object.values(others)) <= 4, JSON.stringify(others));
  assert.equal(
    rig.played.filter(frame => peakOf(frame) > 1000).length,
    SECONDS * 50
  );
};

test('audio changes only the meters, and those ten times a second at most', async () => {
  const rig = await connectRig();
  rig.node.talk(generateVoice(8));
  rig.radio.ptt.down('screen');
  rig.microphone.level = () => 30000 * rig.world.random() ** 4;
  await rig.wait(2000);
  const { meters, heard, ...others } = await updatesDuring(rig, () => {});
  assert.ok(meters > 8 && meters <= 10, `${meters} a second`);
  assert.deepEqual(others, {});
});

test('a flood of long texts keeps the newest 1,000, small enough to read back', async () => {
  const rig = await connectRig();
  const padding = 'x'.repeat(1500);
  await flood(rig, rig.node, 9, count =>
    rig.node.sendText(`${count} ${padding}`, padding)
  );
  const { items } = rig.state('messages');
  assert.deepEqual([items.length, items[0].body.length], [1000, 255]);
  assert.ok((await rig.device.storage.getItem('messages')).length < 5e5);
});

test('a flood of node lists ends on the latest', async () => {
  const rig = await connectRig();
  const many = Array.from({ length: 500 }, (_, i) => `T${20000 + i}`).join();
  await flood(rig, rig.node, 2, count =>
    rig.node.sendRaw(`L T${count},${many}`)
  );
  rig.node.sendRaw('L T2345');
  await rig.wait(1000);
  assert.equal(rig.state('nodes').linked.length, 1);
});

test('a flood of a bridge’s pop-ups and menus ends on the latest', async () => {
  const rig = await connectRig('bridge');
  await flood(rig, rig.bridge, 5, count => {
    rig.bridge.popUp(`${count}`);
    rig.bridge.menu([{ dialString: '91', label: `${count}` }]);
  });
  rig.bridge.popUp('Last');
  await rig.wait(1000);
  assert.equal(rig.state('attention').notice.text, 'Last');
});

test('a flood of log lines keeps the newest 500', async () => {
  const rig = await connectRig();
  const { log } = await updatesDuring(rig, () =>
    ['wired', 'speaker', 'wired'].forEach(rig.phone.setRoute)
  );
  assert.ok(log <= 2);
  assert.equal(rig.state('log').lines.length, 500);
});
