import type { DecimalString } from '../decimal';
import { convertAmount, type FxRates } from '../fx';
import type { Holding } from './holding';
import { parseQuantity, parseUnitPrice, type HoldingForm } from './holdingForm';
import { calculateBaseValue, calculateNativeValue, calculateValuation } from './valuation';

/** Each figure is null while its inputs are invalid or a rate is missing. */
export interface HoldingPreview {
  nativeValue: DecimalString | null;
  /** One unit of the holding's currency, in the base currency. */
  rate: DecimalString | null;
  baseValue: DecimalString | null;
  weightPct: DecimalString | null;
}

/** Values the holding that `form` describes, as if it were saved beside `otherHoldings`. */
export function calculateHoldingPreview(
  form: HoldingForm,
  { otherHoldings, baseCurrency }: { otherHoldings: readonly Holding[]; baseCurrency: string },
  fxRates: FxRates | null,
  locale: string,
): HoldingPreview {
  const { currency } = form;
  const quantity = parseQuantity(form.quantity, locale).value;
  const unitPrice = parseUnitPrice(form.unitPrice, currency, locale).value;
  const rate = convertAmount('1', currency, baseCurrency, fxRates);
  if (quantity === null || unitPrice === null) {
    return { nativeValue: null, rate, baseValue: null, weightPct: null };
  }

  const position = { quantity, unitPrice, currency };
  const holdings = [position, ...otherHoldings];
  const valuation = calculateValuation({ holdings, baseCurrency }, fxRates);
  return {
    nativeValue: calculateNativeValue(position),
    rate,
    baseValue: calculateBaseValue(position, baseCurrency, fxRates),
    weightPct: valuation.status === 'valued' ? (valuation.holdings[0]?.weightPct ?? null) : null,
  };
}
