import assert from 'node:assert/strict';
import { test } from 'node:test';

import { connectRig } from '../../../../dev/sim/rig.js';

const MINUTE = 60000;

// Listens for a minute, then talks at 1 and 6 minutes.
const noticesBy = async (settings, afterTalking) => {
  const rig = await connectRig('plain', { settings });
  const notices = [];
  let skippedMs = 0;
  rig.device.now = () => rig.world.now() + skippedMs;

  for (let minute = 0; minute < 20; minute++, skippedMs += MINUTE) {
    if (minute === 1 || minute === 6) rig.radio.ptt.down('screen');
    rig.radio.ptt.up('screen');
    await rig.wait(500);
    if (minute === 6) await afterTalking?.(rig);
    notices.push(
      ...rig.takeNotices().map(title => [minute, title, ...rig.takeTones()])
    );
  }
  return notices;
};

test('the reminder comes ten minutes after the first transmission', async () => {
  assert.deepEqual(await noticesBy({ idReminder: true }), [
    [11, 'Time to identify', 'identify']
  ]);
});

test('it is off by default, and ends with the call', async () => {
  assert.deepEqual(await noticesBy({}), []);
  assert.deepEqual(
    await noticesBy({ idReminder: true }, rig => rig.connect('plain')),
    []
  );
});
