import { Decimal, type DecimalString } from '../decimal';
import { getHoldingKey, type HoldingIdentity } from '../portfolio/holding';
import { calculateEffectPct } from './projection';
import type { ResultHolding } from './resultView';

export type HoldingOrder = 'effect' | 'fall' | 'rise' | 'weight' | 'confidence' | 'ticker';

export const HOLDING_ORDER_LABELS: Readonly<Record<HoldingOrder, string>> = {
  effect: 'Biggest effect',
  fall: 'Worst first',
  rise: 'Best first',
  weight: 'Largest holding',
  confidence: 'Least confident',
  ticker: 'A to Z',
};

/** Orders two values by absolute size, largest first. */
export function compareMagnitudes(first: DecimalString, second: DecimalString): number {
  return Decimal(second).abs().cmp(Decimal(first).abs());
}

const COMPARATORS: Record<HoldingOrder, (first: ResultHolding, second: ResultHolding) => number> = {
  effect: (first, second) =>
    compareMagnitudes(calculateEffectPct(first), calculateEffectPct(second)),
  fall: (first, second) => Decimal(first.pctChange).cmp(second.pctChange),
  rise: (first, second) => Decimal(second.pctChange).cmp(first.pctChange),
  weight: (first, second) => compareMagnitudes(first.weightPct, second.weightPct),
  confidence: (first, second) => first.confidence - second.confidence,
  ticker: (first, second) =>
    Number(first.ticker > second.ticker) - Number(first.ticker < second.ticker),
};

export function sortHoldings(
  holdings: readonly ResultHolding[],
  order: HoldingOrder,
): ResultHolding[] {
  return [...holdings].sort(COMPARATORS[order]);
}

function getTickerKey({ ticker }: HoldingIdentity): string {
  return getHoldingKey({ ticker, exchange: '' });
}

/** Returns the ticker, with the exchange when the ticker occurs twice in `holdings`: `SOL (ASX)`. */
export function getHoldingLabel(
  holding: HoldingIdentity,
  holdings: readonly HoldingIdentity[],
): string {
  const tickerKey = getTickerKey(holding);
  const isAmbiguous = holdings.some(
    (other) => other.exchange !== holding.exchange && getTickerKey(other) === tickerKey,
  );
  return isAmbiguous ? `${holding.ticker} (${holding.exchange})` : holding.ticker;
}
