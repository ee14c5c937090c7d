import assert from 'node:assert/strict';
import { test } from 'node:test';

import { connectSession, openSession } from './rig.js';
import { ACCOUNTS } from '../../../../dev/sim/farEnds.js';

const LATCH = { latch: true };

// Each move is followed by speech for long enough that any tail has left.
const keyedAfter = async moves => {
  const { session, speak, isKeyed, node } = await connectSession();
  const results = [];
  for (const move of moves) {
    move(session);
    await speak(300);
    assert.equal(node.report().keyed, isKeyed());
    results.push(isKeyed());
  }
  return results;
};

const press = (source, options) => session => session.press(source, options);
const release = source => session => session.release(source);
const together =
  (...moves) =>
  session =>
    moves.forEach(move => move(session));
const tap = together(press('key', LATCH), release('key'));
const force = session => session.forceUnkey('phoneCall');

const CASES = {
  'hold keys from the press to the release': [
    [press('key'), true],
    [release('key'), false]
  ],
  'toggle keys from one tap to the next': [
    [tap, true],
    [tap, false],
    [tap, true]
  ],
  'the release of a button that was not pressed changes nothing': [
    [press('key'), true],
    [release('screen'), true]
  ],
  'a tap on any button makes up for a lost release': [
    [press('key'), true],
    [together(press('screen'), release('screen')), false]
  ],
  'a held button ends an over that was latched': [
    [session => session.latch('notification'), true],
    [press('key'), true],
    [release('key'), false]
  ],
  'a toggle unkeys even if its last release was lost': [
    [press('key', LATCH), true],
    [press('key', LATCH), false]
  ],
  'a second tap while the tail leaves does not key again': [
    [tap, true],
    [together(tap, tap), false]
  ],
  'a forced unkey needs a release and a new press': [
    [press('key'), true],
    [force, false],
    [press('key'), false],
    [release('key'), false],
    [press('key'), true]
  ]
};

for (const [name, rows] of Object.entries(CASES)) {
  test(name, async () =>
    assert.deepEqual(
      await keyedAfter(rows.map(([move]) => move)),
      rows.map(([, keyed]) => keyed)
    )
  );
}

test('a button held from before the call is refused, and never keys', async () => {
  const { session, speak, seen, voice } = await openSession();
  session.connect(ACCOUNTS.quick);
  session.press('key');
  await speak(1000);
  session.press('key');
  await speak(100);
  assert.deepEqual(seen.txRefused, ['notConnected', 'held']);
  assert.deepEqual(voice(), []);
});

test('a microphone gets 1.5 s to start and may pause for 0.5 s', async () => {
  const { session, world, speak, seen, isKeyed } = await connectSession();
  const patience = async source => {
    session.press(source);
    if (source === 'running') await speak(100);
    const waitedMs = await world.until(() => !isKeyed(), 3000);
    assert.equal(seen.tx.at(-1).cause, 'microphone');
    return Math.floor(waitedMs / 100) / 10;
  };
  assert.equal(await patience('starting'), 1.5);
  assert.equal(await patience('running'), 0.5);
});

test('a microphone that fails to stop cannot keep the node keyed', async () => {
  const { session, speak, node } = await connectSession();
  session.on('capture', on => assert.ok(on, 'It will not stop'));
  session.press('key');
  await speak(200);
  assert.throws(() => force(session), /will not stop/);
  await speak(100);
  assert.equal(node.report().keyed, false);
});
