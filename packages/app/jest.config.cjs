// Packages that publish ES modules alone, which Jest has to transform.
const ESM_ONLY = '@shopify|@gorhom|nanoevents|nanoid|p-queue|p-timeout';

const project = platform => {
  const preset = `jest-expo/${platform}`;
  const { transformIgnorePatterns } = require(`${preset}/jest-preset`);
  return {
    preset,
    testMatch: [
      '<rootDir>/test/phone/**/*.test.js',
      '<rootDir>/test/screens/**/*.test.jsx'
    ],
    testPathIgnorePatterns: [`/test/phone/(?!${platform}/)(android|ios)/`],
    // Microtasks are no timers: a phone runs them in the background too.
    fakeTimers: { enableGlobally: true, doNotFake: ['queueMicrotask'] },
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/phone/widgetSetup.js'
    ],
    transformIgnorePatterns: transformIgnorePatterns.map(pattern =>
      pattern.replace('(?!(', `(?!(${ESM_ONLY}|`)
    )
  };
};

module.exports = {
  maxWorkers: '100%',
  testTimeout: 60000,
  projects: ['android', 'ios'].map(project)
};
