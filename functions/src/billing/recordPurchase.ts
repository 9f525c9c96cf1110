import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';
import { userRecordSchema, type UserRecord } from '@/domain/account/account';
import { getUserReference } from '../collections';
import {
  getPurchaseExpiry,
  getPurchaseReference,
  purchaseRecordSchema,
  queryUserPurchases,
  type PurchaseRecord,
} from './purchases';
import { findLatestTimestamp, isOlderState, mergeStates } from './purchaseState';
import type { StorePurchase } from './storeVerifier';

interface RecordContext {
  firestore: Firestore;
  transaction: Transaction;
  now: Date;
}

interface PurchaseDocument {
  reference: DocumentReference;
  record: PurchaseRecord;
}

interface RecordedPurchase {
  /** The account that the purchase belongs to, with its updated plan. */
  owner: UserRecord | null;
  isActive: boolean;
}

const EMPTY_RECORD: PurchaseRecord = {
  schemaVersion: 1,
  userId: null,
  state: null,
  isReplaced: false,
};

async function readPurchase(context: RecordContext, key: string): Promise<PurchaseDocument> {
  const reference = getPurchaseReference(context.firestore, key);
  const snapshot = await context.transaction.get(reference);
  return { reference, record: purchaseRecordSchema.parse(snapshot.data() ?? EMPTY_RECORD) };
}

/** Returns the users that exist and are not being deleted, in the order of `userIds`. */
async function readActiveUsers(
  { firestore, transaction }: RecordContext,
  userIds: readonly (string | null)[],
): Promise<UserRecord[]> {
  const uniqueIds = [...new Set(userIds)].filter((userId) => userId !== null);
  const snapshots = await Promise.all(
    uniqueIds.map((userId) => transaction.get(getUserReference(firestore, userId))),
  );
  return snapshots
    .filter((snapshot) => snapshot.exists)
    .map((snapshot) => userRecordSchema.parse(snapshot.data()))
    .filter((user) => user.deletionStartedAt === null);
}

/** Returns the latest expiry among a user's purchases, as they will be once `changes` commit. */
async function readPlanExpiry(
  { firestore, transaction, now }: RecordContext,
  userId: string,
  changes: readonly PurchaseDocument[],
): Promise<string | null> {
  const { docs } = await transaction.get(queryUserPurchases(firestore, userId));
  const records = new Map(docs.map((doc) => [doc.id, purchaseRecordSchema.parse(doc.data())]));
  for (const { reference, record } of changes) records.set(reference.id, record);
  const ownedRecords = [...records.values()].filter((record) => record.userId === userId);
  return findLatestTimestamp(ownedRecords.map((record) => getPurchaseExpiry(record, now)));
}

function writePlan(
  { firestore, transaction }: RecordContext,
  user: UserRecord,
  planExpiresAt: string | null,
): UserRecord {
  if (planExpiresAt === user.planExpiresAt) return user;
  const plan = planExpiresAt === null ? 'free' : 'pro';
  const fields = { plan, planExpiresAt, revision: user.revision + 1 } as const;
  transaction.update(getUserReference(firestore, user.id), fields);
  return { ...user, ...fields };
}

/**
 * Stores a verified purchase and updates the plan of every account that it affects. The owner is
 * the first active account of: the buyer in the store's newest data, the stored owner, the owner of
 * the replaced purchase, and `callerId`. Each user document is read in the transaction, so nothing
 * is written for an account whose deletion has started.
 */
export async function recordPurchase(
  context: RecordContext,
  { key, buyerId, state, replacedKey }: StorePurchase,
  callerId: string | null,
): Promise<RecordedPurchase> {
  const { reference, record: stored } = await readPurchase(context, key);
  const replaced = replacedKey ? await readPurchase(context, replacedKey) : null;
  const isOutdated = stored.state !== null && isOlderState(state, stored.state);
  const users = await readActiveUsers(context, [
    isOutdated ? null : buyerId,
    stored.userId,
    replaced?.record.userId ?? null,
    callerId,
  ]);

  const record: PurchaseRecord = {
    ...stored,
    userId: users.at(0)?.id ?? null,
    state: stored.state ? mergeStates(stored.state, state) : state,
  };
  const changes = [{ reference, record }];
  if (replaced) changes.push({ ...replaced, record: { ...replaced.record, isReplaced: true } });

  const plans = await Promise.all(
    users.map(async (user) => ({ user, expiry: await readPlanExpiry(context, user.id, changes) })),
  );
  for (const change of changes) context.transaction.set(change.reference, change.record);
  const updatedUsers = plans.map(({ user, expiry }) => writePlan(context, user, expiry));

  return {
    owner: updatedUsers.at(0) ?? null,
    isActive: getPurchaseExpiry(record, context.now) !== null,
  };
}
