import { z } from 'zod';
import { AppError } from '@/domain/errors';
import {
  acknowledgeSubscription,
  fetchSubscription,
  type PlayApiSettings,
  type PlaySubscription,
} from './playApi';
import { findLatestTimestamp } from './purchaseState';
import { parseStoreData, type StorePurchase, type StoreVerifier } from './storeVerifier';

interface PlayStoreSettings extends PlayApiSettings {
  productIds: readonly string[];
  getCurrentTime(): Date;
}

/** These grant access until `expiryTime`, which includes any grace period. */
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

/** In these states the linked purchase is still the one in force. */
const UNPAID_STATES = [
  'SUBSCRIPTION_STATE_PENDING',
  'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED',
];

const tokenNotificationSchema = z.object({ purchaseToken: z.string() }).optional();

function getPurchaseKey(token: string): string {
  return `play_store:${token}`;
}

/** A resubscription from the Play Store app names its buyer only through the expired purchase. */
function getBuyerId(subscription: PlaySubscription): string | null {
  const identifiers =
    subscription.externalAccountIdentifiers ??
    subscription.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
  return identifiers?.obfuscatedExternalAccountId ?? null;
}

function getReplacedKey({
  linkedPurchaseToken,
  subscriptionState,
}: PlaySubscription): string | undefined {
  const isPaid = !UNPAID_STATES.includes(subscriptionState);
  return linkedPurchaseToken && isPaid ? getPurchaseKey(linkedPurchaseToken) : undefined;
}

export function createPlayStoreVerifier(settings: PlayStoreSettings): StoreVerifier {
  const notificationSchema = z.object({
    packageName: z.literal(settings.packageName),
    subscriptionNotification: tokenNotificationSchema,
    voidedPurchaseNotification: tokenNotificationSchema,
  });

  async function verifyReceipt(token: string): Promise<StorePurchase> {
    // Taken before the request, so that a slow response cannot overwrite a later one.
    const observedAt = settings.getCurrentTime().toISOString();
    const subscription = await fetchSubscription(settings, token);
    const items = subscription.lineItems.filter(({ productId }) =>
      settings.productIds.includes(productId),
    );
    const productId = items.at(0)?.productId;
    if (!productId) throw new AppError('receipt_invalid', 'No line item has a known productId');

    const isEntitled = ENTITLED_STATES.includes(subscription.subscriptionState);
    const expiryTime = findLatestTimestamp(items.map((item) => item.expiryTime ?? null));
    const isUnacknowledged = subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
    return {
      key: getPurchaseKey(token),
      buyerId: getBuyerId(subscription),
      state: {
        purchasedAt: null,
        observedAt,
        expiresAt: isEntitled ? expiryTime : null,
        gracePeriodExpiresAt: null,
      },
      replacedKey: getReplacedKey(subscription),
      acknowledge: isUnacknowledged
        ? () => acknowledgeSubscription(settings, productId, token)
        : undefined,
    };
  }

  /** A notification carries no state, so the current state is fetched for every type. */
  async function verifyNotification(body: unknown): Promise<StorePurchase | null> {
    const notification = parseStoreData(notificationSchema, body);
    const event = notification.subscriptionNotification ?? notification.voidedPurchaseNotification;
    return event ? verifyReceipt(event.purchaseToken) : null;
  }

  return { verifyReceipt, verifyNotification };
}
