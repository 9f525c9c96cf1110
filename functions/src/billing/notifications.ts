import * as logger from 'firebase-functions/logger';
import type { Receipt } from '@/domain/account/billing';
import { getErrorCode } from '@/domain/errors';
import type { FunctionDependencies } from '../dependencies';
import { recordPurchase } from './recordPurchase';

/** The Pub/Sub topic to enter in the Play Console for real-time developer notifications. */
export const PLAY_NOTIFICATION_TOPIC = 'play-billing';

/**
 * Applies a store's notification, and returns whether it was valid. Duplicate and out-of-order
 * deliveries are harmless. Rejects only when a redelivery can succeed.
 */
export async function handleStoreNotification(
  store: Receipt['store'],
  body: unknown,
  { firestore, getCurrentTime, storeVerifiers }: FunctionDependencies,
): Promise<boolean> {
  try {
    const purchase = await storeVerifiers[store].verifyNotification(body);
    if (!purchase) return true;
    const { owner, isActive } = await firestore.runTransaction((transaction) =>
      recordPurchase({ firestore, transaction, now: getCurrentTime() }, purchase, null),
    );
    if (owner && isActive) await purchase.acknowledge?.();
    return true;
  } catch (error) {
    if (getErrorCode(error) !== 'receipt_invalid') throw error;
    logger.warn(`Invalid ${store} notification`, error);
    return false;
  }
}

/** Returns the HTTP status for an App Store notification. Apple redelivers after a 5xx status. */
export async function handleAppStoreRequest(
  body: unknown,
  dependencies: FunctionDependencies,
): Promise<number> {
  try {
    return (await handleStoreNotification('app_store', body, dependencies)) ? 200 : 400;
  } catch (error) {
    logger.error('App Store notification failed', error);
    return 500;
  }
}
