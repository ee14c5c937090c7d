import { mergeConfig } from 'vite';

import { nativeLibrariesConfig } from '../../../dev/server/nativeLibraries.js';

export default {
  framework: '@storybook/react-native-web-vite',
  stories: ['../stories/*.stories.js'],
  core: { disableTelemetry: true },
  viteFinal: config => mergeConfig(config, nativeLibrariesConfig())
};
