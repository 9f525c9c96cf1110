import { z } from 'zod';
import { scenarioResultSchema, type ScenarioResult } from '@/domain/result/result';
import { readJson, writeCachedJson } from '@/lib/jsonStorage';
import type { KeyValueStorage } from '@/lib/services';

export const MAX_RECENT_RESULT_COUNT = 20;

export const RESULT_KEY_PREFIX = 'result/';
const RECENT_RESULTS_KEY = 'recentResults';

const recentResultsSchema = z.object({ schemaVersion: z.literal(1), runIds: z.array(z.string()) });

/** Whole results on the device, one key each. Any of these keys may be evicted at any time. */
export interface ResultCache {
  /** Returns a recently used result from memory. */
  peek(runId: string): ScenarioResult | undefined;
  /** Returns a result from memory or storage. */
  read(runId: string): Promise<ScenarioResult | undefined>;
  /** Stores a result without keeping it in memory, and returns whether the write succeeded. */
  write(result: ScenarioResult): Promise<boolean>;
  /** Keeps a result in memory, and protects it from `prune`, while it is among the most recent. */
  markRecent(result: ScenarioResult): Promise<void>;
  listRunIds(): Promise<Set<string>>;
  /** Removes every stored result that is neither saved nor recent. */
  prune(savedRunIds: ReadonlySet<string>): Promise<void>;
}

export function createResultCache(storage: KeyValueStorage): ResultCache {
  const loadedResults = new Map<string, ScenarioResult>();
  let recentRunIds: string[] = [];
  const hydration = readJson(storage, RECENT_RESULTS_KEY, recentResultsSchema).then(({ value }) => {
    recentRunIds = value?.runIds ?? [];
  });

  async function listRunIds(): Promise<Set<string>> {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(RESULT_KEY_PREFIX));
    return new Set(keys.map((key) => key.slice(RESULT_KEY_PREFIX.length)));
  }

  return {
    listRunIds,
    peek: (runId) => loadedResults.get(runId),
    read: async (runId) =>
      loadedResults.get(runId) ??
      (await readJson(storage, RESULT_KEY_PREFIX + runId, scenarioResultSchema)).value,
    write: (result) => writeCachedJson(storage, RESULT_KEY_PREFIX + result.runId, result),

    async markRecent(result): Promise<void> {
      loadedResults.set(result.runId, result);
      await hydration;
      recentRunIds = [result.runId, ...recentRunIds.filter((runId) => runId !== result.runId)];
      for (const runId of recentRunIds.splice(MAX_RECENT_RESULT_COUNT)) loadedResults.delete(runId);
      await writeCachedJson(storage, RECENT_RESULTS_KEY, {
        schemaVersion: 1,
        runIds: recentRunIds,
      });
    },

    async prune(savedRunIds): Promise<void> {
      await hydration;
      const unusedRunIds = [...(await listRunIds())].filter(
        (runId) => !savedRunIds.has(runId) && !recentRunIds.includes(runId),
      );
      await Promise.all(unusedRunIds.map((runId) => storage.removeItem(RESULT_KEY_PREFIX + runId)));
    },
  };
}
