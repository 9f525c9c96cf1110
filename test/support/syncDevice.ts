import type { CallableInput } from '@/domain/api/contracts';
import { AppError, type ErrorCode } from '@/domain/errors';
import type { PortfolioEdit } from '@/domain/portfolio/portfolioEdit';
import type { Api } from '@/lib/services';
import { createSyncStore } from '@/stores/sync/syncStore';
import { createDeferred } from './deferred';
import { createMemoryStorage } from './memoryStorage';
import type { MemorySyncServer } from './memorySyncServer';
import { createTestScope } from './testScope';

/** `losingResponses` reaches the server and then fails. An error code fails before the server. */
export type NetworkMode = 'online' | 'offline' | 'losingResponses' | ErrorCode;

/** Runs every promise that is ready. The test must use fake timers. */
export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

/** Launches the real sync store on a device whose network, clock and storage the test controls. */
export async function launchDevice(
  server: MemorySyncServer,
  { network = 'online' as NetworkMode, clockSkewMs = 0, storage = createMemoryStorage() } = {},
) {
  let networkMode = network;
  let responseDelay = Promise.resolve();
  const clock = { skewMs: clockSkewMs };
  const onAccountDeleted = jest.fn();

  const call = jest.fn(async (_name: 'sync', input: CallableInput<'sync'>) => {
    const mode = networkMode;
    if (mode === 'offline') throw new AppError('network', 'The device is offline');
    if (mode !== 'online' && mode !== 'losingResponses')
      throw new AppError(mode, 'The call failed');
    const response = server.sync(input);
    await responseDelay;
    if (mode === 'losingResponses') throw new AppError('network', 'The response was lost');
    return response;
  });

  function launchApp() {
    const api = { call } as Api;
    const isOnline = networkMode !== 'offline';
    const testScope = createTestScope({ userId: server.account.id, api, storage, isOnline });
    const getDeviceTimeMs = () => Date.now() + clock.skewMs;
    const store = createSyncStore(testScope.scope, { onAccountDeleted, getDeviceTimeMs });
    return { ...testScope, store };
  }

  let app = launchApp();
  await flushPromises();

  return {
    call,
    clock,
    onAccountDeleted,
    getApp: () => app,
    getState: () => app.store.getState(),

    async submitEdits(...edits: PortfolioEdit[]) {
      for (const edit of edits) await app.store.getState().submitEdit(edit);
      await flushPromises();
    },

    async setNetwork(mode: NetworkMode) {
      networkMode = mode;
      app.setOnline(mode !== 'offline');
      await flushPromises();
    },

    /** Delays every response until the returned function is called. */
    holdResponses() {
      const { promise, resolve } = createDeferred();
      responseDelay = promise;
      return async () => {
        resolve();
        await flushPromises();
      };
    },

    async restart(mode = networkMode) {
      app.endSession();
      networkMode = mode;
      responseDelay = Promise.resolve();
      app = launchApp();
      await flushPromises();
    },
  };
}

export type SyncDevice = Awaited<ReturnType<typeof launchDevice>>;

/** Launches a device that syncs once and then loses its connection. */
export async function launchOfflineDevice(...parameters: Parameters<typeof launchDevice>) {
  const device = await launchDevice(...parameters);
  await device.setNetwork('offline');
  return device;
}
