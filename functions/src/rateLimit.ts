import { createHash } from 'node:crypto';
import {
  Timestamp,
  type DocumentReference,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import { z } from 'zod';
import { AppError } from '@/domain/errors';
import { addMilliseconds, timestampSchema } from '@/domain/time';
import { getRootCollection, getUserCollection } from './collections';

/** Allows `maxCount` events in any period of `windowMs`. */
export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

/** The events of one subject under one limit. */
export interface RateCounter {
  limit: RateLimit;
  reference: DocumentReference;
}

const counterSchema = z.object({
  schemaVersion: z.literal(1),
  eventTimes: z.array(timestampSchema),
});

/** Returns a user's counter, which is deleted with the account. */
export function getUserCounter(
  firestore: Firestore,
  limit: RateLimit,
  userId: string,
): RateCounter {
  return { limit, reference: getUserCollection(firestore, userId, 'rateLimits').doc(limit.name) };
}

/**
 * Returns the counter of a subject without an account. Only a SHA-256 hash of `key` is stored;
 * pass a keyed hash as `key` when the subject is guessable personal data.
 */
export function getKeyedCounter(firestore: Firestore, limit: RateLimit, key: string): RateCounter {
  const documentId = createHash('sha256').update(`${limit.name}:${key}`).digest('hex');
  return { limit, reference: getRootCollection(firestore, 'rateLimits').doc(documentId) };
}

async function readEventTimes(
  transaction: Transaction,
  { limit, reference }: RateCounter,
  now: Date,
): Promise<string[]> {
  const counter = counterSchema.optional().parse((await transaction.get(reference)).data());
  const windowStart = addMilliseconds(now, -limit.windowMs).toISOString();
  return counter?.eventTimes.filter((eventTime) => eventTime > windowStart) ?? [];
}

/**
 * Records one event in every counter, or rejects with `rate_limited` and records none. It reads
 * and then writes, so call it after the transaction's other reads and before its other writes.
 */
export async function consumeRateLimits(
  transaction: Transaction,
  counters: readonly RateCounter[],
  now: Date,
): Promise<void> {
  const usages = await Promise.all(
    counters.map(async (counter) => ({
      ...counter,
      eventTimes: await readEventTimes(transaction, counter, now),
    })),
  );

  const exceeded = usages.find(({ limit, eventTimes }) => eventTimes.length >= limit.maxCount);
  if (exceeded) {
    const { name, maxCount, windowMs } = exceeded.limit;
    throw new AppError('rate_limited', `Limit ${name} allows ${maxCount} events in ${windowMs} ms`);
  }

  for (const { limit, reference, eventTimes } of usages) {
    transaction.set(reference, {
      schemaVersion: 1,
      eventTimes: [...eventTimes, now.toISOString()],
      expiresAt: Timestamp.fromDate(addMilliseconds(now, limit.windowMs)),
    });
  }
}
