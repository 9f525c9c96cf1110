import { createStore } from 'zustand';
import { AppError } from '@/domain/errors';
import type { FxRates } from '@/domain/fx';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { buildFxRates, TEST_TIMESTAMP } from '@/test/builders';
import { createMemoryStorage } from '@/test/support/memoryStorage';
import { flushPromises } from '@/test/support/syncDevice';
import { createTestScope } from '@/test/support/testScope';
import { createFxStore } from './fxStore';
import type { SyncState } from './sync/syncState';

const fxRates = buildFxRates();

beforeEach(() => jest.useFakeTimers({ now: Date.parse(TEST_TIMESTAMP) }));
afterEach(() => jest.clearAllTimers());

async function launchStore(response: FxRates | null | 'offline', storage = createMemoryStorage()) {
  const call = jest.fn();
  if (response === 'offline') call.mockRejectedValue(new AppError('network', 'No connection'));
  else call.mockResolvedValue({ fxRates: response });
  const testScope = createTestScope({ userId: 'user', api: { call }, storage });
  const sync = createStore(() => ({ getServerTime: () => new Date() }) as SyncState);
  const store = createFxStore(testScope.scope, sync);
  await flushPromises();
  return { ...testScope, store, call };
}

/** Returns storage that holds `fxRates`, and moves the clock until they are `ageMs` old. */
async function createCache(ageMs: number) {
  const storage = createMemoryStorage();
  (await launchStore(fxRates, storage)).endSession();
  jest.advanceTimersByTime(ageMs);
  return storage;
}

it('is fresh after the first fetch', async () => {
  const { store } = await launchStore(fxRates);
  expect(store.getState()).toMatchObject({ fxRates, status: 'fresh' });
});

it.each([
  [HOUR_MS - 1, 'fresh'],
  [HOUR_MS, 'cached'],
  [DAY_MS - 1, 'cached'],
  [DAY_MS, 'stale'],
])('offline, reports a cache that is %i ms old as %s', async (ageMs, status) => {
  const { store } = await launchStore('offline', await createCache(ageMs));
  expect(store.getState()).toMatchObject({ fxRates, status });
});

it('reports old rates that the server serves during a feed outage as cached', async () => {
  jest.advanceTimersByTime(2 * HOUR_MS);
  const { store } = await launchStore(fxRates);
  expect(store.getState().status).toBe('cached');
});

it.each(['offline', null] as const)(
  'is unavailable with no cache and a %s response',
  async (response) => {
    const { store } = await launchStore(response);
    expect(store.getState()).toMatchObject({ fxRates: null, status: 'unavailable' });
  },
);

it('keeps its cache when the server has no rates', async () => {
  const { store } = await launchStore(null, await createCache(2 * HOUR_MS));
  expect(store.getState().fxRates).toEqual(fxRates);
});

it('replaces a corrupt cache', async () => {
  const { store } = await launchStore(fxRates, createMemoryStorage([['user/user/fx', '{']]));
  expect(store.getState().fxRates).toEqual(fxRates);
});

it('does not fetch while the cache is less than an hour old', async () => {
  const { call } = await launchStore(fxRates, await createCache(59 * MINUTE_MS));
  expect(call).not.toHaveBeenCalled();
});

it('fetches again when the rates become an hour old', async () => {
  const { call } = await launchStore(fxRates);
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  expect(call).toHaveBeenCalledTimes(2);
});

it('fetches once for two concurrent calls', async () => {
  const { store, call } = await launchStore(fxRates, await createCache(0));
  await Promise.all([store.getState().refresh(), store.getState().refresh()]);
  expect(call).toHaveBeenCalledTimes(1);
});

it('fetches again when the device reconnects during a fetch that then fails', async () => {
  const { store, call, setOnline } = await launchStore('offline');
  call.mockResolvedValue({ fxRates }).mockImplementationOnce(async () => {
    setOnline(false);
    setOnline(true);
    throw new AppError('network', 'No connection');
  });
  await store.getState().refresh();
  await flushPromises();
  expect(store.getState().status).toBe('fresh');
});

it('recovers when the device reconnects', async () => {
  const { store, call, setOnline } = await launchStore('offline');
  setOnline(false);
  call.mockResolvedValue({ fxRates });
  setOnline(true);
  await flushPromises();
  expect(store.getState().status).toBe('fresh');
});
