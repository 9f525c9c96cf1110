import { Decimal, sumDecimals, type DecimalString } from '../decimal';
import { convertAmount, type FxRates } from '../fx';
import type { Holding } from './holding';

type Position = Pick<Holding, 'quantity' | 'unitPrice' | 'currency'>;

export interface ValuedHolding<T> {
  holding: T;
  /** In the base currency, unrounded. */
  value: DecimalString;
  weightPct: DecimalString;
}

export type Valuation<T> =
  | { status: 'valued'; totalValue: DecimalString; holdings: ValuedHolding<T>[] }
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

/** Values every holding. One missing rate leaves the portfolio without a total or weights. */
export function calculateValuation<T extends Position>(
  portfolio: { holdings: readonly T[]; baseCurrency: string },
  fxRates: FxRates | null,
): Valuation<T> {
  const values: { holding: T; value: DecimalString }[] = [];
  const missingCurrencies = new Set<string>();
  for (const holding of portfolio.holdings) {
    const value = calculateBaseValue(holding, portfolio.baseCurrency, fxRates);
    if (value === null) missingCurrencies.add(holding.currency);
    else values.push({ holding, value });
  }
  if (missingCurrencies.size > 0) {
    return { status: 'missing_rate', missingCurrencies: [...missingCurrencies] };
  }

  const totalValue = sumDecimals(values.map(({ value }) => value));
  return {
    status: 'valued',
    totalValue: totalValue.toFixed(),
    holdings: values.map(({ holding, value }) => ({
      holding,
      value,
      weightPct: Decimal(value).times(100).div(totalValue).toFixed(),
    })),
  };
}
