import assert from 'node:assert/strict';
import { test } from 'node:test';

import { FUZZ_TARGETS, openFuzzTarget } from './fuzz.js';

// Time and memory vary from run to run, so only the soak judges those.
for (const name of FUZZ_TARGETS) {
  test(`${name}: spoilt input causes no throw`, async () => {
    const { draw, feed } = await openFuzzTarget(name, 1);
    await assert.doesNotReject(async () => {
      for (let input = 0; input < 2000; input++) await feed(draw());
    });
  });
}
