import assert from 'node:assert/strict';
import { test } from 'node:test';

import { connectRig, createRig } from '../../../../dev/sim/rig.js';

const listed = ({ state }) =>
  state('nodes').linked.map(({ nodeNumber }) => nodeNumber);
const pending = ({ state }) => Object.keys(state('nodes').pending);

test('the first list of each call makes no pop-up, and none is asked for', async () => {
  const rig = await createRig();
  rig.node.link(2345);
  await rig.connect();
  rig.phone.setNetwork({ online: true, type: 'cellular' });
  assert.deepEqual(listed(rig), []);
  await rig.wait(2000);
  assert.deepEqual(
    [listed(rig), rig.takeNotices(), rig.sent('DTMF')],
    [['2345'], [], []]
  );

  rig.radio.nodes.requestStatus();
  await rig.wait(100);
  assert.equal(rig.node.report().digits, '*70');
});

test('many changes make one pop-up, and a node keeps its time', async t => {
  const { node, wait, state, takeNotices } = await connectRig();
  node.sendRaw('L T2345,TN1CALL');
  await wait(1000);
  const [before] = state('nodes').linked;
  t.mock.method(Date, 'now', () => 0);
  node.sendRaw('L T2345,T2346,R2347,C2348');
  await wait(1000);
  assert.deepEqual(takeNotices(), [
    '2 nodes connected',
    '2 nodes connected, N1CALL disconnected'
  ]);
  assert.deepEqual(state('nodes').linked[0], before);
});

test('a link and an unlink are pending until the node confirms', async () => {
  const rig = await connectRig();
  const { link, unlink } = rig.radio.nodes;
  for (const [command, list] of [
    [link, ['2345']],
    [unlink, []]
  ]) {
    command('2345');
    assert.deepEqual(pending(rig), ['2345']);
    await rig.wait(3000);
    assert.deepEqual([pending(rig), listed(rig)], [[], list]);
  }
  assert.equal(rig.node.report().digits, '*32345*12345');
});

for (const [number, waitMs, notice] of [
  ['1996', 1000, 'Could not link node 1996'],
  ['1999', 41000, 'Node 1999 did not link']
]) {
  test(`a failed link is shown: ${notice}`, async () => {
    const rig = await connectRig();
    rig.radio.nodes.link(number);
    await rig.wait(waitMs);
    assert.deepEqual([pending(rig), rig.takeNotices()], [[], [notice]]);
  });
}

test('hanging up names the links that we made and left', async () => {
  const { radio, node, wait, takeNotices } = await connectRig();
  node.link(2345);
  radio.nodes.link('1998', true);
  await wait(1500);
  radio.call.disconnect();
  assert.equal(node.report().digits, '*21998');
  assert.equal(takeNotices().at(-1), 'You left 1998 linked');
});

test('a call stays IAX2 when its account is changed to USRP', async () => {
  const { radio, state, phone, wait } = await connectRig();
  const { text } = phone.state().status;
  await radio.accounts.save({ ...state('call').account, protocol: 'usrp' });
  radio.nodes.link('2345');
  await wait(100);
  assert.ok(state('nodes').pending['2345']);
  assert.equal(phone.state().status.text, text);
});
