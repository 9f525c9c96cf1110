import type { FxRates } from '../fx';
import type { Holding } from './holding';
import { formatMoney } from '../money';
import { formatWeight } from '../percent';
import { calculateBaseValue, calculateNativeValue, calculateValuation } from './valuation';

export interface HoldingFigures {
  holding: Holding;
  valueText: string;
  /** Null while a missing rate leaves the portfolio without a total. */
  weightText: string | null;
}

/** Formats each holding's value and weight. A value without a rate stays in its own currency. */
export function formatHoldingFigures(
  portfolio: { holdings: readonly Holding[]; baseCurrency: string },
  fxRates: FxRates | null,
  locale: string,
): HoldingFigures[] {
  const { holdings, baseCurrency } = portfolio;
  const valuation = calculateValuation(portfolio, fxRates);
  if (valuation.status === 'valued') {
    return valuation.holdings.map(({ holding, value, weightPct }) => ({
      holding,
      valueText: formatMoney(value, baseCurrency, locale),
      weightText: formatWeight(weightPct, locale),
    }));
  }
  return holdings.map((holding) => {
    const baseValue = calculateBaseValue(holding, baseCurrency, fxRates);
    const valueText =
      baseValue === null
        ? formatMoney(calculateNativeValue(holding), holding.currency, locale)
        : formatMoney(baseValue, baseCurrency, locale);
    return { holding, valueText, weightText: null };
  });
}
