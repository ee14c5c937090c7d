import assert from 'node:assert/strict';
import { test } from 'node:test';

import { connectRig, createRig } from '../../../../dev/sim/rig.js';

const NO_GAIN = { txGain: 0, rxGain: 0 };

test('five seconds are recorded and played back with both gains, off the air', async () => {
  const { radio, phone, played, state, voice, wait } = await connectRig();
  await radio.micCheck.start({ txGain: 6, rxGain: -20 });
  await wait(10500);
  const heard = played.filter(([sample]) => sample === 798).length;
  assert.ok(heard >= 250 && heard <= 255, `${heard} frames`);
  assert.deepEqual(state('checks').microphone, {
    phase: 'done',
    warning: null
  });
  assert.deepEqual([voice(), phone.state().capturing], [[], false]);
});

for (const [warning, change] of [
  ['clipping', { level: () => 32767 }],
  ['silent', { dead: true }]
]) {
  test(`a ${warning} microphone is pointed out`, async () => {
    const { radio, microphone, phone, state, world } = await createRig();
    Object.assign(microphone, change);
    await radio.micCheck.start(NO_GAIN);
    await world.until(() => !phone.state().running, 11000);
    assert.deepEqual(state('checks').microphone, { phase: 'done', warning });
  });
}

test('cancelling lets go of the microphone, even before it has started', async () => {
  const { radio, phone, wait } = await createRig();
  for (const waits of [true, false]) {
    const starting = radio.micCheck.start(NO_GAIN);
    if (waits) await starting;
    radio.micCheck.cancel();
    await wait();
    assert.equal(phone.state().capturing, false);
  }
});

test('a press takes the microphone over, and sends none of the recording', async () => {
  const { radio, microphone, state, voice, wait } = await connectRig('plain');
  await radio.micCheck.start(NO_GAIN);
  await wait(1000);
  microphone.level = () => 7;
  radio.ptt.down('hardware');
  await wait(6000);
  assert.deepEqual(
    [state('checks').microphone, state('call').tx],
    [null, true]
  );
  assert.deepEqual(
    new Set(voice().map(({ samples }) => samples[0])),
    new Set([7])
  );
});
