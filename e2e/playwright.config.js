import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';

import { launchOptions } from './support/browser.js';
import { MICROPHONE_FILE } from './support/sound.js';

export default defineConfig({
  globalSetup: './support/setUp.js',
  outputDir: './test-results',
  reporter: 'list',
  fullyParallel: true,
  // Most of a test is spent waiting for audio in real time.
  workers: Math.min(4, availableParallelism() + 1),
  timeout: 90000,
  expect: { timeout: 15000 },
  use: {
    viewport: { width: 1280, height: 760 },
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    actionTimeout: 20000,
    launchOptions: launchOptions(
      '--use-fake-ui-for-media-stream',
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-audio-capture=${MICROPHONE_FILE}`
    )
  }
});
