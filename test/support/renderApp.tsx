import { randomUUID } from 'node:crypto';
import { act, getMockContext, renderRouter, screen } from 'expo-router/testing-library';
import { deleteApp, getApps, initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { createStore, type StoreApi } from 'zustand';
import { AppProviders } from '@/AppProviders';
import { createEmulatorServices, DEV_FIREBASE_OPTIONS } from '@/dev/emulatorServices';
import { createFakeBilling } from '@/dev/fakeBilling';
import { AppError } from '@/domain/errors';
import { createDeviceServices } from '@/lib/deviceServices';
import type { AppServices, KeyValueStorage } from '@/lib/services';
import { createCustomToken, getEmulatorAddresses } from './emulators';
import { buildStorageEntries, type LaunchOptions } from './launchOptions';
import { createMemoryStorage } from './memoryStorage';

const ROUTES_DIRECTORY = './app';

interface RenderAppOptions extends Omit<LaunchOptions, 'path'> {
  /** The route to open. With null, the router reads the launch URL as it does on a phone. */
  path?: string | null;
  isOnline?: boolean;
  /** Replaces services. The function form receives the defaults, so that it can wrap them. */
  services?: Partial<AppServices> | ((defaults: AppServices) => Partial<AppServices>);
}

/** The state of a phone that outlives a restart of the app. */
interface Device {
  id: string;
  storage: KeyValueStorage;
  isOnlineStore: StoreApi<boolean>;
}

// Transforming the routes takes up to a minute with an empty cache. Importing has no timeout.
const routes = getMockContext(ROUTES_DIRECTORY);
routes.keys().forEach(routes);

// The app runs on real timers and real responses, which update it between a test's `act` scopes.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

afterEach(closeApp);

async function closeApp() {
  if (getApps().length === 0) return;
  await act(() => Promise.all(getApps().map(deleteApp)));
}

function createTestServices({ id, storage, isOnlineStore }: Device): AppServices {
  const auth = initializeAuth(initializeApp(DEV_FIREBASE_OPTIONS, id), {
    persistence: getReactNativePersistence(storage),
  });
  const { api, session, config } = createEmulatorServices(auth, getEmulatorAddresses());
  return {
    ...createDeviceServices(),
    api: {
      call: (name, input) =>
        isOnlineStore.getState()
          ? api.call(name, input)
          : Promise.reject(new AppError('network', `Callable ${name} was called while offline`)),
    },
    session,
    config,
    storage,
    connectivity: { isOnline: isOnlineStore.getState, subscribe: isOnlineStore.subscribe },
    billing: createFakeBilling({ storage, createId: randomUUID, getMode: () => 'succeed' }),
    crashReporter: { reportError: jest.fn() },
    locale: 'en-AU',
    createId: randomUUID,
  };
}

async function renderRoutes(services: AppServices, path: string | null) {
  renderRouter(ROUTES_DIRECTORY, {
    initialUrl: path,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  // renderRouter enables fake timers, but the emulators respond in real time.
  jest.runAllTicks();
  jest.useRealTimers();
  await act(async () => {});
}

/** Launches the real routes on a new device that is connected to the emulators. */
export async function renderApp(options: RenderAppOptions = {}) {
  const { user, path = '/', isOnline = true, services: overrides } = options;
  const device: Device = {
    id: randomUUID(),
    storage: createMemoryStorage(buildStorageEntries(options)),
    isOnlineStore: createStore(() => isOnline),
  };

  function applyOverrides(defaults: AppServices): AppServices {
    return { ...defaults, ...(typeof overrides === 'function' ? overrides(defaults) : overrides) };
  }

  const defaults = createTestServices(device);
  if (user) await defaults.session.signIn(await createCustomToken(user));

  const app = {
    services: applyOverrides(defaults),

    /** While the device is offline, every callable rejects with `network`. */
    async setOnline(isNowOnline: boolean) {
      await act(async () => device.isOnlineStore.setState(isNowOnline));
    },

    /** Ends the app and launches it again with the same storage and connectivity. */
    async restart(restartPath = '/') {
      screen.unmount();
      await closeApp();
      app.services = applyOverrides(createTestServices(device));
      await renderRoutes(app.services, restartPath);
    },
  };
  await renderRoutes(app.services, path);
  return app;
}
