import * as logger from 'firebase-functions/logger';
import { z } from 'zod';
import { fxRatesSchema, type FxRates } from '@/domain/fx';
import { addMilliseconds, HOUR_MS, MINUTE_MS, timestampSchema } from '@/domain/time';
import { getRootCollection } from '../collections';
import type { FunctionDependencies } from '../dependencies';
import type { FxFeed } from './fxFeed';

const REFRESH_INTERVAL_MS = HOUR_MS;
/** Keeps an outage from adding the feed's timeout to every call, and respects its rate limit. */
const RETRY_INTERVAL_MS = 5 * MINUTE_MS;

const fxCacheSchema = z.object({
  schemaVersion: z.literal(1),
  fxRates: fxRatesSchema,
  refreshAt: timestampSchema,
});

/** Parses before caching, because an unparseable cache would fail every later call. */
async function fetchValidRates(fxFeed: FxFeed, now: Date): Promise<FxRates> {
  const feedRates = await fxFeed.fetchRates();
  return fxRatesSchema.parse({ ...feedRates, base: 'USD', fetchedAt: now.toISOString() });
}

/** Returns current rates, the cached rates of any age when the feed fails, or null without both. */
export async function loadFxRates({
  firestore,
  fxFeed,
  getCurrentTime,
}: Pick<FunctionDependencies, 'firestore' | 'fxFeed' | 'getCurrentTime'>): Promise<FxRates | null> {
  const now = getCurrentTime();
  const reference = getRootCollection(firestore, 'fxCache').doc('USD');
  const cache = fxCacheSchema.optional().parse((await reference.get()).data());
  if (cache && cache.refreshAt > now.toISOString()) return cache.fxRates;

  const fxRates = await fetchValidRates(fxFeed, now).catch((error: unknown) => {
    logger.warn('The FX feed failed', error);
    return null;
  });
  if (!fxRates) {
    if (!cache) return null;
    await reference.update({ refreshAt: addMilliseconds(now, RETRY_INTERVAL_MS).toISOString() });
    return cache.fxRates;
  }

  const refreshAt = addMilliseconds(now, REFRESH_INTERVAL_MS).toISOString();
  await reference.set({ schemaVersion: 1, fxRates, refreshAt });
  return fxRates;
}
