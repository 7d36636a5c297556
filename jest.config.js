const sharedConfig = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@shared/(.*)$': '<rootDir>/server/src/shared/$1' },
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/native-module-mocks.ts'],
  transformIgnorePatterns: [
    'node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|@shopify|@gorhom|standard-navigation))',
  ],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    { ...sharedConfig, preset: 'jest-expo/ios', testMatch: ['**/*.test.ts?(x)'] },
    // Only the device adapters and the navigators differ between the platforms.
    {
      ...sharedConfig,
      preset: 'jest-expo/android',
      testMatch: ['**/src/(services|navigation)/**/*.test.ts?(x)'],
    },
  ],
};
