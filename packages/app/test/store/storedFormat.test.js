import assert from 'node:assert/strict';
import { test } from 'node:test';

import { HOME, SAMPLE, createDisk, storedIn } from './disk.js';
import { FORMAT_VERSION, ROWS } from '../../src/store/format.js';

test('the sample is of today’s version, and has every key', () => {
  const keys = [...Object.keys(ROWS), 'settings'];
  assert.deepEqual(
    keys.map(key => JSON.parse(SAMPLE.storage[key]).version),
    keys.map(() => FORMAT_VERSION)
  );
});

test('version 1 opens whole, and opening it writes nothing', async () => {
  const disk = createDisk();
  const { radio, state, phone } = await disk.startApp();
  for (const key of Object.keys(SAMPLE.storage)) {
    assert.deepEqual(state(key), { ...state(key), ...storedIn(SAMPLE, key) });
  }
  assert.deepEqual(state('storage'), { loaded: true, problems: {} });
  assert.equal(phone.state().listening.pttKey, 230);

  assert.deepEqual(state('lists').opened, {});
  await radio.lists.open('nodes');
  assert.equal(state('lists').opened.nodes.search('zurich')[0].target, '2345');
  assert.deepEqual(disk.contents(), SAMPLE);
});

test('its account logs in with its password', async () => {
  const { node, connect } = await createDisk().startApp();
  await connect(HOME.id);
  assert.ok(node.report().registered);
});
