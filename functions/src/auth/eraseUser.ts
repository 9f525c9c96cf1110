import { userRecordSchema, type UserRecord } from '@/domain/account/account';
import { releaseUserPurchases } from '../billing/purchases';
import { getUserReference } from '../collections';
import type { AuthDependencies } from '../dependencies';
import { deleteUserReports } from '../results/deleteUserReports';
import { revokeUserLinks } from '../sharing/shareLinks';
import { deleteSignInCode } from './signInCodes';
import { deleteEmailCounters } from './signInLimits';

/** Sets `deletionStartedAt`, which blocks every other write. Returns null if the user is gone. */
function startDeletion(
  userId: string,
  { firestore, getCurrentTime }: AuthDependencies,
): Promise<UserRecord | null> {
  const reference = getUserReference(firestore, userId);
  return firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    if (!snapshot.exists) return null;
    const user = userRecordSchema.parse(snapshot.data());
    const deletionStartedAt = user.deletionStartedAt ?? getCurrentTime().toISOString();
    transaction.update(reference, { deletionStartedAt });
    return user;
  });
}

async function deleteRecords(user: UserRecord, dependencies: AuthDependencies): Promise<void> {
  const { firestore } = dependencies;
  const reference = getUserReference(firestore, user.id);
  // The links are revoked before their runs are deleted, so that none reports `not_found`.
  const [collections] = await Promise.all([
    reference.listCollections(),
    revokeUserLinks(firestore, user.id),
    deleteUserReports(firestore, user.id),
    releaseUserPurchases(firestore, user.id),
    deleteSignInCode(user.email, dependencies),
    deleteEmailCounters(user.email, dependencies),
  ]);
  // `recursiveDelete(reference)` would delete the user document even after a descendant failed.
  await Promise.all(collections.map((collection) => firestore.recursiveDelete(collection)));
  await reference.delete();
}

/**
 * Removes everything that is stored about a user. The user document and the Auth user go last, so
 * calling it again completes a deletion that was interrupted at any step.
 */
export async function eraseUser(userId: string, dependencies: AuthDependencies): Promise<void> {
  const user = await startDeletion(userId, dependencies);
  if (user) await deleteRecords(user, dependencies);
  await dependencies.auth.deleteUser(userId).catch((error: { code?: string }) => {
    if (error.code !== 'auth/user-not-found') throw error;
  });
}
