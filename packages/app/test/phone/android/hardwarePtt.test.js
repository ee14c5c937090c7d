import { expect, jest, test } from '@jest/globals';

import { bootRadio } from '../bootRadio.js';

const PTT_KEY = 230;

test('an intent transmits with the screen locked and timers frozen', async () => {
  const { os, onAir, isKeyed, advance } = await bootRadio({
    intentAction: 'radio.PTT'
  });
  const onTimer = jest.fn();
  setTimeout(onTimer);
  os.setInSight(false);

  os.broadcast('radio.PTT', { ptt: true });
  await advance(2000);
  expect(onAir.length).toBeGreaterThan(90);
  expect(os.lockScreen().text).toContain('Transmitting');

  os.broadcast('radio.PTT', { ptt: false });
  await advance(1000);
  expect(isKeyed()).toBe(false);
  expect(onTimer).not.toHaveBeenCalled();
});

test('a key whose release is lost does not stay on the air', async () => {
  const { os, isKeyed, advance, until } = await bootRadio({
    hwKeyCode: PTT_KEY
  });
  os.key(PTT_KEY, true);
  await until(isKeyed);
  os.appState.emit('blur');
  await advance(1000);

  expect(isKeyed()).toBe(false);
});
