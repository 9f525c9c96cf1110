import { createHash } from 'node:crypto';
import type { DocumentReference, Firestore, Query } from 'firebase-admin/firestore';
import { z } from 'zod';
import { getRootCollection } from '../collections';
import { getAccessExpiry, purchaseStateSchema } from './purchaseState';

/** `userId` is the only field that identifies a user. */
export const purchaseRecordSchema = z.object({
  schemaVersion: z.literal(1),
  userId: z.uuid().nullable(),
  /** Null when the purchase is known only as one that another replaced. */
  state: purchaseStateSchema.nullable(),
  /** Permanent, because Google Play can still report a replaced token as active. */
  isReplaced: z.boolean(),
});

export type PurchaseRecord = z.infer<typeof purchaseRecordSchema>;

/** The document id is a hash, so that no store token or transaction id is stored. */
export function getPurchaseReference(firestore: Firestore, key: string): DocumentReference {
  const purchaseId = createHash('sha256').update(key).digest('hex');
  return getRootCollection(firestore, 'purchases').doc(purchaseId);
}

export function queryUserPurchases(firestore: Firestore, userId: string): Query {
  return getRootCollection(firestore, 'purchases').where('userId', '==', userId);
}

/** Returns when the purchase's access ends, or null when it grants none at `now`. */
export function getPurchaseExpiry({ state, isReplaced }: PurchaseRecord, now: Date): string | null {
  return state && !isReplaced ? getAccessExpiry(state, now) : null;
}

/**
 * Unbinds a user's purchases, so that another account can restore them. The records stay, because
 * they stop an old receipt from undoing a refund.
 */
export async function releaseUserPurchases(firestore: Firestore, userId: string): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(queryUserPurchases(firestore, userId));
    for (const { ref } of docs) transaction.update(ref, { userId: null });
  });
}
