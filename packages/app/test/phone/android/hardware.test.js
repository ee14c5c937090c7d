import { expect, test } from '@jest/globals';

import { IN_CALL, bootPhone } from '../bootPhone.js';

const [BACK, DIGIT_1, DPAD_UP, VOLUME_UP, PTT] = [4, 8, 19, 24, 230];

const listening = (wanted, given) => {
  const phone = bootPhone(given);
  const inputs = phone.gather('input');
  phone.device.hardware.listen({ pttKey: PTT, ...wanted });
  const keys = () => inputs.map(({ keyCode, down }) => [keyCode, down]);
  return { ...phone, inputs, keys };
};

const inCallWithService = async () => {
  const phone = listening({}, { keyServiceOn: true });
  await phone.finish(
    phone.device.audio.start({ ...IN_CALL, microphone: false })
  );
  return phone;
};

const downThenUp = [
  [PTT, true],
  [PTT, false]
];

test.each([
  [[DIGIT_1], [DIGIT_1, PTT]],
  ['all', [DIGIT_1, VOLUME_UP, PTT]]
])('screen keys %j forward %j', (screenKeys, forwarded) => {
  const { os, inputs } = listening({ screenKeys });
  for (const code of [BACK, DIGIT_1, DPAD_UP, VOLUME_UP, PTT]) {
    os.key(code, true);
  }

  expect(inputs.map(({ keyCode }) => keyCode)).toEqual(forwarded);
});

test('a key held as the window loses focus is released', () => {
  const { os, keys } = listening();
  os.key(PTT, true);
  os.setInSight(false);

  expect(keys()).toEqual(downThenUp);
});

test('a key held as it is unmapped is released', () => {
  const { os, device, keys } = listening();
  os.key(PTT, true);
  device.hardware.listen({ pttKey: PTT, screenKeys: [DIGIT_1] });
  expect(keys()).toHaveLength(1);

  device.hardware.listen({ pttKey: null });
  expect(keys()).toEqual(downThenUp);
});

test('a key held through the service lasts until that stops', async () => {
  const { os, device, keys } = await inCallWithService();
  expect(await device.hardware.isKeyServiceOn()).toBe(true);
  os.key(PTT, true);
  os.setInSight(false);
  expect(keys()).toHaveLength(1);

  os.stopKeyService();
  expect(keys()).toEqual(downThenUp);
});

test('after a call, the key is released and left to other apps', async () => {
  const { os, device, keys, finish } = await inCallWithService();
  os.setInSight(false);
  os.key(PTT, true);
  await finish(device.audio.stop());
  os.key(PTT, true);

  expect(keys()).toEqual(downThenUp);
});

test('only the wanted broadcasts are forwarded', async () => {
  const { os, inputs, advance } = listening({ actions: ['radio.PTT'] });
  await advance(20);
  os.broadcast('other.PTT', { ptt: true });
  os.broadcast('radio.PTT', { ptt: true });

  expect(inputs).toEqual([
    { kind: 'intent', action: 'radio.PTT', extras: { ptt: true } }
  ]);
});
