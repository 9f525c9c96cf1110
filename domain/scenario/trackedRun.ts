import { z } from 'zod';
import { errorCodeSchema } from '../errors';
import { runSummarySchema, type RunSummary } from './run';

/** One failed call is tolerated, so that a brief network fault does not interrupt the progress. */
const DISCONNECTED_FAILURE_COUNT = 2;

const runFailureCodeSchema = z.enum([...errorCodeSchema.options, 'edit_rejected']);

export type RunFailureCode = z.infer<typeof runFailureCodeSchema>;

/** A run as the device knows it. `status` stays `running` for as long as the outcome is unknown. */
export const trackedRunSchema = runSummarySchema.extend({
  errorCode: runFailureCodeSchema.nullable(),
  /** `sent`: the server may have admitted the run. `recorded`: it has confirmed that it did. */
  delivery: z.enum(['unsent', 'sent', 'recorded']),
  isCancelRequested: z.boolean(),
  /** Consecutive calls that brought no state of the run. */
  failedCallCount: z.number().int(),
  /** True once the user has been told the outcome. */
  isAcknowledged: z.boolean(),
});

export type TrackedRun = z.infer<typeof trackedRunSchema>;

export type RunDraft = Pick<
  RunSummary,
  'portfolioId' | 'portfolioName' | 'holdingCount' | 'prompt' | 'presetKey'
>;

/** A row of the history: the server's summary or a tracked run. */
export type ListedRun = Omit<RunSummary, 'errorCode'> & Pick<TrackedRun, 'errorCode'>;

export function createUnsentRun(runId: string, draft: RunDraft, now: Date): TrackedRun {
  return {
    ...draft,
    id: runId,
    status: 'running',
    errorCode: null,
    title: null,
    projectedCount: 0,
    overallPct: null,
    createdAt: now.toISOString(),
    delivery: 'unsent',
    isCancelRequested: false,
    failedCallCount: 0,
    isAcknowledged: false,
  };
}

export function createRecordedRun(run: ListedRun): TrackedRun {
  return {
    ...run,
    delivery: 'recorded',
    isCancelRequested: false,
    failedCallCount: 0,
    isAcknowledged: run.status !== 'running',
  };
}

/** Tells whether the outcome of `run` is unknown because the server cannot be reached. */
export function isDisconnected(run: TrackedRun): boolean {
  const failureLimit = run.isCancelRequested ? 1 : DISCONNECTED_FAILURE_COUNT;
  return run.status === 'running' && run.failedCallCount >= failureLimit;
}

/** Applies the server's state, which may arrive out of order. Null means cancelled before start. */
export function applyServerState(run: TrackedRun, summary: RunSummary | null): TrackedRun {
  // A success was charged, so it replaces any other outcome that the device had assumed.
  const isNewSuccess = summary?.status === 'succeeded' && run.status !== 'succeeded';
  if (run.status !== 'running' && !isNewSuccess) return run;
  if (!summary) return { ...run, status: 'cancelled' };
  return {
    ...run,
    ...summary,
    title: summary.title ?? run.title,
    projectedCount: Math.max(summary.projectedCount, run.projectedCount),
    delivery: 'recorded',
    failedCallCount: 0,
    isAcknowledged: false,
  };
}

/** Ends a run that the server has not admitted, and therefore has not charged. */
export function applyRejection(run: TrackedRun, errorCode: RunFailureCode): TrackedRun {
  if (run.status !== 'running') return run;
  return { ...run, status: 'failed', errorCode, delivery: 'unsent' };
}

export function isListedInHistory(run: TrackedRun): boolean {
  return run.status === 'running' || run.delivery === 'recorded';
}

/** Returns the history, newest first, with the tracked runs that it lacks or shows as running. */
export function mergeTrackedRuns(
  history: readonly RunSummary[],
  trackedRuns: readonly TrackedRun[],
): ListedRun[] {
  const runs = new Map<string, ListedRun>(history.map((run) => [run.id, run]));
  for (const run of trackedRuns) {
    const listedStatus = runs.get(run.id)?.status ?? 'running';
    if (isListedInHistory(run) && listedStatus === 'running') runs.set(run.id, run);
  }
  return [...runs.values()].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
}
