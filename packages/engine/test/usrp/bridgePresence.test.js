import assert from 'node:assert/strict';
import { test } from 'node:test';

import { frameOf, joinBridge, openBridgeLink } from './rig.js';
import {
  LINK_LOST,
  USRP_PING,
  USRP_TYPE,
  decodeUsrpPacket,
  encodeUsrpPacket,
  usrpText,
  usrpVoice
} from '../../index.js';

const JOIN = 'REG:DVSWITCH';

const missedIn = seen => seen.health.map(health => health.missedKeepAlives);

test('joins under the account’s callsign and ID, and leaves', async () => {
  const { world, transport, bridge, seen } = await joinBridge();
  const { joined, callsign, dmrId } = bridge.report();
  assert.deepEqual([joined, callsign, dmrId], [true, 'N0CALL', '1234567']);
  assert.deepEqual(seen.progress, ['found', 'answered', 'accepted']);
  assert.deepEqual(seen.health, [{ rttMs: 40, missedKeepAlives: 0 }]);

  transport.close();
  await world.advance(100);
  assert.equal(bridge.report().joined, false);
});

test('an unanswered join is repeated ever more slowly, and is not loss', async () => {
  const { world, textsSent, callState } = await openBridgeLink();
  await world.advance(100000);
  assert.deepEqual(
    textsSent(JOIN).map(({ sentAt }) => sentAt / 1000),
    [0, 2, 6, 14, 30, 60, 90]
  );
  assert.equal(textsSent('PING', USRP_TYPE.ping).length, 5);
  assert.deepEqual(callState(), { state: 'connected' });
});

test('a node taken for a bridge is neither pestered nor lost', async () => {
  const { world, deliver, textsSent, callState } = await openBridgeLink();
  deliver(usrpVoice(frameOf(1)));
  await world.advance(100000);
  assert.equal(textsSent(JOIN).length, 3);
  assert.deepEqual(callState(), { state: 'connected' });
});

test('a packet’s type may be big-endian', async () => {
  const { world, seen, deliverBytes } = await openBridgeLink();
  const bytes = encodeUsrpPacket(usrpText('REG:OK'), 0);
  bytes.subarray(20, 24).reverse();
  deliverBytes(bytes);
  await world.advance(20);
  assert.equal(seen.progress.at(-1), 'accepted');
});

test('a bridge is lost once three probes go unanswered', async () => {
  const { world, bridge, seen, callState } = await joinBridge();
  bridge.options.silent = true;
  assert.equal(await world.until(() => callState().fault), 30000);
  assert.deepEqual(callState(), { state: 'ended', fault: LINK_LOST });
  assert.deepEqual(missedIn(seen), [0, 1, 2, 3]);
});

test('a bridge with no heartbeat is not lost', async () => {
  const { world, seen, callState } = await joinBridge();
  world.conditions.drops = ({ bytes }) =>
    decodeUsrpPacket(bytes).type === USRP_TYPE.ping;
  await world.advance(100000);
  assert.deepEqual(callState(), { state: 'connected' });
  assert.deepEqual(missedIn(seen), [0]);
});

test('a bridge that has forgotten us is joined again', async () => {
  const { world, bridge, seen, callState } = await joinBridge();
  bridge.options.silent = true;
  bridge.dropClient();
  await world.advance(17000);
  bridge.options.silent = false;
  await world.advance(30000);
  assert.equal(bridge.report().joined, true);
  assert.deepEqual(callState(), { state: 'connected' });
  assert.equal(missedIn(seen).at(-1), 0);
});

test('being dropped ends the over and the call, for good', async () => {
  const { transport, bridge, callState, speak } = await joinBridge();
  transport.key();
  await speak(3);
  bridge.dropClient();
  await speak(5);
  assert.equal(callState().fault.code, 'dropped');
  assert.equal(callState().fault.retry, false);
  assert.equal(bridge.report().voiceFrames, 4);
  assert.equal(bridge.report().keyed, false);
});

test('the answer to an earlier call’s leave does not end this one', async () => {
  const { say, callState } = await openBridgeLink();
  await say('REG:UNREG');
  assert.deepEqual(callState(), { state: 'connected' });
});

for (const [text, retry, retryAfterMs] of [
  ['REG:EXITING 1 15', true, 15000],
  ['REG:EXITING 0 0', false],
  ['REG:EXITING 1 99999999', true, 3600000],
  ['REG:EXITING', true]
]) {
  test(`${text} says whether and when to call again`, async () => {
    const { say, callState } = await joinBridge();
    await say(text);
    const { fault } = callState();
    assert.deepEqual([fault.retry, fault.retryAfterMs], [retry, retryAfterMs]);
  });
}

test('no ping, status or repeated welcome is answered', async () => {
  const { world, sent, say, deliver } = await joinBridge();
  sent.length = 0;
  deliver(USRP_PING);
  for (const text of ['INFO:', 'INFO:{"last_tune":"9"}', 'REG:OK', JOIN]) {
    await say(text);
  }
  await world.advance(10000);
  assert.deepEqual(sent, []);
});
