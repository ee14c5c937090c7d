import { jest } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { App } from '../../App.jsx';
import { setScene } from '../../stories/scene.js';

// Only the swipeable's CommonJS build, which Jest loads, says this.
const JEST_ONLY = 'Some of the callbacks in the gesture are worklets';

/** Renders a story's `args` with React Native's own components, and acts it. */
export const showStory = async args => {
  const errors = [];
  jest.spyOn(console, 'error').mockImplementation((...words) => {
    if (!String(words).includes(JEST_ONLY)) errors.push(String(words));
  });
  const scene = await setScene(args);
  const onRender = jest.fn();
  render(
    <Profiler id="app" onRender={onRender}>
      <App radio={scene.radio} routes={scene.routes} />
    </Profiler>
  );

  const settle = async change => {
    await act(async () => change?.());
    // A screen is drawn over a few frames.
    for (let frame = 0; frame < 3; frame++) {
      await act(() => jest.advanceTimersByTimeAsync(17));
    }
  };
  await settle();

  const actor = {
    ...scene,
    errors,
    onRender,
    settle,
    tap: name =>
      settle(() =>
        fireEvent.press(screen.getAllByRole('button', { name }).at(-1))
      ),
    type: (label, text) =>
      settle(() =>
        fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text)
      )
  };
  await settle(() => args.arrive?.(actor));
  await args.act?.(actor);
  return actor;
};
