import { EXCHANGE_CURRENCIES, normaliseExchange } from '../portfolio/holding';
import { parseCurrencyCode } from './currencies';

/** Each exchange's usual currency. The first exchange of a currency is the proposal for it. */
const QUOTE_CURRENCIES: Readonly<Record<string, string>> = {
  ...EXCHANGE_CURRENCIES,
  XETRA: 'EUR',
  Euronext: 'EUR',
  NZX: 'NZD',
  SGX: 'SGD',
  SIX: 'CHF',
  Tokyo: 'JPY',
  NSE: 'INR',
  TSXV: 'CAD',
};

/** Ticker suffixes, market identifier codes and brokers' names, without spaces or punctuation. */
const EXCHANGE_ALIASES: Readonly<Record<string, string>> = {
  ASX: 'AX AU XASX AUSTRALIANSECURITIESEXCHANGE',
  NASDAQ: 'XNAS NAS NSDQ NMS NASDAQGS NASDAQGM NASDAQCM',
  NYSE: 'XNYS NYS NYQ ARCA ARCX NYSEARCA AMEX NYSEAMERICAN NEWYORKSTOCKEXCHANGE',
  LSE: 'L LN LON XLON LSEETF LONDON LONDONSTOCKEXCHANGE',
  TSX: 'TO TSE XTSE TORONTO TORONTOSTOCKEXCHANGE',
  HKEX: 'HK HKG SEHK HKSE XHKG HONGKONG HONGKONGSTOCKEXCHANGE',
  XETRA: 'DE XETR ETR IBIS IBIS2',
  Euronext: 'AS PA BR MI XAMS XPAR AEB SBF',
  NZX: 'NZ XNZE',
  SGX: 'SI XSES',
  SIX: 'SW XSWX EBS',
  Tokyo: 'T TYO TSEJ XTKS',
  NSE: 'NS XNSE',
  TSXV: 'V VENTURE',
};

export const EXCHANGE_NAMES = Object.keys(QUOTE_CURRENCIES);

const EXCHANGES_BY_ALIAS = new Map(
  EXCHANGE_NAMES.flatMap((name) =>
    [name.toUpperCase(), ...(EXCHANGE_ALIASES[name]?.split(' ') ?? [])].map(
      (alias) => [alias, name] as const,
    ),
  ),
);

export function findKnownExchange(text: string): string | undefined {
  return EXCHANGES_BY_ALIAS.get(text.toUpperCase().replace(/[^A-Z0-9]/g, ''));
}

/** Reads an exchange cell. An unknown name is kept as written. */
export function parseExchange(cell: string, currency: string | null): string | null {
  if (/^(\W*|n\/?a|usa?|smart)$/i.test(cell) || parseCurrencyCode(cell)) return null;
  // TSE abbreviates both Toronto and Tokyo.
  if (cell.toUpperCase() === 'TSE' && currency === 'JPY') return 'Tokyo';
  return findKnownExchange(cell) ?? normaliseExchange(cell);
}

export function getQuoteCurrency(exchange: string | null): string | null {
  return exchange && EXCHANGE_NAMES.includes(exchange)
    ? (QUOTE_CURRENCIES[exchange] ?? null)
    : null;
}

export function getHomeExchange(currency: string): string {
  const quoteCurrency = currency === 'GBP' ? 'GBX' : currency;
  return EXCHANGE_NAMES.find((name) => QUOTE_CURRENCIES[name] === quoteCurrency) ?? 'Other';
}
