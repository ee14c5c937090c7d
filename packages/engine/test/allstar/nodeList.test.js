import assert from 'node:assert/strict';
import { test } from 'node:test';

import { connect } from '../iax2/rig.js';
import { dialAndConnect } from '../iax2/scriptedNode.js';

const WHERE = { true: 'direct', false: 'far', undefined: 'somewhere' };

const latestList = ({ nodeStatus }) =>
  nodeStatus
    .at(-1)
    ?.nodes.map(
      node => `${node.nodeNumber} ${node.mode} ${WHERE[node.direct]}`
    );

const listAfter = async (...texts) => {
  const { sayText, world, heard } = await dialAndConnect();
  texts.forEach(sayText);
  await world.advance(100);
  return latestList(heard);
};

const longList = (length, first) =>
  `L ${Array.from({ length }, (_, at) => `T${first + at}`)}`;

test('repeated entries merge, and blank ones go', async () => {
  assert.deepEqual(await listAfter('L R1998,T,,T1998,TN1CALL-P,C1997,R1998'), [
    '1998 transceive somewhere',
    'N1CALL-P transceive somewhere',
    '1997 connecting somewhere'
  ]);
});

test('nothing is reported before the first whole list', async () => {
  assert.equal(await listAfter('T 1999 CONNECTED,1999,1998'), undefined);
});

test('CONNECTED tells a direct link from a far one', async () => {
  const texts = ['T 1998 CONNECTED,1998,1999', 'T 1997 CONNECTED,1997,1998'];
  assert.deepEqual(await listAfter('L ', ...texts, 'L T1998,R1997'), [
    '1998 transceive direct',
    '1997 monitor far'
  ]);
});

test('REMDISC takes a station off at once', async () => {
  assert.deepEqual(await listAfter('L T1998', 'T 1999 REMDISC,1998'), []);
});

test("our own node's STATUS sorts the links, and never lists us", async () => {
  for (const us of ['N0CALL', 'N0CALL-P', 'FIXEDID']) {
    const list = await listAfter(
      'L T1998,T1997',
      `T 1999 STATUS,1999,0,L1998,T${us}`,
      'T 1998 STATUS,1998,0,T1999,T1997'
    );
    assert.deepEqual(list, ['1998 monitor direct', '1997 transceive far']);
  }
});

test('digits link, ask for status and unlink', async () => {
  const { transport, world, heard } = await connect();
  const dial = async digits => {
    transport.sendDtmf(digits);
    await world.advance(2000);
  };
  await dial('*32345');
  await dial('*21998');
  await dial('*32345');
  await dial('*31996');
  await dial('*12345');
  const reports = heard.nodeStatus.length;
  transport.requestNodeStatus();
  await world.advance(100);
  assert.equal(heard.nodeStatus.length, reports + 1);
  assert.deepEqual(latestList(heard), ['1998 monitor direct']);
  assert.equal(
    heard.linkReply.map(({ result }) => result).join(),
    'already,failed'
  );
});

test('a list has a bound', async () => {
  assert.equal((await listAfter(longList(8000, 20000))).length, 3000);
});

test('a flood of lists is reported a few times, ending with the last', async () => {
  const { sayText, world, heard } = await dialAndConnect();
  for (let first = 20001; first <= 20200; first++) {
    sayText(longList(1000, first));
    if (first % 4 === 0) await world.advance(20);
  }
  await world.advance(1000);
  assert.ok(heard.nodeStatus.length <= 3);
  assert.equal(latestList(heard)[0], '20200 transceive somewhere');
});
