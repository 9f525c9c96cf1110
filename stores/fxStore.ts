import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { fxRatesSchema, isFxStale, type FxRates } from '@/domain/fx';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { readJson, writeCachedJson } from '@/lib/jsonStorage';
import { subscribeToRefreshTriggers } from './refreshTriggers';
import type { SyncStore } from './sync/syncState';
import { coalesceCalls } from './taskQueue';
import type { UserScope } from './userScope';

export const FX_STORAGE_KEY = 'fx';
const MAX_FRESH_AGE_MS = HOUR_MS;
const AGE_CHECK_INTERVAL_MS = 5 * MINUTE_MS;

const storedFxSchema = z.object({ schemaVersion: z.literal(1), fxRates: fxRatesSchema });

export interface FxState {
  fxRates: FxRates | null;
  /** `cached` means that a refresh brought nothing newer than an hour; `stale`, than a day. */
  status: 'loading' | 'fresh' | 'cached' | 'stale' | 'unavailable';
  /** Fetches the rates. Never rejects: a failure shows in `status`. */
  refresh(): Promise<void>;
}

export type FxStore = StoreApi<FxState>;

function isRefreshDue(fxRates: FxRates | null, now: Date): boolean {
  return !fxRates || now.getTime() - Date.parse(fxRates.fetchedAt) >= MAX_FRESH_AGE_MS;
}

function getStatus(fxRates: FxRates | null, hasFailed: boolean, now: Date): FxState['status'] {
  if (!fxRates) return hasFailed ? 'unavailable' : 'loading';
  if (isFxStale(fxRates, now)) return 'stale';
  return hasFailed && isRefreshDue(fxRates, now) ? 'cached' : 'fresh';
}

/** Creates the store of exchange rates. Their age is measured with the server time of `sync`. */
export function createFxStore(scope: UserScope, sync: SyncStore): FxStore {
  const { api, storage, signal, reportError } = scope;
  const { getServerTime } = sync.getState();
  const refresh = coalesceCalls(runRefresh);
  const store = createStore<FxState>(() => ({ fxRates: null, status: 'loading', refresh }));
  let hasRefreshFailed = false;

  function setRates(fxRates: FxRates | null): void {
    store.setState({ fxRates, status: getStatus(fxRates, hasRefreshFailed, getServerTime()) });
  }

  const hydration = readJson(storage, FX_STORAGE_KEY, storedFxSchema).then(({ value }) =>
    setRates(value?.fxRates ?? null),
  );

  async function fetchRates(): Promise<FxRates | null> {
    try {
      return (await api.call('getFxRates', {})).fxRates;
    } catch (error) {
      reportError(error);
      return null;
    }
  }

  async function runRefresh(): Promise<void> {
    await hydration;
    const fxRates = await fetchRates();
    hasRefreshFailed = isRefreshDue(fxRates, getServerTime());
    setRates(fxRates ?? store.getState().fxRates);
    if (fxRates) await writeCachedJson(storage, FX_STORAGE_KEY, { schemaVersion: 1, fxRates });
  }

  function refreshIfDue(): void {
    if (isRefreshDue(store.getState().fxRates, getServerTime())) void refresh();
  }

  // A sync can correct the clock offset, and with it the age of the rates.
  sync.subscribe(() => setRates(store.getState().fxRates));
  subscribeToRefreshTriggers(scope, refreshIfDue);
  const ageCheckTimer = setInterval(refreshIfDue, AGE_CHECK_INTERVAL_MS);
  signal.addEventListener('abort', () => clearInterval(ageCheckTimer));
  void hydration.then(refreshIfDue);
  return store;
}
