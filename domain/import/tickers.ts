import { holdingSchema } from '../portfolio/holding';
import { findKnownExchange, getQuoteCurrency } from './exchanges';
import { isKnownHeading } from './headings';

export interface Listing {
  ticker: string;
  exchange: string | null;
  /** The currency in which a price is quoted for this spelling of the ticker. */
  currency: string | null;
}

const CRYPTO_PAIR = /^([A-Z0-9]{2,})[-/](USD|AUD|EUR|GBP|CAD|JPY)$/;

const TITLE_WORD = /^(chess|stocks?|etfs?|funds?|bonds?|cash|other|notes?|date|\S{6,})$/i;

/** Share classes use a dot: `BRK/B`, `BRK B` and `BRK-B` are `BRK.B`. */
function createListing(symbol: string, exchange: string | null): Listing {
  const ticker = symbol.replace(/[-/ ]([A-Z]|UN)$/, '.$1');
  return { ticker, exchange, currency: getQuoteCurrency(exchange) };
}

/** Separates a ticker from its exchange: `BHP.AX`, `BHP:ASX`, `ASX:BHP`, `BHP AU`, `BTC-USD`. */
export function parseListing(cell: string): Listing {
  const symbol = cell.toUpperCase().replace(/^\$(?=[A-Z])|([.: ]US)?( EQUITY)?$/g, '');
  if (/^[A-Z0-9]+$/.test(symbol)) return { ticker: symbol, exchange: null, currency: null };

  const [, coin, currency] = CRYPTO_PAIR.exec(symbol) ?? [];
  if (coin && currency) return { ticker: coin, exchange: 'Crypto', currency };

  const [, prefix = '', prefixedSymbol] = /^(\w{3,}): ?(.+)$/.exec(symbol) ?? [];
  const prefixExchange = findKnownExchange(prefix);
  if (prefixedSymbol && prefixExchange) return createListing(prefixedSymbol, prefixExchange);

  const [, suffixedSymbol, suffix = ''] = /^(.+)(?:[.:]| (?=\w\w))(\w+)$/.exec(symbol) ?? [];
  const suffixExchange = findKnownExchange(suffix);
  if (suffixedSymbol && suffixExchange) return createListing(suffixedSymbol, suffixExchange);
  return createListing(symbol, null);
}

export function isTickerCell(cell: string): boolean {
  return cell !== 'null' && holdingSchema.shape.ticker.safeParse(parseListing(cell).ticker).success;
}

/** Distinguishes a ticker from a one-word title or heading, for a row that has no numbers. */
export function isProbableTicker(cell: string): boolean {
  return isTickerCell(cell) && !TITLE_WORD.test(parseListing(cell).ticker) && !isKnownHeading(cell);
}

/** HKEX codes have four digits. */
export function padTicker(ticker: string, exchange: string | null): string {
  const isHkexCode = exchange === 'HKEX' && /^\d+$/.test(ticker);
  return isHkexCode ? ticker.replace(/^0+/, '').padStart(4, '0') : ticker;
}

export function isIsin(ticker: string): boolean {
  return /^[A-Z]{2}[A-Z0-9]{9}\d$/.test(ticker);
}
