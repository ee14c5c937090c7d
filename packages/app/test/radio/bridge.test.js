import assert from 'node:assert/strict';
import { test } from 'node:test';

import { connectRig } from '../../../../dev/sim/rig.js';

const tuned = ({ state }) => {
  const { mode, talkgroup, wanted } = state('bridge');
  return [mode, talkgroup, wanted];
};

test('a favourite in another mode changes mode, waits, then tunes', async () => {
  const rig = await connectRig('bridge');
  const favourite = { mode: 'P25', dialString: '10200' };
  rig.radio.bridge.tune(favourite);
  await rig.wait(1000);
  assert.deepEqual(tuned(rig), ['DMR', '91', favourite]);
  await rig.wait(3000);
  assert.deepEqual(tuned(rig), ['P25', '10200', null]);
  assert.deepEqual(rig.bridge.report().dialled, ['*P25', '10200']);
});

test('a mode that the bridge does not take up is reported', async () => {
  const rig = await connectRig('bridge');
  rig.radio.bridge.tune({ mode: 'M17' });
  await rig.wait(10500);
  assert.deepEqual(tuned(rig), ['DMR', '91', null]);
  assert.deepEqual(rig.takeNotices(), ['The bridge did not confirm']);
});

test('nothing tunes while transmitting', async () => {
  const { radio, bridge, wait, takeNotices } = await connectRig('bridge');
  radio.ptt.down('screen');
  radio.bridge.tune({ dialString: '92' });
  radio.sendDigits('93');
  await wait(500);
  assert.deepEqual(bridge.report().dialled, []);
  assert.deepEqual(takeNotices(), [
    'Not while transmitting',
    '93 was not sent'
  ]);
});

test('private calls remember the talkgroup to go back to', async () => {
  const { radio, state, wait } = await connectRig('bridge');
  for (const [dialString, wayBack] of [
    ['7654321#', '91'],
    ['7654322#', '91'],
    ['91', null]
  ]) {
    radio.bridge.tune({ dialString });
    await wait(1000);
    assert.equal(state('bridge').wayBack, wayBack);
  }
});

test('the bridge’s pop-ups and menus are shown, and go with the call', async () => {
  const { radio, bridge, state, wait } = await connectRig('bridge');
  const menu = [{ dialString: '91', label: 'World' }];
  bridge.popUp('Net at eight');
  bridge.menu(menu);
  await wait(100);
  assert.equal(state('attention').notice.text, 'Net at eight');
  assert.deepEqual(
    [state('bridge').menu, state('bridge').menuOpen],
    [menu, true]
  );
  radio.call.disconnect();
  assert.deepEqual(state('bridge').menu, []);
});
