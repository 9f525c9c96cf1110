import { countDecimalPlaces, Decimal, type DecimalString } from '../decimal';
import type { DecimalReadings } from '../decimalText';
import { MAX_QUANTITY_DECIMAL_PLACES } from '../portfolio/holding';
import { findCurrencyHint } from './currencies';
import type { Columns } from './headings';
import { inferDecimalMark, isAmbiguousCell, readNumberCell, type DecimalMark } from './numbers';
import { readRows, type Position, type SkippedRow } from './positions';
import { getCell } from './rows';
import { findTextProblem, SOURCE_MESSAGES } from './source';
import { findTable, type Table } from './table';

/** The user's answers to `needs_columns` and `needs_decimal_mark`. */
export interface ImportOptions {
  columns?: Columns;
  decimalMark?: DecimalMark;
}

export interface AmbiguousNumber extends DecimalReadings {
  line: number;
  text: string;
}

export interface ParsedImport {
  status: 'parsed';
  table: Table;
  positions: Position[];
  skippedRows: SkippedRow[];
  /** The tickers whose quantity had more decimal places than a holding allows. */
  roundedTickers: string[];
  currencyHint: string | null;
}

export type ImportResult =
  | { status: 'failed'; message: string }
  | { status: 'needs_columns'; table: Table }
  | { status: 'needs_decimal_mark'; ambiguousNumber: AmbiguousNumber }
  | ParsedImport;

function findAmbiguousNumber({ rows, columns }: Table): AmbiguousNumber | null {
  for (const row of rows) {
    for (const columnIndex of [columns.quantity, columns.price, columns.value]) {
      const text = getCell(row, columnIndex);
      if (isAmbiguousCell(text)) return { ...readNumberCell(text), line: row.line, text };
    }
  }
  return null;
}

/** The first lot that has a price supplies it. */
function addLot(position: Position, lot: Position): Position {
  return {
    ...(position.unitPrice === null ? lot : position),
    line: position.line,
    quantity: Decimal(position.quantity).plus(lot.quantity).toFixed(),
  };
}

/** Sums the lots of each listing. */
function mergeLots(lots: readonly Position[]): Position[] {
  const positionsByKey = new Map<string, Position>();
  for (const lot of lots) {
    const key = [lot.ticker, lot.exchange, lot.currency].join().toUpperCase();
    const previous = positionsByKey.get(key);
    positionsByKey.set(key, previous ? addLot(previous, lot) : lot);
  }
  return [...positionsByKey.values()];
}

function roundQuantity(quantity: DecimalString): DecimalString {
  if (countDecimalPlaces(quantity) <= MAX_QUANTITY_DECIMAL_PLACES) return quantity;
  return Decimal(quantity).round(MAX_QUANTITY_DECIMAL_PLACES).toFixed();
}

function readPositions(
  table: Table,
  decimalMark: DecimalMark,
): Pick<ParsedImport, 'positions' | 'skippedRows' | 'roundedTickers'> {
  const entries = readRows(table, decimalMark);
  const skippedRows = entries.filter((entry) => 'reason' in entry);
  const positions: Position[] = [];
  const roundedTickers: string[] = [];
  for (const position of mergeLots(entries.filter((entry) => 'ticker' in entry))) {
    const { line, ticker } = position;
    const quantity = roundQuantity(position.quantity);
    if (Number(quantity) > 0) positions.push({ ...position, quantity });
    else skippedRows.push({ line, label: ticker, reason: 'non_positive_quantity' });
    if (quantity !== position.quantity) roundedTickers.push(ticker);
  }
  skippedRows.sort((first, second) => first.line - second.line);
  return { positions, skippedRows, roundedTickers };
}

/** Reads the holdings in a broker's export or in pasted text, or says what it needs to know. */
export function parseImport(text: string, options: ImportOptions = {}): ImportResult {
  const problem = findTextProblem(text);
  if (problem) return { status: 'failed', message: problem };

  const foundTable = findTable(text);
  if (!foundTable) return { status: 'failed', message: SOURCE_MESSAGES.noTable };
  if (foundTable.quoteErrorLine) {
    const message = `Line ${foundTable.quoteErrorLine} has a stray quotation mark. Remove it and try again.`;
    return { status: 'failed', message };
  }
  if (!foundTable.isCertain && !options.columns) {
    return { status: 'needs_columns', table: foundTable };
  }

  const table = { ...foundTable, columns: options.columns ?? foundTable.columns };
  const ambiguousNumber = findAmbiguousNumber(table);
  const decimalMark =
    ambiguousNumber &&
    (options.decimalMark ?? inferDecimalMark(table.rows.flatMap(({ cells }) => cells)));
  if (ambiguousNumber && !decimalMark) return { status: 'needs_decimal_mark', ambiguousNumber };

  const content = readPositions(table, decimalMark ?? '.');
  if (content.positions.length === 0 && content.skippedRows.length === 0) {
    return { status: 'failed', message: SOURCE_MESSAGES.noTable };
  }
  return { status: 'parsed', table, ...content, currencyHint: findCurrencyHint(text) };
}
