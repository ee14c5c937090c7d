import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { showStory } from './showStory.jsx';
import { generateVoice } from '../../../../dev/sound/voice.js';
import { onTab } from '../../stories/scene.js';

const connected = (tab = 'talk', more) =>
  showStory({ connect: true, routes: onTab(tab), ...more });
const ptt = () => screen.getByRole('switch', { name: 'Push to talk' });

const touch = (handler, nativeEvent) =>
  ptt().children[0].props[handler]({ nativeEvent });

test.each([
  ['a D-pad or TalkBack', 'press'],
  ['VoiceOver', 'accessibilityTap']
])('PTT is a toggle for %s, in hold mode too', async (_, event) => {
  const { settle, advance, sent } = await connected();
  fireEvent(ptt(), event);
  await settle(() => advance(1000));
  expect(ptt()).toBeChecked();

  fireEvent(ptt(), event);
  await settle(() => advance(1000));
  expect(ptt()).not.toBeChecked();
  expect(sent().filter(({ kind }) => kind === 'audio').length).toBeGreaterThan(
    45
  );
});

test('nothing is announced while transmitting; it waits for the end', async () => {
  const { radio, settle, advance, farEnd } = await connected();
  const said = AccessibilityInfo.announceForAccessibility.mockClear();
  await settle(() => {
    radio.ptt.latch('screen');
    farEnd().text('1998', 'QSY 2');
    advance(1000);
  });
  expect(said).not.toHaveBeenCalled();

  await settle(() => {
    radio.ptt.stop();
    advance(500);
  });
  expect(said.mock.calls).toEqual([['Message from 1998. QSY 2']]);
});

test('a palm that rests on the glass does not hold PTT down', async () => {
  const { settle, advance } = await connected();
  const lift = left =>
    settle(() => {
      touch('onResponderEnd', { touches: [{ identifier: left }] });
      advance(500);
    });
  await settle(() => touch('onResponderGrant', { identifier: 0 }));
  await lift(0);
  expect(ptt()).toBeChecked();
  await lift(1);
  expect(ptt()).not.toBeChecked();
});

test('a held button that leaves the screen lets go', async () => {
  const { radio, settle, advance } = await connected();
  await settle(() => touch('onResponderGrant', { identifier: 0 }));
  expect(ptt()).toBeChecked();

  screen.unmount();
  advance(500);
  expect(radio.stores.call.getState()).toMatchObject({
    tx: false,
    callState: 'connected'
  });
});

test('while receiving, only figures redraw, ten times a second at most', async () => {
  const { onRender, settle, advance, farEnd } = await connected();
  farEnd().play(generateVoice(6, 1));
  await settle(() => advance(2000));
  const buttonProps = ptt().props;
  onRender.mockClear();

  for (let tick = 0; tick < 100; tick++) await settle(() => advance(20));
  expect(onRender.mock.calls.length).toBeGreaterThan(10);
  expect(onRender.mock.calls.length).toBeLessThanOrEqual(20);
  expect(ptt().props).toBe(buttonProps);
});

test('Settings hides what a phone without hardware keys cannot do', async () => {
  await connected('settings', {
    prepare: ({ radio }) => (radio.hardware = null)
  });
  expect(screen.getByText('Transmit timeout')).toBeOnTheScreen();
  expect(screen.queryByText('Hardware PTT')).toBeNull();
  expect(screen.getAllByText('Coming soon')).toHaveLength(2);
});
