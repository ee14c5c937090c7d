import { expect, test } from '@playwright/test';
import axe from 'axe-core';

import { serve, storyIds } from './support/builds.js';
import { openStorybook } from './support/stories.js';
import { watchConsole } from './support/test.js';
import { SCREEN_SIZES } from '../dev/screenSizes.js';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

// The stories are dealt out over these. EVERY_LOOK=1 checks each in all of them.
const LOOKS = [
  ['portrait', 'light'],
  ['portrait', 'dark'],
  ['landscape', 'dark'],
  ['compact', 'light']
];

LOOKS.forEach(([size, colorScheme], hand) => {
  test(`stories pass WCAG AA with a clean console: ${size}, ${colorScheme}`, async ({
    page
  }) => {
    test.slow();
    const server = await serve('stories');
    await page.setViewportSize(SCREEN_SIZES[size]);
    await page.emulateMedia({ colorScheme });
    const show = await openStorybook(page, server.url);
    await page.evaluate(axe.source);
    const complaints = watchConsole(page);

    const ids = storyIds().filter(
      (_, place) => process.env.EVERY_LOOK || place % LOOKS.length === hand
    );
    expect(ids.length).toBeGreaterThan(0);
    for (const id of ids) {
      await show(id);
      const { violations } = await page.evaluate(
        runOnly => window.axe.run({ runOnly, resultTypes: ['violations'] }),
        WCAG_AA
      );
      expect
        .soft(
          violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
          id
        )
        .toEqual([]);
      expect
        .soft(complaints.splice(0), id)
        .toHaveLength(id.endsWith('crashed') ? 1 : 0);
    }
    await server.close();
  });
});
