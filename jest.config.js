// JEST_PLATFORM=android runs the same suite with React Native's Android modules.
const platform = process.env.JEST_PLATFORM ?? 'ios';

module.exports = {
  preset: '@react-native/jest-preset',
  displayName: platform,
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['<rootDir>/**/*.test.{js,ts,tsx}'],
  testTimeout: 60_000,
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
    '<rootDir>/__tests__/support/mockNativeModules.js',
  ],
  setupFilesAfterEnv: [
    '<rootDir>/__tests__/support/actEnvironment.js',
    '<rootDir>/__tests__/support/resetState.js',
  ],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native[^/]*|@notifee|@react-navigation|@shopify/flash-list|lucide-react-native)/)',
  ],
};
