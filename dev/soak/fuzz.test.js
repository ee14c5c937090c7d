import assert from 'node:assert/strict';
import { test } from 'node:test';

import { FUZZ_TARGETS, fuzzParsers } from './fuzz.js';

for (const name of FUZZ_TARGETS) {
  test(`${name}: spoilt input causes no throw, hang or growth`, () =>
    assert.doesNotReject(fuzzParsers({ inputs: 2000, targets: [name] })));
}
