import currencyNames from './currencyNames.json';
import type { FxRates } from '../fx';

/** Hermes lacks `Intl.DisplayNames`, so the names are a table. */
const CURRENCY_NAMES: Readonly<Record<string, string>> = currencyNames;

/** Listed first, and available before any rates have loaded. */
const COMMON_CURRENCIES = 'AUD USD EUR GBP GBX CAD NZD HKD SGD JPY CHF'.split(' ');

export function getCurrencyName(currency: string): string | undefined {
  return CURRENCY_NAMES[currency];
}

/** Returns `USD · US dollar`, or only the code of a currency that has no name in the table. */
export function describeCurrency(currency: string): string {
  const name = getCurrencyName(currency);
  return name ? `${currency} · ${name}` : currency;
}

/** Lists the currencies of a holding's price: the common ones, then the feed's in code order. */
export function listHoldingCurrencies(fxRates: FxRates | null): string[] {
  return [...new Set([...COMMON_CURRENCIES, ...Object.keys(fxRates?.rates ?? {}).sort()])];
}

export function listBaseCurrencies(fxRates: FxRates | null): string[] {
  return listHoldingCurrencies(fxRates).filter((currency) => currency !== 'GBX');
}

/** Returns the currencies whose code starts with `query`, then those whose name contains it. */
export function searchCurrencies(currencies: readonly string[], query: string): string[] {
  const term = query.trim().toUpperCase();
  const codeMatches = currencies.filter((currency) => currency.startsWith(term));
  const nameMatches = currencies.filter((currency) =>
    getCurrencyName(currency)?.toUpperCase().includes(term),
  );
  return [...new Set([...codeMatches, ...nameMatches])];
}

export function getDefaultBaseCurrency(locale: string): string {
  return locale.split('-').includes('AU') ? 'AUD' : 'USD';
}
