import type { DocumentReference, DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { AppError } from '@/domain/errors';
import type { ScenarioResult } from '@/domain/result/result';
import { RUN_TIMEOUT_MS, runSchema, type Run, type RunSummary } from '@/domain/scenario/run';
import { getUserCollection } from '../collections';

export const TIMEOUT_OUTCOME = { status: 'failed', errorCode: 'timeout' } as const;

export function getRunReference(
  firestore: Firestore,
  userId: string,
  runId: string,
): DocumentReference {
  return getUserCollection(firestore, userId, 'runs').doc(runId);
}

/** The document exists when `cancelRun` arrived before `runScenario`. */
export function getCancellationReference(
  firestore: Firestore,
  userId: string,
  runId: string,
): DocumentReference {
  return getUserCollection(firestore, userId, 'runCancellations').doc(runId);
}

export function parseRun(snapshot: DocumentSnapshot): Run | null {
  return snapshot.exists ? runSchema.parse(snapshot.data()) : null;
}

export function getRemainingMs({ createdAt }: RunSummary, now: Date): number {
  return Date.parse(createdAt) + RUN_TIMEOUT_MS - now.getTime();
}

/** True for a run that is still stored as running at its deadline, as when its function crashed. */
export function isOverdue(run: RunSummary, now: Date): boolean {
  return run.status === 'running' && getRemainingMs(run, now) <= 0;
}

/** Rejects with `not_found` unless the user has a succeeded run with this id. */
export async function loadResult(
  firestore: Firestore,
  userId: string,
  runId: string,
): Promise<ScenarioResult> {
  const run = parseRun(await getRunReference(firestore, userId, runId).get());
  if (!run?.result) throw new AppError('not_found', `No succeeded run has runId ${runId}`);
  return run.result;
}
