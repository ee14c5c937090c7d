import assert from 'node:assert/strict';
import { test } from 'node:test';

import { connectRig } from '../../../../dev/sim/rig.js';

test('without echo cancelling, the loudspeaker is 20 dB down while keyed', async () => {
  const { device, phone, radio, wait, hearTone } = await connectRig('plain');
  device.audio.cancelsEcho = false;
  radio.ptt.down('screen');
  assert.equal(await hearTone(8000), 800);
  radio.ptt.up('screen');
  await wait(400);
  assert.equal(await hearTone(8000), 8000);

  phone.setRoute('wired');
  radio.ptt.down('screen');
  assert.equal(await hearTone(8000), 8000);
});

test('a navigation prompt lowers receive and does not unkey', async () => {
  const { phone, radio, state, hearTone } = await connectRig('plain');
  radio.ptt.down('screen');
  phone.setInterruption('ducked');
  assert.equal(await hearTone(8000), 800);
  assert.ok(state('call').tx);
});

const RETURNS = {
  'a press': ({ radio }) => radio.ptt.down('screen'),
  'a return to the app': ({ phone }) => phone.setForeground(true)
};

for (const [name, happen] of Object.entries(RETURNS)) {
  test(`${name} gets the audio back after a phone call that ended unreported`, async () => {
    const rig = await connectRig('plain');
    rig.phone.setInterruption('began');
    rig.phone.set({ interruption: 'ended' });
    happen(rig);
    await rig.wait(400);
    assert.equal(await rig.hearTone(8000), 8000);
  });
}
