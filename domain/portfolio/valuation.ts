import { Decimal, sumDecimals, type DecimalString } from '../decimal';
import { convertAmount, type FxRates } from '../fx';
import type { Holding } from './holding';

type Position = Pick<Holding, 'quantity' | 'unitPrice' | 'currency'>;

export interface HoldingValue<T> {
  holding: T;
  /** In the base currency, unrounded. */
  value: DecimalString;
}

export interface ValuedHolding<T> extends HoldingValue<T> {
  weightPct: DecimalString;
}

type ValuationResult<Entry> =
  | { status: 'valued'; totalValue: DecimalString; holdings: Entry[] }
  | { status: 'missing_rate'; missingCurrencies: string[] };

/** Returns quantity × unit price, in the holding's own currency. */
export function calculateNativeValue({ quantity, unitPrice }: Position): DecimalString {
  return Decimal(quantity).times(unitPrice).toFixed();
}

/** Returns the holding's value in `baseCurrency`, or null when a rate is missing. */
export function calculateBaseValue(
  position: Position,
  baseCurrency: string,
  fxRates: FxRates | null,
): DecimalString | null {
  return convertAmount(calculateNativeValue(position), position.currency, baseCurrency, fxRates);
}

/** Values every holding. One missing rate leaves the portfolio without a total. */
export function calculateTotal<T extends Position>(
  portfolio: { holdings: readonly T[]; baseCurrency: string },
  fxRates: FxRates | null,
): ValuationResult<HoldingValue<T>> {
  const holdings: HoldingValue<T>[] = [];
  const missingCurrencies = new Set<string>();
  for (const holding of portfolio.holdings) {
    const value = calculateBaseValue(holding, portfolio.baseCurrency, fxRates);
    if (value === null) missingCurrencies.add(holding.currency);
    else holdings.push({ holding, value });
  }
  if (missingCurrencies.size > 0) {
    return { status: 'missing_rate', missingCurrencies: [...missingCurrencies] };
  }
  const totalValue = sumDecimals(holdings.map(({ value }) => value)).toFixed();
  return { status: 'valued', totalValue, holdings };
}

export function calculateWeightPct(
  value: Decimal | DecimalString,
  totalValue: Decimal | DecimalString,
): DecimalString {
  return Decimal(value).times(100).div(totalValue).toFixed();
}

/** Adds each holding's weight to `calculateTotal`, at the cost of a long division for each. */
export function calculateValuation<T extends Position>(
  portfolio: { holdings: readonly T[]; baseCurrency: string },
  fxRates: FxRates | null,
): ValuationResult<ValuedHolding<T>> {
  const total = calculateTotal(portfolio, fxRates);
  if (total.status === 'missing_rate') return total;
  const holdings = total.holdings.map(({ holding, value }) => ({
    holding,
    value,
    weightPct: calculateWeightPct(value, total.totalValue),
  }));
  return { ...total, holdings };
}
