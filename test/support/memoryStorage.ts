import type { KeyValueStorage } from '@/lib/services';

export function createMemoryStorage(entries: [string, string][] = []): KeyValueStorage {
  const values = new Map(entries);
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
  };
}
