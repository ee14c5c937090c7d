import assert from 'node:assert/strict';
import { test } from 'node:test';

import { NODE, PORT, connect } from './rig.js';
import { dial, dialAndConnect } from './scriptedNode.js';
import { encodeIaxFrame } from '../../index.js';

test('frames for another call are dropped', async () => {
  const { put, world, heard, states } = await dialAndConnect();
  put({ kind: 'HANGUP', source: 778 });
  put({ kind: 'HANGUP', destination: 1 });
  put({ kind: 'MINI', source: 778, payload: new Uint8Array(160) });
  await world.advance(100);
  assert.equal(states('callState').at(-1), 'connected');
  assert.deepEqual(heard.audio, []);
});

test('so are those from another host or port', async () => {
  const { world, sent, received, states } = await connect();
  const accept = received.find(({ kind }) => kind === 'ACCEPT');
  const inval = encodeIaxFrame({ ...accept, kind: 'INVAL' });
  for (const [host, port] of [
    ['192.0.2.9', PORT],
    [NODE, PORT + 1]
  ]) {
    const socket = await world.netAt(host).open(port, () => {});
    socket.send(inval, sent[0].from.port, sent[0].from.address);
  }
  await world.advance(100);
  assert.equal(states('callState').at(-1), 'connected');
});

test('a frame of an unknown kind is acknowledged', async () => {
  const { sendBytes, world, sent, received } = await dialAndConnect();
  const unknown = received
    .findLast(({ kind }) => kind === 'OPTION')
    .bytes.slice();
  unknown[8]++;
  unknown[10] = 99;
  sendBytes(unknown);
  await world.advance(20);
  assert.deepEqual([sent.at(-1).kind, sent.at(-1).inSeq], ['ACK', 4]);
});

test('no frame, however garbled or untimely, throws', async () => {
  const { random } = (await dial()).world;
  const below = limit => Math.floor(random() * limit);
  for (let run = 0; run < 80; run++) {
    const call = await (run % 2 ? dial() : dialAndConnect());
    const ends = call.received[0].bytes.subarray(0, 4);
    for (let outSeq = 0; outSeq < 40; outSeq++) {
      const noise = Array.from({ length: below(4) ** 3 }, () => below(256));
      const type = below(2) ? 6 : below(12);
      const header = [...ends, below(256), 0, 0, 0, outSeq, below(8), type];
      call.sendBytes([...header, below(42), ...noise]);
      call.sendBytes([ends[0] & 0x7f, ends[1], ...noise]);
      call.sendBytes(noise);
    }
    await call.world.advance(40);
    call.transport.close();
    assert.ok((await call.untilClosed()) < 1000);
  }
});
