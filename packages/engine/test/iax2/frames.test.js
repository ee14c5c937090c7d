import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { decodeIaxFrame, encodeIaxFrame, loginDigest } from '../../index.js';

const decodeHex = hex => decodeIaxFrame(Buffer.from(hex, 'hex'));

test('a full frame survives encoding and decoding', () => {
  const frames = fc.record({
    kind: fc.constantFrom('NEW', 'REJECT', 'REGACK'),
    source: fc.nat(0x7fff),
    destination: fc.nat(0x7fff),
    resent: fc.boolean(),
    timestamp: fc.nat(0xffffffff),
    outSeq: fc.nat(255),
    inSeq: fc.nat(255),
    elements: fc.record(
      {
        cause: fc.string({ unit: 'grapheme' }),
        refresh: fc.nat(0xffff),
        format: fc.nat(0xffffffff)
      },
      { noNullPrototype: true }
    )
  });
  const survives = frame => {
    const decoded = decodeIaxFrame(encodeIaxFrame(frame));
    assert.deepEqual(decoded, { ...decoded, ...frame });
  };
  fc.assert(fc.property(frames, survives), { seed: 1 });
});

test('a mini frame keeps the low 16 bits of its timestamp', () => {
  const frame = { kind: 'MINI', source: 101, timestamp: 65571, payload: [255] };
  assert.deepEqual([...encodeIaxFrame(frame)], [0, 101, 0, 35, 255]);
});

test('what is cut short, video or a trunk decodes to nothing', () => {
  const header = '806500000000000600000601';
  const cut = [
    '',
    '0065',
    header.slice(0, -2),
    `${header}06`,
    `${header}0602ff`
  ];
  for (const hex of [...cut, '00008065000000']) {
    assert.equal(decodeHex(hex), null, hex);
  }
});

test('unknown kinds and elements are passed over', () => {
  assert.equal(decodeHex('806500000000000600006363').kind, 'UNKNOWN');
  const { elements } = decodeHex('806500000000000600000605ee01002a0110');
  assert.deepEqual(elements, { causeCode: 16 });
});

test('the login digest is the one that a real node accepted', () => {
  const digest = '06cd72255519a2a973b7134482056fa0';
  assert.equal(loginDigest('188062231', 'rptpass1'), digest);
  assert.match(loginDigest('1', 'half \ud83d'), /^[0-9a-f]{32}$/);
});
