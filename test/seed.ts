import { randomBytes } from 'node:crypto';
import type { Firestore } from 'firebase-admin/firestore';
import { userRecordSchema } from '@/domain/account/account';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import type { ScenarioResult } from '@/domain/result/result';
import { createResultSummary } from '@/domain/result/savedResult';
import { SHARE_TOKEN_LENGTH } from '@/domain/result/shareLink';
import type { Run } from '@/domain/scenario/run';
import {
  getRootCollection,
  getUserCollection,
  getUserReference,
} from '@/functions/src/collections';
import { buildSavedResult, buildSucceededRun } from './builders';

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

/** Stores each result as a succeeded run that is saved under its title. */
export async function seedSavedResults(
  firestore: Firestore,
  userId: string,
  results: ScenarioResult[],
) {
  const userReference = getUserReference(firestore, userId);
  let { revision } = userRecordSchema.parse((await userReference.get()).data());
  const batch = firestore.batch();
  for (const result of results) {
    const { runId } = result;
    revision += 1;
    batch.set(getUserCollection(firestore, userId, 'runs').doc(runId), {
      schemaVersion: 1,
      ...buildSucceededRun(result),
    });
    batch.set(getUserCollection(firestore, userId, 'savedResults').doc(runId), {
      schemaVersion: 1,
      runId,
      revision,
      savedResult: buildSavedResult(result),
    });
  }
  await batch.update(userReference, { revision, savedResultsRevision: revision }).commit();
}

/** Stores an active link to `result`, and returns its token. */
export async function seedShareLink(firestore: Firestore, userId: string, result: ScenarioResult) {
  const token = randomBytes(SHARE_TOKEN_LENGTH / 2).toString('hex');
  const link = { ...createResultSummary(result), token, createdAt: result.createdAt };
  await getRootCollection(firestore, 'shareLinks')
    .doc(token)
    .set({ schemaVersion: 1, ...link, userId, revoked: false });
  return token;
}
