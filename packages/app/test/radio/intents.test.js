import assert from 'node:assert/strict';
import { test } from 'node:test';

import { connectRig } from '../../../../dev/sim/rig.js';
import { INTENT_PRESETS } from '../../src/radio/intents.js';

const KNOX = 'com.samsung.android.knox.intent';
const OURS = 'org.example.PTT';

const pair = (stem, down, up) => [[stem + down], [stem + up]];
const byExtra = (action, name, values, others) =>
  values.map(value => [action, { [name]: value, ...others }]);
const byKeyEvent = action =>
  [
    { down: true },
    { down: false },
    { down: true, repeat: true },
    undefined
  ].map(event => [action, {}, event]);
const knox = (values, code) =>
  byExtra(
    `${KNOX}.action.HARD_KEY_REPORT`,
    `${KNOX}.extra.KEY_REPORT_TYPE`,
    values,
    { [`${KNOX}.extra.KEY_CODE`]: code }
  );
const meig = (values, keycode) =>
  byExtra('com.meigsmart.meigkeyaccessibility.onkeyevent', 'action', values, {
    keycode
  });

// What each handset sends: down, up, and then any that must never key.
const HANDSETS = [
  ['generic', pair('android.intent.action.PTT', '.down', '.up')],
  ['hytalk', pair('android.intent.action.PTT', '_DOWN', '_UP')],
  ['kyocera', byKeyEvent('com.kyocera.intent.action.PTT_BUTTON')],
  ['kyocera', byKeyEvent('com.kyocera.android.intent.action.PTT_BUTTON')],
  ['kyocera', byKeyEvent('com.kodiak.intent.action.PTT_BUTTON')],
  ['meig', [...meig([0, 1, 2, null], 142), ...meig([0], 141)]],
  ['runbo', pair('com.runbo.ptt.key', '.down', '.up')],
  ['xcover', [...knox([1, 2, 3], 1015), ...knox([1], 1079)]],
  ['sonim', pair('com.sonim.intent.action.PTT_KEY', '_DOWN', '_UP')],
  [
    'sonimCarrier',
    byExtra(
      'com.mcx.intent.action.CRITICAL_COMMUNICATION_CONTROL_KEY',
      'state',
      [1, 0, 2, undefined]
    )
  ],
  ['unipro', pair('unipro.hotkey.ptt', '.down', '.up')],
  ['zello', pair('com.zello.ptt', '.down', '.up')]
];

const CASES = [
  ...HANDSETS.map(([intentPreset, intents]) => [{ intentPreset }, intents]),
  [
    { intentAction: OURS },
    byExtra(OURS, 'ptt', [true, false, undefined, 'maybe'])
  ],
  [{ intentAction: OURS }, byExtra(OURS, 'ptt', ['True', 'false'])],
  [
    { intentDown: `${OURS}_ON`, intentUp: `${OURS}_OFF` },
    pair(OURS, '_ON', '_OFF')
  ]
];

for (const [settings, intents] of CASES) {
  test(`${intents[0][0]} keys, and only a clear down does`, async () => {
    const { phone, plain, wait } = await connectRig('plain', { settings });
    for (const intent of intents) {
      phone.broadcast(...intent);
      await wait(300);
      assert.equal(plain.report().keyed, intent === intents[0]);
    }
  });
}

test('every preset is tried above', () => {
  assert.deepEqual(
    new Set(HANDSETS.map(([name]) => name)),
    new Set(Object.keys(INTENT_PRESETS))
  );
});

test('no broadcast is listened to by default, nor half a pair', async () => {
  const { phone, radio } = await connectRig('plain');
  for (const change of [{}, { intentDown: OURS }, { intentUp: OURS }]) {
    radio.changeSettings(change);
    assert.deepEqual(phone.state().listening.actions, []);
  }
});
