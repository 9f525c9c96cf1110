import { z } from 'zod';
import { DAY_MS, timestampSchema } from '../time';

/** How long the server keeps portfolio tombstones and device records. */
export const SYNC_RETENTION_MS = 180 * DAY_MS;

/** A device has every change up to `revision`, which it pulled at server time `pulledAt`. */
export const cursorSchema = z.object({ revision: z.number().int(), pulledAt: timestampSchema });

export type Cursor = z.infer<typeof cursorSchema>;

/** False when a tombstone that the device has not pulled may already have expired. */
export function canPullIncrementally(cursor: Cursor | null, now: Date): cursor is Cursor {
  return cursor !== null && now.getTime() - Date.parse(cursor.pulledAt) < SYNC_RETENTION_MS;
}
