import { Decimal, type DecimalString } from '../decimal';
import type { AssetType } from '../portfolio/holding';
import { findCurrency } from './currencies';
import { getQuoteCurrency, parseExchange } from './exchanges';
import type { ColumnField } from './headings';
import { isNumberCell, parseNumberCell, type DecimalMark } from './numbers';
import { resolvePrice, type Amount, type Price } from './price';
import { getCell, type Row } from './rows';
import type { Table } from './table';
import { isProbableTicker, isTickerCell, padTicker, parseListing, type Listing } from './tickers';

/** A holding as the file states it. Null means that the file does not say. */
export interface Position extends Price {
  line: number;
  ticker: string;
  exchange: string | null;
  assetType: AssetType;
  quantity: DecimalString;
}

export const SKIP_REASON_LABELS = {
  cash: 'Cash',
  unsupported_asset_type: 'Not a stock, ETF or crypto',
  non_positive_quantity: 'Short or closed position',
  missing_quantity: 'No readable quantity',
  invalid_ticker: 'No readable ticker',
  misaligned_cells: 'Cells don’t match the headings: check its commas',
};

export interface SkippedRow {
  line: number;
  label: string;
  reason: keyof typeof SKIP_REASON_LABELS;
}

type AmountField = 'price' | 'value';
type CellReader = (field: ColumnField) => string;

const TOTAL_LABEL = /\b(sub)?totals?\b|^(summe|gesamt|totaal)/i;
/** The end of a typed line that could not be split, such as `Rio Tinto 10 120`. */
const TRAILING_NUMBER_PAIR = /\d[,;]?\s\W?\d[\d.,]*$/;
const CASH_TICKER = /(^|[^a-z])cash|^pending |\*\*$|^(USD|AUD|EUR|GBP|CAD|NZD|HKD|CHF|JPY)$/i;
const CASH_TEXT = /\b(cash|money market|forex|currency)\b/i;
const OPTION_TICKER = /\d{6} ?[CP]\d|\d ?(CALL|PUT)$|\d [CP]$/i;
/** US brokers list a bond by its CUSIP, with a price for 100 units. */
const CUSIP = /^\d{3}[A-Z0-9]{5}\d$/i;
const UNSUPPORTED_TYPE = /\b(opt(ion)?|fut(ure)?|bond|bill|warrant|cfd)s?\b|fixed income/i;
const FUND_TEXT = /traded_fund|\b(etfs?|etp|ucits|funds?|ishares|vanguard|spdr|betashares)\b/i;
const CASH_SIDE = /^(?!.*reinvest).*(dividend|interest|deposit|withdraw|fee|tax)/i;
const SALE_SIDE = /\b(sell|sold|sale|short)\b/i;

/** Titles, totals and footers are not positions, so they are dropped without a notice. */
function isPositionRow(row: Row, readCell: CellReader): boolean {
  if (row.isMisaligned) return true;
  const tickerCell = readCell('ticker');
  if (TOTAL_LABEL.test(tickerCell)) return false;
  if (!tickerCell && !readCell('price') && row.cells.some((cell) => TOTAL_LABEL.test(cell))) {
    return false;
  }
  const hasNumber =
    /\d/.test(readCell('quantity')) ||
    row.cells.some((cell) => cell !== tickerCell && isNumberCell(cell));
  return hasNumber || isProbableTicker(tickerCell) || TRAILING_NUMBER_PAIR.test(tickerCell);
}

function isFund(readCell: CellReader): boolean {
  return FUND_TEXT.test(`${readCell('assetType')} ${readCell('name')}`);
}

/** CASH is also a ticker, and funds have "cash" in their names, so the price must agree. */
function isCash(readCell: CellReader, quantity: string | null, { unitPrice }: Price): boolean {
  if (CASH_SIDE.test(readCell('side')) || /^(fx|forex)$/i.test(readCell('exchange'))) return true;
  if (isFund(readCell) && (unitPrice ?? '1') !== '1') return false;
  if (CASH_TEXT.test(readCell('assetType'))) return !/crypto/i.test(readCell('assetType'));
  if (CASH_TICKER.test(readCell('ticker')) && (unitPrice ?? '1') === '1') return true;
  const isUnquoted = quantity === null || unitPrice === '1' || !readCell('ticker');
  return isUnquoted && CASH_TEXT.test(readCell('name'));
}

