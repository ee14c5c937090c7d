import assert from 'node:assert/strict';
import { test } from 'node:test';

import { joinBridge } from './rig.js';

const inMode = (ambe_mode, rest) =>
  JSON.stringify({ tlv: { ambe_mode }, ...rest });

/** What a bridge on DMR 91 is said to be on after each status. */
const reportsAfter = async (...statuses) => {
  const { seen, say } = await joinBridge();
  for (const json of statuses) await say(`INFO:${json}`);
  return seen.bridgeStatus.slice(1).map(s => `${s.mode}/${s.talkgroup}`);
};

for (const [json, expected] of [
  [inMode('YSFW', { last_tune: '', digital: { tg: '9' } }), 'YSF/'],
  [inMode('DSTAR', { last_tune: '       U' }), 'DSTAR/       U'],
  [inMode('P25', { last_tune: '', digital: { tg: 10200 } }), 'P25/10200'],
  [inMode('STFU'), 'STFU/'],
  [inMode('DMR'), 'DMR/91'],
  ['{"last_tune":3100}', 'DMR/3100']
]) {
  test(`${json} reads as ${expected}`, async () => {
    assert.deepEqual(await reportsAfter(`${json}\0left over`), [expected]);
  });
}

test('a broken or oversized status changes nothing', async () => {
  const reports = await reportsAfter(
    ...['null', '7', '[]', '{}', '{"tlv":null}'],
    inMode('P25').slice(0, -1),
    inMode(['P25'], { last_tune: '10' }),
    inMode('P25', { last_tune: '9'.repeat(500) }),
    inMode('P25', { padding: ' '.repeat(5000) })
  );
  assert.deepEqual(reports, []);
});

test('pop-ups and menus arrive as text', async () => {
  const { bridge, seen, say } = await joinBridge();
  const items = [
    { dialString: '*BM', label: 'Network one, the big one' },
    { dialString: '       U', label: 'Unlink' }
  ];
  bridge.popUp('<b>Linked</b> to Zürich');
  bridge.popUp(' ');
  bridge.menu(items);
  bridge.menu([]);
  await say('INFO:MENU:91||,nothing to dial|');
  assert.deepEqual(seen.bridgeNotice, [{ text: '<b>Linked</b> to Zürich' }]);
  assert.deepEqual(seen.bridgeMenu, [
    { items, open: true },
    { items: [{ dialString: '91', label: '91' }], open: false }
  ]);
});
