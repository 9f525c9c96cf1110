import type { z } from 'zod';
import type { KeyValueStorage } from './services';

export type StoredValue<T> =
  | { status: 'valid'; value: T }
  | { status: 'missing'; value?: undefined }
  | { status: 'unreadable'; value?: undefined };

/** Reads and validates one key. A corrupt value or a failed read gives `unreadable`. */
export async function readJson<T>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<T>,
): Promise<StoredValue<T>> {
  try {
    const text = await storage.getItem(key);
    if (text === null) return { status: 'missing' };
    return { status: 'valid', value: schema.parse(JSON.parse(text)) };
  } catch {
    return { status: 'unreadable' };
  }
}

/** Writes data that can be fetched again, and returns whether the write succeeded. */
export function writeCachedJson(
  storage: KeyValueStorage,
  key: string,
  value: unknown,
): Promise<boolean> {
  return storage.setItem(key, JSON.stringify(value)).then(
    () => true,
    () => false,
  );
}
