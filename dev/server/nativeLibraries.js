import { transformAsync } from '@babel/core';

const worklets = () => ({
  name: 'worklets',
  transform: {
    filter: {
      id: /(react-native-(gesture-handler|reanimated)|@gorhom).*\.jsx?$/,
      code: /worklet|reanimated/i
    },
    async handler(source, filename) {
      const { code } = await transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        parserOpts: { plugins: ['jsx'] },
        plugins: [
          [
            'react-native-worklets/plugin',
            { omitNativeOnlyData: true, disableSourceMaps: true }
          ]
        ]
      });
      return { code, map: null };
    }
  }
});

/**
 * Vite settings that treat React Native libraries as Metro does: Reanimated's
 * Babel step runs on them, and their CommonJS default exports are honoured.
 */
export const nativeLibrariesConfig = () => ({
  plugins: [worklets()],
  legacy: { inconsistentCjsInterop: true },
  optimizeDeps: {
    rolldownOptions: { shimMissingExports: true, plugins: [worklets()] }
  }
});
