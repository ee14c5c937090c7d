import { peakOf } from '@fullquiet/engine';
import { expect, test } from '@jest/globals';

import { STATION_PEAK, bootRadio } from './bootRadio.js';
import { VOICE_PEAK } from './standIns/recorder.js';

test('a call is heard, talks, sends digits and leaves nothing behind', async () => {
  const phone = await bootRadio();
  const { os, radio, node, onAir, advance } = phone;
  expect((await phone.hearStation()) / STATION_PEAK).toBeCloseTo(1, 1);

  radio.ptt.down('screen');
  await advance(1000);
  expect(os.screenKeptOn).toBe(true);
  radio.ptt.up('screen');
  await advance(1000);
  const spoken = onAir.filter(frame => peakOf(frame) > VOICE_PEAK * 0.9);
  expect(spoken.length).toBeGreaterThanOrEqual(50);
  expect(phone.isKeyed()).toBe(false);
  expect(os.screenKeptOn).toBe(false);

  radio.sendDigits('*3 2345');
  await phone.until(() => node.report().links.includes('2345'));

  radio.call.disconnect();
  await advance(2000);
  expect(node.report()).toMatchObject({ calls: 0, keyed: false });
  expect(os.held()).toEqual([]);
  expect(os.openSockets()).toBe(0);
  expect(os.lockScreen()).toBeNull();
});

test('the lock screen talks, stops and disconnects', async () => {
  const { os, node, isKeyed, advance } = await bootRadio();
  os.setInSight(false);
  expect(os.lockScreen()).toMatchObject({
    title: 'Home node',
    text: 'Registered · Connected'
  });

  os.tapOnLockScreen('Talk');
  await advance(2000);
  expect(isKeyed()).toBe(true);
  expect(os.lockScreen().text).toBe('Registered · Transmitting');

  os.tapOnLockScreen('Stop');
  await advance(1000);
  expect(isKeyed()).toBe(false);

  os.tapOnLockScreen('Disconnect');
  await advance(2000);
  expect(node.report().calls).toBe(0);
  expect(os.held()).toEqual([]);
});

test('a phone call unkeys, and only receive comes back', async () => {
  const { os, radio, isKeyed, hearStation, advance, until } = await bootRadio();
  radio.ptt.down('screen');
  await until(isKeyed);
  os.setPhoneCall(true);
  await advance(1000);
  expect(isKeyed()).toBe(false);

  os.setPhoneCall(false);
  expect((await hearStation()) / STATION_PEAK).toBeCloseTo(1, 1);
  expect(isKeyed()).toBe(false);
});

test('losing a headset unkeys, and keeps the call', async () => {
  const { os, radio, call, isKeyed, advance, until } = await bootRadio();
  os.connectHeadset('bluetooth');
  await advance(100);
  radio.ptt.down('screen');
  await until(isKeyed);
  os.connectHeadset('none');
  await advance(1000);

  expect(isKeyed()).toBe(false);
  expect(call().callState).toBe('connected');
});

test('a loudspeaker that would echo is lowered while keyed', async () => {
  const { radio, hearStation } = await bootRadio({ audioProfile: 'music' });
  radio.ptt.down('screen');

  expect((await hearStation()) / STATION_PEAK).toBeCloseTo(0.1, 2);
});

test('with every permission refused it still receives', async () => {
  const refuses = ['microphone', 'bluetooth', 'notifications'];
  const { radio, onAir, hearStation } = await bootRadio({}, { refuses });
  radio.ptt.down('screen');

  expect((await hearStation()) / STATION_PEAK).toBeCloseTo(1, 1);
  expect(onAir).toEqual([]);
});

test('a microphone granted during a call works from the lock screen', async () => {
  const { os, isKeyed, advance } = await bootRadio(
    {},
    { refuses: ['microphone'] }
  );
  os.granted.add('microphone');
  for (const inSight of [false, true, false]) {
    os.setInSight(inSight);
    await advance(500);
  }
  os.tapOnLockScreen('Talk');
  await advance(2000);

  expect(isKeyed()).toBe(true);
});
