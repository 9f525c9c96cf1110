import { AppError } from '@/domain/errors';
import type { StoreVerifier, StoreVerifiers } from '@/functions/src/billing/storeVerifier';
import { parseDevToken } from '../devReceipt';

const devVerifier: StoreVerifier = {
  async verifyReceipt(token) {
    const purchase = parseDevToken(token);
    if (!purchase) throw new AppError('receipt_invalid', 'token is not a dev receipt');
    return {
      key: `dev:${purchase.id}`,
      buyerId: purchase.userId,
      state: {
        purchasedAt: purchase.purchasedAt,
        observedAt: purchase.purchasedAt,
        expiresAt: purchase.expiresAt,
        gracePeriodExpiresAt: null,
      },
    };
  },
  verifyNotification: async () => null,
};

/** Accepts the receipts of dev/fakeBilling.ts. */
export const devStoreVerifiers: StoreVerifiers = {
  app_store: devVerifier,
  play_store: devVerifier,
};
