import assert from 'node:assert/strict';
import { test } from 'node:test';

import { wireCallsign } from '../../index.js';

// Caller ID, username, and what other stations see.
const NAMES = [
  ['N0CALL', 'iaxrpt', 'N0CALL'],
  [' n0call ', 'iaxrpt', 'N0CALL'],
  ['NØCALL', 'iaxrpt', 'N0CALL'],
  ['VE3/N0CALL mobile', 'iaxrpt', 'N0CALL'],
  ['VP2E/N0CALL/P', 'iaxrpt', 'N0CALL'],
  ['Pat, 2E0AAA', 'iaxrpt', '2E0AAA'],
  ['K0A FN42ab', 'iaxrpt', 'K0A'],
  ['"N0CALL" <0>', 'iaxrpt', 'N0CALL'],
  ['Smith, Pat', 'iaxrpt', 'Smith'],
  ['', 'iaxclient', 'iaxclien'],
  ['5551234', 'iaxrpt', 'iaxrpt'],
  [undefined, '1999', 'U1999'],
  [undefined, undefined, '']
];

test('the name on the wire is the callsign, else what can stand in', () => {
  for (const [callerId, username, name] of NAMES) {
    assert.equal(wireCallsign({ callerId, username }), name);
  }
});
