import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { joinBridge } from './rig.js';

// What the functions of pyUC (DVSwitch/USRP_Client at 0225dd9) gave to its
// socket for these actions, in this order, as N0CALL with ID 1234567 on slot 2.
const PYUC = JSON.parse(
  readFileSync(new URL('fixtures/pyucPackets.json', import.meta.url))
);
const HEADER_DIGITS = 64;

test('each action sends the bytes that pyUC sends', async () => {
  const { world, transport, sent } = await joinBridge();
  const ramp = Int16Array.from({ length: 160 }, (_, i) => i * 400 - 32000);
  const actions = {
    join() {},
    talkgroup: () => transport.sendTalkgroup('91', 'DMR'),
    privateCall: () => transport.sendTalkgroup('9990#', 'DMR'),
    unlink: () => transport.sendTalkgroup('4000', 'DMR'),
    macro: () => transport.sendTalkgroup('*BM'),
    mode: () => transport.sendMode('DSTAR').then(() => world.advance(2500)),
    reflector: () => transport.sendTalkgroup('REF999CL', 'DSTAR'),
    unlinkReflector: () => transport.sendTalkgroup('       U', 'DSTAR'),
    async over() {
      transport.key();
      transport.sendAudio(ramp);
      await world.advance(20);
      transport.sendAudio(ramp);
      transport.unkey();
    },
    ping() {},
    leave: () => transport.close()
  };

  const ours = {};
  for (const [name, act] of Object.entries(actions)) {
    await act();
    await world.until(() => sent.length >= PYUC[name].length);
    ours[name] = sent.splice(0).map(p => Buffer.from(p.bytes).toString('hex'));
  }

  // pyUC's closing packet also carries what its microphone heard after release.
  const over = PYUC.over.with(-1, PYUC.over.at(-1).slice(0, HEADER_DIGITS));
  assert.deepEqual(ours, { ...PYUC, over });
});
