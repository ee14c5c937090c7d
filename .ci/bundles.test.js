import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  PLATFORMS,
  namesIn,
  readAll,
  runOffline,
  scratchFolder
} from './app.js';

const FONTS = ['Feather', 'RobotoFlex_400Regular', 'Roboto_500Medium'];
const NOT_SHIPPED = /^\/(dev|bench|e2e|packages\/\w+\/(test|stories))\//;

const exportBundle = platform => {
  const folder = scratchFolder();
  const options = ['-p', platform, '--source-maps', '--output-dir', folder];
  // Hermes' compiler is published for x64 only.
  if (process.arch !== 'x64') options.push('--no-bytecode');
  const listing = runOffline(['expo', 'export', ...options]);
  return {
    fonts: namesIn(listing, /(\w+)\.[ot]tf/g),
    sources: readAll(folder, '**/*.map').flatMap(map => JSON.parse(map).sources)
  };
};

for (const platform of PLATFORMS) {
  test(`the ${platform} bundle has its own device, and no stand-in or spare font`, () => {
    const { fonts, sources } = exportBundle(platform);
    const matching = pattern => sources.filter(path => pattern.test(path));

    assert.deepEqual(matching(/src\/phone\/platform/), [
      `/packages/app/src/phone/platform.${platform}.js`
    ]);
    assert.deepEqual(matching(NOT_SHIPPED), []);
    assert.deepEqual(fonts, FONTS);
    assert.equal(
      matching(/react-native-audio-api/).length > 0,
      platform === 'ios'
    );
  });
}
