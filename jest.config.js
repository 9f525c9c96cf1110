const SCRIPT_PATTERN = '\\.[jt]sx?$';

/** Packages that publish ES modules, JSX or Flow to React Native and so need Babel. */
const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'firebase/',
  '@firebase',
  '@sentry',
];

const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dist/', '<rootDir>/(dev/)?functions/lib/'],
};

function createNodeProject(displayName, testMatch, setupFilesAfterEnv = []) {
  return {
    ...sharedOptions,
    displayName,
    testMatch,
    setupFilesAfterEnv,
    testEnvironment: 'node',
    transform: {
      [SCRIPT_PATTERN]: [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform: 'web', isServer: true } },
      ],
    },
  };
}

function createNativeProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    testEnvironment: '<rootDir>/test/support/NativeEnvironment.js',
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/test/support/setupEmulators.ts',
      '<rootDir>/test/support/setupNative.ts',
    ],
    transform: { '\\.mjs$': transform[SCRIPT_PATTERN] },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

/** @type {import('jest').Config} */
module.exports = {
  // The emulators, Metro and Chromium need the remaining cores.
  maxWorkers: '50%',
  // A function's first call starts a process, and a first render may transform modules.
  testTimeout: 120_000,
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      ...createNodeProject('unit', ['<rootDir>/**/*.test.ts']),
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/(functions|rules|browser)/'],
    },
    createNodeProject(
      'emulator',
      ['<rootDir>/test/(functions|rules)/**/*.test.ts'],
      ['<rootDir>/test/support/setupEmulators.ts'],
    ),
    createNativeProject('ios'),
    createNativeProject('android'),
    createNodeProject(
      'browser',
      ['<rootDir>/test/browser/**/*.test.ts'],
      ['<rootDir>/test/support/setupEmulators.ts'],
    ),
  ],
};
