const { availableParallelism } = require('node:os');

const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'gifted-charts-core',
  'supercluster',
  'kdbush',
];

function createProject(platform, testMatch) {
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/portal', '<rootDir>/test'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/mockNativeModules.ts'],
    setupFilesAfterEnv: [
      '<rootDir>/test/clearPendingTimers.ts',
      '<rootDir>/test/resetAppState.ts',
      '<rootDir>/test/wrapUpdatesInAct.ts',
    ],
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    testMatch,
  };
}

module.exports = {
  // The first render of a file loads React Native, which is slow with a cold transform cache.
  testTimeout: 120_000,
  // The default leaves one core free, which on two cores halves the speed.
  maxWorkers: Math.min(4, availableParallelism()),
  // Tests that render (.tsx) run for both platforms; logic tests (.ts) run once.
  projects: [
    createProject('ios', ['**/*.test.ts', '**/*.test.tsx']),
    createProject('android', ['**/*.test.tsx']),
  ],
};
