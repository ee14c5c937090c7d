import assert from 'node:assert/strict';
import { test } from 'node:test';

import { checkMessage } from '../../index.js';
import { connect } from '../iax2/rig.js';

const CONTROL_TEXTS = [
  '',
  'L',
  'L ',
  'L T1998,TPat Smith-P',
  'L TSmith, Pat-P',
  'T 1999 STATS_VERSION,3.10',
  'T 1998 COMPLETE',
  'K? * N1CALL 0 0',
  'K N1CALL 1998 1 2',
  'I 1998 I1234',
  'G 1998 4807.03N 01131.00E 545.4M',
  'D 1998 1999 7 *',
  'C 1998 1 100.0',
  'R 512',
  'V 1998 north',
  'J Remote Frequency\n146.520 FM\n',
  '!NEWKEY!',
  '!NEWKEY1!',
  '!IAXKEY! 1 1 0 0'
];

const LOOK_ALIKES = [
  'QSY 2',
  'Leaving now',
  'L Traffic net at nine',
  'T minus five',
  'I agree',
  'C U later',
  'K then',
  'Good morning',
  '!!DISCONNECT!! is what it said'
];

test('control texts are known by their whole shape', async () => {
  const { node, world, heard } = await connect();
  [...CONTROL_TEXTS, ...LOOK_ALIKES].forEach(node.sendRaw);
  await world.advance(100);
  assert.deepEqual(
    heard.text,
    LOOK_ALIKES.map(body => ({ from: '1999', body }))
  );
});

test('whatever is typed arrives as a message', async () => {
  const { transport, node, world } = await connect();
  const typed = ['k', 'é', '!!DISCONNECT!!', 'L T1998', '📻'.repeat(255)];
  const results = typed.map(transport.sendText);
  await world.advance(100);
  assert.ok((await Promise.all(results)).every(Boolean));
  assert.deepEqual(
    node.report().texts,
    typed.map(body => ({ from: 'N0CALL', body }))
  );
});

test('or is refused with the reason', async () => {
  const { transport } = await connect();
  assert.match(checkMessage(' \n').error, /Type a message/);
  assert.match(checkMessage('x'.repeat(256)).error, /255/);
  assert.equal(await transport.sendText('x'.repeat(256)), false);
});

test('line breaks and NULs become spaces', () => {
  assert.deepEqual(checkMessage(' one\r\ntwo\0three\t'), {
    value: 'one two three'
  });
});
