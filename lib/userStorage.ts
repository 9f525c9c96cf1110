import type { KeyValueStorage } from './services';

function getUserPrefix(userId: string): string {
  return `user/${userId}/`;
}

/** Removes the keys of every user but `userId`, except those that start with `keptKeyPrefix`. */
export async function removeOtherUsersKeys(
  storage: KeyValueStorage,
  userId: string,
  keptKeyPrefix: string,
): Promise<void> {
  const keys = (await storage.getAllKeys()).filter((key) => {
    const [, ownerId = ''] = key.split('/');
    const prefix = getUserPrefix(ownerId);
    return key.startsWith(prefix) && ownerId !== userId && !key.startsWith(prefix + keptKeyPrefix);
  });
  await Promise.all(keys.map((key) => storage.removeItem(key)));
}

/**
 * Returns a view of `storage` that holds only one user's keys. After `signal` aborts it ignores
 * `setItem`, so that a late response cannot recreate the data of a user who signed out.
 */
export function createUserStorage(
  storage: KeyValueStorage,
  userId: string,
  signal: AbortSignal,
): KeyValueStorage {
  const prefix = getUserPrefix(userId);
  return {
    getItem: (key) => storage.getItem(prefix + key),
    setItem: (key, value) =>
      signal.aborted ? Promise.resolve() : storage.setItem(prefix + key, value),
    removeItem: (key) => storage.removeItem(prefix + key),
    async getAllKeys(): Promise<string[]> {
      const keys = await storage.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    },
  };
}
