import { randomUUID } from 'node:crypto';
import { createStore } from 'zustand';
import type { Api, AppServices, KeyValueStorage } from '@/lib/services';
import { createUserScope } from '@/stores/userScope';

interface TestScopeOptions {
  userId: string;
  api: Api;
  storage: KeyValueStorage;
  isOnline?: boolean;
}

/** One launch of the app for a store test, with only the services that background work uses. */
export function createTestScope({ userId, api, storage, isOnline = true }: TestScopeOptions) {
  const controller = new AbortController();
  const isOnlineStore = createStore(() => isOnline);
  const foregroundCountStore = createStore(() => 0);
  const reportedErrors: unknown[] = [];
  const services: Partial<AppServices> = {
    api,
    storage,
    connectivity: { isOnline: isOnlineStore.getState, subscribe: isOnlineStore.subscribe },
    crashReporter: { reportError: (error) => void reportedErrors.push(error) },
    createId: randomUUID,
    subscribeToForeground: foregroundCountStore.subscribe,
  };
  const scope = createUserScope(services as AppServices, userId, controller.signal);

  return {
    scope,
    reportedErrors,
    setOnline: (isNowOnline: boolean) => isOnlineStore.setState(isNowOnline),
    enterForeground: () => foregroundCountStore.setState((count) => count + 1),
    endSession: () => controller.abort(),
  };
}
