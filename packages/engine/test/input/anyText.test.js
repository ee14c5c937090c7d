import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { entriesOf, imported } from './fixtures/files.js';
import { checkField, readSetup } from '../../src/input/index.js';

// Scraps of every form, so that chance gets deep into the readers.
const SCRAPS = [
  ...'\n\n\n\r\t  |||::==;#"“@/,.%[]()*\0\x1e\x1fİ📻',
  ...`[general] [USRP] [DMR] [__proto__] (!) secret= rxPort= myCall= iax: IAX2/ USRP/
    radio@ Host Port Node User Password constructor 1999 1999|N0CALL| 91|||
    91;2; node.example.org label[]=`.split(/\s+/),
  'cmd[] = rpt cmd %node% ilink 3 '
];

const forAnyText = check =>
  fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom(...SCRAPS), size: 'medium' }),
      check
    ),
    { seed: 1, numRuns: 300 }
  );

test('a paste gives an error, or only values that the fields accept', () => {
  forAnyText(text => {
    const { candidates, error } = readSetup(text);
    assert.equal(Boolean(error), candidates.length === 0);
    for (const { account } of candidates) {
      for (const [field, value] of Object.entries(account)) {
        assert.equal(checkField(field, value, account).error, undefined);
      }
    }
  });
});

test('a file gives an error, or lists that open with every row', () => {
  forAnyText(text => {
    for (const kind of ['directory', 'favourites', 'talkgroups']) {
      const {
        error,
        skipped,
        lists = []
      } = imported(kind, text, { mode: 'P25' });
      assert.ok(error || skipped >= 0);
      for (const list of lists)
        assert.equal(entriesOf(list).length, list.count);
    }
  });
});
