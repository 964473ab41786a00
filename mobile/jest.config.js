const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// These ship no CommonJS, so Jest has to compile them.
const MODULE_ONLY_PACKAGES = ['nanostores', 'p-limit', 'yocto-queue'];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/tests/**/*.test.js'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/support/mocks.js'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // Jest has no XMLHttpRequest that reaches the network, so axios uses Node's sockets.
    '^axios$': require.resolve('axios'),
  },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${MODULE_ONLY_PACKAGES.join('|')}|`),
  ),
});

// The first test of a file pays for compiling React Native, which is slow on a cold cache.
module.exports = {
  projects: [project('ios'), project('android')],
  testTimeout: 120_000,
  // React Query holds a timer for each cached reply for five minutes after the last test.
  forceExit: true,
  globalSetup: '<rootDir>/tests/support/startServer.js',
  globalTeardown: '<rootDir>/tests/support/stopServer.js',
};
