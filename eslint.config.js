import { defineConfig, globalIgnores } from 'eslint/config';
import native from 'eslint-config-universe/flat/native.js';
import node from 'eslint-config-universe/flat/node.js';
import web from 'eslint-config-universe/flat/web.js';

const APP = 'packages/app';

const STAND_INS = ['@fullquiet/dev', '@fullquiet/dev/**', '**/dev/**'];
const REACT = ['react', 'react-*', '@react-*/**', 'expo', 'expo-*'];
const DEVICE = [
  '**/phone/**',
  'expo',
  'expo-*',
  '!expo-font',
  '!expo-status-bar',
  'react-native-udp',
  'react-native-*audio*',
  '@react-native-async-storage/**',
  '@react-native-community/netinfo'
];
const UI = ['**/screens/**', '**/components/**'];

// Imports run one way: each layer lists what it may not reach for.
const layer = (files, ...forbidden) => ({
  files: [files],
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: [...new Set([STAND_INS, 'node:*', forbidden].flat(2))] }
    ]
  }
});

export default defineConfig([
  globalIgnores([
    '**/dist/',
    '**/storybook-static/',
    `${APP}/android/`,
    `${APP}/ios/`
  ]),
  { files: ['packages/**/*.{js,jsx,cjs}'], extends: [native] },
  {
    files: ['**/*.{js,jsx,cjs}'],
    ignores: ['packages/**'],
    extends: [web, node]
  },
  { files: ['packages/*/test/**/*.{js,jsx}', '**/*.cjs'], extends: [node] },
  {
    files: ['**/*.{js,jsx}'],
    rules: {
      // The resolver knows no `exports` maps; the bundlers check packages.
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
      'no-void': 'off',
      'prettier/prettier': 'off'
    }
  },
  layer('packages/engine/src/**', REACT, '@fullquiet/**'),
  layer(`${APP}/index.js`),
  layer(`${APP}/App.jsx`, DEVICE),
  layer(`${APP}/src/phone/**`, UI, '**/store/**'),
  layer(`${APP}/src/screens/**`, DEVICE),
  layer(
    `${APP}/src/components/**`,
    DEVICE,
    '**/screens/**',
    '**/radio/**',
    '**/store/**'
  ),
  layer(`${APP}/src/radio/**`, DEVICE, REACT, UI),
  layer(`${APP}/src/store/**`, DEVICE, REACT, UI, '**/radio/**'),
  {
    // Android stops JavaScript timers in the background; the tick drives these.
    files: ['packages/engine/src/**', `${APP}/src/{radio,store}/**`],
    rules: { 'no-restricted-globals': ['error', 'setTimeout', 'setInterval'] }
  }
]);
