import { createStore, type StoreApi } from 'zustand';
import {
  createRecordedRun,
  createUnsentRun,
  isDisconnected,
  type ListedRun,
  type RunDraft,
  type TrackedRun,
} from '@/domain/scenario/trackedRun';
import { subscribeToRefreshTriggers } from '../refreshTriggers';
import type { UserScope } from '../userScope';
import { createRunClient, type RunClientOptions } from './runClient';
import { loadTrackedRuns, saveTrackedRuns } from './runStorage';

export interface RunState {
  isHydrated: boolean;
  runs: TrackedRun[];
  /** The run that the Running screen shows. Its outcome needs no notification. */
  visibleRunId: string | null;
  /** Starts a run, or resumes an unfinished one with the same input. Returns its id. */
  startRun(draft: RunDraft): string;
  /** Returns the id of the new attempt, which changes only after a failure on the server. */
  retryRun(runId: string): string;
  cancelRun(runId: string): void;
  /** Follows a run from the history, which another device may have started. */
  trackRun(run: ListedRun): void;
  acknowledgeRun(runId: string): void;
  setVisibleRun(runId: string | null): void;
}

export type RunStore = StoreApi<RunState>;

interface RunStoreOptions extends Pick<RunClientOptions, 'sync' | 'cacheResult'> {
  onRunFinished(): void;
}

/** Creates the store of the runs that this device follows, and resumes the unfinished ones. */
export function createRunStore(
  scope: UserScope,
  { sync, cacheResult, onRunFinished }: RunStoreOptions,
): RunStore {
  const { services, storage, signal } = scope;
  const client = createRunClient(scope, { sync, cacheResult, getTrackedRun, updateRun });
  const store = createStore<RunState>((set) => ({
    isHydrated: false,
    runs: [],
    visibleRunId: null,
    startRun,
    retryRun,
    cancelRun,
    trackRun,
    acknowledgeRun: (runId) => void updateRun(runId, (run) => ({ ...run, isAcknowledged: true })),
    setVisibleRun: (visibleRunId) => set({ visibleRunId }),
  }));

  const hydration = loadTrackedRuns(storage).then((storedRuns) => {
    const restoredRuns = storedRuns.filter(({ id }) => !findTrackedRun(id));
    store.setState(({ runs }) => ({ isHydrated: true, runs: [...restoredRuns, ...runs] }));
    for (const { id } of restoredRuns) void client.pollRun(id);
  });

  function findTrackedRun(runId: string): TrackedRun | undefined {
    return store.getState().runs.find(({ id }) => id === runId);
  }

  function getTrackedRun(runId: string): TrackedRun {
    const run = findTrackedRun(runId);
    if (!run) throw new Error(`runId ${runId} is not tracked`);
    return run;
  }

  async function saveRun(run: TrackedRun): Promise<void> {
    store.setState(({ runs }) => ({ runs: [...runs.filter(({ id }) => id !== run.id), run] }));
    await hydration;
    await saveTrackedRuns(storage, store.getState().runs);
  }

  async function updateRun(runId: string, update: (run: TrackedRun) => TrackedRun): Promise<void> {
    const previousRun = getTrackedRun(runId);
    const run = update(previousRun);
    if (signal.aborted || run === previousRun) return;
    if (run.status !== previousRun.status) onRunFinished();
    await saveRun(run);
  }

  function submitNewRun(runId: string, draft: RunDraft): string {
    store.setState({ visibleRunId: runId });
    void saveRun(createUnsentRun(runId, draft, sync.getState().getServerTime()));
    void client.submitRun(runId);
    return runId;
  }

  function startRun(draft: RunDraft): string {
    const unfinishedRun = store
      .getState()
      .runs.find(
        ({ status, isCancelRequested, portfolioId, prompt }) =>
          status === 'running' &&
          !isCancelRequested &&
          portfolioId === draft.portfolioId &&
          prompt === draft.prompt,
      );
    return unfinishedRun ? retryRun(unfinishedRun.id) : submitNewRun(services.createId(), draft);
  }

  function retryRun(runId: string): string {
    const run = getTrackedRun(runId);
    if (run.status === 'failed') {
      return run.delivery === 'recorded' ? startRun(run) : submitNewRun(runId, run);
    }
    if (isDisconnected(run)) {
      void saveRun({ ...run, failedCallCount: 0 });
      void (run.isCancelRequested ? client.pollRun(runId) : client.submitRun(runId));
    }
    return runId;
  }

  function cancelRun(runId: string): void {
    const { status, delivery, isCancelRequested } = getTrackedRun(runId);
    if (status !== 'running' || isCancelRequested) return;
    void updateRun(runId, (run) => ({
      ...run,
      status: delivery === 'unsent' ? 'cancelled' : 'running',
      isCancelRequested: true,
      failedCallCount: 0,
    }));
    void client.pollRun(runId);
  }

  function trackRun(run: ListedRun): void {
    if (findTrackedRun(run.id)?.status !== 'running') void saveRun(createRecordedRun(run));
    void client.pollRun(run.id);
  }

  subscribeToRefreshTriggers(scope, () => {
    const sentRuns = store.getState().runs.filter(({ delivery }) => delivery !== 'unsent');
    for (const { id } of sentRuns) void client.pollRun(id);
  });
  return store;
}
