import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { UserRecord } from '@/domain/account/account';
import type { RunRequest } from '@/domain/api/scenarios';
import { AppError } from '@/domain/errors';
import { portfolioSchema, type Portfolio } from '@/domain/portfolio/portfolio';
import { getQuota } from '@/domain/account/quota';
import { runSchema, type Run } from '@/domain/scenario/run';
import { HOUR_MS } from '@/domain/time';
import type { UserContext } from '../callable';
import { getUserCollection } from '../collections';
import { loadFxRates } from '../fx/fxCache';
import { consumeRateLimits, getUserCounter, type RateLimit } from '../rateLimit';
import { runUserTransaction } from '../users';
import type { ScenarioInput } from './model/scenarioModel';
import { INITIAL_PROGRESS } from './pipeline/analyseScenario';
import { createScenarioInput, createSnapshots, type Snapshots } from './pipeline/snapshots';
import {
  getCancellationReference,
  getRunReference,
  isOverdue,
  TIMEOUT_OUTCOME,
} from './runRecords';

/** Failed and cancelled runs use no quota, so this limit bounds their cost. */
const STARTED_RUN_LIMIT: RateLimit = { name: 'startedRuns', maxCount: 40, windowMs: HOUR_MS };

export interface AdmittedRun {
  run: Run;
  snapshots: Snapshots;
  input: ScenarioInput;
}

async function readPortfolio(
  transaction: Transaction,
  firestore: Firestore,
  userId: string,
  portfolioId: string,
): Promise<Portfolio> {
  const reference = getUserCollection(firestore, userId, 'portfolios').doc(portfolioId);
  const portfolio = portfolioSchema.optional().parse((await transaction.get(reference)).data());
  if (!portfolio) throw new AppError('not_found', `No portfolio has portfolioId ${portfolioId}`);
  if (portfolio.deletedAt !== null) {
    throw new AppError('portfolio_deleted', `Portfolio ${portfolioId} is deleted`);
  }
  return portfolio;
}

async function readRunningRuns(
  transaction: Transaction,
  firestore: Firestore,
  userId: string,
): Promise<Run[]> {
  const query = getUserCollection(firestore, userId, 'runs').where('status', '==', 'running');
  return (await transaction.get(query)).docs.map((document) => runSchema.parse(document.data()));
}

/** Each run in progress reserves one analysis. */
function assertQuotaAvailable(user: UserRecord, reservedCount: number, now: Date): void {
  const { remainingCount } = getQuota(user, now);
  if (reservedCount >= remainingCount) {
    throw new AppError(
      remainingCount === 0 ? 'quota_exceeded' : 'run_in_progress',
      `remainingCount is ${remainingCount} and reservedCount is ${reservedCount}`,
    );
  }
}

/**
 * Stores a running run, or returns null when `runId` was already started or cancelled.
 * It rejects, and stores nothing, when the portfolio, the quota or the rate limit forbids the run.
 */
export async function admitRun(
  { runId, portfolioId, prompt, presetKey }: RunRequest,
  context: UserContext,
): Promise<AdmittedRun | null> {
  const { firestore, getCurrentTime } = context;
  const fxRates = await loadFxRates(context);

  return runUserTransaction(firestore, context.user.id, async (transaction, user) => {
    const runReference = getRunReference(firestore, user.id, runId);
    const cancellationReference = getCancellationReference(firestore, user.id, runId);
    const priorRecords = await transaction.getAll(runReference, cancellationReference);
    if (priorRecords.some(({ exists }) => exists)) return null;

    const portfolio = await readPortfolio(transaction, firestore, user.id, portfolioId);
    const runningRuns = await readRunningRuns(transaction, firestore, user.id);
    const now = getCurrentTime();
    const snapshots = createSnapshots(portfolio, fxRates);
    const input = createScenarioInput(snapshots, prompt, now);

    const overdueRuns = runningRuns.filter((runningRun) => isOverdue(runningRun, now));
    assertQuotaAvailable(user, runningRuns.length - overdueRuns.length, now);
    const counter = getUserCounter(firestore, STARTED_RUN_LIMIT, user.id);
    await consumeRateLimits(transaction, [counter], now);

    for (const { id } of overdueRuns) {
      transaction.update(getRunReference(firestore, user.id, id), TIMEOUT_OUTCOME);
    }
    const run: Run = {
      ...INITIAL_PROGRESS,
      id: runId,
      portfolioId,
      portfolioName: portfolio.name,
      prompt,
      presetKey,
      status: 'running',
      errorCode: null,
      holdingCount: portfolio.holdings.length,
      overallPct: null,
      createdAt: now.toISOString(),
      result: null,
    };
    transaction.create(runReference, { schemaVersion: 1, ...run });
    return { run, snapshots, input };
  });
}
