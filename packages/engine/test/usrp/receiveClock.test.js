import range from 'lodash/range.js';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { frameOf, openLink, slotsIn } from './rig.js';
import { createWorld } from '../../../../dev/sim/world.js';
import { USRP_CLOSING, USRP_PING, usrpVoice } from '../../index.js';

const PACKETS = {
  v: sequence => usrpVoice(frameOf(sequence)),
  n: (sequence, index) => usrpVoice(frameOf(-1 - index)),
  last: sequence => ({ ...PACKETS.v(sequence), keyed: false }),
  end: () => USRP_CLOSING,
  ping: () => USRP_PING
};

/**
 * Delivers one packet a tick, and gives the frames' timestamps in ticks from
 * the first. `v7` is voice with sequence 7, `n7` the same with new audio,
 * `last7` a closing packet with audio, and `wait50` is 50 ticks of nothing.
 */
const slotsOf = async script => {
  const { world, seen, deliver } = await openLink();
  for (const [index, step] of script.split(' ').entries()) {
    const [, kind, digits] = /(\D+)(\d+)/.exec(step);
    const number = Number(digits);
    if (kind !== 'wait') deliver(PACKETS[kind](number, index), number);
    await world.advance(20 * (kind === 'wait' ? number : 1));
  }
  return slotsIn(seen.audio).join(' ');
};

// prettier-ignore
const CASES = [
  ['loss leaves a hole', 'v1 wait2 v4 v5', '0 3 4'],
  ['a late packet takes its own place', 'v1 v3 v4 v2 v5', '0 2 3 1 4'],
  ['the first packet may be overtaken', 'v2 v1 v3', '0 -1 1'],
  ['copies are dropped', 'v1 v1 v2 v3 v2 v4 end5 v4', '0 1 2 3'],
  ['a ping leaves no hole', 'v1 ping2 ping2 v3 v4', '0 1 2'],
  ['a packet may be late across a ping', 'v1 ping3 v4 v2 v5', '0 2 1 3'],
  ['the counter may wrap at 15 bits', 'v32766 v0 v32767 v1', '0 2 1 3'],
  ['the counter may wrap at 16 bits', 'v65534 v0 v65535 v1', '0 2 1 3'],
  ['the counter may wrap anywhere', 'v31999 v32000 v0 v1', '0 1 2 3'],
  ['the counter may restart in mid-over', 'v0 v1 v2 n0 n1 n2', '0 1 2 3 4 5'],
  ['the counter may leap', 'v1 v2 v9000 v9001', '0 1 2 3'],
  ['the counter may stand still', 'n0 n0 v0 v0 end0 wait5 n0', '0 1 2 3 10'],
  ['each transmission starts on the clock', 'v1 end2 wait8 v3 v4', '0 10 11'],
  ['each may count from zero', 'v40 v41 end42 v0 v1', '0 1 3 4'],
  ['the same one may come again', 'v0 v1 end2 wait20 v0 v1', '0 1 23 24'],
  ['a closing packet may carry audio', 'v1 last2 wait8 v3', '0 1 10'],
  ['a closing packet may be lost', 'v1 v2 wait97 ping4 v5 v6', '0 1 100 101'],
  ['a closing packet may be early', 'v1 end3 v2 wait7 v4', '0 1 10'],
  ['a stale one closes nothing', 'v1 end2 v3 end2 wait9 v4', '0 2 3'],
  ['a stall is no new transmission', 'v1 v2 wait400 v3 v4', '0 1 2 3'],
  ['nor is one that drops packets', 'v1 wait200 v177 v178', '0 176 177'],
  ['a sender need not close', 'v1 wait599 v2 v3', '0 600 601']
];

for (const [name, script, slots] of CASES) {
  test(name, async () => assert.equal(await slotsOf(script), slots));
}

test('on a rough network each frame keeps its place, once', async () => {
  const conditions = { jitterMs: 90, loss: 0.1, duplication: 0.1 };
  const link = await openLink({}, createWorld(conditions));
  const offsets = new Set();
  link.transport.on('audio', (ms, frame) => offsets.add(ms - 20 * frame[0]));
  for (const index of range(3000)) {
    link.deliver(usrpVoice(frameOf(index)), (64000 + index) % 65536);
    await link.world.advance(20);
  }
  const timestamps = link.seen.audio;
  assert.equal(offsets.size, 1);
  assert.equal(new Set(timestamps).size, timestamps.length);
  assert.ok(timestamps.length > 2600);
});
