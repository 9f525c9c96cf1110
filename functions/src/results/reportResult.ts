import * as logger from 'firebase-functions/logger';
import { HOUR_MS } from '@/domain/time';
import { defineUserCallable } from '../callable';
import { getRootCollection } from '../collections';
import { consumeRateLimits, getUserCounter, type RateLimit } from '../rateLimit';
import { loadResult } from '../scenarios/runRecords';
import { runUserTransaction } from '../users';

const REPORT_LIMIT: RateLimit = { name: 'reports', maxCount: 10, windowMs: HOUR_MS };

/** Operators review `reports`; the reported text is in `users/{userId}/runs/{runId}`. */
export const reportResult = defineUserCallable(
  'reportResult',
  async (report, { firestore, user, getCurrentTime }) => {
    // Rejects unless the run is the caller's.
    await loadResult(firestore, user.id, report.runId);
    const reference = getRootCollection(firestore, 'reports').doc();
    const now = getCurrentTime();

    await runUserTransaction(firestore, user.id, async (transaction) => {
      await consumeRateLimits(transaction, [getUserCounter(firestore, REPORT_LIMIT, user.id)], now);
      transaction.create(reference, {
        schemaVersion: 1,
        ...report,
        userId: user.id,
        createdAt: now.toISOString(),
      });
    });
    logger.warn('Result reported', { reportId: reference.id, reason: report.reason });
    return {};
  },
);
