import type { Run } from '@/domain/scenario/run';
import { buildUnfinishedRun } from '@/test/builders';
import { createFakeRunApi, rejectWith } from '@/test/support/fakeRunApi';
import { createMemoryStorage } from '@/test/support/memoryStorage';
import { createTestScope } from '@/test/support/testScope';
import { createRunHistoryStore } from './runHistoryStore';

const first = buildUnfinishedRun({ title: 'first' });
const second = buildUnfinishedRun({ title: 'second' });
const third = buildUnfinishedRun({ title: 'third' });
const fourth = buildUnfinishedRun({ title: 'fourth' });

function launchHistory(storage = createMemoryStorage()) {
  const api = createFakeRunApi();
  const store = createRunHistoryStore(createTestScope({ userId: 'user', api, storage }).scope);
  return {
    ...store.getState(),
    api,
    storage,
    getState: store.getState,
    listTitles: () => store.getState().runs.map(({ title }) => title),
    queuePage: (runs: Run[], nextCursor: string | null) =>
      api.listRuns.mockReturnValueOnce({ runs, nextCursor }),
  };
}

async function launchWithTwoPages() {
  const history = launchHistory();
  history.queuePage([third, second], 'after-second');
  history.queuePage([first], 'after-first');
  await history.refresh();
  await history.loadNextPage();
  return history;
}

it('appends the page after the cursor', async () => {
  const history = await launchWithTwoPages();
  expect(history.api.listRuns).toHaveBeenLastCalledWith({ cursor: 'after-second' });
  expect(history.listTitles()).toEqual(['third', 'second', 'first']);
});

it('keeps the later pages on a refresh', async () => {
  const history = await launchWithTwoPages();
  history.queuePage([fourth, third], 'after-third');
  await history.refresh();
  expect(history.listTitles()).toEqual(['fourth', 'third', 'second', 'first']);
  expect(history.getState().nextCursor).toBe('after-first');
});

it('drops the later pages when the new first page does not reach them', async () => {
  const history = await launchWithTwoPages();
  history.queuePage([fourth], 'after-fourth');
  await history.refresh();
  expect(history.listTitles()).toEqual(['fourth']);
  expect(history.getState().nextCursor).toBe('after-fourth');
});

it('requests a page once while it is loading', async () => {
  const history = await launchWithTwoPages();
  history.api.listRuns.mockClear();
  await Promise.all([history.loadNextPage(), history.loadNextPage()]);
  expect(history.api.listRuns).toHaveBeenCalledTimes(1);
});

it('keeps the loaded runs when a page fails', async () => {
  const history = await launchWithTwoPages();
  history.api.listRuns.mockImplementation(rejectWith('network'));
  await history.loadNextPage();
  expect(history.getState().nextPageStatus).toBe('failed');
  expect(history.listTitles()).toEqual(['third', 'second', 'first']);
});

it('shows the cached first page after an offline restart', async () => {
  const history = launchHistory((await launchWithTwoPages()).storage);
  history.api.listRuns.mockImplementation(rejectWith('network'));
  await history.refresh();
  expect(history.listTitles()).toEqual(['third', 'second']);
});
