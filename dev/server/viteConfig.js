import { fileURLToPath } from 'node:url';
import { mergeConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

import { nativeLibrariesConfig } from './nativeLibraries.js';

const inDev = path => fileURLToPath(new URL(`../${path}`, import.meta.url));

// Not a vite.config.js: Storybook would merge one into its own.
export const viteConfig = more =>
  [nativeLibrariesConfig(), more].reduce(
    (all, part) => mergeConfig(all, part),
    {
      root: inDev(''),
      configFile: false,
      logLevel: 'error',
      plugins: [rnw()],
      build: {
        rolldownOptions: { input: ['index.html', 'phone.html'].map(inDev) }
      }
    }
  );
