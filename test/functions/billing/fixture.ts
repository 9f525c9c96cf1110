import { devStoreVerifiers } from '@/dev/functions/devStoreVerifiers';
import {
  handleAppStoreRequest,
  handleStoreNotification,
} from '@/functions/src/billing/notifications';
import { createFakeAppStore, type buildTransaction } from '../../fakeAppStore';
import { startFakePlayStore } from '../../fakePlayStore';
import { createTestServer } from '../harness';

type Transaction = ReturnType<typeof buildTransaction>;

export const NOW = '2027-01-10T00:00:00.000Z';
export const FREE = { plan: 'free', planExpiresAt: null };
export const PRO_UNTIL_FEBRUARY = { plan: 'pro', planExpiresAt: '2027-02-01T00:00:00.000Z' };
export const PRO_UNTIL_MARCH = { plan: 'pro', planExpiresAt: '2027-03-01T00:00:00.000Z' };

/** A test server whose release verifiers talk to a fake App Store and a fake Google Play. */
export async function startBillingServer() {
  const storeVerifiers = { ...devStoreVerifiers };
  const server = createTestServer({ storeVerifiers });
  const appStore = await createFakeAppStore();
  const playStore = await startFakePlayStore(server.dependencies.getCurrentTime);
  Object.assign(storeVerifiers, { app_store: appStore.verifier, play_store: playStore.verifier });

  return {
    ...server,
    appStore,
    playStore,

    async submitTransaction(userId: string | null, transaction: Transaction) {
      const token = await appStore.signPayload(transaction);
      return server.call(userId, 'verifyPurchase', { receipt: { store: 'app_store', token } });
    },

    submitPlayToken(userId: string, token: string) {
      return server.call(userId, 'verifyPurchase', { receipt: { store: 'play_store', token } });
    },

    /** Returns the HTTP status. */
    async notifyAppStore(...args: Parameters<typeof appStore.signNotification>) {
      return handleAppStoreRequest(await appStore.signNotification(...args), server.dependencies);
    },

    notifyPlayStore(purchaseToken: string, eventKey = 'subscriptionNotification') {
      const body = { packageName: 'app.squall', [eventKey]: { purchaseToken } };
      return handleStoreNotification('play_store', body, server.dependencies);
    },
  };
}

export type BillingServer = Awaited<ReturnType<typeof startBillingServer>>;
