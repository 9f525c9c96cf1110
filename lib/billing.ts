import type { Receipt, StorePlan } from '@/domain/account/billing';
import { AppError } from '@/domain/errors';

export type PurchaseOutcome =
  | { status: 'purchased'; receipt: Receipt }
  /** The store awaits an approval or a payment. `currentEntitlement` reports its completion. */
  | { status: 'pending' }
  | { status: 'cancelled' };

/** The device's app store. A method rejects with `store_unavailable` or `purchase_failed`. */
export interface Billing {
  getPlans(): Promise<StorePlan[]>;
  /** Shows the store's payment sheet. The store records `userId` in the receipt. */
  purchase(planId: string, userId: string): Promise<PurchaseOutcome>;
  /** Refreshes the store account's purchases, which can prompt, and returns the active one. */
  restore(): Promise<Receipt | null>;
  /** Returns the store account's active subscription. Never prompts. */
  currentEntitlement(): Promise<Receipt | null>;
}

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new AppError('store_unavailable', 'This build has no store adapter'));
}

/** The `Billing` of a build without an on-device store adapter. See docs/billing.md. */
export const unavailableBilling: Billing = {
  getPlans: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  currentEntitlement: async () => null,
};
