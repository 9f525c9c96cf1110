import { Decimal, type DecimalString } from '../decimal';
import { findCurrency } from './currencies';

export interface Price {
  unitPrice: DecimalString | null;
  currency: string | null;
  /** A derived price is in the currency of the account, which the exchange does not reveal. */
  isPriceDerived: boolean;
}

/** A price or a market value, with the currency that its cell or its heading names. */
export interface Amount {
  value: DecimalString | null;
  currency: string | null;
}

const SIGNIFICANT_DIGITS = 12;
const MAX_DECIMAL_PLACES = 12;
/** Brokers round prices and values, so their product differs slightly. */
const VALUE_TOLERANCE = 0.01;

export function findAmountCurrency(cell: string, heading: string): string | null {
  return findCurrency(cell) ?? findCurrency(heading);
}

function roundPrice(price: Decimal): DecimalString | null {
  const roundedPrice = price.prec(SIGNIFICANT_DIGITS).round(MAX_DECIMAL_PLACES);
  return roundedPrice.gt(0) ? roundedPrice.toFixed() : null;
}

function isClose(first: Decimal, second: Decimal): boolean {
  return first.minus(second).abs().lte(second.abs().times(VALUE_TOLERANCE));
}

/** Reads the current price, or derives it from the market value. Zero counts as missing. */
export function resolvePrice(
  quantity: DecimalString | null,
  price: Amount,
  marketValue: Amount,
  rowCurrency: string | null,
): Price {
  const unitPrice = price.value === null ? null : roundPrice(Decimal(price.value));
  const currency = price.currency ?? rowCurrency;
  if (quantity === null || marketValue.value === null || Decimal(quantity).eq(0)) {
    return { unitPrice, currency, isPriceDerived: false };
  }

  const valuePerUnit = Decimal(marketValue.value).div(quantity);
  const valueCurrency = marketValue.currency ?? rowCurrency;
  if (unitPrice === null) {
    // A value beside a price in pence is usually in pounds, so its unit is left open.
    const derivedCurrency = marketValue.currency ?? (rowCurrency === 'GBX' ? null : rowCurrency);
    return { unitPrice: roundPrice(valuePerUnit), currency: derivedCurrency, isPriceDerived: true };
  }

  // Brokers label London listings GBP even where the price is in pence.
  if (valueCurrency === 'GBP' && isClose(valuePerUnit.times(100), Decimal(unitPrice))) {
    return { unitPrice, currency: price.currency ?? 'GBX', isPriceDerived: false };
  }
  const impliedCurrency = isClose(valuePerUnit, Decimal(unitPrice)) ? valueCurrency : null;
  return { unitPrice, currency: currency ?? impliedCurrency, isPriceDerived: false };
}
