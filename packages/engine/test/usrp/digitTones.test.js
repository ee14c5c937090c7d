import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openLink } from './rig.js';
import { digitIn, digitsIn } from './toneDetector.js';

const TAIL_FRAMES = 25;

const framesOf = sent => sent.map(({ frame }) => frame).filter(Boolean);

const assertPacedWithTails = sent => {
  const times = sent.filter(({ frame }) => frame).map(({ sentAt }) => sentAt);
  assert.equal(new Set(times).size, times.length, 'two packets in one slot');
  let owed = 0;
  sent.forEach(({ frame, sentAt }, i) => {
    if (owed > 0) {
      assert.ok(frame, 'closed before the tail was sent');
      assert.ok(sentAt - sent[i - 1].sentAt < 60, 'a node would unkey');
    }
    owed = frame && digitIn(frame) ? TAIL_FRAMES : owed - 1;
  });
  assert.ok(!sent.at(-1)?.keyed, 'left keyed');
};

test('all sixteen keys go as tones, each string whole and in turn', async () => {
  const { world, transport, seen, sent } = await openLink();
  const results = ['0123456789', '*#ABCD', '11'].map(transport.sendDtmf);
  await world.advance(5000);
  assert.deepEqual(await Promise.all(results), [true, true, true]);
  assert.equal(digitsIn(framesOf(sent)), '0123456789*#ABCD11');
  assert.deepEqual(seen.sendingTones, [true, false]);
  assertPacedWithTails(sent);
});

test('in an over, tones replace speech and speech is their tail', async () => {
  const { transport, seen, sent, speak } = await openLink();
  transport.key();
  await speak(5);
  transport.sendDtmf('7');
  await speak(50);
  transport.unkey();
  const frames = framesOf(sent);
  assert.equal(digitsIn(frames), '7');
  assert.ok(frames.slice(15).every(frame => frame[0] === 1));
  assert.deepEqual(seen.sendingTones, []);
  assertPacedWithTails(sent);
});

test('closing in mid-digit drops the rest but sends the tail', async () => {
  const { world, transport, seen, sent } = await openLink();
  const result = transport.sendDtmf('*31999');
  await world.advance(260);
  transport.close();
  assert.deepEqual(seen.sendingTones, [true, false]);
  assert.equal(await result, false);
  await world.until(() => seen.closed.length, 1000);
  assert.equal(digitsIn(framesOf(sent)), '*3');
  assertPacedWithTails(sent);
});

test('a reconnect frees a frozen node, without keying it', async () => {
  const { world, sent } = await openLink({ isReconnect: true });
  await world.advance(5000);
  assert.equal(sent.length, 50);
  assert.ok(sent.every(({ keyed, payload }) => !keyed && !payload.length));
});

test('a bad string, or one too many, is refused whole', async () => {
  const { world, transport, sent } = await openLink();
  const most = '1'.repeat(127);
  const results = ['', '*3 1999', most, '23'].map(transport.sendDtmf);
  await world.advance(27000);
  assert.deepEqual(await Promise.all(results), [false, false, true, false]);
  assert.equal(digitsIn(framesOf(sent)), most);
});

test('no mix of overs, digits and closing bursts or skips a tail', () => {
  const steps = {
    key: ({ transport }) => transport.key(),
    unkey: ({ transport }) => transport.unkey(),
    dial({ transport }) {
      transport.sendDtmf('9');
    },
    speak: ({ speak }, frames) => speak(frames),
    wait: ({ world }, frames) => world.advance(frames * 20)
  };
  const step = fc.tuple(fc.constantFrom(...Object.keys(steps)), fc.nat(20));
  const play = async script => {
    const link = await openLink();
    for (const [name, frames] of script) await steps[name](link, frames);
    link.transport.close();
    await link.world.until(() => link.seen.closed.length, 1000);
    assertPacedWithTails(link.sent);
  };
  return fc.assert(fc.asyncProperty(fc.array(step, { minLength: 12 }), play), {
    seed: 1,
    numRuns: 100
  });
});
