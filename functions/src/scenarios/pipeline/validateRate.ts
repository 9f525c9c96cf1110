import { Decimal } from '@/domain/decimal';
import { getDirection } from '@/domain/percent';
import type { RateOutput } from '../model/outputSchemas';

/** Allows a hyperinflation, and bounds the length of the stored decimals. */
const MAX_RATE_FACTOR = 1000;
/** Allows for a model that rounds `changePct`. */
const RATE_TOLERANCE_FRACTION = 0.02;

export interface RatePair extends RateOutput {
  currentRate: number;
}

/**
 * Cross-checks the three statements of one currency's move, and returns a violation or null. No
 * range can reveal an inverted `projectedRate`, because both orientations are possible rates.
 */
export function findRateViolation(
  { currency, strongerCurrency, changePct, currentRate, projectedRate }: RatePair,
  baseCurrency: string,
): string | null {
  const subject = `exchangeRates: projectedRate of ${currency}, the price of 1 ${currency} in ${baseCurrency},`;
  const factor = projectedRate / currentRate;
  if (factor > MAX_RATE_FACTOR || factor < 1 / MAX_RATE_FACTOR) {
    return `${subject} must be within a factor of ${MAX_RATE_FACTOR} of ${currentRate}`;
  }

  const impliedRate = currentRate * (1 + changePct / 100);
  if (Math.abs(impliedRate / projectedRate - 1) > RATE_TOLERANCE_FRACTION) {
    return `${subject} is ${projectedRate}, but currentRate ${currentRate} and changePct ${changePct} give ${impliedRate.toPrecision(4)}. Check that neither is inverted`;
  }

  const direction = getDirection(Decimal(factor).minus(1).times(100).toFixed());
  const impliedCurrency = direction === 'up' ? currency : baseCurrency;
  if (direction !== 'flat' && strongerCurrency !== impliedCurrency) {
    return `${subject} moves from ${currentRate} to ${projectedRate}, which strengthens ${impliedCurrency}, but strongerCurrency is ${strongerCurrency}`;
  }
  return null;
}
