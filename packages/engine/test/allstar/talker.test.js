import assert from 'node:assert/strict';
import { test } from 'node:test';

import { connect, nameOf } from '../iax2/rig.js';
import { dialAndConnect } from '../iax2/scriptedNode.js';

const poll = async (list, ...replies) => {
  const { transport, sayText, world, heard, sent } = await dialAndConnect();
  sayText(list);
  await world.advance(100);
  transport.requestTalker();
  replies.forEach(sayText);
  await world.advance(2000);
  return {
    asked: sent.map(nameOf).includes('K? * N0CALL 0 0'),
    named: heard.talker.map(({ callerId }) => callerId)
  };
};

test('the one node that is keyed is named', async () => {
  const { transport, node, world, heard } = await connect();
  node.link('2345');
  node.talk(new Int16Array(8000), { from: '2345' });
  await world.advance(400);
  transport.requestTalker();
  await world.advance(100);
  assert.deepEqual(heard.talker, [{ callerId: '2345' }]);
});

test('also when another never replies', async () => {
  const { named } = await poll('L T1998,T1997', 'K N0CALL 1998 1 0');
  assert.deepEqual(named, ['1998']);
});

const DOUBTS = {
  'no node is keyed': ['K N0CALL 1999 0 9', 'K N0CALL 1998 0 1'],
  'two are keyed': ['K N0CALL 1999 1 0', 'K N0CALL 1998 1 0'],
  "the reply is someone else's": ['K N1CALL 1998 1 0']
};

for (const [doubt, replies] of Object.entries(DOUBTS)) {
  test(`nobody is named when ${doubt}`, async () => {
    const result = await poll('L T1998,TN1CALL', ...replies);
    assert.deepEqual(result, { asked: true, named: [] });
  });
}

test('more than 25 stations, or an unknown number, are not asked', async () => {
  const listOf = length =>
    `L ${Array.from({ length }, (_, at) => `T${2000 + at}`)}`;
  assert.ok((await poll(listOf(25))).asked);
  assert.ok(!(await poll(listOf(26))).asked);
  assert.ok(!(await poll('!NEWKEY1!')).asked);
});
