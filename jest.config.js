// Daylight saving makes this zone the hard case for day arithmetic. Browser tests run in Tokyo.
process.env.TZ = 'America/New_York';

const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  'immer',
  'react-redux',
  '@reduxjs',
];

const project = (platform, testMatch) => ({
  preset: `jest-expo/${platform}`,
  testMatch,
  // As in the bundles, components go through the React Compiler.
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
    ],
  },
  resolver: 'react-native-worklets/jest/resolver',
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // As in the bundles.
    '^deepmerge$': '<rootDir>/lib/theme/mergeTheme.ts',
  },
  setupFilesAfterEnv: ['<rootDir>/test/phoneSetup.ts'],
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED.join('|')}))`,
    'node_modules/react-native-worklets/plugin/',
    'node_modules/@react-native/babel-preset/',
  ],
});

const onBothPhones = ['<rootDir>/{components,lib/platform}/**/*.test.{ts,tsx}'];
// Rules and storage import nothing from the platform, so one preset is enough for them.
const anywhere = ['<rootDir>/{lib,plugins}/**/*.test.{ts,tsx}'];

module.exports = {
  testTimeout: 120_000,
  projects: [project('ios', [...onBothPhones, ...anywhere]), project('android', onBothPhones)],
};
