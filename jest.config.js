const SCRIPT_PATTERN = '\\.[jt]sx?$';

const EMULATOR_SETUP_FILES = [
  '<rootDir>/test/support/setupEmulators.ts',
  '<rootDir>/test/support/setupAdminApps.ts',
];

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
    testPathIgnorePatterns: ['/node_modules/', ...(platform === 'ios' ? ['android.test'] : [])],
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
  // Jest allows a worker 500 ms to exit and then reports a leak. Node can need that long to free
  // 1 GB, so a worker restarts before it grows that large.
  workerIdleMemoryLimit: '512MB',
  projects: [
    {
      ...createNodeProject('unit', ['<rootDir>/**/*.test.ts']),
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/(functions|rules|browser)/'],
    },
    createNodeProject(
      'emulator',
      ['<rootDir>/test/(functions|rules)/**/*.test.ts'],
      EMULATOR_SETUP_FILES,
    ),
    createNativeProject('ios'),
    createNativeProject('android'),
    createNodeProject('browser', ['<rootDir>/test/browser/**/*.test.ts'], EMULATOR_SETUP_FILES),
  ],
};
