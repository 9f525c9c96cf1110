import Big from 'big.js';
import { z } from 'zod';

/** A base-10 number without exponent or grouping, such as `-1234.5`. */
export type DecimalString = string;

export type Decimal = Big;

/** A private big.js constructor. Division keeps 30 decimal places and rounds half up. */
export const Decimal = Big();
Decimal.DP = 30;
Decimal.RM = Big.roundHalfUp;

const DECIMAL_PATTERN = /^-?\d+(\.\d+)?$/;

export const decimalStringSchema = z.string().max(100).regex(DECIMAL_PATTERN, { abort: true });

export const positiveDecimalSchema = decimalStringSchema.refine(
  (value) => Decimal(value).gt(0),
  'Expected a decimal greater than 0',
);

export function sumDecimals(values: readonly (Decimal | DecimalString)[]): Decimal {
  return values.reduce<Decimal>((sum, value) => sum.plus(value), Decimal(0));
}

/** Counts significant decimal places: `1.500` has one. */
export function countDecimalPlaces(value: DecimalString): number {
  return value.split('.')[1]?.replace(/0+$/, '').length ?? 0;
}
