const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

function createNodeProject(name) {
  return {
    displayName: name,
    testMatch: [`<rootDir>/test/${name}/**/*.test.ts`],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpPropertyTests.ts'],
    moduleNameMapper,
  };
}

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [
      '<rootDir>/test/{acceptance,device}/**/*.test.{ts,tsx}',
      `<rootDir>/test/acceptance/**/*.test.${platform}.ts`,
    ],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpPlatformTests.ts'],
    transformIgnorePatterns: [
      '/node_modules/(?!(@?react-native|@?expo|@react-navigation|@shopify/flash-list|standard-navigation))',
    ],
    moduleNameMapper,
  };
}

module.exports = {
  // The first test of a run waits for a cold Babel transform of React Native.
  testTimeout: 120_000,
  // Each whole-app test file loads React Native again. This restarts a worker as its heap grows.
  workerIdleMemoryLimit: '1GB',
  projects: [
    createNodeProject('unit'),
    createNodeProject('build'),
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
