import type { DecimalString } from './decimal';

/** The value of a written number under each convention; null where the text breaks it. */
export interface DecimalReadings {
  withDecimalPoint: DecimalString | null;
  withDecimalComma: DecimalString | null;
  /** True when both conventions accept the text and give different values, as for `1,234`. */
  isAmbiguous: boolean;
  /** The first period or comma in the text. */
  separator: string | undefined;
}

const MAX_TEXT_LENGTH = 60;
const CURRENCY_MARK = '(?:[A-Za-z]{0,3}[$£€¥₹₩]|[A-Z]{3}|GBp)';
const NUMBER_WITH_CURRENCY = new RegExp(
  `^([+−-]?)\\s*${CURRENCY_MARK}?\\s*([+−-]?)([\\d.,'’\\s]*\\d[.,]?)\\s*${CURRENCY_MARK}?$`,
);

/** Accepts groups of three digits, and the Indian groups of two before the last one. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}(([.,'’\s])(\d{3}\2)*|([.,])(\d{2}\4)+)\d{3}$/;
const DIGITS_ONLY = /^\d*$/;

/** Returns the number without grouping, redundant zeros or the sign of a zero. */
function parseDigits(digits: string, sign: string, decimalMark: string): DecimalString | null {
  const markIndex = digits.indexOf(decimalMark);
  const integerPart = markIndex < 0 ? digits : digits.slice(0, markIndex);
  const fractionPart = digits.slice(integerPart.length + 1);
  if (!DIGITS_ONLY.test(fractionPart)) return null;
  if (!DIGITS_ONLY.test(integerPart) && !GROUPED_INTEGER.test(integerPart)) return null;

  const integer = integerPart.replace(/^0+|\D/g, '') || '0';
  const fraction = fractionPart.replace(/0+$/, '');
  const magnitude = fraction ? `${integer}.${fraction}` : integer;
  return magnitude === '0' ? magnitude : sign + magnitude;
}

/** Reads a number as people write it: with grouping, a sign, or a currency symbol or code. */
export function readDecimalText(text: string): DecimalReadings {
  const trimmedText = text.trim();
  const match =
    trimmedText.length <= MAX_TEXT_LENGTH ? NUMBER_WITH_CURRENCY.exec(trimmedText) : null;
  const [, outerSign = '', innerSign = '', digits] = match ?? [];
  const sign = /[−-]/.test(outerSign + innerSign) ? '-' : '';
  const isNumber = digits !== undefined && !(outerSign && innerSign);
  const withDecimalPoint = isNumber ? parseDigits(digits, sign, '.') : null;
  const withDecimalComma = isNumber ? parseDigits(digits, sign, ',') : null;
  return {
    withDecimalPoint,
    withDecimalComma,
    isAmbiguous:
      withDecimalPoint !== null &&
      withDecimalComma !== null &&
      withDecimalPoint !== withDecimalComma,
    separator: digits?.match(/[.,]/)?.[0],
  };
}
