// A zone west of UTC with daylight saving time exposes dates that are formatted or added in UTC.
process.env.TZ = 'America/New_York';

const untranspiledPackages = [
  '@notifee',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  'immer',
  'lucide-react-native',
  'react-native',
  'react-redux',
  'uuid',
];

module.exports = {
  clearMocks: true,
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/scripts', '<rootDir>/test'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [`node_modules/(?!${untranspiledPackages.join('|')})`],
  // The first screen test of a run also compiles React Native's lazily required modules.
  testTimeout: 180_000,
};
