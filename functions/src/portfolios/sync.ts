import type { Firestore } from 'firebase-admin/firestore';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import { canPullIncrementally, type Cursor } from '@/domain/sync/cursor';
import { assertIsCaller, defineUserCallable } from '../callable';
import { getUserCollection } from '../collections';
import { commitMutations, type CommitResult } from './commitMutations';
import { createActivePortfoliosQuery, parsePortfolios } from './portfolioQueries';

/** Runs after the commit, so the result has every change up to `account.revision`. */
async function pullPortfolios(
  firestore: Firestore,
  { account, previousRevision, changedPortfolios }: CommitResult,
  cursor: Cursor | null,
  now: Date,
): Promise<{ isFullPull: boolean; portfolios: Portfolio[] }> {
  if (!canPullIncrementally(cursor, now)) {
    const documents = await createActivePortfoliosQuery(firestore, account.id).get();
    return { isFullPull: true, portfolios: parsePortfolios(documents) };
  }
  // The batch made the only changes after the cursor, so no query is needed.
  if (cursor.revision === previousRevision)
    return { isFullPull: false, portfolios: changedPortfolios };

  const documents = await getUserCollection(firestore, account.id, 'portfolios')
    .where('revision', '>', cursor.revision)
    .get();
  return { isFullPull: false, portfolios: parsePortfolios(documents) };
}

export const sync = defineUserCallable('sync', async ({ userId, cursor, mutations }, context) => {
  const { firestore, user, getCurrentTime } = context;
  assertIsCaller(userId, user.id);

  const commit = await commitMutations(mutations, context);
  const { account, rejections } = commit;
  const now = getCurrentTime();
  const pull = await pullPortfolios(firestore, commit, cursor, now);
  return { account, rejections, serverTime: now.toISOString(), ...pull };
});
