import assert from 'node:assert/strict';
import { test } from 'node:test';

import { BRIDGE_MODES, checkDialString } from '../../index.js';

// prettier-ignore
const ACCEPTED = [
  ['DMR', '91', ['TG 91', 'tg91', 'Talkgroup: 91', '#91', '\u200b 091\u00a0\n']],
  ['DMR', '31665', ['31,665']],
  ['DMR', '1234567#', ['123 4567 #']],
  ['DMR', '*BM#x', [' *BM#x ']],
  ['P25', '10200', ['TG #10200']],
  ['NXDN', '65000', ['talk group 65000']],
  ['DSTAR', 'REF001CL', ['ref001 c', 'REF001C', 'ref 1-c', 'REF001  C L']],
  ['DSTAR', 'XLXABCLL', ['xlxabc l']],
  ['DSTAR', 'N0AB  BL', ['n0ab b']],
  ['DSTAR', '       E', ['e']],
  ['YSF', 'ysf.example.org:42000', ['YSF.Example.org : 42000']],
  ['YSF', '192.0.2.7:42000', []],
  ['STFU', 'any thing', [' any  thing ']],
  [undefined, '9990#', []]
];

for (const [mode, value, spellings] of ACCEPTED) {
  test(`${mode}: every way to type "${value}"`, () => {
    for (const typed of [value, ...spellings]) {
      assert.deepEqual(checkDialString(mode, typed), { value }, typed);
    }
  });
}

test('each mode unlinks by its own string, or by the word', () => {
  for (const { mode, unlink } of BRIDGE_MODES) {
    assert.deepEqual(checkDialString(mode, unlink), { value: unlink });
    assert.deepEqual(checkDialString(mode, 'Unlink'), { value: unlink });
  }
});

test('a refusal names its cause', () => {
  for (const [mode, typed, cause] of [
    ['DMR', ' ', /Enter a talkgroup/],
    ['DMR', '91 92', /one talkgroup number/],
    ['DMR', 'REF001C', /one talkgroup number/],
    ['DMR', '0', /1 to 16777215/],
    ['DMR', '123456701#', /An ID/],
    ['NXDN', '70000', /1 to 65535/],
    ['DSTAR', 'REF001', /module letter/],
    ['YSF', 'ysf.example.org', /address and port/],
    ['YSF', 'ysf.example.org:70000', /Port 1–65535/],
    ['DMR', '*Zürich', /“ü”/],
    ['DMR', '9'.repeat(1e6), /128 characters/]
  ]) {
    assert.match(checkDialString(mode, typed).error, cause);
  }
});
