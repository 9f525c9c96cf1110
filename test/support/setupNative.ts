import { configure } from '@testing-library/react-native';

declare global {
  /** Provided by NativeEnvironment.js. */
  var nodeRuntime: { fetch: typeof fetch; require: NodeJS.Require };
}

// The jest-expo presets install a fetch whose native module is a mock.
globalThis.fetch = globalThis.nodeRuntime.fetch;

// The Admin SDK seeds the emulators. It needs Node's globals and export conditions, so Node loads it.
jest.mock('firebase-admin/app', () => globalThis.nodeRuntime.require('firebase-admin/app'));
jest.mock('firebase-admin/auth', () => globalThis.nodeRuntime.require('firebase-admin/auth'));
jest.mock('firebase-admin/firestore', () =>
  globalThis.nodeRuntime.require('firebase-admin/firestore'),
);

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(async () => ({ isConnected: true, isInternetReachable: true })),
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
}));

// expo-router/testing-library installs Reanimated's mock, which lacks this hook.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));

// Metro compiles these packages from source. Their prebuilt files lack current worklets.
jest.mock('react-native-gesture-handler', () =>
  jest.requireActual('react-native-gesture-handler/src'),
);
jest.mock('react-native-gesture-handler/jest-utils', () =>
  jest.requireActual('react-native-gesture-handler/src/jestUtils'),
);
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
jest.mock('react-native-draggable-flatlist', () =>
  jest.requireActual('react-native-draggable-flatlist/src'),
);

// react-native-draggable-flatlist reads this export, whose getter prints a deprecation warning.
Object.defineProperty(jest.requireActual('react-native'), 'InteractionManager', {
  value: jest.requireActual('react-native/Libraries/Interaction/InteractionManager').default,
});

configure({ asyncUtilTimeout: 30_000 });
