import { createHistoryComparison } from '@/domain/history/historyText';
import { describeOutcome } from '@/domain/result/resultText';
import { createResultView } from '@/domain/result/resultView';
import { AppError } from '@/domain/errors';
import { unavailableBilling } from '@/lib/billing';
import type { AppServices } from '@/lib/services';
import VALUES from '@/test/fixtures/storedData/v1/device.json';
import {
  DEVICE_ID,
  LAST_WRITE_AT,
  PORTFOLIO_IDS,
  RUN_IDS,
  USER_ID,
} from '@/test/fixtures/storedData/v1/ids';
import { createMemoryStorage } from '@/test/support/memoryStorage';
import { flushPromises } from '@/test/support/syncDevice';
import { createSessionStore } from './sessionStore';
import { loadSnapshot } from './sync/snapshotStorage';
import { createUserScope } from './userScope';
import { createUserStores, type UserStores } from './userStores';

let services: AppServices;
let stores: UserStores;

function getFixture(key: string) {
  return VALUES[`user/${USER_ID}/${key}`];
}

function getQueueFixture(sequenceNumber: number) {
  return getFixture(`queue/${DEVICE_ID}_${sequenceNumber}`);
}

// The device is offline, so that every value comes from the fixtures.
beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse(LAST_WRITE_AT) });
  services = {
    api: { call: () => Promise.reject(new AppError('network', 'The device is offline')) },
    storage: createMemoryStorage(
      Object.entries(VALUES).map(([key, value]) => [key, JSON.stringify(value)]),
    ),
    session: { subscribe: jest.fn() },
    connectivity: { isOnline: () => false, subscribe: () => jest.fn() },
    subscribeToForeground: () => jest.fn(),
    crashReporter: { reportError: jest.fn() },
    billing: unavailableBilling,
    createId: jest.fn(),
  };
  stores = createUserStores(services, USER_ID);
  await flushPromises();
});

afterEach(() => stores.dispose());

it('reads the session', async () => {
  const store = createSessionStore(services);
  await flushPromises();

  expect(store.getState()).toMatchObject({
    userId: USER_ID,
    disclaimerAcceptedAt: '2027-01-10T08:59:00.000Z',
  });
});

it('reads the snapshot whole', async () => {
  const { storage } = createUserScope(services, USER_ID, new AbortController().signal);

  expect(await loadSnapshot(storage)).toMatchObject({
    account: getFixture('sync').account,
    cursor: getFixture('sync').cursor,
    serverOffsetMs: 1500,
    portfolios: [
      getFixture(`portfolio/${PORTFOLIO_IDS.mixedCurrency}`),
      getFixture(`portfolio/${PORTFOLIO_IDS.singleCurrency}`),
    ],
  });
});

it('reads a rejected edit and a pending edit of every kind whole, in order', () => {
  expect(stores.sync.getState()).toMatchObject({
    rejectedEdits: [getQueueFixture(8)],
    pendingEntries: [9, 10, 11, 12, 13, 14].map(getQueueFixture),
    unreadableIds: [],
  });
});

it('applies the pending edits to the snapshot', () => {
  expect(stores.sync.getState().portfolios).toMatchObject([
    {
      name: 'Retirement',
      holdings: [{ ticker: 'TSCO' }, { ticker: 'BHP', quantity: '25' }, { ticker: 'NVDA' }],
    },
    { name: 'Growth', holdings: [] },
  ]);
});

it('reads the exchange rates whole', () => {
  expect(stores.fx.getState().fxRates).toMatchObject(getFixture('fx').fxRates);
});

it('reads the saved index whole', () => {
  expect(stores.results.getState()).toMatchObject({
    revision: 16,
    savedResults: getFixture('savedResults/7').savedResults,
  });
});

// The result without rates is unsaved, so only `recentResults` protects it from pruning.
it.each([RUN_IDS.saved, RUN_IDS.withoutRates])('reads cached result %s whole', async (runId) => {
  expect(await stores.results.getState().loadResult(runId)).toMatchObject(
    getFixture(`result/${runId}`),
  );
});

it('computes the same totals from a cached result', async () => {
  const view = createResultView(await stores.results.getState().loadResult(RUN_IDS.saved));

  // 450 × −18.88% + 450 × −10% + 730.40 × 0.2% + 925.93 × 40.92%, of A$2,556.33
  expect(describeOutcome(view, 'en-AU')).toEqual({
    amountText: '+A$250.39',
    horizonText: 'over 3 months, to A$2,806.72',
  });
});

it('finds the episode and the benchmarks of a cached result', async () => {
  const view = createResultView(await stores.results.getState().loadResult(RUN_IDS.saved));

  expect(createHistoryComparison(view, 'en-AU').episodeRows).toMatchObject([
    {
      title: 'The 2022 rate shock',
      details: [expect.any(String), 'Covers 63.8% · Leaves out SHIB'],
    },
  ]);
});

it('reads the run history whole', () => {
  const { runs, nextCursor } = getFixture('runHistory');

  expect(stores.runHistory.getState()).toMatchObject({ runs, nextCursor });
});

it('reads the tracked runs whole', () => {
  // The poll of the running run has failed once, because the device is offline.
  const expectedRuns = getFixture('trackedRuns').runs.map((run) => ({
    ...run,
    failedCallCount: expect.any(Number),
  }));

  expect(stores.runs.getState().runs).toMatchObject(expectedRuns);
});
