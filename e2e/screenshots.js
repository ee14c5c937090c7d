// With no arguments, makes the README's picture. With a folder, fills it with
// every story (or those whose id matches) in each layout, dark and at 200% text.
import { chromium } from '@playwright/test';
import { join } from 'node:path';

import { launchOptions } from './support/browser.js';
import { buildStories, serve, storyIds } from './support/builds.js';
import { enlargeText } from './support/largeText.js';
import { openStorybook } from './support/stories.js';
import { SCREEN_SIZES } from '../dev/screenSizes.js';

const README_PICTURE = [
  ['talk--receiving', 'portrait', 'light'],
  ['talk--transmitting', 'portrait', 'dark'],
  ['nodes--linked', 'portrait', 'light'],
  ['talk--receiving', 'compact', 'light'],
  ['keypad--composing', 'compact', 'dark']
];

const [folder, pattern = '', looks = 'light,dark,large'] =
  process.argv.slice(2);

await buildStories();
const server = await serve('stories');
const browser = await chromium.launch(launchOptions());

const shoot = async (ids, size, look, pathOf) => {
  const page = await browser.newPage({
    viewport: SCREEN_SIZES[size],
    colorScheme: look === 'dark' ? 'dark' : 'light',
    deviceScaleFactor: folder ? 1 : 2
  });
  const show = await openStorybook(page, server.url);
  let picture;
  for (const id of ids) {
    await show(id);
    if (look === 'large') {
      await page.evaluate(enlargeText);
      await page.waitForTimeout(300);
    }
    picture = await page.screenshot({ path: pathOf?.(id) });
  }
  await page.close();
  return picture;
};

const shootAll = async () => {
  const ids = storyIds().filter(id => id.match(pattern));
  for (const look of looks.split(',')) {
    await Promise.all(
      Object.keys(SCREEN_SIZES).map(size =>
        shoot(ids, size, look, id =>
          join(folder, `${size} ${look}`, `${id}.png`)
        )
      )
    );
  }
};

const shootReadme = async () => {
  const pictures = await Promise.all(
    README_PICTURE.map(([id, ...how]) => shoot([id], ...how))
  );
  const images = pictures.map(
    png =>
      `<img srcset="data:image/png;base64,${png.toString('base64')} 2x" style="border-radius:16px">`
  );
  const page = await browser.newPage({
    viewport: { width: 1440, height: 748 },
    deviceScaleFactor: 1.5
  });
  await page.setContent(
    `<body style="margin:24px;height:700px;background:#eceef2;display:flex;flex-flow:column wrap;gap:24px;justify-content:center">${images.join('')}`
  );
  await page.screenshot({
    path: join(import.meta.dirname, '../docs/screens.png')
  });
};

await (folder ? shootAll() : shootReadme());
await browser.close();
await server.close();
