import { z } from 'zod';
import { Decimal, type DecimalString } from './decimal';
import { formatMagnitude, getSignPrefix } from './numberFormat';

export const directionSchema = z.enum(['up', 'down', 'flat']);
export type Direction = z.infer<typeof directionSchema>;

const FLAT_THRESHOLD_PCT = 0.5;

export function getDirection(pct: DecimalString): Direction {
  const change = Decimal(pct);
  if (change.abs().lt(FLAT_THRESHOLD_PCT)) return 'flat';
  return change.gt(0) ? 'up' : 'down';
}

/** Formats a change with its sign and one decimal place: `+2.0%`, `−10.2%`, `0.0%`. */
export function formatPercent(pct: DecimalString, locale: string): string {
  return `${getSignPrefix(pct, 1)}${formatMagnitude(pct, locale, 1)}%`;
}

/** Weights that make up a whole can sum to slightly less than 100. */
const ALMOST_WHOLE_PCT = '99.999999';

/** Formats a share of a total: `21.6%`, `100%`, and `<0.1%` or `>99.9%` where rounding would mislead. */
export function formatWeight(weightPct: DecimalString, locale: string): string {
  const rounded = Decimal(weightPct).round(1);
  if (rounded.eq(0) && Decimal(weightPct).gt(0)) return `<${formatMagnitude('0.1', locale)}%`;
  if (rounded.eq(100) && Decimal(weightPct).lt(ALMOST_WHOLE_PCT))
    return `>${formatMagnitude('99.9', locale)}%`;
  return `${formatMagnitude(weightPct, locale, rounded.eq(100) || rounded.eq(0) ? 0 : 1)}%`;
}

/** Returns the change, in percent, of applying two percentage changes one after the other. */
export function compoundChanges(firstPct: DecimalString, secondPct: DecimalString): DecimalString {
  return Decimal(firstPct).times(secondPct).div(100).plus(firstPct).plus(secondPct).toFixed();
}

/** Returns the change from `from` to `to`, in percent. `from` must not be zero. */
export function calculateChangePct(from: DecimalString, to: DecimalString): DecimalString {
  return Decimal(to).minus(from).times(100).div(from).toFixed();
}