/** Returns null for an option, a bond or another type that a portfolio cannot hold. */
function readAssetType(readCell: CellReader, exchange: string | null): AssetType | null {
  const type = readCell('assetType');
  if (OPTION_TICKER.test(readCell('ticker')) || CUSIP.test(readCell('ticker'))) return null;
  // An ETF can be classed as fixed income, but an option on an ETF is still an option.
  if (UNSUPPORTED_TYPE.test(type) && !(isFund(readCell) && /bond|income/i.test(type))) return null;
  if (isFund(readCell)) return 'etf';
  return exchange === 'Crypto' || /crypto/i.test(type) ? 'crypto' : 'stock';
}

/** Returns the currency that the ticker's suffix or the exchange implies for a quoted price. */
function inferCurrency(
  listing: Listing,
  exchange: string | null,
  priceCell: string,
): string | null {
  // London quotes in pence or pounds, and a coin in any currency, unless the ticker says which.
  const hasSeveralCurrencies = exchange === 'LSE' || exchange === 'Crypto';
  const currency = listing.currency ?? (hasSeveralCurrencies ? null : getQuoteCurrency(exchange));
  // The code of every dollar ends in D. U+FFFD is an undecodable symbol, such as a pound sign.
  const isContradicted = priceCell.includes('$')
    ? !currency?.endsWith('D')
    : /\ufffd/.test(priceCell);
  return isContradicted ? null : currency;
}

/** Returns null for a row that is not a position. A sale has a negative quantity. */
function readPosition(
  row: Row,
  { header, columns }: Table,
  decimalMark: DecimalMark,
  headingCurrencies: Record<AmountField, string | null>,
): Position | SkippedRow | null {
  const readCell: CellReader = (field) => getCell(row, columns[field]);
  if (!isPositionRow(row, readCell)) return null;

  const readHeading: CellReader = (field) => getCell({ cells: header }, columns[field]);
  const readAmount = (field: AmountField): Amount => ({
    value: parseNumberCell(readCell(field), decimalMark),
    currency: findCurrency(readCell(field)) ?? headingCurrencies[field],
  });
  const skipRow = (reason: SkippedRow['reason']): SkippedRow => ({
    line: row.line,
    label: readCell('ticker') || readCell('name') || (row.cells.find(Boolean) ?? ''),
    reason,
  });

  const quantity = parseNumberCell(readCell('quantity'), decimalMark);
  const rowCurrency = findCurrency(readCell('currency')) ?? row.sectionCurrency ?? null;
  const price = resolvePrice(quantity, readAmount('price'), readAmount('value'), rowCurrency);
  const listing = parseListing(readCell('ticker'));
  const isCoin = /^coin$/i.test(readHeading('ticker'));
  const statedExchange = isCoin
    ? 'Crypto'
    : (listing.exchange ?? parseExchange(readCell('exchange'), price.currency));
  const assetType = readAssetType(readCell, statedExchange);

  if (row.isMisaligned) return skipRow('misaligned_cells');
  if (isCash(readCell, quantity, price)) return skipRow('cash');
  if (assetType === null) return skipRow('unsupported_asset_type');
  if (header.length > 0 && row.cells.slice(header.length).some(isNumberCell)) {
    return skipRow('misaligned_cells');
  }
  if (!isTickerCell(readCell('ticker'))) return skipRow('invalid_ticker');
  if (quantity === null) return skipRow('missing_quantity');

  const exchange = assetType === 'crypto' ? 'Crypto' : statedExchange;
  const canInferCurrency = !price.isPriceDerived && !/[a-z]/i.test(readCell('currency'));
  const priceText = readHeading('price') + readCell('price');
  return {
    line: row.line,
    ticker: padTicker(listing.ticker, exchange),
    exchange,
    assetType,
    quantity: SALE_SIDE.test(readCell('side')) ? Decimal(quantity).abs().neg().toFixed() : quantity,
    ...price,
    currency:
      price.currency ?? (canInferCurrency ? inferCurrency(listing, exchange, priceText) : null),
  };
}

/** Returns each row's position, or the reason why it is skipped. */
export function readRows(table: Table, decimalMark: DecimalMark): (Position | SkippedRow)[] {
  const { header, columns, rows } = table;
  const headingCurrencies = {
    price: findCurrency(getCell({ cells: header }, columns.price)),
    value: findCurrency(getCell({ cells: header }, columns.value)),
  };
  return rows.flatMap((row) => readPosition(row, table, decimalMark, headingCurrencies) ?? []);
}
