import type { AppServices } from '@/lib/services';
import { createFxStore, type FxStore } from './fxStore';
import { createPurchaseStore, type PurchaseStore } from './purchaseStore';
import { createResultsStore, type ResultsStore } from './results/resultsStore';
import { createRunHistoryStore, type RunHistoryStore } from './runs/runHistoryStore';
import { createRunStore, type RunStore } from './runs/runStore';
import type { SyncStore } from './sync/syncState';
import { createSyncStore } from './sync/syncStore';
import { createUserScope } from './userScope';

export interface UserStores {
  userId: string;
  sync: SyncStore;
  fx: FxStore;
  purchases: PurchaseStore;
  results: ResultsStore;
  runs: RunStore;
  runHistory: RunHistoryStore;
  /** Stops every store. The user's stored keys remain. */
  dispose(): void;
  /** Stops every store, removes the user's keys with any unsent edits, and ends the session. */
  signOutAndClear(): Promise<void>;
}

/** Creates and starts the stores of one signed-in user. */
export function createUserStores(services: AppServices, userId: string): UserStores {
  const controller = new AbortController();
  const scope = createUserScope(services, userId, controller.signal);
  const { storage } = scope;

  async function signOutAndClear(): Promise<void> {
    controller.abort();
    try {
      const keys = await storage.getAllKeys();
      await Promise.all(keys.map((key) => storage.removeItem(key)));
    } finally {
      await services.session.signOut();
    }
  }

  /** The deletion may have been interrupted, so it is repeated while the ID token is still valid. */
  async function completeDeletion(): Promise<void> {
    controller.abort();
    await Promise.allSettled([services.api.call('deleteAccount', { userId })]);
    await signOutAndClear();
  }

  const sync = createSyncStore(scope, {
    onAccountDeleted: () => void completeDeletion().catch(scope.reportError),
    getDeviceTimeMs: () => Date.now(),
  });

  const results = createResultsStore(scope, sync);
  const runHistory = createRunHistoryStore(scope);
  const runs = createRunStore(scope, {
    sync,
    cacheResult: results.getState().cacheResult,
    onRunFinished(): void {
      // Pulls the quota and the portfolio's last run. The sync store retries a failure itself.
      void Promise.allSettled([sync.getState().synchronise(), runHistory.getState().refresh()]);
    },
  });

  return {
    userId,
    sync,
    fx: createFxStore(scope, sync),
    purchases: createPurchaseStore(scope, sync),
    results,
    runs,
    runHistory,
    dispose: () => controller.abort(),
    signOutAndClear,
  };
}
