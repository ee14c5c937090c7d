import assert from 'node:assert/strict';
import { test } from 'node:test';

import { PHONE, connect } from './rig.js';
import { dialAndConnect } from './scriptedNode.js';
import { LOGINS } from '../../../../dev/node/index.js';

const missed = ({ health }) => health.map(each => each.missedKeepAlives);

test('three missed keep-alives lose the link, though audio comes in', async () => {
  const { node, lose, reach, fault, heard } = await connect();
  node.talk(new Int16Array(8000 * 30));
  lose(PHONE);
  const tookMs = await reach('ended');
  assert.ok(tookMs >= 15000 && tookMs <= 20000);
  assert.deepEqual(missed(heard), [0, 1, 2, 3]);
  assert.equal(fault().code, 'lost');
});

test('a shorter outage is ridden out', async () => {
  const { world, node, heard, states } = await connect({}, { delayMs: 100 });
  node.options.silent = true;
  await world.advance(12000);
  node.options.silent = false;
  await world.advance(10000);
  assert.ok(missed(heard).includes(1));
  assert.deepEqual(heard.health.at(-1), { rttMs: 200, missedKeepAlives: 0 });
  assert.equal(states('callState').at(-1), 'connected');
});

test("PING and LAGRQ are answered with the node's own timestamp", async () => {
  const { say, world, sent } = await dialAndConnect();
  const timeOf = reply => sent.find(({ kind }) => kind === reply).timestamp;
  say('PING', { timestamp: 21003 });
  say('LAGRQ', { timestamp: 10014 });
  await world.advance(20);
  assert.deepEqual([timeOf('PONG'), timeOf('LAGRP')], [21003, 10014]);
});

test('a quiet node costs at most 0.5 MB an hour', async () => {
  const { world, heard } = await connect(LOGINS.phone);
  heard.bytes.length = 0;
  await world.advance(5 * 60000);
  const bytes = heard.bytes.reduce((sum, n) => sum + n.sent + n.received, 0);
  assert.ok(bytes > 0 && bytes * 12 <= 500000, `${bytes * 12} bytes`);
});
