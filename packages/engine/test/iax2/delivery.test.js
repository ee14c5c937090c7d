import assert from 'node:assert/strict';
import { test } from 'node:test';

import { NODE, PHONE, connect, createRig } from './rig.js';
import { LOGINS } from '../../../../dev/node/index.js';

const DIGITS = '*31998#0245679ABCD';
const ROUGH = { loss: 0.2, duplication: 0.05, delayMs: 60, jitterMs: 40 };

const dialsThrough = async seed => {
  const { open, world, states, transport, node } = await createRig({
    ...ROUGH,
    seed
  });
  open(seed % 20 ? LOGINS.radio : LOGINS.phone);
  await world.until(() => /connected|ended/.test(states('callState')));
  let delivered;
  transport.sendDtmf(DIGITS).then(result => (delivered = result));
  await world.until(() => delivered !== undefined);
  return delivered && node.report().digits === DIGITS;
};

test('with 20% loss each way, 99 of 100 calls deliver every digit once', async () => {
  const failed = [];
  for (let seed = 1; seed <= 100; seed++) {
    if (!(await dialsThrough(seed))) failed.push(seed);
  }
  assert.ok(failed.length <= 1, `Seeds ${failed} failed`);
});

test('order holds both ways while the counters wrap', async () => {
  const { world, transport, node, heard } = await connect();
  const bodies = Array.from({ length: 300 }, (_, index) => `Text ${index}`);
  const bodiesOf = texts => texts.map(({ body }) => body);
  Object.assign(world.conditions, ROUGH);
  for (const body of bodies) {
    transport.sendText(body);
    node.sendText(body);
    await world.advance(100);
  }
  await world.advance(10000);
  assert.deepEqual(bodiesOf(heard.text), bodies);
  assert.deepEqual(bodiesOf(node.report().texts), bodies);
});

test('a VNAK brings one prompt resend, however many follow it', async () => {
  const { world, transport, node, lose, sent } = await connect();
  lose(PHONE, ({ kind }) => kind === 'DTMF', 1);
  transport.sendDtmf(DIGITS);
  await world.until(() => node.report().digits === DIGITS, 100);
  await world.advance(1000);
  const digits = sent.filter(({ kind }) => kind === 'DTMF');
  assert.equal(digits.length, 2 * DIGITS.length);
});

test('resent digits carry the present time, in order', async () => {
  const { world, transport, lose, sent } = await connect();
  lose(PHONE);
  transport.sendDtmf('*70');
  await world.advance(2000);
  const digits = sent.filter(({ kind }) => kind === 'DTMF');
  assert.ok(digits.at(-1).resent);
  digits.forEach(({ timestamp, sentAt }, at) => {
    assert.ok(
      timestamp >= sentAt && timestamp > (digits[at - 1]?.timestamp ?? 0)
    );
  });
});

test('a gap in what the node sends is asked for at once', async () => {
  const { world, node, lose, heard } = await connect();
  lose(NODE, ({ kind }) => kind === 'TEXT', 1);
  node.sendText('one');
  node.sendText('two');
  await world.advance(100);
  assert.equal(heard.text.map(({ body }) => body).join(), 'one,two');
});

test('digits go whole or not at all', async () => {
  const { world, transport, node } = await connect();
  for (const digits of ['', '*3 1998', '*3x', '1'.repeat(1000)]) {
    assert.equal(await transport.sendDtmf(digits), false);
  }
  transport.sendDtmf('A'.repeat(200));
  transport.sendDtmf('B'.repeat(200));
  await world.advance(1000);
  assert.equal(node.report().digits, 'A'.repeat(200) + 'B'.repeat(200));
});

test('what a lost link never delivered is reported so', async () => {
  const { transport, node, untilClosed } = await connect();
  node.options.silent = true;
  const results = [transport.sendDtmf('*70'), transport.sendText('hello')];
  await untilClosed();
  assert.deepEqual(await Promise.all(results), [false, false]);
});
