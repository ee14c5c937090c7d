import assert from 'node:assert/strict';
import { test } from 'node:test';

import { connectRig } from '../../../../dev/sim/rig.js';

const PTT = 230;

const withHandset = async settings => {
  const rig = await connectRig('plain', {
    settings: { hwKeyCode: PTT, intentPreset: 'zello', ...settings }
  });
  const { phone } = rig;
  const moves = {
    key: () => phone.pressKey(PTT, true),
    keyRepeat: () => phone.pressKey(PTT, true, true),
    keyUp: () => phone.pressKey(PTT, false),
    cast: () => phone.broadcast('com.zello.ptt.down'),
    castUp: () => phone.broadcast('com.zello.ptt.up')
  };

  /** Takes moves, and pauses in ms. Gives whether they leave us keyed. */
  const play = async script => {
    for (const move of `${script} 300`.split(' ')) {
      await (moves[move] ?? rig.wait)(Number(move));
    }
    return rig.plain.report().keyed;
  };
  return { ...rig, play };
};

const SCRIPTS = [
  ['hold', 'quick presses each key', 'key 100 keyUp 300 key', true],
  ['hold', 'a key repeat alone never keys', 'keyRepeat', false],
  ['hold', 'either path’s release unkeys', 'key cast 2000 castUp', false],
  [
    'hold',
    'a late second report does not key',
    'key 2000 keyUp 300 cast',
    false
  ],
  [
    'hold',
    'repeats do not key after the timeout',
    'cast 4000 cast 1100 cast keyRepeat',
    false
  ],
  [
    'toggle',
    'a press by two paths counts once',
    'key cast 100 keyUp castUp',
    true
  ],
  [
    'toggle',
    'repeats do not toggle',
    'cast 600 cast 600 cast 600 cast castUp',
    true
  ],
  [
    'toggle',
    'a late second report does not key',
    'key keyUp 500 key keyUp 500 cast castUp',
    false
  ],
  ['toggle', 'a press unkeys after a lost release', 'cast 2000 cast', false]
];

for (const [pttMode, name, script, keyed] of SCRIPTS) {
  test(`${pttMode}: ${name}`, async () => {
    const { play } = await withHandset({ pttMode, pttTimeoutSec: 3 });
    assert.equal(await play(script), keyed);
  });
}

for (const [move, change] of [
  ['key', { hwKeyCode: 24 }],
  ['cast', { intentPreset: null }]
]) {
  test(`changing ${Object.keys(change)} lets go of a held button`, async () => {
    const { play, radio } = await withHandset();
    assert.equal(await play(move), true);
    radio.changeSettings(change);
    assert.equal(await play('0'), false);
  });
}

test('the test view shows presses and transmits none', async () => {
  const { play, radio, state, voice } = await withHandset();
  const close = radio.hardware.test();
  await play('key keyUp 1000 cast');
  assert.deepEqual(state('hardware').presses, [
    { label: 'Broadcast', down: true },
    { label: 'Key 230', down: false },
    { label: 'Key 230', down: true }
  ]);
  close();
  await play('cast castUp');
  assert.deepEqual(voice(), []);
  assert.equal(await play('cast'), true);
});

test('a press in the test view still ends a latched over', async () => {
  const { play, radio } = await withHandset({ pttMode: 'toggle' });
  await play('key keyUp');
  radio.hardware.test();
  assert.equal(await play('key keyUp'), false);
});

test('a test view left open does not disable the key behind the lock screen', async () => {
  const { play, radio, phone } = await withHandset();
  radio.hardware.test();
  phone.setForeground(false);
  assert.equal(await play('key'), true);
});

test('"press the key now" takes any key, and does not transmit', async () => {
  const { play, radio, phone } = await withHandset();
  const codes = [];
  radio.hardware.captureKey(code => codes.push(code));
  phone.pressKey(24, true);
  assert.equal(await play('key keyRepeat'), false);
  assert.deepEqual(codes, [24, PTT]);
});

test('number keys reach the keypad only while it asks', async () => {
  const { radio, phone } = await withHandset();
  const digits = [];
  const close = radio.hardware.captureDigits(digit => digits.push(digit));
  [17, 14, 7, 18].forEach(code => phone.pressKey(code, true));
  close();
  phone.pressKey(8, true);
  assert.equal(digits.join(''), '*70#');
});
