import { z } from 'zod';
import type { Receipt } from '@/domain/account/billing';
import { AppError } from '@/domain/errors';
import type { PurchaseState } from './purchaseState';

/** A subscription to this app that a store has authenticated. It need not be active. */
export interface StorePurchase {
  /** Identifies the subscription across renewals, and is unique across stores. */
  key: string;
  /** The `userId` that the app passed to `Billing.purchase`. */
  buyerId: string | null;
  state: PurchaseState;
  /** The `key` of the subscription that this one replaces. */
  replacedKey?: string;
  /** Present while the store awaits confirmation that access was granted. */
  acknowledge?: () => Promise<void>;
}

/** Methods reject with `receipt_invalid`, which is permanent, or with `store_unavailable`. */
export interface StoreVerifier {
  verifyReceipt(token: string): Promise<StorePurchase>;
  /** Returns null for a notification that concerns no subscription. */
  verifyNotification(body: unknown): Promise<StorePurchase | null>;
}

export type StoreVerifiers = Record<Receipt['store'], StoreVerifier>;

/** The App Store can change a UUID's case. Any other value names no user. */
export const buyerIdSchema = z.uuid().toLowerCase().nullable().catch(null);

/** Parses data that a caller controls, and throws `receipt_invalid` when it does not match. */
export function parseStoreData<T>(schema: z.ZodType<T>, data: unknown): T {
  const parsed = schema.safeParse(data);
  if (!parsed.success) {
    throw new AppError('receipt_invalid', `Invalid store data: ${z.prettifyError(parsed.error)}`);
  }
  return parsed.data;
}
