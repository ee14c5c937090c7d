import assert from 'node:assert/strict';
import { test } from 'node:test';

import { connectRig } from '../../../../dev/sim/rig.js';

test('macros never interleave, even on a bad network', async () => {
  const { radio, node, world, wait } = await connectRig();
  Object.assign(world.conditions, {
    loss: 0.2,
    duplication: 0.2,
    jitterMs: 100
  });
  const results = Promise.all(
    ['*3 2345', '*1 1998', 'abcd#'].map(radio.sendDigits)
  );
  await wait(10000);
  assert.deepEqual(await results, [true, true, true]);
  assert.equal(node.report().digits, '*32345*11998ABCD#');
});

test('a bad macro sends nothing', async () => {
  const { radio, sent, takeNotices } = await connectRig();
  assert.equal(await radio.sendDigits('*3 23X5'), false);
  assert.deepEqual([sent('DTMF'), takeNotices()], [[], ['Nothing sent']]);
});

test('digits that do not arrive are reported', async () => {
  const { radio, node, wait, takeNotices } = await connectRig();
  node.options.silent = true;
  radio.sendDigits('*70');
  radio.call.disconnect();
  await wait(1000);
  await radio.sendDigits('*70');
  assert.deepEqual(takeNotices(), ['*70 was not sent', 'Not connected']);
});

test('passing digits on to another node is shown until #', async () => {
  const { radio, state } = await connectRig();
  [...'*41998*70'].forEach(digit => radio.sendDigits(digit));
  assert.equal(state('call').remoteNode, '1998');
  radio.sendDigits('#');
  assert.equal(state('call').remoteNode, null);
});
