import { exec } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { build, preview } from 'vite';

import { LOOPBACK } from '../../dev/nodeNet.js';
import { viteConfig } from '../../dev/server/viteConfig.js';

const fromRoot = path =>
  fileURLToPath(new URL(`../../${path}`, import.meta.url));

export const built = name => fromRoot(`e2e/dist/${name}`);

export const buildApp = () =>
  build(viteConfig({ build: { outDir: built('app'), emptyOutDir: true } }));

export const buildStories = () =>
  promisify(exec)(
    `npx storybook build --quiet --preview-only -o "${built('stories')}"`,
    { cwd: fromRoot('packages/app') }
  );

export const storyIds = () =>
  Object.keys(JSON.parse(readFileSync(built('stories/index.json'))).entries);

/** Serves one of the builds on a free loopback port. */
export const serve = async name => {
  const server = await preview({
    configFile: false,
    logLevel: 'error',
    build: { outDir: built(name) },
    preview: { host: LOOPBACK, port: 0 }
  });
  return Object.assign(server, { url: server.resolvedUrls.local[0] });
};
