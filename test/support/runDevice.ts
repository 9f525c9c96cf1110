import { randomUUID } from 'node:crypto';
import type { Run } from '@/domain/scenario/run';
import type { RejectedEdit } from '@/domain/sync/queue';
import { createRunStore } from '@/stores/runs/runStore';
import { buildResult, buildSucceededRun, buildUnfinishedRun } from '../builders';
import { createFakeRunApi } from './fakeRunApi';
import { createMemoryStorage } from './memoryStorage';
import { createTestScope } from './testScope';

const { portfolioId, portfolioName, holdingCount, prompt, presetKey } = buildUnfinishedRun();

export const RUN_DRAFT = { portfolioId, portfolioName, holdingCount, prompt, presetKey };

/** Settles pending promises and runs the fake timers that are due within `durationMs`. */
export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

export function respondWithRun(overrides: Partial<Run> = {}) {
  return ({ runId }: { runId: string }) => ({
    run: buildUnfinishedRun({ ...RUN_DRAFT, id: runId, ...overrides }),
  });
}

export function respondWithSuccess({ runId }: { runId: string }) {
  return { run: buildSucceededRun(buildResult({ runId })) };
}

/** Launches a run store with a fake API and a fake sync store. It requires fake timers. */
export function launchRunDevice(storage = createMemoryStorage(), userId: string = randomUUID()) {
  const api = createFakeRunApi();
  const { scope, setOnline, endSession } = createTestScope({ userId, api, storage });
  const sync = {
    synchronise: jest.fn(async () => {}),
    rejectedEdits: [] as RejectedEdit[],
    getServerTime: () => new Date(),
  };
  const cacheResult = jest.fn(async () => {});
  const onRunFinished = jest.fn();
  const store = createRunStore(scope, {
    sync: { getState: () => sync },
    cacheResult,
    onRunFinished,
  });

  return {
    ...store.getState(),
    api,
    sync,
    storage,
    cacheResult,
    onRunFinished,
    setOnline,
    endSession,
    getRuns: () => store.getState().runs,
    listSentRunIds: () => api.runScenario.mock.calls.map(([{ runId }]) => runId),

    async start() {
      const runId = store.getState().startRun(RUN_DRAFT);
      await advanceTime();
      return runId;
    },

    restart() {
      endSession();
      return launchRunDevice(storage, userId);
    },
  };
}
