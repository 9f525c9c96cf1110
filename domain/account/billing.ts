import { z } from 'zod';
import { Decimal, type DecimalString } from '../decimal';

const MONTHS_PER_YEAR = 12;
const MAX_TOKEN_LENGTH = 20_000;

export const receiptSchema = z.object({
  store: z.enum(['app_store', 'play_store']),
  /** The App Store's signed transaction (JWS), or Google Play's purchase token. */
  token: z.string().min(1).max(MAX_TOKEN_LENGTH),
});

export type Receipt = z.infer<typeof receiptSchema>;

/** A subscription as the user's store offers it. */
export interface StorePlan {
  id: string;
  period: 'month' | 'year';
  price: DecimalString;
  currency: string;
  /** `price` as the store formats it. */
  displayPrice: string;
}

export function calculateMonthlyPrice({ period, price }: StorePlan): DecimalString {
  return period === 'year' ? Decimal(price).div(MONTHS_PER_YEAR).toFixed() : price;
}

/** Returns `plan`'s saving against paying monthly, rounded down, or null when it is under 1%. */
export function calculateSavingPct(plan: StorePlan, plans: readonly StorePlan[]): number | null {
  const monthlyPlan = plans.find(
    ({ period, currency }) => period === 'month' && currency === plan.currency,
  );
  if (!monthlyPlan || Decimal(monthlyPlan.price).eq(0)) return null;
  const priceFraction = Decimal(calculateMonthlyPrice(plan)).div(monthlyPlan.price);
  const savingPct = Math.floor(Decimal(1).minus(priceFraction).times(100).toNumber());
  return savingPct >= 1 ? savingPct : null;
}

/** Orders plans by their price for one month, lowest first. */
export function sortPlans(plans: readonly StorePlan[]): StorePlan[] {
  return [...plans].sort((left, right) =>
    Decimal(calculateMonthlyPrice(left)).cmp(calculateMonthlyPrice(right)),
  );
}
