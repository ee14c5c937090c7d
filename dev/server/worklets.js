import { transformAsync } from '@babel/core';

const plugin = () => ({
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

/** Vite settings that run Reanimated's Babel step on the gesture libraries, as Metro does. */
export const workletsConfig = () => ({
  plugins: [plugin()],
  optimizeDeps: {
    rolldownOptions: { shimMissingExports: true, plugins: [plugin()] }
  }
});
