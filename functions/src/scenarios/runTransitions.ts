import { GrpcStatus, type Transaction } from 'firebase-admin/firestore';
import type { UserRecord } from '@/domain/account/account';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import { calculateProjection } from '@/domain/result/projection';
import { getQuota } from '@/domain/account/quota';
import type { ScenarioResult } from '@/domain/result/result';
import type { Run } from '@/domain/scenario/run';
import type { UserContext } from '../callable';
import { getUserCollection, getUserReference } from '../collections';
import { runUserTransaction } from '../users';
import type { AnalysisProgress } from './pipeline/analyseScenario';
import { getRunReference, isOverdue, parseRun, TIMEOUT_OUTCOME } from './runRecords';

type RunChanges = Partial<Run>;

/**
 * Applies the changes from `getChanges` to a run that is running and inside its deadline, and
 * returns the run as it then stands. An overdue run times out instead, and an ended run is final.
 */
export async function transitionRun(
  transaction: Transaction,
  { firestore, user, getCurrentTime }: UserContext,
  runId: string,
  getChanges: (now: Date) => RunChanges | Promise<RunChanges>,
): Promise<Run | null> {
  const reference = getRunReference(firestore, user.id, runId);
  const run = parseRun(await transaction.get(reference));
  if (run?.status !== 'running') return run;

  const now = getCurrentTime();
  const changes = isOverdue(run, now) ? TIMEOUT_OUTCOME : await getChanges(now);
  transaction.update(reference, changes);
  return { ...run, ...changes };
}

/** Runs `transitionRun` in a transaction of its own. */
export function updateRun(
  context: UserContext,
  runId: string,
  changes: RunChanges,
): Promise<Run | null> {
  return runUserTransaction(context.firestore, context.user.id, (transaction) =>
    transitionRun(transaction, context, runId, () => changes),
  );
}

/**
 * Updates the progress of a run that is still running. A precondition replaces the transaction,
 * whose read lock would deadlock with a concurrent cancellation.
 */
export async function saveProgress(
  { firestore, user }: UserContext,
  runId: string,
  progress: AnalysisProgress,
): Promise<void> {
  const snapshot = await getRunReference(firestore, user.id, runId).get();
  if (snapshot.get('status') !== 'running') return;
  await snapshot.ref
    .update({ ...progress }, { lastUpdateTime: snapshot.updateTime })
    .catch((error: { code?: number }) => {
      if (error.code !== GrpcStatus.FAILED_PRECONDITION) throw error;
    });
}

/** Stores the timeout of an overdue run before returning it, so that it cannot succeed later. */
export async function loadRun(context: UserContext, runId: string): Promise<Run | null> {
  const { firestore, user, getCurrentTime } = context;
  const run = parseRun(await getRunReference(firestore, user.id, runId).get());
  return run && isOverdue(run, getCurrentTime()) ? updateRun(context, runId, TIMEOUT_OUTCOME) : run;
}

function calculateChargedQuota(user: UserRecord, now: Date): Partial<UserRecord> {
  const { usedCount, resetAt } = getQuota(user, now);
  return { analysesUsed: usedCount + 1, quotaResetAt: resetAt };
}

/** Stores the result, the charge and the portfolio's `lastRun` together, or none of them. */
export function completeRun(context: UserContext, result: ScenarioResult): Promise<Run | null> {
  const { firestore } = context;
  const { runId, portfolioSnapshot, projections } = result;
  const { title } = result.assumptions;
  const { overallPct } = calculateProjection(result);
  const lastRun: Portfolio['lastRun'] = { runId, title, overallPct };

  return runUserTransaction(firestore, context.user.id, (transaction, user) =>
    transitionRun(transaction, context, runId, async (now) => {
      const portfolios = getUserCollection(firestore, user.id, 'portfolios');
      const portfolio = await transaction.get(portfolios.doc(portfolioSnapshot.id));
      const revision = user.revision + 1;

      const userChanges = { ...calculateChargedQuota(user, now), revision };
      transaction.update(getUserReference(firestore, user.id), userChanges);
      if (portfolio.exists && portfolio.get('deletedAt') === null) {
        transaction.update(portfolio.ref, { lastRun, revision });
      }
      return { status: 'succeeded', title, projectedCount: projections.length, overallPct, result };
    }),
  );
}
