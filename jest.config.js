const UNTRANSPILED_PACKAGES = [
  '@expo',
  '@react-native',
  '@react-navigation',
  '@sentry/react-native',
  '@shopify/flash-list',
  'expo',
  'react-native',
  'standard-navigation',
];

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask'] },
    modulePathIgnorePatterns: ['<rootDir>/server/'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/dev/testing/nativeMocks.ts'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/testLifecycle.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1500MB',
};
