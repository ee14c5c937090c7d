import { peakOf, renderNotes } from '@fullquiet/engine';
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { describe, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import { createStandInBridge } from '../bridge/index.js';
import { LOGINS, createStandInNode } from '../node/index.js';
import { LOOPBACK, createNodeNet } from '../nodeNet.js';
import { readWav, writeWav } from '../sound/wav.js';
import { startTicker } from '../ticker.js';

const SCRIPT = join(import.meta.dirname, 'index.js');
const TONE_PEAK = 12000;

const serve = async (t, create) => {
  const net = createNodeNet();
  const server = await create({ net, now: () => performance.now() });
  t.after(startTicker(server.tick));
  t.after(() => server.close());
  return server;
};

const freePort = async () => {
  const socket = await createNodeNet().open(0, () => {});
  socket.close();
  return socket.port;
};

const accountAt = ({ port }) => ({
  protocol: 'iax2',
  host: LOOPBACK,
  port,
  nodeNumber: '1999',
  callerId: 'N0CALL',
  ...LOGINS.quick
});

const startCall = (t, account, ...options) => {
  const folder = mkdtempSync(join(tmpdir(), 'fullquiet-'));
  const json = typeof account === 'string' ? account : JSON.stringify(account);
  writeFileSync(join(folder, 'account.json'), json);
  writeWav(join(folder, 'short.wav'), renderNotes([[400, 1000]], TONE_PEAK));
  writeWav(join(folder, 'long.wav'), renderNotes([[60000, 1000]], TONE_PEAK));

  const child = spawn(process.execPath, [SCRIPT, 'account.json', ...options], {
    env: { ...process.env, INIT_CWD: folder },
    stdio: ['pipe', 'pipe', 'ignore']
  });
  const exitCode = once(child, 'exit').then(([code]) => code);
  const lines = createInterface(child.stdout)[Symbol.asyncIterator]();
  t.after(async () => {
    child.kill('SIGKILL');
    await exitCode;
    rmSync(folder, { recursive: true });
  });

  const next = async (event, fits = () => true) => {
    const { value, done } = await lines.next();
    assert.ok(!done, `The call ended with no ${event} that fits ${fits}`);
    const printed = JSON.parse(value);
    return printed.event === event && fits(printed)
      ? printed
      : next(event, fits);
  };

  return {
    folder,
    exitCode,
    next,
    reach: wanted => next('callState', ({ state }) => state === wanted),
    type: line => child.stdin.write(`${line}\n`),
    endInput: () => child.stdin.end()
  };
};

describe('the call command', { concurrency: true, timeout: 60000 }, () => {
  test('talks, dials, texts, records and leaves', async t => {
    const node = await serve(t, createStandInNode);
    const call = startCall(t, accountAt(node), '--record', 'out.wav');
    const loudest = () =>
      peakOf(readWav(join(call.folder, 'out.wav')).subarray(-80000));
    await call.reach('connected');

    call.type('send short.wav');
    await call.next('tx', ({ on }) => !on);
    while (loudest() < 0.9 * TONE_PEAK) await sleep(100, null, t);

    call.type('text Good morning');
    call.type('dtmf *3 1998');
    const { nodes } = await call.next('nodeStatus', list => list.nodes.length);
    assert.equal(nodes[0].nodeNumber, '1998');
    node.sendText('QSY 2');
    assert.deepEqual(await call.next('text'), {
      event: 'text',
      from: '1999',
      body: 'QSY 2'
    });

    call.type('status');
    call.endInput();
    assert.equal(await call.exitCode, 0);
    const { calls, keyed, digits, texts } = node.report();
    assert.deepEqual([calls, keyed, digits], [0, false, '*31998*70']);
    assert.deepEqual(texts, [{ from: 'N0CALL', body: 'Good morning' }]);
  });

  test('reports a refused login in the words of the node', async t => {
    const node = await serve(t, createStandInNode);
    const call = startCall(t, { ...accountAt(node), password: 'wrong' });
    const failure = await call.next('registration', ({ reason }) => reason);
    assert.equal(failure.state, 'failed');
    assert.match(failure.reason, /No authority found/);
    assert.equal(await call.exitCode, 1);
  });

  test('drops what cannot run, and keeps the transmit timeout', async t => {
    const node = await serve(t, createStandInNode);
    const call = startCall(t, accountAt(node), '--timeout', '1');
    const refusalOf = async line => {
      call.type(line);
      return (await call.next('error')).reason;
    };
    assert.match(await refusalOf('dtmf *70'), /Not connected/);
    await call.reach('connected');
    assert.match(await refusalOf('constructor'), /Unknown command/);
    assert.match(await refusalOf('send missing.wav'), /missing\.wav/);
    assert.match(await refusalOf(`text ${'x'.repeat(256)}`), /255/);
    assert.ok(await refusalOf('dtmf *3x'));
    assert.match(await refusalOf('send long.wav\nsend long.wav'), /Already/);
    assert.equal((await call.next('tx', ({ on }) => !on)).cause, 'timeout');

    node.kick();
    assert.equal(await call.exitCode, 1);
    assert.equal(node.report().digits, '');
  });

  test('names the field of an invalid account', async t => {
    const call = startCall(t, accountAt({ port: 70000 }));
    assert.match((await call.next('error')).reason, /^port: .*65535/);
    assert.equal(await call.exitCode, 1);
  });

  test('does not quote a broken account file', async t => {
    const call = startCall(t, '{ "password": hunter2 }');
    assert.doesNotMatch((await call.next('error')).reason, /hunter2/);
    assert.equal(await call.exitCode, 1);
  });

  test('calls a USRP bridge', async t => {
    const bridge = await serve(t, createStandInBridge);
    const call = startCall(t, {
      protocol: 'usrp',
      host: LOOPBACK,
      port: bridge.port,
      usrpRxPort: await freePort(),
      usrpPeer: 'bridge',
      callerId: 'N0CALL',
      dmrId: '3100001'
    });
    await call.next('bridgeStatus');
    bridge.talk(renderNotes([[400, 1000]]), { callsign: 'N1CALL' });
    assert.equal((await call.next('talker')).callerId, 'N1CALL');
    call.endInput();
    assert.equal(await call.exitCode, 0);
  });
});
