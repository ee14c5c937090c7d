import assert from 'node:assert/strict';
import { test } from 'node:test';

import { joinBridge } from './rig.js';

const ROOM = 'ysf.example.org:42000';

const DIALS = {
  talkgroup: transport => transport.sendTalkgroup('3100', 'DMR'),
  mode: transport => transport.sendMode('P25'),
  keypad: transport => transport.sendDtmf('9990#')
};
const RESULTS = {
  talkgroup: ['3100', { mode: 'DMR', talkgroup: '3100' }],
  mode: ['*P25', { mode: 'P25', talkgroup: '' }],
  keypad: ['9990#', { mode: 'DMR', talkgroup: '9990#' }]
};

for (const [name, dial] of Object.entries(DIALS)) {
  test(`${name}: goes whole, and the bridge’s word comes back`, async () => {
    const { world, transport, bridge, seen } = await joinBridge();
    assert.equal(await dial(transport), true);
    await world.advance(8000);
    const outcome = [...bridge.report().dialled, ...seen.bridgeStatus.slice(1)];
    assert.deepEqual(outcome, RESULTS[name]);
  });

  test(`${name}: asks twice for a status that does not come`, async () => {
    const { world, transport, bridge, sent, textsSent } = await joinBridge();
    bridge.options.silent = true;
    sent.length = 0;
    await dial(transport);
    await world.advance(14000);
    assert.equal(textsSent('INFO:').length, 2);
  });

  test(`${name}: is refused while keyed`, async () => {
    const { world, transport, sent } = await joinBridge();
    sent.length = 0;
    transport.key();
    assert.equal(await dial(transport), false);
    transport.unkey();
    await world.advance(8000);
    assert.deepEqual(sent, []);
  });
}

test('a talkgroup in another mode waits for the change of mode', async () => {
  const { world, transport, bridge, seen } = await joinBridge();
  const result = transport.sendTalkgroup(ROOM, 'YSF');
  await world.advance(2000);
  assert.deepEqual(bridge.report().dialled, ['*YSF']);
  await world.advance(1000);
  assert.equal(await result, true);
  assert.deepEqual(seen.bridgeStatus.at(-1), { mode: 'YSF', talkgroup: ROOM });
});

const INTERRUPTIONS = {
  'the operator is transmitting': ({ transport }) => transport.key(),
  'something else is dialled': ({ transport }) => transport.sendDtmf('9'),
  'the call ends': ({ transport }) => transport.close(),
  async 'the mode never changes'({ world, bridge }) {
    bridge.options.silent = true;
    await world.advance(100);
    bridge.options.silent = false;
  }
};

for (const [name, interrupt] of Object.entries(INTERRUPTIONS)) {
  test(`it is given up if ${name}`, async () => {
    const link = await joinBridge();
    const result = link.transport.sendTalkgroup(ROOM, 'YSF');
    await interrupt(link);
    await link.world.advance(11000);
    assert.equal(await result, false);
    assert.ok(!link.bridge.report().dialled.includes(ROOM));
  });
}

test('what cannot be dialled sends nothing, not even a mode', async () => {
  const { transport, sent } = await joinBridge();
  sent.length = 0;
  for (const text of ['', '  ', '9'.repeat(320), '91\0', '９１']) {
    assert.equal(await transport.sendTalkgroup(text, 'P25'), false);
  }
  assert.deepEqual(sent, []);
});
