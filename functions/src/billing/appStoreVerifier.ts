import { X509Certificate } from '@peculiar/x509';
import { z } from 'zod';
import { verifyAppleSignedData } from './appleSignedData';
import {
  buyerIdSchema,
  parseStoreData,
  type StorePurchase,
  type StoreVerifier,
} from './storeVerifier';

interface AppStoreSettings {
  /** The trust anchor, in PEM format. */
  rootCertificate: string;
  bundleId: string;
  appAppleId: number;
  productIds: readonly string[];
}

const epochMsSchema = z.number().transform((timeMs) => new Date(timeMs).toISOString());
const requestSchema = z.object({ signedPayload: z.string() });
const renewalInfoSchema = z.object({ gracePeriodExpiresDate: epochMsSchema.optional() });

export function createAppStoreVerifier(settings: AppStoreSettings): StoreVerifier {
  const root = new X509Certificate(settings.rootCertificate);

  const appSchema = z.object({
    bundleId: z.literal(settings.bundleId),
    // App Review buys in Sandbox against the production server.
    environment: z.enum(['Production', 'Sandbox']),
  });

  const transactionSchema = appSchema.extend({
    productId: z.literal(settings.productIds),
    originalTransactionId: z.string(),
    appAccountToken: buyerIdSchema,
    purchaseDate: epochMsSchema,
    signedDate: epochMsSchema,
    expiresDate: epochMsSchema,
    revocationDate: z.number().optional(),
    isUpgraded: z.boolean().optional(),
  });

  const notificationSchema = z.object({
    data: appSchema
      .extend({
        appAppleId: z.number().optional(),
        signedTransactionInfo: z.string().optional(),
        signedRenewalInfo: z.string().optional(),
      })
      .refine(
        ({ environment, appAppleId }) =>
          environment === 'Sandbox' || appAppleId === settings.appAppleId,
        `appAppleId must be ${settings.appAppleId}`,
      )
      .optional(),
  });

  async function readSignedData<T>(schema: z.ZodType<T>, jws: string): Promise<T> {
    return parseStoreData(schema, await verifyAppleSignedData(jws, root));
  }

  async function verifyReceipt(signedTransaction: string): Promise<StorePurchase> {
    const transaction = await readSignedData(transactionSchema, signedTransaction);
    const isRevoked = transaction.revocationDate !== undefined || transaction.isUpgraded === true;
    return {
      key: `app_store:${transaction.environment}:${transaction.originalTransactionId}`,
      buyerId: transaction.appAccountToken,
      state: {
        purchasedAt: transaction.purchaseDate,
        observedAt: transaction.signedDate,
        expiresAt: isRevoked ? null : transaction.expiresDate,
        gracePeriodExpiresAt: null,
      },
    };
  }

  /** Every notification type carries the transaction's state, so the type itself is not read. */
  async function verifyNotification(body: unknown): Promise<StorePurchase | null> {
    const { signedPayload } = parseStoreData(requestSchema, body);
    const { data } = await readSignedData(notificationSchema, signedPayload);
    if (!data?.signedTransactionInfo) return null;

    const purchase = await verifyReceipt(data.signedTransactionInfo);
    if (!data.signedRenewalInfo) return purchase;
    const renewalInfo = await readSignedData(renewalInfoSchema, data.signedRenewalInfo);
    const gracePeriodExpiresAt = renewalInfo.gracePeriodExpiresDate ?? null;
    return { ...purchase, state: { ...purchase.state, gracePeriodExpiresAt } };
  }

  return { verifyReceipt, verifyNotification };
}
