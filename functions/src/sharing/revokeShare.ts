import { AppError } from '@/domain/errors';
import { defineUserCallable } from '../callable';
import { getRootCollection } from '../collections';
import { runUserTransaction } from '../users';
import { loadLinkRecord, REVOKED_LINK_RECORD } from './shareLinks';

export const revokeShare = defineUserCallable(
  'revokeShare',
  async ({ token }, { firestore, user }) => {
    const link = await loadLinkRecord(firestore, token);
    if (link.revoked) return {};
    if (link.userId !== user.id) throw new AppError('not_found', 'token is not the caller’s link');

    await runUserTransaction(firestore, user.id, async (transaction) => {
      transaction.set(getRootCollection(firestore, 'shareLinks').doc(token), REVOKED_LINK_RECORD);
    });
    return {};
  },
);
