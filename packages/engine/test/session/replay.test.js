import assert from 'node:assert/strict';
import { test } from 'node:test';

import { connectSession } from './rig.js';
import { holdsSound, joinFrames } from '../../../../dev/sim/sounds.js';
import { generateVoice } from '../../../../dev/sound/voice.js';
import { FRAME_MS, peakOf, toFrames } from '../../index.js';
import { createOvers } from '../../src/session/overs.js';

const SPEECH = generateVoice(2);
const isLoud = frame => peakOf(frame) > 200;

const hearOver = async () => {
  const rig = await connectSession('bridge');
  rig.bridge.talk(SPEECH);
  await rig.world.advance(4000);
  return { ...rig, over: rig.seen.overEnd[0], live: rig.played.splice(0) };
};

test('a replay is what was heard, from the first sound to the last', async () => {
  const { session, world, played, live, over, seen } = await hearOver();
  session.replay(over);
  await world.advance(4000);
  const spoken = live.slice(live.findIndex(isLoud), live.findLastIndex(isLoud));
  assert.ok(spoken.length > 80);
  assert.ok(holdsSound(played, joinFrames(spoken)));
  assert.deepEqual(seen.clip, [over.id, null]);
  assert.equal(seen.overEnd.length, 1);
});

test('live speech stops a replay', async () => {
  const { session, world, bridge, over, seen } = await hearOver();
  session.replay(over);
  bridge.talk(SPEECH);
  assert.ok((await world.until(() => seen.clip.length === 2)) < 700);
});

test('PTT stops a replay, and neither it nor a tone is transmitted', async () => {
  const { session, world, speak, voice, over, seen } = await hearOver();
  session.replay(over);
  await world.advance(500);
  assert.deepEqual(voice(), []);

  session.press('screen');
  session.replay(over);
  session.playTone('warning');
  await speak(1000, 7);
  assert.deepEqual(seen.clip, [over.id, null]);
  assert.deepEqual(
    new Set(voice().flatMap(({ samples }) => [...samples])),
    new Set([7])
  );
});

test('the tape holds the last five minutes of overs', () => {
  const ended = [];
  const overs = createOvers({
    events: { emit: (event, over) => event === 'overEnd' && ended.push(over) }
  });
  const twoMinutes = Array(60).fill(toFrames(SPEECH)).flat();
  const silence = toFrames(new Int16Array(80000));
  for (let i = 0; i < 4; i++) [...twoMinutes, ...silence].forEach(overs.hear);

  const keptMs = ended.map(over => [...overs.framesOf(over)].length * FRAME_MS);
  assert.deepEqual(ended.map(overs.isKept), [false, true, true, true]);
  assert.deepEqual(
    keptMs.map(ms => Math.round(ms / 60000)),
    [0, 1, 2, 2]
  );
  assert.equal(
    keptMs.reduce((a, b) => a + b),
    300000
  );
});
