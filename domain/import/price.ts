import { Decimal, type DecimalString } from '../decimal';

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

/** Returns null for a price that is not positive once rounded. */
function roundPrice(price: DecimalString): DecimalString | null {
  const roundedPrice =
    price.length <= SIGNIFICANT_DIGITS
      ? price
      : Decimal(price).prec(SIGNIFICANT_DIGITS).round(MAX_DECIMAL_PLACES).toFixed();
  return Number(roundedPrice) > 0 ? roundedPrice : null;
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
  const unitPrice = price.value === null ? null : roundPrice(price.value);
  const currency = price.currency ?? rowCurrency;
  if (quantity === null || marketValue.value === null || Number(quantity) === 0) {
    return { unitPrice, currency, isPriceDerived: false };
  }

  const { value } = marketValue;
  const valueCurrency = marketValue.currency ?? rowCurrency;
  if (unitPrice === null) {
    // A value beside a price in pence is usually in pounds, so its currency is unknown.
    const derivedCurrency = marketValue.currency ?? (rowCurrency === 'GBX' ? null : rowCurrency);
    const derivedPrice = roundPrice(Decimal(value).div(quantity).toFixed());
    return { unitPrice: derivedPrice, currency: derivedCurrency, isPriceDerived: true };
  }

  const matchesValue = (unitRatio: number): boolean =>
    isClose(Decimal(value).times(unitRatio), Decimal(unitPrice).times(quantity));
  // Brokers label London listings GBP even where the price is in pence.
  if (valueCurrency === 'GBP' && matchesValue(100)) {
    return { unitPrice, currency: price.currency ?? 'GBX', isPriceDerived: false };
  }
  const resolvedCurrency = currency ?? (matchesValue(1) ? valueCurrency : null);
  return { unitPrice, currency: resolvedCurrency, isPriceDerived: false };
}
