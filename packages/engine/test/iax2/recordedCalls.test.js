// The fixtures were recorded from Asterisk 22.10.1 with app_rpt 3.10.4.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { NODE, PORT, createClient } from './rig.js';
import { decodeIaxFrame, peakOf } from '../../index.js';

const load = name => {
  const file = new URL(`fixtures/${name}.jsonl`, import.meta.url);
  const lines = readFileSync(file, 'utf8').trim().split('\n');
  const [{ username, password }, ...rest] = lines.map(line => JSON.parse(line));
  const datagrams = rest.map(({ hex, ...line }) => {
    const bytes = Buffer.from(hex, 'hex');
    return { ...line, ...decodeIaxFrame(bytes), bytes };
  });
  return { login: { username, password }, datagrams };
};

// The node's bytes as recorded, bar the client's call and sequence numbers.
const readdress = ({ kind, bytes }, sent) => {
  if (kind === 'MINI') return bytes;
  const last = sent.findLast(({ kind }) => !['ACK', 'VNAK'].includes(kind));
  bytes.writeUInt16BE(last.source, 2);
  bytes[9] = last.outSeq + 1;
  return bytes;
};

const replay = async (name, account) => {
  const { login, datagrams } = load(name);
  const client = createClient();
  const { world, sent } = client;
  const socket = await world.netAt(NODE).open(PORT, () => {});
  client.open({ ...login, register: false, ...account });
  await world.until(() => sent.length);
  for (const datagram of datagrams.filter(({ from }) => from === 'node')) {
    await world.advance(Math.max(1, datagram.ms - world.now()));
    const { port, address } = sent[0].from;
    socket.send(readdress(datagram, sent), port, address);
  }
  await world.advance(200);
  return { ...client, recorded: datagrams };
};

const elementsOf = (frames, wanted) =>
  frames.filter(({ kind }) => kind === wanted).map(frame => frame.elements);

test('phone mode: we log in as the recorded client did', async () => {
  const { sent, recorded, states } = await replay('call-p-ok');
  for (const kind of ['NEW', 'AUTHREP']) {
    assert.deepEqual(elementsOf(sent, kind), elementsOf(recorded, kind));
  }
  assert.deepEqual(states('callState'), ['connecting', 'ringing', 'connected']);
  const greetingEndedAt = recorded.find(({ kind }) => kind === 'OPTION').ms;
  assert.ok(sent.find(({ kind }) => kind === 'TEXT').sentAt > greetingEndedAt);
});

test('GSM speech is heard, frame for frame', async () => {
  const { heard, received } = await replay('voice-gsm', { codec: 'gsm' });
  const packets = received.filter(({ kind }) => /VOICE|MINI/.test(kind));
  const timesOf = frames => frames.map(({ timestamp }) => timestamp);
  assert.deepEqual(timesOf(heard.audio), timesOf(packets));
  assert.ok(heard.audio.some(({ frame }) => peakOf(frame) > 2000));
});

test('messages are shown and nothing else is', async () => {
  const { heard } = await replay('text-in');
  assert.equal(heard.text.length, 8);
  assert.deepEqual(heard.text[0], { from: '1999', body: 'QSY 2' });
  assert.deepEqual(heard.text[7], { from: 'N0CALL/2', body: 'grüße 73 📻' });
});

test('the list follows links that come, go and fail', async () => {
  const { heard } = await replay('link-commands');
  const lists = heard.nodeStatus.map(({ nodes }) =>
    nodes.map(node => Object.values(node).join(' ')).join()
  );
  assert.deepEqual(
    lists.filter((list, at) => list !== lists[at - 1]).slice(0, 6),
    [
      '',
      '1998 transceive true',
      '1998 transceive true,1997 transceive false',
      '',
      '1998 transceive true',
      '1998 monitor true,1997 monitor '
    ]
  );
  assert.deepEqual(heard.linkReply, [
    { result: 'already' },
    { result: 'failed', nodeNumber: '1996' }
  ]);
  assert.deepEqual(heard.text, []);
});

const REFUSALS = [
  ['call-wrong-password', 'login', 'password', 'No authority found'],
  [
    'call-short-node',
    'numberRefused',
    'nodeNumber',
    'No such context/extension'
  ],
  ['call-bad-codec', 'codec', 'codec', 'Unable to negotiate codec'],
  ['call-unknown-node', 'unknownNode', 'nodeNumber'],
  ['call-p-no-name', 'nameRefused', 'callerId'],
  ['call-token-required', 'callToken'],
  ['end-by-node', 'disconnected']
];

for (const [name, code, field, said] of REFUSALS) {
  test(`${name} ends with the fault ${code}`, async () => {
    const fault = (await replay(name)).fault();
    assert.deepEqual(
      [fault.code, fault.field, fault.said],
      [code, field, said]
    );
    assert.equal(fault.retry, code === 'callToken');
  });
}
