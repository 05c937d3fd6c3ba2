const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

// Tests run in the users' time zone, where a date that passes through UTC changes its day.
process.env.TZ = 'Asia/Tashkent';

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom',
  'uuid',
  'fast-check',
  'pure-rand',
];
const transformIgnorePatterns = [
  `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
  '/node_modules/react-native-reanimated/plugin/',
  '/node_modules/@react-native/babel-preset/',
];

/** Screens and device services run once per platform. */
function createPlatformProject({ watchPlugins, passWithNoTests, ...preset }) {
  return {
    ...preset,
    testMatch: ['<rootDir>/src/**/*.test.tsx', '<rootDir>/src/**/*.native.test.ts'],
    resolver: 'react-native-reanimated/jest/resolver',
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      // The entry that Metro bundles. The CommonJS build's worklets capture all of react-native.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    },
    transformIgnorePatterns,
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
    ],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setUpPlatform.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createPlatformProject(androidPreset),
    createPlatformProject(iosPreset),
    {
      // Rules, queries and sync import nothing from React Native, nor do the other workspaces' rules.
      displayName: 'node',
      testEnvironment: 'node',
      roots: ['<rootDir>/src', '<rootDir>/../admin/src', '<rootDir>/../../packages/common/src'],
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['\\.native\\.test\\.ts$'],
      transform: {
        '\\.[jt]sx?$': [
          'babel-jest',
          {
            presets: ['babel-preset-expo'],
            caller: { name: 'metro', bundler: 'jest', isServer: true },
          },
        ],
      },
      transformIgnorePatterns,
    },
  ],
};
