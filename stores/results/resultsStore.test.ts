import { createStore } from 'zustand';
import { AppError } from '@/domain/errors';
import { MINUTE_MS } from '@/domain/time';
import { buildSavedResult, buildResult, buildUser } from '@/test/builders';
import { createMemoryStorage } from '@/test/support/memoryStorage';
import { createTestScope } from '@/test/support/testScope';
import { createResultsStore } from './resultsStore';

const result = buildResult();
const savedResult = { ...buildSavedResult(), runId: result.runId };
const page = { changes: [{ runId: result.runId, revision: 3, savedResult }], hasMore: false };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

function launchStore(storage = createMemoryStorage()) {
  const call = jest
    .fn()
    .mockResolvedValue({ results: [result] })
    .mockResolvedValueOnce(page);
  const { scope } = createTestScope({ userId: 'user', api: { call }, storage });
  const account = buildUser({ savedResultsRevision: 3 });
  const store = createResultsStore(
    scope,
    createStore(() => ({ account, applyAccount: jest.fn() })),
  );
  return { call, store, storage: scope.storage };
}

it('retries a failed download while the device is online', async () => {
  const { call, store, storage } = launchStore();
  call.mockRejectedValueOnce(new AppError('network', 'No response'));

  await store.getState().synchronise();
  await jest.advanceTimersByTimeAsync(1_000);

  expect(await storage.getAllKeys()).toContain(`result/${result.runId}`);
});

it('does not repeat a download after storage_full', async () => {
  const setItem = () => Promise.reject(new Error('database or disk is full'));
  const { call, store } = launchStore({ ...createMemoryStorage(), setItem });

  await store.getState().synchronise();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(call.mock.calls.map(([name]) => name)).toEqual(['pullSavedResults', 'getResults']);
});

it('ignores the late response of a change that a pull has superseded', async () => {
  const { call, store } = launchStore();
  await store.getState().synchronise();
  const change = { runId: result.runId, revision: 2, savedResult: { ...savedResult, name: 'Old' } };
  call.mockResolvedValueOnce({ change, previousRevision: 0, account: buildUser() });

  await store.getState().renameSavedResult(result.runId, 'Old');

  expect(store.getState().savedResults).toEqual([savedResult]);
});
