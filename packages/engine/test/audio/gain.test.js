import assert from 'node:assert/strict';
import { test } from 'node:test';

import { applyGain, mixInto, peakOf } from '../../src/audio/gain.js';

const loud = () => Int16Array.of(100, 20000, -20000);

test('gain scales, and clips instead of wrapping round', () => {
  assert.deepEqual([...applyGain(loud(), -20)], [10, 2000, -2000]);
  assert.deepEqual([...applyGain(loud(), 20)], [1000, 32767, -32768]);
});

test('mixing adds, and clips instead of wrapping round', () => {
  assert.deepEqual([...mixInto(loud(), loud())], [200, 32767, -32768]);
});

test('the peak is the largest magnitude of either sign', () => {
  assert.equal(peakOf(Int16Array.of(5, -32768, 32767)), 32768);
  assert.equal(peakOf(Int16Array.of(-5, 7)), 7);
});
