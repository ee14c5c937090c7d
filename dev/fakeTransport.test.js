import { createSession, peakOf } from '@fullquiet/engine';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createFakeTransport } from './fakeTransport.js';
import { createWorld } from './sim/world.js';

const connect = async (options, account) => {
  const world = createWorld();
  const fake = createFakeTransport({ now: world.now, ...options });
  const latest = { peak: 0 };
  const session = createSession({
    now: world.now,
    transports: { iax2: () => fake },
    play(frame) {
      latest.peak = Math.max(latest.peak, peakOf(frame));
    }
  });
  for (const event of ['registration', 'text', 'nodeStatus']) {
    session.on(event, value => Object.assign(latest, { [event]: value }));
  }
  world.on('tick', session.tick);
  session.connect({ protocol: 'iax2', ...account });
  await world.advance(200);
  return { world, latest, farEnd: fake.farEnd };
};

test('the fake can refuse a login, with a reason', async () => {
  const { latest } = await connect({ rejectLogin: true });
  assert.equal(latest.registration.state, 'failed');
  assert.equal(latest.registration.fault.field, 'password');
});

test('its texts, node lists and tone come out of a session', async () => {
  const { world, latest, farEnd } = await connect({}, { rxGain: 6 });
  farEnd.text('1999', 'QSY 2');
  farEnd.nodes(['2345']);
  farEnd.playTone(200, 8000);
  await world.advance(1000);
  assert.equal(latest.text.body, 'QSY 2');
  assert.equal(latest.nodeStatus.nodes[0].nodeNumber, '2345');
  assert.equal(Math.round(latest.peak / 1000), 16);
});
