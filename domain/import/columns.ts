import { parseCurrencyCode } from './currencies';
import { findKnownExchange } from './exchanges';
import { isUnusedHeading, mapHeadings, type Columns } from './headings';
import { isNumberCell } from './numbers';
import { getCell, type Row } from './rows';

export interface ColumnMapping {
  columns: Columns;
  /** False when `columns` is only a proposal, which the user must confirm. */
  isCertain: boolean;
}

/** Returns a column's cells, without the empty ones and placeholders such as `--` or `N/A`. */
export function listColumnCells(rows: readonly Row[], index: number | undefined): string[] {
  return rows.map((row) => getCell(row, index)).filter((cell) => !/^(\W*|n\/a)$/i.test(cell));
}

/** Returns the indexes of the columns in which most cells satisfy `predicate`. */
function findColumns(rows: readonly Row[], predicate: (cell: string) => unknown): number[] {
  const columnCount = rows.reduce((count, { cells }) => Math.max(count, cells.length), 0);
  return Array.from({ length: columnCount }, (_, index) => index).filter((index) => {
    const cells = listColumnCells(rows, index);
    return cells.filter(predicate).length > cells.length / 2;
  });
}

export function listFilledColumns(rows: readonly Row[]): number[] {
  return findColumns(rows, Boolean);
}

/** Maps the columns of a table through its header, checked against the cells beneath. */
export function mapHeadedColumns(header: readonly string[], rows: readonly Row[]): ColumnMapping {
  const columns = mapHeadings(header);

  // A column headed `Type` can hold the type of the account, or of a trade.
  const types = listColumnCells(rows, columns.assetType);
  if (
    types.some((type) => /^(buy|sell)$/i.test(type)) ||
    types.every((type) => /^(cash|margin|financing|long|short)\W*$/i.test(type))
  ) {
    columns.side ??= columns.assetType;
    delete columns.assetType;
  }

  // In a list of trades, a plain `Price` or `Value` is that of the trade.
  if (listColumnCells(rows, columns.side).some((side) => /buy|bought/i.test(side))) {
    for (const field of ['price', 'value'] as const) {
      const heading = header[columns[field] ?? -1] ?? '';
      if (!/current|last|latest|market|mkt|clos/i.test(heading)) delete columns[field];
    }
  }

  columns.currency ??= findColumns(rows, parseCurrencyCode).find(
    (index) => !header[index] || index === columns.value,
  );

  const mappedIndexes = Object.values(columns);
  const hasPrice = columns.price !== undefined || columns.value !== undefined;
  const isCertain =
    hasPrice ||
    findColumns(rows, isNumberCell).every(
      (index) => mappedIndexes.includes(index) || isUnusedHeading(header[index] ?? ''),
    );
  return { columns, isCertain };
}

/** Maps columns in the order ticker, quantity, price. Any column left over makes it uncertain. */
export function mapColumnsByContent(rows: readonly Row[]): ColumnMapping {
  const filledIndexes = listFilledColumns(rows);
  const ticker = filledIndexes[0] ?? 0;
  const findLaterColumns = (predicate: (cell: string) => unknown): number[] =>
    findColumns(rows, predicate).filter((index) => index > ticker);
  const [quantity, price] = findLaterColumns(isNumberCell);
  // One typed line can end with a currency and the next with an exchange.
  const marketIndexes = findLaterColumns(
    (cell) => parseCurrencyCode(cell) ?? findKnownExchange(cell),
  );
  const currency = marketIndexes.find((index) =>
    listColumnCells(rows, index).some(parseCurrencyCode),
  );
  const exchange = marketIndexes.find((index) =>
    listColumnCells(rows, index).some(findKnownExchange),
  );
  const columns = { ticker, quantity, price, currency, exchange };
  const mappedIndexes = Object.values(columns);
  const isEveryColumnMapped = filledIndexes.every((index) => mappedIndexes.includes(index));
  return { columns, isCertain: quantity !== undefined && isEveryColumnMapped };
}
