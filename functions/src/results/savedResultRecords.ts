import type { Firestore } from 'firebase-admin/firestore';
import type { CallableOutput } from '@/domain/api/contracts';
import { savedResultChangeSchema, type SavedResult } from '@/domain/result/savedResult';
import { getUserCollection, getUserReference } from '../collections';
import { runUserTransaction } from '../users';

/**
 * Replaces one run's saved entry and advances the user's revisions, in one transaction.
 * `update` receives undefined when the run was never saved; null in either direction is a tombstone.
 */
export function updateSavedResult(
  firestore: Firestore,
  userId: string,
  runId: string,
  update: (current: SavedResult | null | undefined) => SavedResult | null,
): Promise<CallableOutput<'saveResult'>> {
  const reference = getUserCollection(firestore, userId, 'savedResults').doc(runId);
  return runUserTransaction(firestore, userId, async (transaction, user) => {
    const record = savedResultChangeSchema
      .optional()
      .parse((await transaction.get(reference)).data());
    const revision = user.revision + 1;
    const change = { runId, revision, savedResult: update(record?.savedResult) };
    const revisions = { revision, savedResultsRevision: revision };

    transaction.set(reference, { schemaVersion: 1, ...change });
    transaction.update(getUserReference(firestore, userId), revisions);
    return {
      change,
      previousRevision: user.savedResultsRevision,
      account: { ...user, ...revisions },
    };
  });
}
