import { z } from 'zod';

export const currencyCodeSchema = z.string().regex(/^[A-Z]{3}$/);

/** Currencies without a symbol here are shown by their code. */
const SYMBOLS: Readonly<Record<string, string>> = {
  AUD: 'A$',
  BRL: 'R$',
  CAD: 'C$',
  CNY: 'CN¥',
  EUR: '€',
  GBP: '£',
  HKD: 'HK$',
  INR: '₹',
  JPY: '¥',
  KRW: '₩',
  MXN: 'MX$',
  NZD: 'NZ$',
  SGD: 'S$',
  TWD: 'NT$',
  USD: 'US$',
};

/** ISO 4217 currencies whose minor unit is not 1/100. */
const ZERO_DECIMAL_CURRENCIES = new Set(
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' '),
);
const THREE_DECIMAL_CURRENCIES = new Set('BHD IQD JOD KWD LYD OMR TND'.split(' '));

/** Returns the text that precedes an amount: `A$`, or the code and a no-break space. */
export function getCurrencyPrefix(currency: string): string {
  return SYMBOLS[currency] ?? `${currency}\u00a0`;
}

export function getMinorUnitDigits(currency: string): number {
  if (ZERO_DECIMAL_CURRENCIES.has(currency)) return 0;
  return THREE_DECIMAL_CURRENCIES.has(currency) ? 3 : 2;
}

/** Uppercases a currency code. `GBp` means pence, so it is matched before case folding. */
export function normaliseCurrencyCode(text: string): string {
  const code = text.trim();
  return code === 'GBp' ? 'GBX' : code.toUpperCase();
}

/** Returns the ISO currency in which `currency` is denominated: GBP for GBX, otherwise itself. */
export function getMajorCurrency(currency: string): string {
  return currency === 'GBX' ? 'GBP' : currency;
}

/** Returns how many units of `currency` make one unit of its major currency. */
export function getUnitsPerMajorUnit(currency: string): number {
  return currency === 'GBX' ? 100 : 1;
}
