import { Decimal, type DecimalString } from './decimal';

const MINUS_SIGN = '−';

interface Separators {
  decimal: '.' | ',';
  group: string;
}

const separatorsByLocale = new Map<string, Separators>();

/** Reads a locale's separators from a formatted sample, because Hermes lacks `formatToParts`. */
export function getSeparators(locale: string): Separators {
  let separators = separatorsByLocale.get(locale);
  if (!separators) {
    const sample = new Intl.NumberFormat(locale).format(11111.1);
    // A locale may have no grouping (`en-US-posix`) or other digits (`ar-EG`).
    const [, group = ',', decimal] = /^11(\D)111(\D)1$/.exec(sample) ?? [];
    separators = { decimal: decimal === ',' ? ',' : '.', group };
    separatorsByLocale.set(locale, separators);
  }
  return separators;
}

/**
 * Formats the absolute value with the locale's separators, rounded half up to `decimalPlaces`,
 * or with every significant decimal place when `decimalPlaces` is omitted.
 */
export function formatMagnitude(
  value: DecimalString,
  locale: string,
  decimalPlaces?: number,
): string {
  const { decimal, group } = getSeparators(locale);
  const [integerDigits = '', fractionDigits] = Decimal(value)
    .abs()
    .toFixed(decimalPlaces)
    .split('.');
  const groupedDigits = integerDigits.replace(/\B(?=(\d{3})+$)/g, group);
  return fractionDigits ? groupedDigits + decimal + fractionDigits : groupedDigits;
}

/** Returns the sign of `value` after rounding, so that a displayed zero has none. */
export function getSignPrefix(value: DecimalString, decimalPlaces: number): string {
  const rounded = Decimal(value).round(decimalPlaces);
  if (rounded.eq(0)) return '';
  return rounded.gt(0) ? '+' : MINUS_SIGN;
}
