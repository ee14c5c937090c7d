import { useEffect } from 'react';
import { screen } from 'storybook/test';

import { SCREEN_SIZES } from '../../../dev/screenSizes.js';
import { startTicker } from '../../../dev/ticker.js';
import { App } from '../App.jsx';
import { setScene } from '../stories/scene.js';

const Stage = ({ scene: { radio, routes, tick }, frozen, keyboard }) => {
  useEffect(() => (frozen ? undefined : startTicker(tick)), [tick, frozen]);
  return (
    <div
      style={{
        display: 'flex',
        flexDirection: 'column',
        height: '100vh',
        overflow: 'hidden'
      }}
    >
      <App radio={radio} routes={routes} />
      {keyboard && <div style={{ height: '50%', background: '#8A909C' }} />}
    </div>
  );
};

const viewports = Object.entries(SCREEN_SIZES).map(
  ([name, { width, height }]) => [
    name,
    { name, styles: { width: `${width}px`, height: `${height}px` } }
  ]
);

export default {
  parameters: {
    // The panel would squeeze a portrait story into the compact layout.
    options: { showPanel: false },
    layout: 'fullscreen',
    viewport: { options: Object.fromEntries(viewports) }
  },
  initialGlobals: { viewport: { value: 'portrait' } },
  loaders: [async ({ args }) => ({ scene: await setScene(args) })],
  render: (args, { loaded }) => <Stage {...args} scene={loaded.scene} />,

  async afterEach({ args, loaded, userEvent }) {
    await screen.findAllByRole('button', {}, { timeout: 10000 });
    args.arrive?.(loaded.scene);
    await args.act?.({
      tap: async name =>
        userEvent.click(
          (await screen.findAllByRole('button', { name })).at(-1)
        ),
      type: async (label, text) => {
        await userEvent.clear(
          await screen.findByRole('textbox', { name: label })
        );
        await userEvent.paste(text);
      }
    });
  }
};
