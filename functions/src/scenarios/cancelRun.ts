import { Timestamp } from 'firebase-admin/firestore';
import { addMilliseconds, DAY_MS } from '@/domain/time';
import { defineUserCallable } from '../callable';
import { runUserTransaction } from '../users';
import { getCancellationReference } from './runRecords';
import { transitionRun } from './runTransitions';

/** Far longer than a `runScenario` request can stay in transit. */
const CANCELLATION_RETENTION_MS = DAY_MS;

export const cancelRun = defineUserCallable('cancelRun', ({ runId }, context) => {
  const { firestore, user, getCurrentTime } = context;
  return runUserTransaction(firestore, user.id, async (transaction) => {
    const run = await transitionRun(transaction, context, runId, () => ({ status: 'cancelled' }));
    if (!run) {
      transaction.set(getCancellationReference(firestore, user.id, runId), {
        schemaVersion: 1,
        expiresAt: Timestamp.fromDate(addMilliseconds(getCurrentTime(), CANCELLATION_RETENTION_MS)),
      });
    }
    return { run };
  });
});
