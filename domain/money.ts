import { getCurrencyPrefix, getMinorUnitDigits } from './currency';
import { countDecimalPlaces, type DecimalString } from './decimal';
import { readDecimalText, type DecimalReadings } from './decimalText';
import { formatMagnitude, getSeparators, getSignPrefix } from './numberFormat';

/** Formats a change in money with its sign: `+A$288.64`, `−A$554.05`. */
export function formatMoneyChange(amount: string, currency: string, locale: string): string {
  const digits = getMinorUnitDigits(currency);
  return (
    getSignPrefix(amount, digits) +
    getCurrencyPrefix(currency) +
    formatMagnitude(amount, locale, digits)
  );
}

/** Formats an amount in the currency's own minor units, with an unambiguous symbol. */
export function formatMoney(amount: string, currency: string, locale: string): string {
  return formatMoneyChange(amount, currency, locale).replace('+', '');
}

/** Returns the decimal places that pad `price` to the minor unit without rounding it. */
export function getPriceDecimalPlaces(price: DecimalString, currency: string): number {
  return Math.max(countDecimalPlaces(price), getMinorUnitDigits(currency));
}

/** Formats a unit price without a symbol, padded to the minor unit and never rounded. */
export function formatUnitPrice(price: DecimalString, currency: string, locale: string): string {
  return formatMagnitude(price, locale, getPriceDecimalPlaces(price, currency));
}

/** Formats a value for a text field: the locale's decimal separator and no grouping. */
export function formatDecimalInput(value: DecimalString, locale: string): string {
  return value.replace('.', getSeparators(locale).decimal);
}

function selectReading(readings: DecimalReadings, locale: string): DecimalString | null {
  const { withDecimalPoint, withDecimalComma } = readings;
  if (getSeparators(locale).decimal === '.') return withDecimalPoint ?? withDecimalComma;
  // Some keypads offer only a period, so in `1.234` it can be either separator.
  const isAmbiguous = readings.isAmbiguous && readings.separator === '.';
  return isAmbiguous ? null : (withDecimalComma ?? withDecimalPoint);
}

/** Parses a typed number. Returns null when `text` is not a number or is ambiguous. */
export function parseDecimalInput(text: string, locale: string): string | null {
  return selectReading(readDecimalText(text), locale);
}

/** Tells whether `parseDecimalInput` refuses `text` because it has two readings. */
export function isAmbiguousDecimalInput(text: string, locale: string): boolean {
  const readings = readDecimalText(text);
  return readings.isAmbiguous && selectReading(readings, locale) === null;
}
