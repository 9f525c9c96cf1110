import type { Firestore } from 'firebase-admin/firestore';
import type { Portfolio } from '@/domain/portfolio';
import type { Run } from '@/domain/run';
import { getUserCollection } from '@/functions/src/collections';

export async function seedPortfolio(firestore: Firestore, userId: string, portfolio: Portfolio) {
  await getUserCollection(firestore, userId, 'portfolios').doc(portfolio.id).set(portfolio);
  return portfolio;
}

export async function seedRun(firestore: Firestore, userId: string, run: Run) {
  await getUserCollection(firestore, userId, 'runs')
    .doc(run.id)
    .set({ schemaVersion: 1, ...run });
  return run;
}
