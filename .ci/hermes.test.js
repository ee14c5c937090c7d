import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';

import { runOnHermes } from '../bench/hermes.js';

test('the engine makes a whole call on the Hermes VM, in each codec', () => {
  const entry = join(import.meta.dirname, 'hermesCall.js');
  const { calls, failure } = JSON.parse(runOnHermes(entry));

  assert.ifError(failure);
  assert.equal(calls.length, 2);
  for (const call of calls) {
    assert.equal(call.agreedCodec, call.codec);
    assert.deepEqual(call.states, ['connecting', 'connected', 'ended']);
    assert.ok(call.loudFrames >= 45, `${call.loudFrames} of 50 frames heard`);
    assert.deepEqual(call.texts, ['QSY 2, très bien']);
    assert.equal(call.callsLeft, 0);
  }
});
