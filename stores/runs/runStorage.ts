import { z } from 'zod';
import { trackedRunSchema, type TrackedRun } from '@/domain/scenario/trackedRun';
import { readJson, writeCachedJson } from '@/lib/jsonStorage';
import type { KeyValueStorage } from '@/lib/services';

const TRACKED_RUNS_KEY = 'trackedRuns';

const storedRunsSchema = z.object({ schemaVersion: z.literal(1), runs: z.array(trackedRunSchema) });

export async function loadTrackedRuns(storage: KeyValueStorage): Promise<TrackedRun[]> {
  const { value } = await readJson(storage, TRACKED_RUNS_KEY, storedRunsSchema);
  return (value?.runs ?? []).map((run) => ({ ...run, failedCallCount: 0 }));
}

/** Stores the unacknowledged runs. After a failed write, the server's history still lists them. */
export async function saveTrackedRuns(
  storage: KeyValueStorage,
  trackedRuns: readonly TrackedRun[],
): Promise<void> {
  const runs = trackedRuns.filter(({ isAcknowledged }) => !isAcknowledged);
  await writeCachedJson(storage, TRACKED_RUNS_KEY, { schemaVersion: 1, runs });
}
