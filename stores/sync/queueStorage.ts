import { queueEntrySchema, type QueueEntry } from '@/domain/sync/queue';
import { readJson } from '@/lib/jsonStorage';
import type { KeyValueStorage } from '@/lib/services';
import { writeWithEviction } from './writeWithEviction';

/** Each entry has a key of its own, so that a corrupt one affects no other. */
export const QUEUE_KEY_PREFIX = 'queue/';

export interface StoredQueue {
  /** Pending and rejected entries, in the order in which they were made. */
  entries: QueueEntry[];
  unreadableIds: string[];
}

export async function loadQueue(storage: KeyValueStorage): Promise<StoredQueue> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(QUEUE_KEY_PREFIX));
  const values = await Promise.all(keys.map((key) => readJson(storage, key, queueEntrySchema)));
  return {
    entries: values
      .flatMap(({ value }) => value ?? [])
      .sort((first, second) => first.sequenceNumber - second.sequenceNumber),
    unreadableIds: keys
      .filter((_key, index) => values[index]?.status === 'unreadable')
      .map((key) => key.slice(QUEUE_KEY_PREFIX.length)),
  };
}

export function saveQueueEntry(storage: KeyValueStorage, entry: QueueEntry): Promise<void> {
  return writeWithEviction(storage, QUEUE_KEY_PREFIX + entry.id, entry);
}

export async function removeQueueEntries(
  storage: KeyValueStorage,
  ids: readonly string[],
): Promise<void> {
  await Promise.all(ids.map((id) => storage.removeItem(QUEUE_KEY_PREFIX + id)));
}
