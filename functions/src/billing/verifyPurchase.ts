import * as logger from 'firebase-functions/logger';
import { AppError } from '@/domain/errors';
import { HOUR_MS } from '@/domain/time';
import { defineUserCallable } from '../callable';
import { consumeRateLimits, getUserCounter, type RateLimit } from '../rateLimit';
import { runUserTransaction } from '../users';
import { recordPurchase } from './recordPurchase';

/** Protects the Google Play API quota, which all users share. */
const VERIFICATION_LIMIT: RateLimit = { name: 'verifyPurchase', maxCount: 60, windowMs: HOUR_MS };

export const verifyPurchase = defineUserCallable(
  'verifyPurchase',
  async ({ receipt }, { firestore, getCurrentTime, storeVerifiers, user }) => {
    const counter = getUserCounter(firestore, VERIFICATION_LIMIT, user.id);
    await runUserTransaction(firestore, user.id, (transaction) =>
      consumeRateLimits(transaction, [counter], getCurrentTime()),
    );

    const purchase = await storeVerifiers[receipt.store].verifyReceipt(receipt.token);
    // The refusals follow the commit, so that a refund in the receipt is stored.
    const { owner, isActive } = await runUserTransaction(firestore, user.id, (transaction) =>
      recordPurchase({ firestore, transaction, now: getCurrentTime() }, purchase, user.id),
    );
    if (!isActive) throw new AppError('receipt_invalid', 'The subscription is not active');
    if (owner?.id !== user.id) {
      throw new AppError('receipt_other_account', 'The subscription belongs to another user');
    }

    // Pro is already granted. The store's notification and the next launch both retry this.
    await purchase.acknowledge?.().catch((error: unknown) => {
      logger.error('Purchase acknowledgement failed', error);
    });
    return { account: owner };
  },
);
