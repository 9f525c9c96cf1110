import { z } from 'zod';
import { AppError } from '@/domain/errors';
import { buyerIdSchema } from './storeVerifier';

export interface PlayApiSettings {
  /** The Android Publisher API's address up to its version, without a trailing slash. */
  baseUrl: string;
  packageName: string;
  getAccessToken(): Promise<string>;
  timeoutMs: number;
}

/** A malformed token, another app's token, an unknown token, or one that expired 60 days ago. */
const INVALID_TOKEN_STATUSES = [400, 404, 410];

const accountIdentifiersSchema = z.object({ obfuscatedExternalAccountId: buyerIdSchema });

const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: accountIdentifiersSchema.optional(),
  outOfAppPurchaseContext: z
    .object({ expiredExternalAccountIdentifiers: accountIdentifiersSchema.optional() })
    .optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: z.iso
        .datetime({ offset: true })
        .transform((time) => new Date(time).toISOString())
        .optional(),
    }),
  ),
});

export type PlaySubscription = z.infer<typeof subscriptionSchema>;

async function sendRequest(
  { baseUrl, packageName, getAccessToken, timeoutMs }: PlayApiSettings,
  path: string,
  init: Pick<RequestInit, 'method' | 'body'>,
): Promise<Response> {
  try {
    return await fetch(`${baseUrl}/applications/${packageName}/purchases/${path}`, {
      ...init,
      headers: {
        authorization: `Bearer ${await getAccessToken()}`,
        'content-type': 'application/json',
      },
      signal: AbortSignal.timeout(timeoutMs),
    });
  } catch (cause) {
    throw new AppError('store_unavailable', 'The Google Play request failed', { cause });
  }
}

export async function fetchSubscription(
  settings: PlayApiSettings,
  token: string,
): Promise<PlaySubscription> {
  const path = `subscriptionsv2/tokens/${encodeURIComponent(token)}`;
  const response = await sendRequest(settings, path, { method: 'GET' });
  if (response.ok) return subscriptionSchema.parse(await response.json());
  throw new AppError(
    INVALID_TOKEN_STATUSES.includes(response.status) ? 'receipt_invalid' : 'store_unavailable',
    `Google Play responded with status ${response.status}`,
  );
}

export async function acknowledgeSubscription(
  settings: PlayApiSettings,
  productId: string,
  token: string,
): Promise<void> {
  const path = `subscriptions/${productId}/tokens/${encodeURIComponent(token)}:acknowledge`;
  const { ok, status } = await sendRequest(settings, path, { method: 'POST', body: '{}' });
  if (!ok) throw new AppError('store_unavailable', `Acknowledgement failed with status ${status}`);
}
