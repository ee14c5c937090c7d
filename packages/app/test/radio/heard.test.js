import { encodeUsrpPacket, peakOf, usrpCaller } from '@fullquiet/engine';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { connectRig } from '../../../../dev/sim/rig.js';
import { generateVoice } from '../../../../dev/sound/voice.js';

const SPEECH = generateVoice(2);

const talkers = ({ state }) =>
  state('heard')
    .overs.map(({ talker }) => talker?.callerId)
    .reverse();

test('a node is asked once per over, and an unknown talker is not guessed', async () => {
  const rig = await connectRig();
  const queries = [];
  rig.node.on('text', (_, text) => text.startsWith('K?') && queries.push(text));
  rig.node.link(2345);
  for (const from of [2345, 'a phone']) {
    rig.node.talk(SPEECH, { from });
    await rig.wait(4000);
  }
  assert.deepEqual(talkers(rig), ['2345', undefined]);
  assert.equal(queries.length, 2);
});

test('a bridge’s talkers are told apart, even back to back', async () => {
  const rig = await connectRig('bridge');
  rig.bridge.talk(SPEECH, { callsign: 'N1CALL', dmrId: '7654321' });
  rig.bridge.talk(SPEECH, { callsign: 'N2CALL', dmrId: '7654322' });
  rig.bridge.talk(SPEECH);
  await rig.wait(1000);
  const { callerId, talkgroup } = rig.state('heard').current.talker;
  assert.deepEqual([callerId, talkgroup], ['N1CALL', '91']);
  await rig.wait(7000);
  assert.deepEqual(talkers(rig), ['N1CALL', 'N2CALL', undefined]);
});

test('a name that comes just after the voice is given to that over', async () => {
  const rig = await connectRig('bridge');
  rig.bridge.talk(SPEECH);
  await rig.wait(700);
  rig.bridge.sendRaw(encodeUsrpPacket(usrpCaller({ text: 'N1CALL' }), 0));
  await rig.wait(3000);
  assert.deepEqual(talkers(rig), ['N1CALL']);
});

test('an over can be replayed after the call, and audio then stops again', async () => {
  const { radio, node, phone, played, state, wait } = await connectRig();
  node.talk(SPEECH);
  await wait(1500);
  radio.call.disconnect();
  await wait(2000);
  const [over] = state('heard').overs;
  played.length = 0;
  await radio.heard.replay(over);
  assert.equal(state('heard').playing, over.id);
  await wait(3000);
  assert.ok(played.filter(frame => peakOf(frame) > 500).length > 30);
  assert.deepEqual(
    [state('heard').playing, phone.state().running],
    [null, false]
  );
});
