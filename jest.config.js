// A zone with daylight saving, where adding 24 hours is not adding a day.
process.env.TZ = 'America/New_York';

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['<rootDir>/__tests__/**/*.test.js'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./jest.setup.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@shopify|nativewind|lucide|react-redux|@reduxjs|immer))',
  ],
  // A cold transform cache on a busy machine is slow, and no test here is about time.
  testTimeout: 300_000,
};
