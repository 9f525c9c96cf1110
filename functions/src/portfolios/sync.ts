import type { Firestore } from 'firebase-admin/firestore';
import type { Account } from '@/domain/account/account';
import { AppError } from '@/domain/errors';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import { canPullIncrementally, type Cursor } from '@/domain/sync/cursor';
import { defineUserCallable } from '../callable';
import { getUserCollection } from '../collections';
import { commitMutations } from './commitMutations';
import { createActivePortfoliosQuery, parsePortfolios } from './portfolioQueries';

/** Runs after `account` was read, so the result has every change up to `account.revision`. */
async function pullPortfolios(
  firestore: Firestore,
  account: Account,
  cursor: Cursor | null,
  now: Date,
): Promise<{ isFullPull: boolean; portfolios: Portfolio[] }> {
  if (!canPullIncrementally(cursor, now)) {
    const documents = await createActivePortfoliosQuery(firestore, account.id).get();
    return { isFullPull: true, portfolios: parsePortfolios(documents) };
  }
  if (cursor.revision === account.revision) return { isFullPull: false, portfolios: [] };

  const documents = await getUserCollection(firestore, account.id, 'portfolios')
    .where('revision', '>', cursor.revision)
    .get();
  return { isFullPull: false, portfolios: parsePortfolios(documents) };
}

export const sync = defineUserCallable('sync', async ({ userId, cursor, mutations }, context) => {
  const { firestore, user, getCurrentTime } = context;
  if (userId !== user.id) {
    throw new AppError('unauthenticated', `userId ${userId} is not the user of the ID token`);
  }

  const { account, rejections } =
    mutations.length > 0
      ? await commitMutations(mutations, context)
      : { account: user, rejections: [] };
  const now = getCurrentTime();
  const pull = await pullPortfolios(firestore, account, cursor, now);
  return { account, rejections, serverTime: now.toISOString(), ...pull };
});
