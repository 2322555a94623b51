const TRANSFORMED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@shopify',
  '@noble',
  '@reduxjs',
  'immer',
  'react-redux',
  'uuid',
];

const commonOptions = {
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev', '<rootDir>/scripts'],
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
};

function createPlatformProject(platform) {
  return {
    ...commonOptions,
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    setupFiles: ['<rootDir>/test/setupReactNative.ts'],
    testMatch: ['**/*.test.tsx', '**/*.native.test.ts'],
  };
}

module.exports = {
  // React Native loads its modules on first use, which with a cold Babel cache is inside a test.
  testTimeout: 180_000,
  projects: [
    // Code that loads no React Native runs once, on real sockets and timers.
    {
      ...commonOptions,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts', '!**/*.native.test.ts'],
    },
    createPlatformProject('android'),
    createPlatformProject('ios'),
  ],
};
