import assert from 'node:assert/strict';
import { test } from 'node:test';

import { PEERS, PHONE } from './contractPeers.js';
import { createWorld } from '../../../dev/sim/world.js';
import { FRAME_MS, peakOf, renderNotes, toFrames } from '../index.js';

const AFTER_THE_END = ['registration', 'bytes', 'log'];
// prettier-ignore
const EVENTS = [
  ...AFTER_THE_END, 'callState', 'progress', 'audio', 'text', 'nodeStatus',
  'linkReply', 'talker', 'sendingTones', 'bridgeStatus', 'bridgeNotice',
  'bridgeMenu', 'health', 'closed'
];

const TONE = renderNotes([[200, 400]], 8000);
const isTone = frame => peakOf(frame) > 7000;

const setUp = async name => {
  const world = createWorld();
  const peer = await PEERS[name](world);
  const { transport } = peer;
  const history = [];
  for (const event of EVENTS) {
    transport.on(event, (value, frame) =>
      history.push({ event, value, frame })
    );
  }
  world.on('tick', transport.tick);

  const all = wanted => history.filter(({ event }) => event === wanted);
  const callState = () => all('callState').at(-1)?.value ?? {};
  const reach = state => world.until(() => callState().state === state);

  return {
    ...peer,
    world,
    history,
    all,
    callState,
    reach,
    connect() {
      transport.open(peer.account);
      return reach('connected');
    },
    async speak() {
      for (const frame of toFrames(TONE)) {
        transport.sendAudio(frame);
        await world.advance(FRAME_MS);
      }
    }
  };
};

// Every test ends so, whatever state it has left the call in.
const assertEndsCleanly = async ({ world, transport, history, ...call }) => {
  transport.close();
  await world.until(() => call.all('closed').length, 1000);
  assert.equal(world.socketsAt(PHONE), 0);
  transport.close();
  await world.advance(1000);
  assert.equal(call.isKeyed(), false);

  const changes = call.all('callState');
  const states = changes.map(({ value }) => value.state).join(' ');
  assert.match(states, /^connecting (ringing )?(connected )?ended$/);
  const later = history.slice(history.indexOf(changes.at(-1)) + 1);
  const unexpected = later.filter(
    ({ event }) => !AFTER_THE_END.includes(event)
  );
  assert.deepEqual(unexpected, [history.at(-1)]);
  assert.equal(history.at(-1).event, 'closed');
};

const testAll = (title, check, { except } = {}) => {
  for (const name of Object.keys(PEERS).filter(name => name !== except)) {
    test(`${name} ${title}`, async () => {
      const call = await setUp(name);
      await check(call);
      await assertEndsCleanly(call);
    });
  }
};

testAll('sends audio only while keyed', async ({ transport, ...call }) => {
  await call.connect();
  await call.speak();
  assert.equal(call.isKeyed(), false);
  transport.key();
  await call.speak();
  assert.equal(call.isKeyed(), true);
  transport.unkey();
  await call.speak();
  await call.speak();
  assert.equal(call.isKeyed(), false);
  assert.equal(call.frames().filter(isTone).length, 10);
});

testAll('hears whole frames 20 ms apart, even while keyed', async call => {
  await call.connect();
  call.transport.key();
  await call.speak();
  call.talk(TONE);
  await call.speak();
  await call.speak();
  const heard = call.all('audio').filter(({ frame }) => isTone(frame));
  assert.equal(heard.length, 10);
  heard.forEach(({ value, frame }, i) => {
    assert.equal(value, heard[0].value + i * FRAME_MS);
    assert.ok(frame instanceof Int16Array && frame.length === 160);
  });
  assert.ok(call.all('bytes').some(({ value }) => value.sent > 160));
  assert.ok(call.all('bytes').some(({ value }) => value.received > 160));
});

testAll('keeps strings of digits whole and in order', async call => {
  await call.connect();
  const results = ['12AB', '#', '90'].map(call.transport.sendDtmf);
  await call.world.advance(3000);
  assert.deepEqual(await Promise.all(results), [true, true, true]);
  assert.equal(call.digits(), '12AB#90');
  assert.equal(call.isKeyed(), false);
});

testAll('says truly whether a text was delivered', async call => {
  await call.connect();
  const result = call.transport.sendText('QSY 2');
  await call.world.advance(1000);
  assert.equal(await result, Boolean(call.texts));
  if (call.texts) assert.deepEqual(call.texts(), ['QSY 2']);
});

testAll('sends nothing unless connected', async ({ transport, ...call }) => {
  const tryEverything = async () => {
    transport.key();
    transport.sendAudio(toFrames(TONE)[0]);
    transport.requestTalker();
    const { sendDtmf, sendText, requestNodeStatus } = transport;
    const results = [sendDtmf('1'), sendText('QSY 2'), requestNodeStatus()];
    assert.deepEqual(await Promise.all(results), [false, false, false]);
  };
  await tryEverything();
  await Promise.all([call.connect(), tryEverything()]);
  await call.speak();
  transport.close();
  await tryEverything();
  await call.speak();
  assert.deepEqual([call.frames(), call.digits()], [[], '']);
});

testAll('unkeys and settles its promises on closing', async call => {
  await call.connect();
  call.transport.key();
  await call.speak();
  call.talk(TONE);
  const result = call.transport.sendDtmf('123');
  call.transport.close();
  await call.world.advance(1000);
  assert.deepEqual(call.callState(), { state: 'ended' });
  assert.equal(typeof (await result), 'boolean');
});

for (const event of ['callState', 'registration', 'progress', 'audio']) {
  testAll(`can be closed by a listener to ${event}`, async call => {
    const { transport, world } = call;
    transport.on(event, transport.close);
    transport.open(call.account);
    await world.advance(3000);
    transport.key();
    await call.speak();
    call.talk(TONE);
    await call.reach('ended');
    assert.equal(call.callState().fault, undefined);
  });
}

testAll('stays connected through two quiet minutes', async call => {
  await call.connect();
  await call.world.advance(120000);
  assert.equal(call.callState().state, 'connected');
  const { state } = call.all('registration').at(-1).value;
  assert.equal(state, call.account.protocol === 'usrp' ? 'n/a' : 'registered');
});

testAll(
  'reports a far end that has vanished',
  async call => {
    await call.connect();
    await call.world.advance(1000);
    call.vanish();
    await call.reach('ended');
    const { code, retry } = call.callState().fault;
    assert.deepEqual({ code, retry }, { code: 'lost', retry: true });
  },
  { except: 'USRP plain' }
);

testAll(
  'reports an unknown host',
  async call => {
    call.transport.open({ ...call.account, host: 'nowhere.example.org' });
    await call.reach('ended');
    assert.equal(call.callState().fault.field, 'host');
  },
  { except: 'fake' }
);
