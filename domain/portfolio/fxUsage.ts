import { getMajorCurrency } from '../currency';
import type { FxRates } from '../fx';
import type { Holding } from './holding';

export interface CurrencyExposure {
  baseCurrency: string;
  holdings: readonly Pick<Holding, 'currency'>[];
}

/** Lists the currencies whose rates are needed to value `portfolios`. */
export function listRequiredRates(portfolios: readonly CurrencyExposure[]): string[] {
  const currencies = portfolios.flatMap(({ baseCurrency, holdings }) =>
    holdings
      .map(({ currency }) => getMajorCurrency(currency))
      .filter((currency) => currency !== baseCurrency)
      .flatMap((currency) => [currency, baseCurrency]),
  );
  return [...new Set(currencies)];
}

export function listMissingRates(
  portfolios: readonly CurrencyExposure[],
  fxRates: FxRates | null,
): string[] {
  return listRequiredRates(portfolios).filter((currency) => !fxRates?.rates[currency]);
}
