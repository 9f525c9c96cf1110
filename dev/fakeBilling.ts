import { receiptSchema, type Receipt, type StorePlan } from '@/domain/account/billing';
import { AppError } from '@/domain/errors';
import { addMilliseconds, DAY_MS } from '@/domain/time';
import type { Billing, PurchaseOutcome } from '@/lib/billing';
import { readJson } from '@/lib/jsonStorage';
import type { AppServices } from '@/lib/services';
import type { Modes } from './controls/modes';
import { createDevReceipt, parseDevToken } from './devReceipt';

export type BillingMode = Modes['billing'];

interface FakeBillingOptions extends Pick<AppServices, 'storage' | 'createId'> {
  getMode(): BillingMode;
}

/** Outside the user's keys, because a store account outlives a sign-out. */
const RECEIPT_STORAGE_KEY = 'dev/billingReceipt';
const SLOW_DELAY_MS = 4_000;
const PERIOD_DAYS = { month: 30, year: 365 };

const PLANS: StorePlan[] = [
  { id: 'pro_monthly', period: 'month', price: '9.99', currency: 'AUD', displayPrice: 'A$9.99' },
  { id: 'pro_annual', period: 'year', price: '79.99', currency: 'AUD', displayPrice: 'A$79.99' },
];

export function createFakeBilling({ storage, createId, getMode }: FakeBillingOptions): Billing {
  async function simulateConnection(): Promise<void> {
    if (getMode() === 'unavailable') {
      throw new AppError('store_unavailable', 'The billing mode is unavailable');
    }
    if (getMode() === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
  }

  async function getPlans(): Promise<StorePlan[]> {
    await simulateConnection();
    return PLANS;
  }

  async function purchase(planId: string, userId: string): Promise<PurchaseOutcome> {
    await simulateConnection();
    const mode = getMode();
    if (mode === 'cancel') return { status: 'cancelled' };
    if (mode === 'pending') return { status: 'pending' };
    if (mode === 'fail') throw new AppError('purchase_failed', 'The billing mode is fail');
    const plan = PLANS.find(({ id }) => id === planId);
    if (!plan) throw new AppError('purchase_failed', `Unknown planId ${planId}`);

    const now = new Date();
    const receipt = createDevReceipt({
      id: createId(),
      userId,
      purchasedAt: now.toISOString(),
      expiresAt: addMilliseconds(now, PERIOD_DAYS[plan.period] * DAY_MS).toISOString(),
    });
    await storage.setItem(RECEIPT_STORAGE_KEY, JSON.stringify(receipt));
    return { status: 'purchased', receipt };
  }

  async function currentEntitlement(): Promise<Receipt | null> {
    const { value: receipt } = await readJson(storage, RECEIPT_STORAGE_KEY, receiptSchema);
    const expiresAt = receipt && parseDevToken(receipt.token)?.expiresAt;
    return expiresAt && expiresAt > new Date().toISOString() ? receipt : null;
  }

  async function restore(): Promise<Receipt | null> {
    await simulateConnection();
    return currentEntitlement();
  }

  return { getPlans, purchase, restore, currentEntitlement };
}
