import { z } from 'zod';
import { compareByRecency, savedResultSchema, type SavedResult } from '@/domain/result/savedResult';
import { readJson, writeCachedJson } from '@/lib/jsonStorage';
import type { KeyValueStorage } from '@/lib/services';
import { createTaskQueue } from '../taskQueue';

/** Entries are sharded by the first digit of `runId`: Android cannot read a value over 2 MB. */
const SHARD_IDS = [...'0123456789abcdef'];
const SHARD_KEY_PREFIX = 'savedResults/';
const MANIFEST_KEY = 'savedIndex';

const shardSchema = z.object({
  schemaVersion: z.literal(1),
  savedResults: z.array(savedResultSchema),
});
const manifestSchema = z.object({
  schemaVersion: z.literal(1),
  revision: z.number().int(),
  /** Reveals a missing shard, which an interrupted sign-out can leave. */
  entryCount: z.number().int(),
});

export interface SavedIndex {
  /** Most recently saved first. */
  savedResults: SavedResult[];
  /** Every server change up to this revision is in `savedResults`. */
  revision: number;
}

export interface SavedIndexStorage {
  read(): Promise<SavedIndex>;
  /** Never rejects. A shard whose write failed is written again by the next call. */
  write(index: SavedIndex, changedRunIds: readonly string[]): Promise<void>;
}

function getShardId(runId: string): string {
  return runId.charAt(0).toLowerCase();
}

export function createSavedIndexStorage(storage: KeyValueStorage): SavedIndexStorage {
  const dirtyShardIds = new Set<string>();
  const writeQueue = createTaskQueue();

  async function writeIndex(index: SavedIndex, changedRunIds: readonly string[]): Promise<void> {
    for (const runId of changedRunIds) dirtyShardIds.add(getShardId(runId));
    for (const shardId of dirtyShardIds) {
      const savedResults = index.savedResults.filter(({ runId }) => getShardId(runId) === shardId);
      const shard = { schemaVersion: 1, savedResults };
      // The stored revision must never be ahead of a shard, or that shard's changes would be lost.
      if (!(await writeCachedJson(storage, SHARD_KEY_PREFIX + shardId, shard))) return;
      dirtyShardIds.delete(shardId);
    }
    await writeCachedJson(storage, MANIFEST_KEY, {
      schemaVersion: 1,
      revision: index.revision,
      entryCount: index.savedResults.length,
    });
  }

  return {
    async read(): Promise<SavedIndex> {
      const [{ value: manifest }, ...shards] = await Promise.all([
        readJson(storage, MANIFEST_KEY, manifestSchema),
        ...SHARD_IDS.map((shardId) => readJson(storage, SHARD_KEY_PREFIX + shardId, shardSchema)),
      ]);
      const savedResults = shards
        .flatMap(({ value }) => value?.savedResults ?? [])
        .sort(compareByRecency);
      SHARD_IDS.forEach((shardId, index) => {
        if (shards[index]?.status === 'unreadable') dirtyShardIds.add(shardId);
      });
      const isComplete = dirtyShardIds.size === 0 && manifest?.entryCount === savedResults.length;
      return { savedResults, revision: isComplete ? manifest.revision : 0 };
    },

    write: (index, changedRunIds) => writeQueue.enqueue(() => writeIndex(index, changedRunIds)),
  };
}
