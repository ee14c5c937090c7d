import assert from 'node:assert/strict';
import { test } from 'node:test';

import { ACCOUNTS, createFarEnds } from '../../../../dev/sim/farEnds.js';
import { connectionSteps, testConnection } from '../../index.js';

const run = async (account, prepare) => {
  const farEnds = await createFarEnds();
  const { world, platform, voice, sent, sockets, node, bridge } = farEnds;
  const reports = [];
  await prepare?.(farEnds);
  const socketsBefore = sockets();
  node.on('join', () => assert.fail('The node formed the link'));
  const trial = testConnection(platform, account, report =>
    reports.push(report)
  );
  world.on('tick', trial.tick);
  const tookMs = await world.until(() => !trial.isBusy());
  await world.advance(2000);

  assert.deepEqual([...voice(), ...sent('KEY'), ...sent('REGREQ')], []);
  assert.equal(sockets() + node.report().calls, socketsBefore);
  assert.equal(bridge.report().joined, false);
  assert.equal(
    reports.findIndex(({ done }) => done),
    reports.length - 1
  );
  const { passed, fault } = reports.at(-1);
  return { failedAt: connectionSteps(account)[passed], fault, tookMs };
};

for (const id of ['radio', 'phone', 'bridge', 'plain']) {
  test(`a good ${id} account passes at once, unkeyed and unlinked`, async () => {
    const { failedAt, fault, tookMs } = await run(ACCOUNTS[id]);
    assert.deepEqual([failedAt, fault], [undefined, undefined]);
    assert.ok(tookMs < 1000);
  });
}

const set = (farEnd, options) => farEnds =>
  Object.assign(farEnds[farEnd].options, options);
const takePort = ({ platform }) =>
  platform.net.open(ACCOUNTS.plain.usrpRxPort, () => {});

const FAILURES = [
  ['quick', 'found', 'host', { host: 'nowhere.example.org' }],
  ['quick', 'answered', 'host', {}, set('node', { silent: true })],
  ['quick', 'accepted', 'password', { password: 'wrong' }],
  ['quick', 'known', 'nodeNumber', { nodeNumber: '1998' }],
  ['radio', 'known', 'nodeNumber', { nodeNumber: '19' }],
  ['quick', 'known', 'codec', {}, set('node', { codecs: [] })],
  ['bridge', 'answered', 'host', {}, set('bridge', { silent: true })],
  ['plain', 'found', 'usrpRxPort', {}, takePort]
];

for (const [id, step, field, change, prepare] of FAILURES) {
  test(`a ${id} account that fails at "${step}" points to ${field}`, async () => {
    const { failedAt, fault } = await run(
      { ...ACCOUNTS[id], ...change },
      prepare
    );
    assert.deepEqual([failedAt, fault.field], [step, field]);
  });
}
