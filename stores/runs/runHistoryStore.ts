import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { CallableOutput } from '@/domain/api/contracts';
import { scenarioContracts } from '@/domain/api/scenarios';
import { getErrorCode, type ErrorCode } from '@/domain/errors';
import { readJson, writeCachedJson } from '@/lib/jsonStorage';
import { coalesceCalls, createTaskQueue } from '../taskQueue';
import type { UserScope } from '../userScope';

const HISTORY_STORAGE_KEY = 'runHistory';

const storedPageSchema = scenarioContracts.listRuns.output.extend({ schemaVersion: z.literal(1) });

type RunPage = CallableOutput<'listRuns'>;

export interface RunHistoryState extends RunPage {
  /** True once a cached or fetched first page is present. */
  isLoaded: boolean;
  refreshErrorCode: ErrorCode | null;
  nextPageStatus: 'idle' | 'loading' | 'failed';
  /** Fetches the first page and keeps the later ones. Never rejects. */
  refresh(): Promise<void>;
  /** Never rejects. */
  loadNextPage(): Promise<void>;
}

export type RunHistoryStore = StoreApi<RunHistoryState>;

/** Drops the loaded runs when `firstPage` does not reach them, since a gap would lie between. */
function replaceFirstPage(loaded: RunPage, firstPage: RunPage): RunPage {
  const lastIndex = loaded.runs.findIndex(({ id }) => id === firstPage.runs.at(-1)?.id);
  if (lastIndex === -1) return firstPage;
  const laterRuns = loaded.runs.slice(lastIndex + 1);
  return { runs: [...firstPage.runs, ...laterRuns], nextCursor: loaded.nextCursor };
}

/** Creates the store of the paged run history. Only its first page is cached on the device. */
export function createRunHistoryStore({ api, storage, reportError }: UserScope): RunHistoryStore {
  const requestQueue = createTaskQueue();
  const store = createStore<RunHistoryState>(() => ({
    runs: [],
    nextCursor: null,
    isLoaded: false,
    refreshErrorCode: null,
    nextPageStatus: 'idle',
    refresh: coalesceCalls(fetchFirstPage, requestQueue),
    loadNextPage,
  }));

  async function hydrateStore(): Promise<void> {
    const { value } = await readJson(storage, HISTORY_STORAGE_KEY, storedPageSchema);
    if (value) store.setState({ runs: value.runs, nextCursor: value.nextCursor, isLoaded: true });
  }

  async function fetchFirstPage(): Promise<void> {
    try {
      const page = await api.call('listRuns', { cursor: null });
      store.setState((state) => ({
        ...replaceFirstPage(state, page),
        isLoaded: true,
        refreshErrorCode: null,
      }));
      await writeCachedJson(storage, HISTORY_STORAGE_KEY, { schemaVersion: 1, ...page });
    } catch (error) {
      reportError(error);
      store.setState({ refreshErrorCode: getErrorCode(error) });
    }
  }

  async function fetchNextPage(): Promise<void> {
    const { runs, nextCursor } = store.getState();
    if (nextCursor === null) return;
    const page = await api.call('listRuns', { cursor: nextCursor });
    store.setState({ runs: [...runs, ...page.runs], nextCursor: page.nextCursor });
  }

  async function loadNextPage(): Promise<void> {
    const { nextCursor, nextPageStatus } = store.getState();
    if (nextCursor === null || nextPageStatus === 'loading') return;
    store.setState({ nextPageStatus: 'loading' });
    try {
      await requestQueue.enqueue(fetchNextPage);
      store.setState({ nextPageStatus: 'idle' });
    } catch (error) {
      reportError(error);
      store.setState({ nextPageStatus: 'failed' });
    }
  }

  void requestQueue.enqueue(hydrateStore);
  return store;
}
