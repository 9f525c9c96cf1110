import { AppError } from '@/domain/errors';
import { writeCachedJson } from '@/lib/jsonStorage';
import type { KeyValueStorage } from '@/lib/services';
import { RESULT_KEY_PREFIX } from '../results/resultCache';

/** Writes `value`, evicting cached results one at a time until it fits, or throws `storage_full`. */
export async function writeWithEviction(
  storage: KeyValueStorage,
  key: string,
  value: unknown,
): Promise<void> {
  if (await writeCachedJson(storage, key, value)) return;

  const keys = await storage.getAllKeys();
  for (const evictableKey of keys.filter((name) => name.startsWith(RESULT_KEY_PREFIX))) {
    await storage.removeItem(evictableKey);
    if (await writeCachedJson(storage, key, value)) return;
  }
  throw new AppError('storage_full', `Writing key ${key} failed with no cached result to evict`);
}
