import { randomUUID } from 'node:crypto';
import { createStore } from 'zustand';
import type { Api, AppServices, KeyValueStorage } from '@/lib/services';
import { createUserStorage } from '@/lib/userStorage';
import type { UserScope } from '@/stores/userScope';

interface TestScopeOptions {
  userId: string;
  api: Api;
  storage: KeyValueStorage;
  isOnline?: boolean;
}

/** One launch of the app for a store test, with only the services that background work uses. */
export function createTestScope({ userId, api, storage, isOnline = true }: TestScopeOptions) {
  const controller = new AbortController();
  const { signal } = controller;
  const isOnlineStore = createStore(() => isOnline);
  const foregroundCountStore = createStore(() => 0);
  const reportedErrors: unknown[] = [];
  const services: Partial<AppServices> = {
    api,
    connectivity: { isOnline: isOnlineStore.getState, subscribe: isOnlineStore.subscribe },
    crashReporter: { reportError: (error) => void reportedErrors.push(error) },
    createId: randomUUID,
    subscribeToForeground: foregroundCountStore.subscribe,
  };
  const scope: UserScope = {
    services: services as AppServices,
    userId,
    storage: createUserStorage(storage, userId, signal),
    signal,
  };

  return {
    scope,
    reportedErrors,
    setOnline: (isNowOnline: boolean) => isOnlineStore.setState(isNowOnline),
    enterForeground: () => foregroundCountStore.setState((count) => count + 1),
    endSession: () => controller.abort(),
  };
}
