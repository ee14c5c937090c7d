import assert from 'node:assert/strict';
import { test } from 'node:test';

import { connectRig, createRig } from '../../../../dev/sim/rig.js';

const SOUNDS_OF = {
  reg: ['registered'],
  conn: ['connected', 'disconnected'],
  timeout: ['warning', 'timeout']
};

for (const [kind, sounds] of Object.entries(SOUNDS_OF)) {
  test(`the ${kind} switch alone gives its tones and no others`, async () => {
    const tones = { reg: false, conn: false, timeout: false, [kind]: true };
    const { radio, wait, takeTones } = await createRig({
      settings: { tones, pttTimeoutSec: 11 }
    });
    radio.call.connect('quick');
    await wait(1000);
    radio.ptt.down('screen');
    await wait(12000);
    radio.call.disconnect();
    await wait(1000);
    assert.deepEqual(takeTones(), sounds);
  });
}

for (const [keyFeedback, haptics, tones] of [
  ['haptic', 2, []],
  ['pip', 0, ['pip', 'pip']],
  ['off', 0, []]
]) {
  test(`key feedback "${keyFeedback}" reaches the operator only`, async t => {
    const rig = await connectRig('plain', { settings: { keyFeedback } });
    const haptic = t.mock.method(rig.device, 'haptic');
    for (const move of [rig.radio.ptt.down, rig.radio.ptt.up]) {
      move('screen');
      await rig.wait(500);
    }
    const sent = new Set(rig.voice().flatMap(({ samples }) => [...samples]));
    assert.deepEqual(
      [haptic.mock.callCount(), rig.takeTones()],
      [haptics, tones]
    );
    assert.deepEqual(sent, new Set([rig.microphone.level(), 0]));
  });
}

test('a latched over pips after 30 s', async () => {
  const { radio, wait, takeTones } = await connectRig('plain');
  radio.ptt.latch('screen');
  await wait(30500);
  assert.deepEqual(takeTones(), ['pip']);
});
