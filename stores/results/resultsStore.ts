import { createStore, type StoreApi } from 'zustand';
import type { CallableOutput } from '@/domain/api/contracts';
import { MAX_RESULT_BATCH_SIZE } from '@/domain/api/results';
import { AppError, type ErrorCode } from '@/domain/errors';
import type { ScenarioResult } from '@/domain/result/result';
import { applySavedResultChanges, type SavedResultChange } from '@/domain/result/savedResult';
import type { SyncState } from '../sync/syncState';
import { createSyncScheduler } from '../syncScheduler';
import type { UserScope } from '../userScope';
import { createResultCache } from './resultCache';
import { createSavedIndexStorage, type SavedIndex } from './savedIndexStorage';

export interface ResultsState extends SavedIndex {
  isHydrated: boolean;
  /** The failure of the latest `synchronise`. */
  syncErrorCode: ErrorCode | null;
  /** Returns a recently used result without I/O. */
  getLoadedResult(runId: string): ScenarioResult | undefined;
  loadResult(runId: string): Promise<ScenarioResult>;
  /** Never rejects. */
  cacheResult(result: ScenarioResult): Promise<void>;
  saveResult(runId: string, name: string): Promise<void>;
  renameSavedResult(runId: string, name: string): Promise<void>;
  deleteSavedResult(runId: string): Promise<void>;
  /**
   * Pulls the saved results if the account is ahead, then downloads each one that the device
   * lacks. Makes no call when there is nothing to fetch. Never rejects.
   */
  synchronise(): Promise<void>;
}

export type ResultsStore = StoreApi<ResultsState>;

type AccountState = Pick<SyncState, 'account' | 'applyAccount'>;
type AccountStore = Pick<StoreApi<AccountState>, 'getState' | 'subscribe'>;

export function createResultsStore(scope: UserScope, accountStore: AccountStore): ResultsStore {
  const { api, storage, signal, reportError } = scope;
  const cache = createResultCache(storage);
  const indexStorage = createSavedIndexStorage(storage);
  const hydration = indexStorage
    .read()
    .then((index) => store.setState({ ...index, isHydrated: true }));
  const scheduler = createSyncScheduler(scope, runSync, (syncErrorCode) =>
    store.setState({ syncErrorCode }),
  );

  async function applyChanges(changes: SavedResultChange[], revision: number): Promise<void> {
    const savedResults = applySavedResultChanges(store.getState().savedResults, changes);
    store.setState({ savedResults, revision });
    const changedRunIds = changes.map(({ runId }) => runId);
    await indexStorage.write({ savedResults, revision }, changedRunIds);
  }

  async function applyOwnChange(output: CallableOutput<'saveResult'>): Promise<void> {
    const { change, previousRevision, account } = output;
    await hydration;
    const { revision } = store.getState();
    // A pull that finished first has applied this change, and possibly a later one.
    if (change.revision > revision) {
      // Advancing past another device's earlier change would skip it.
      await applyChanges([change], revision === previousRevision ? change.revision : revision);
    }
    accountStore.getState().applyAccount(account);
  }

  async function pullChanges(): Promise<void> {
    const serverRevision = accountStore.getState().account?.savedResultsRevision ?? 0;
    let hasMore = serverRevision > store.getState().revision;
    while (hasMore) {
      const sinceRevision = store.getState().revision;
      const page = await api.call('pullSavedResults', { sinceRevision });
      await applyChanges(page.changes, page.changes.at(-1)?.revision ?? sinceRevision);
      hasMore = page.hasMore;
    }
  }

  async function pruneCache(): Promise<void> {
    await hydration;
    const savedRunIds = new Set(store.getState().savedResults.map(({ runId }) => runId));
    await cache.prune(savedRunIds).catch(reportError);
  }

  async function downloadMissingResults(): Promise<void> {
    const cachedRunIds = await cache.listRunIds();
    const savedRunIds = store.getState().savedResults.map(({ runId }) => runId);
    const missingRunIds = savedRunIds.filter((runId) => !cachedRunIds.has(runId));

    while (missingRunIds.length > 0) {
      const runIds = missingRunIds.splice(0, MAX_RESULT_BATCH_SIZE);
      const { results } = await api.call('getResults', { runIds });
      const writeOutcomes = await Promise.all(results.map(cache.write));
      if (writeOutcomes.includes(false)) {
        throw new AppError('storage_full', 'A saved result could not be written to storage');
      }
    }
  }

  async function runSync(): Promise<void> {
    await hydration;
    await pullChanges();
    await pruneCache();
    await downloadMissingResults();
    store.setState({ syncErrorCode: null });
  }

  async function cacheResult(result: ScenarioResult): Promise<void> {
    await cache.markRecent(result);
    await cache.write(result);
    await pruneCache();
  }

  async function loadResult(runId: string): Promise<ScenarioResult> {
    const cachedResult = await cache.read(runId);
    if (cachedResult) {
      await cache.markRecent(cachedResult);
      return cachedResult;
    }
    const { run } = await api.call('getRun', { runId });
    if (!run.result) throw new AppError('not_found', `Run ${runId} has status ${run.status}`);
    await cacheResult(run.result);
    return run.result;
  }

  const store: ResultsStore = createStore<ResultsState>(() => ({
    isHydrated: false,
    savedResults: [],
    revision: 0,
    syncErrorCode: null,
    getLoadedResult: cache.peek,
    loadResult,
    cacheResult,
    synchronise: scheduler.synchroniseInBackground,
    saveResult: (runId, name) => api.call('saveResult', { runId, name }).then(applyOwnChange),
    renameSavedResult: (runId, name) =>
      api.call('renameSavedResult', { runId, name }).then(applyOwnChange),
    deleteSavedResult: (runId) => api.call('deleteSavedResult', { runId }).then(applyOwnChange),
  }));

  const unsubscribe = accountStore.subscribe((state, previousState) => {
    if (state.account !== previousState.account) void scheduler.synchroniseInBackground();
  });
  signal.addEventListener('abort', unsubscribe);

  return store;
}
