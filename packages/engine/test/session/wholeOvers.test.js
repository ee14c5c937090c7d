import assert from 'node:assert/strict';
import { test } from 'node:test';

import { connectSession } from './rig.js';
import { joinFrames } from '../../../../dev/sim/sounds.js';

const counting = (from, length) =>
  Int16Array.from({ length }, (_, i) => from + i);

// USRP carries samples unchanged.
const connect = async () => {
  const rig = await connectSession('plain');
  const sent = () => joinFrames(rig.voice().map(({ samples }) => samples));
  const finish = () => rig.world.until(() => !rig.isKeyed());
  return { ...rig, sent, finish };
};

for (const chunk of [56, 160, 333, 800]) {
  test(`in chunks of ${chunk}, two overs leave whole and apart`, async () => {
    const { session, world, wire, sent, finish } = await connect();
    for (const first of [1, 20001]) {
      wire.length = 0;
      session.press('screen');
      for (let i = 0; i < 10; i++) {
        // The last chunk is still in the microphone at the release.
        if (i === 9) session.release('screen');
        await world.advance(chunk / 8);
        session.microphone(counting(first + i * chunk, chunk));
      }
      await finish();
      session.microphone(counting(-500, 100));

      assert.deepEqual(
        sent().slice(0, 10 * chunk),
        counting(first, 10 * chunk)
      );
      assert.ok(
        !sent()
          .slice(10 * chunk)
          .some(Boolean)
      );
    }
  });
}

test('three silent frames follow a USRP over, and none an empty one', async () => {
  const { session, speak, voice, finish } = await connect();
  for (const ms of [0, 40]) {
    session.press('screen');
    await speak(ms, 7);
    session.release('screen');
    await finish();
  }
  assert.deepEqual(
    voice().map(({ samples }) => samples[0]),
    [7, 7, 0, 0, 0]
  );
});

test('they follow the end of a file with no gap in which a node would unkey', async () => {
  const { session, speak, voice, finish } = await connect();
  session.press('file');
  await speak(40, 7);
  session.endOfSound();
  await finish();
  assert.deepEqual(
    voice().map(({ at }) => at - voice()[0].at),
    [0, 20, 40, 60, 80]
  );
});

test('what a forced unkey drops does not open the next over', async () => {
  const { session, speak, sent, seen } = await connect();
  session.press('screen');
  session.microphone(counting(1, 4100));
  session.forceUnkey('headset');
  assert.deepEqual(seen.capture, [true, false]);
  session.press('key');
  await speak(100, -7);
  assert.deepEqual(new Set(sent()), new Set([-7]));
});

test('a backlog is sent after the release for 2 s at most', async () => {
  const { session, world, finish } = await connect();
  session.press('screen');
  session.microphone(counting(1, 30000));
  session.release('screen');
  await world.advance(100);
  session.microphone(counting(1, 900));
  assert.equal(await finish(), 1900);
});

test('speech from after the release stays off the air, however it arrives', async () => {
  const { session, speak, sent, finish } = await connect();
  session.press('screen');
  await speak(100);
  session.release('screen');
  for (let i = 0; i < 100; i++) session.microphone(counting(-500, 160));
  await finish();
  assert.ok(sent().filter(sample => sample < 0).length <= 1000);
});
