import assert from 'node:assert/strict';
import { test } from 'node:test';

import { connectSession } from './rig.js';

const keyWith = async (timeoutSec, options) => {
  const rig = await connectSession('plain');
  const keyedAt = rig.world.now();
  rig.session.configure({ timeoutSec });
  rig.session.press('screen', options);
  const secondsOf = event => rig.times[event].map(at => (at - keyedAt) / 1000);
  return { ...rig, keyedAt, secondsOf };
};

test('it warns 10 s before the timeout and unkeys on it', async () => {
  const { speak, seen, secondsOf, voice, keyedAt } = await keyWith(15);
  await speak(20000);
  assert.deepEqual(secondsOf('txWarning'), [5]);
  assert.deepEqual(secondsOf('tx'), [0, 15]);
  assert.equal(seen.tx[1].cause, 'timeout');
  assert.ok(voice().at(-1).at < keyedAt + 15000);
});

test('a timeout of 10 s or less has no warning', async () => {
  const { speak, secondsOf } = await keyWith(3);
  await speak(4000);
  assert.deepEqual(secondsOf('txWarning'), []);
  assert.deepEqual(secondsOf('tx'), [0, 3]);
});

test('with no timeout a latched over goes on, with a pip every 30 s', async () => {
  const { speak, secondsOf, isKeyed } = await keyWith(0, { latch: true });
  await speak(185000);
  assert.deepEqual(secondsOf('txPip'), [30, 60, 90, 120, 150, 180]);
  assert.ok(isKeyed());
});

test('a held over has no pips', async () => {
  const { speak, seen } = await keyWith(180);
  await speak(31000);
  assert.deepEqual(seen.txPip, []);
});

test('a press during the tail does not restart the timer', async () => {
  const { session, speak, secondsOf } = await keyWith(3);
  await speak(2000);
  session.release('screen');
  await speak(40);
  session.press('screen');
  await speak(2000);
  assert.equal(secondsOf('tx').at(-1), 3);
});

test('the timeout cuts a tail short too', async () => {
  const { session, speak, secondsOf } = await keyWith(3);
  await speak(2500);
  session.microphone(new Int16Array(12000));
  session.release('screen');
  await speak(2000);
  assert.deepEqual(secondsOf('tx'), [0, 3]);
});
