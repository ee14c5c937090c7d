import assert from 'node:assert/strict';
import { test } from 'node:test';

import { simulate } from './simulation.js';

test('the radio keeps its promises through 300 random scripts', async () => {
  const { runs, overs, voicePackets } = await simulate({ runs: 300, seed: 1 });
  assert.ok(overs > runs && voicePackets > 10 * overs, 'It hardly transmitted');
});
