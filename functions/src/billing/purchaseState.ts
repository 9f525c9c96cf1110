import { z } from 'zod';
import { timestampSchema } from '@/domain/time';

/** A subscription's state as a store reported it at one time. */
export const purchaseStateSchema = z.object({
  /** The start of the billing period described. Null when the store describes only the latest. */
  purchasedAt: timestampSchema.nullable(),
  observedAt: timestampSchema,
  /** Null when the purchase grants nothing: refunded, upgraded, on hold, paused or unpaid. */
  expiresAt: timestampSchema.nullable(),
  gracePeriodExpiresAt: timestampSchema.nullable(),
});

export type PurchaseState = z.infer<typeof purchaseStateSchema>;

export function findLatestTimestamp(timestamps: readonly (string | null)[]): string | null {
  const presentTimestamps = timestamps.filter((timestamp) => timestamp !== null);
  return presentTimestamps.sort().at(-1) ?? null;
}

/** Orders by billing period first, so that refunding an earlier period does not end the current one. */
export function isOlderState(state: PurchaseState, other: PurchaseState): boolean {
  return state.purchasedAt === other.purchasedAt
    ? state.observedAt < other.observedAt
    : (state.purchasedAt ?? '') < (other.purchasedAt ?? '');
}

/** Returns the newer state, whichever arrived first. */
export function mergeStates(stored: PurchaseState, incoming: PurchaseState): PurchaseState {
  const newerState = isOlderState(incoming, stored) ? stored : incoming;
  if (stored.purchasedAt !== incoming.purchasedAt) return newerState;
  // Only App Store notifications carry a grace period, so a newer receipt must not remove it.
  const gracePeriodExpiresAt = findLatestTimestamp([
    stored.gracePeriodExpiresAt,
    incoming.gracePeriodExpiresAt,
  ]);
  return { ...newerState, gracePeriodExpiresAt };
}

/** Returns when access ends, or null when `state` grants none at `now`. */
export function getAccessExpiry(state: PurchaseState, now: Date): string | null {
  const expiry =
    state.expiresAt && findLatestTimestamp([state.expiresAt, state.gracePeriodExpiresAt]);
  return expiry !== null && expiry > now.toISOString() ? expiry : null;
}
