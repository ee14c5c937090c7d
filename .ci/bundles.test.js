import assert from 'node:assert/strict';
import { test } from 'node:test';

import { PLATFORMS, readAll, runOffline, scratchFolder } from './app.js';

const NOT_SHIPPED = /^\/(dev|bench|e2e|packages\/\w+\/(test|stories))\//;

const exportSources = platform => {
  const folder = scratchFolder();
  const options = ['-p', platform, '--source-maps', '--output-dir', folder];
  // Hermes' compiler is published for x64 only.
  if (process.arch !== 'x64') options.push('--no-bytecode');
  runOffline(['expo', 'export', ...options]);
  return readAll(folder, '**/*.map').flatMap(map => JSON.parse(map).sources);
};

for (const platform of PLATFORMS) {
  test(`the ${platform} bundle has its own device and no stand-in`, () => {
    const sources = exportSources(platform);
    const matching = pattern => sources.filter(path => pattern.test(path));

    assert.deepEqual(matching(/src\/phone\/platform/), [
      `/packages/app/src/phone/platform.${platform}.js`
    ]);
    assert.deepEqual(matching(NOT_SHIPPED), []);
    assert.equal(
      matching(/react-native-audio-api/).length > 0,
      platform === 'ios'
    );
  });
}
