import { getErrorCode, type ErrorCode } from '@/domain/errors';
import type { ScenarioResult } from '@/domain/result/result';
import { RUN_TIMEOUT_MS, runSummarySchema, type Run } from '@/domain/scenario/run';
import { applyRejection, applyServerState, type TrackedRun } from '@/domain/scenario/trackedRun';
import type { SyncState } from '../sync/syncState';
import type { UserScope } from '../userScope';

const POLL_INTERVAL_MS = 1_000;
const MAX_POLL_INTERVAL_MS = 30_000;

/** After one of these, the server may or may not have admitted the run. */
const INCONCLUSIVE_ERROR_CODES: readonly ErrorCode[] = ['network', 'internal', 'unauthenticated'];

export interface RunClientOptions {
  sync: { getState(): Pick<SyncState, 'synchronise' | 'rejectedEdits' | 'getServerTime'> };
  /** Never rejects. */
  cacheResult(result: ScenarioResult): Promise<void>;
  getTrackedRun(runId: string): TrackedRun;
  /** Changes the run at once, and resolves when the change is stored. */
  updateRun(runId: string, update: (run: TrackedRun) => TrackedRun): Promise<void>;
}

/** Neither method rejects: every outcome is written to the tracked run. */
export interface RunClient {
  /** Flushes the queued edits, sends the run unless the server has it, and polls until it ends. */
  submitRun(runId: string): Promise<void>;
  /** Fetches the run's state, or delivers its cancellation, now and then until it ends. */
  pollRun(runId: string): Promise<void>;
}

export function createRunClient(
  { api, signal, reportError }: UserScope,
  { sync, cacheResult, getTrackedRun, updateRun }: RunClientOptions,
): RunClient {
  const pollTimers = new Map<string, ReturnType<typeof setTimeout>>();
  const submittingRunIds = new Set<string>();

  function isActive(runId: string): boolean {
    return !signal.aborted && getTrackedRun(runId).status === 'running';
  }

  function applyResponse(runId: string, serverRun: Run | null): Promise<void> {
    const isNewResult = getTrackedRun(runId).status !== 'succeeded';
    if (serverRun?.result && isNewResult) void cacheResult(serverRun.result);
    const summary = serverRun && runSummarySchema.parse(serverRun);
    return updateRun(runId, (run) => applyServerState(run, summary));
  }

  function countFailedCall(runId: string): Promise<void> {
    return updateRun(runId, (run) => ({ ...run, failedCallCount: run.failedCallCount + 1 }));
  }

  /** Returns null when the server has no record of the run. */
  async function findServerRun(runId: string): Promise<Run | null> {
    try {
      return (await api.call('getRun', { runId })).run;
    } catch (error) {
      if (getErrorCode(error) === 'not_found') return null;
      throw error;
    }
  }

  async function refreshRun(runId: string): Promise<void> {
    if (getTrackedRun(runId).isCancelRequested) {
      return applyResponse(runId, (await api.call('cancelRun', { runId })).run);
    }
    const serverRun = await findServerRun(runId);
    if (serverRun) return applyResponse(runId, serverRun);

    // A request can still be in transit, so a missing record is conclusive only after the limit.
    const sentAtMs = Date.parse(getTrackedRun(runId).createdAt);
    if (sync.getState().getServerTime().getTime() - sentAtMs >= RUN_TIMEOUT_MS) {
      return updateRun(runId, (run) => applyRejection(run, 'network'));
    }
    if (!submittingRunIds.has(runId)) return countFailedCall(runId);
  }

  function schedulePoll(runId: string): void {
    clearTimeout(pollTimers.get(runId));
    if (!isActive(runId)) return;
    const backoffMs = POLL_INTERVAL_MS * 2 ** getTrackedRun(runId).failedCallCount;
    const timer = setTimeout(() => void pollRun(runId), Math.min(backoffMs, MAX_POLL_INTERVAL_MS));
    pollTimers.set(runId, timer);
  }

  async function pollRun(runId: string): Promise<void> {
    clearTimeout(pollTimers.get(runId));
    if (!isActive(runId)) return;
    try {
      await refreshRun(runId);
    } catch (error) {
      reportError(error);
      await countFailedCall(runId);
    }
    schedulePoll(runId);
  }

  function listRejectedEditIds(portfolioId: string): string[] {
    const { rejectedEdits } = sync.getState();
    return rejectedEdits.filter(({ edit }) => edit.portfolioId === portfolioId).map(({ id }) => id);
  }

  async function deliverRun(runId: string): Promise<void> {
    const { portfolioId, prompt, presetKey, delivery } = getTrackedRun(runId);
    const knownRejectionIds = listRejectedEditIds(portfolioId);
    const serverRun = delivery === 'unsent' ? null : await findServerRun(runId);
    if (serverRun) return applyResponse(runId, serverRun);

    await sync.getState().synchronise();
    if (!isActive(runId) || getTrackedRun(runId).isCancelRequested) return;
    if (listRejectedEditIds(portfolioId).some((id) => !knownRejectionIds.includes(id))) {
      return updateRun(runId, (run) => applyRejection(run, 'edit_rejected'));
    }

    const createdAt = sync.getState().getServerTime().toISOString();
    await updateRun(runId, (run) => ({ ...run, delivery: 'sent', createdAt }));
    schedulePoll(runId);
    const response = await api.call('runScenario', { runId, portfolioId, prompt, presetKey });
    return applyResponse(runId, response.run);
  }

  async function handleDeliveryError(runId: string, error: unknown): Promise<void> {
    reportError(error);
    const errorCode = getErrorCode(error);
    const { delivery } = getTrackedRun(runId);
    const isRejection =
      delivery === 'unsent' ||
      (delivery === 'sent' && !INCONCLUSIVE_ERROR_CODES.includes(errorCode));
    if (isRejection) return updateRun(runId, (run) => applyRejection(run, errorCode));
    await countFailedCall(runId);
    await pollRun(runId);
  }

  async function submitRun(runId: string): Promise<void> {
    clearTimeout(pollTimers.get(runId));
    submittingRunIds.add(runId);
    await deliverRun(runId)
      .finally(() => submittingRunIds.delete(runId))
      .catch((error: unknown) => handleDeliveryError(runId, error));
    schedulePoll(runId);
  }

  signal.addEventListener('abort', () => pollTimers.forEach((timer) => clearTimeout(timer)));
  return { submitRun, pollRun };
}
