import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createFakeTransport } from '../../../../dev/fakeTransport.js';
import { createRandom } from '../../../../dev/sim/random.js';
import { createSession } from '../../index.js';

/** When each frame left, if ticks are `nextGap()` apart and chunks `chunkMs`. */
const sendTimes = (chunkMs, nextGap) => {
  const times = [];
  let clock = 0;
  const now = () => clock;
  const transport = createFakeTransport({ now });
  transport.sendAudio = () => times.push(clock);
  const session = createSession({
    now,
    play: () => 1,
    transports: { fake: () => transport }
  });
  session.on(
    'callState',
    ({ state }) => state === 'connected' && session.press('key')
  );
  session.connect({ protocol: 'fake' });

  for (let recorded = 0; clock < 20000; clock += nextGap()) {
    for (; recorded + chunkMs <= clock; recorded += chunkMs) {
      session.microphone(new Int16Array(chunkMs * 8));
    }
    session.tick();
  }
  return times;
};

const spans = (times, frames) =>
  times.slice(frames).map((at, i) => at - times[i]);

for (const chunkMs of [20, 100, 400]) {
  test(`chunks of ${chunkMs} ms leave one frame every 20 ms`, () => {
    assert.deepEqual(
      new Set(
        spans(
          sendTimes(chunkMs, () => 20),
          1
        )
      ),
      new Set([20])
    );
  });
}

test('ticks 10 to 30 ms apart neither slow the voice nor bunch it', () => {
  const random = createRandom(1);
  const times = sendTimes(100, () => 10 + 20 * random());
  assert.ok(times.length >= 980, `${times.length} frames`);
  assert.ok(spans(times, 10).every(span => Math.abs(span - 200) <= 40));
});

test('a stall is not followed by a burst', () => {
  let ticks = 0;
  const times = sendTimes(20, () => (++ticks === 200 ? 1000 : 20));
  assert.ok(Math.max(...spans(times, 1)) >= 1000);
  assert.ok(Math.min(...spans(times, 5)) >= 80);
});
