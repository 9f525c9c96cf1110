import type { DocumentSnapshot, Firestore, Query, Transaction } from 'firebase-admin/firestore';
import { userRecordSchema, type UserRecord } from '@/domain/account/account';
import { AppError } from '@/domain/errors';
import { getRootCollection, getUserReference } from './collections';

/** Searches Firestore and not Firebase Auth, where a client can change its own email address. */
export function queryUserByEmail(firestore: Firestore, email: string): Query {
  return getRootCollection(firestore, 'users').where('email', '==', email).limit(1);
}

/** Parses a user document. A deleted user's ID token stays valid for an hour, so this rejects it. */
export function parseActiveUser(snapshot: DocumentSnapshot): UserRecord {
  const user = snapshot.exists ? userRecordSchema.parse(snapshot.data()) : null;
  if (!user || user.deletionStartedAt !== null) {
    throw new AppError('account_deleted', `User ${snapshot.id} is deleted or being deleted`);
  }
  return user;
}

/**
 * Runs a transaction that first reads the user document. Every write that can create any document
 * of a user goes through it, so that none can commit after account deletion has started.
 */
export function runUserTransaction<T>(
  firestore: Firestore,
  userId: string,
  execute: (transaction: Transaction, user: UserRecord) => Promise<T>,
): Promise<T> {
  return firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getUserReference(firestore, userId));
    return execute(transaction, parseActiveUser(snapshot));
  });
}
