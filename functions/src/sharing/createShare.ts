import { randomInt } from 'node:crypto';
import { z } from 'zod';
import { createResultSummary } from '@/domain/result/savedResult';
import { SHARE_TOKEN_LENGTH, shareLinkSchema } from '@/domain/result/shareLink';
import { defineUserCallable } from '../callable';
import { getRootCollection } from '../collections';
import { getRunReference, loadResult } from '../scenarios/runRecords';
import { runUserTransaction } from '../users';

/** Has no `-` or `_`, which messaging apps drop from the end of a link or read as markup. */
const TOKEN_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';

/** A run document holds the token of its latest link, which may since have been revoked. */
const runLinkSchema = z.object({ shareToken: z.string().optional() });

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
    const runReference = getRunReference(firestore, user.id, runId);
    const links = getRootCollection(firestore, 'shareLinks');

    return runUserTransaction(firestore, user.id, async (transaction) => {
      const { shareToken } = runLinkSchema.parse((await transaction.get(runReference)).data());
      const latestLink = shareToken && (await transaction.get(links.doc(shareToken))).data();
      if (latestLink && !latestLink.revoked) return { link: shareLinkSchema.parse(latestLink) };

      const link = { ...summary, token: createToken(), createdAt: getCurrentTime().toISOString() };
      transaction.update(runReference, { shareToken: link.token });
      transaction.create(links.doc(link.token), {
        schemaVersion: 1,
        ...link,
        userId: user.id,
        revoked: false,
      });
      return { link };
    });
  },
);
