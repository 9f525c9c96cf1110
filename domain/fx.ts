import { z } from 'zod';
import { currencyCodeSchema, getMajorCurrency, getUnitsPerMajorUnit } from './currency';
import { Decimal, positiveDecimalSchema, type DecimalString } from './decimal';
import { DAY_MS, timestampSchema } from './time';

export const fxRatesSchema = z.object({
  base: z.literal('USD'),
  /** Units of each currency for one US dollar. */
  rates: z.record(currencyCodeSchema, positiveDecimalSchema),
  fetchedAt: timestampSchema,
  /** The credit that the feed's terms require wherever its rates appear. */
  attribution: z.object({ text: z.string(), url: z.string() }).nullable(),
});

export type FxRates = z.infer<typeof fxRatesSchema>;

export function isFxStale(fxRates: Pick<FxRates, 'fetchedAt'>, now: Date): boolean {
  return now.getTime() - Date.parse(fxRates.fetchedAt) >= DAY_MS;
}

/** Converts `amount`, or returns null when a rate is missing. GBX to GBP needs no rate. */
export function convertAmount(
  amount: DecimalString,
  fromCurrency: string,
  toCurrency: string,
  fxRates: FxRates | null,
): DecimalString | null {
  const fromMajor = getMajorCurrency(fromCurrency);
  const toMajor = getMajorCurrency(toCurrency);
  const unitRatio = getUnitsPerMajorUnit(toCurrency) / getUnitsPerMajorUnit(fromCurrency);
  const scaledAmount = Decimal(amount).times(unitRatio);
  if (fromMajor === toMajor) return scaledAmount.toFixed();

  const fromRate = fxRates?.rates[fromMajor];
  const toRate = fxRates?.rates[toMajor];
  return fromRate && toRate ? scaledAmount.times(toRate).div(fromRate).toFixed() : null;
}
