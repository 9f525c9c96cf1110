import { randomInt } from 'node:crypto';
import { createResultSummary } from '@/domain/result/savedResult';
import { SHARE_TOKEN_LENGTH, shareLinkSchema } from '@/domain/result/shareLink';
import { defineUserCallable } from '../callable';
import { getRootCollection } from '../collections';
import { loadResult } from '../scenarios/runRecords';
import { runUserTransaction } from '../users';
import { queryActiveLinks } from './shareLinks';

/** Has no `-` or `_`, which messaging apps drop from the end of a link or read as markup. */
const TOKEN_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';

function createToken(): string {
  return Array.from(
    { length: SHARE_TOKEN_LENGTH },
    () => TOKEN_ALPHABET[randomInt(TOKEN_ALPHABET.length)],
  ).join('');
}

export const createShare = defineUserCallable(
  'createShare',
  async ({ runId }, { firestore, user, getCurrentTime }) => {
    const summary = createResultSummary(await loadResult(firestore, user.id, runId));

    return runUserTransaction(firestore, user.id, async (transaction) => {
      const activeLinks = await transaction.get(
        queryActiveLinks(firestore, user.id).where('runId', '==', runId).limit(1),
      );
      const [activeLink] = activeLinks.docs;
      if (activeLink) return { link: shareLinkSchema.parse(activeLink.data()) };

      const link = { ...summary, token: createToken(), createdAt: getCurrentTime().toISOString() };
      transaction.create(getRootCollection(firestore, 'shareLinks').doc(link.token), {
        schemaVersion: 1,
        ...link,
        userId: user.id,
        revoked: false,
      });
      return { link };
    });
  },
);
