import { createStore } from 'zustand';
import type { Account } from '@/domain/account/account';
import type { CallableName } from '@/domain/api/contracts';
import { AppError } from '@/domain/errors';
import type { Api, KeyValueStorage } from '@/lib/services';
import { createResultsStore } from '@/stores/results/resultsStore';
import type { TestServer } from '../functions/harness';
import { createMemoryStorage } from './memoryStorage';
import { createTestScope } from './testScope';

/** A phone that runs the real results store against the real callables, and records its calls. */
export function createResultsDevice(server: TestServer, userId: string) {
  const memoryStorage = createMemoryStorage();
  const storage: KeyValueStorage = {
    ...memoryStorage,
    setItem: (key, value) =>
      device.failingKeys?.test(key)
        ? Promise.reject(new Error('database or disk is full'))
        : memoryStorage.setItem(key, value),
  };
  const api: Api = {
    call(name, input) {
      if (!device.isOnline) return Promise.reject(new AppError('network', 'The device is offline'));
      device.calls.push(name);
      return server.call(userId, name, input);
    },
  };

  function launchApp() {
    const { scope } = createTestScope({ userId, api, storage });
    scope.services.connectivity.isOnline = () => device.isOnline;
    const accountStore = createStore<{
      account: Account | null;
      applyAccount(account: Account): void;
    }>((set) => ({ account: null, applyAccount: (account) => set({ account }) }));
    return { storage: scope.storage, accountStore, store: createResultsStore(scope, accountStore) };
  }

  const device = {
    isOnline: true,
    /** Writes to the matching keys fail. */
    failingKeys: null as RegExp | null,
    calls: [] as CallableName[],
    ...launchApp(),

    getState: () => device.store.getState(),
    listNames: () => device.getState().savedResults.map(({ name }) => name),
    listResultKeys: async () =>
      (await device.storage.getAllKeys()).filter((key) => key.startsWith('result/')),

    /** Delivers the server's account, as a portfolio sync does, and waits for the store. */
    async synchronise() {
      device.accountStore.setState({ account: await server.readUser(userId) });
      await device.getState().synchronise();
    },

    /** Launches the app again with the same storage. */
    async restart() {
      Object.assign(device, launchApp());
      await device.getState().synchronise();
    },
  };
  return device;
}
