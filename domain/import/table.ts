import { mapColumnsByContent, mapHeadedColumns, type ColumnMapping } from './columns';
import { findSectionCurrency } from './currencies';
import { isKnownHeading, isUnusedHeading, mapHeadings, type Columns } from './headings';
import { flattenStatement } from './interactiveBrokers';
import { isNumberCell } from './numbers';
import { getCell, normaliseText, splitRows, type Row, type SplitText } from './rows';
import { isProbableTicker, isTickerCell } from './tickers';

export interface Table extends SplitText, ColumnMapping {
  /** Empty when the table has no header row. */
  header: string[];
}

const DELIMITERS = ['\t', ';', ',', '|'];

function isTextRow({ cells }: Row): boolean {
  return cells.length > 1 && !cells.some(isNumberCell);
}

function isHoldingsHeader(row: Row): boolean {
  if (!isTextRow(row)) return false;
  const { ticker, quantity } = mapHeadings(row.cells);
  return ticker !== undefined && quantity !== undefined;
}

/** Recognises any table's header: by familiar headings, or by words in place of the numbers. */
function isHeader(row: Row, { ticker, quantity, price }: Columns): boolean {
  if (!isTextRow(row)) return false;
  const headings = row.cells.filter((cell) => isKnownHeading(cell) || isUnusedHeading(cell));
  if (isProbableTicker(getCell(row, ticker))) return headings.length >= 3;
  const isWord = (index: number | undefined): boolean => /^[a-z]{3}\D*$/i.test(getCell(row, index));
  return headings.length >= 2 || (isWord(quantity) && isWord(price));
}

function getHeaderKey({ cells }: Row): string {
  return cells.filter(Boolean).join().toLowerCase();
}

/** Selects the rows under `header` and its repetitions. A different header ends a section. */
function selectBodyRows(rows: readonly Row[], header: Row): Row[] {
  const columns = mapHeadings(header.cells);
  const headerKey = getHeaderKey(header);
  const bodyRows: Row[] = [];
  let isInSection = false;
  for (const row of rows) {
    if (getHeaderKey(row) === headerKey) isInSection = true;
    // A header can have a second line, with the units.
    else if (isHeader(row, columns)) isInSection &&= row.line === header.line + 1;
    else if (isInSection) bodyRows.push(row);
  }
  return bodyRows;
}

/** A section starts at its title, and ends at the next row that has no quantity. */
function addSectionCurrencies(rows: readonly Row[], { quantity }: Columns): Row[] {
  let sectionCurrency: string | undefined;
  return rows.map((row) => {
    if (!isNumberCell(getCell(row, quantity))) {
      sectionCurrency = findSectionCurrency(row.cells.find(Boolean) ?? '');
    }
    return sectionCurrency ? { ...row, sectionCurrency } : row;
  });
}

function findHeadedTable(splitText: SplitText): Table | null {
  const allRows = flattenStatement(splitText.rows);
  const header = allRows.find(isHoldingsHeader);
  if (!header) return null;
  const rows = addSectionCurrencies(selectBodyRows(allRows, header), mapHeadings(header.cells));
  return { ...splitText, rows, header: header.cells, ...mapHeadedColumns(header.cells, rows) };
}

function isDataRow({ cells }: Row): boolean {
  return cells.length > 1 && cells.some(isNumberCell) && cells.some(isTickerCell);
}

/** Builds a table from rows that have no header, or one with unfamiliar headings. */
function createUnmappedTable(splitText: SplitText, dataRows: readonly Row[]): Table | null {
  const headerIndex = splitText.rows.findIndex((row) => row === dataRows[0]) - 1;
  const header = splitText.rows[headerIndex];
  const mapping = mapColumnsByContent(dataRows);
  if (!header || !isTextRow(header) || header.cells.filter(Boolean).length < 2) {
    return dataRows.length > 0 ? { ...splitText, ...mapping, header: [] } : null;
  }
  return {
    ...splitText,
    rows: selectBodyRows(splitText.rows, header),
    header: header.cells,
    columns: mapHeadings(header.cells),
    isCertain: false,
  };
}

/** Uses the first delimiter that reveals a known header, or else the one with most data rows. */
export function findTable(sourceText: string): Table | null {
  const text = normaliseText(sourceText);
  // The pass for tabs also reads lines that have only spaces.
  const delimiters = DELIMITERS.filter(
    (delimiter) => delimiter === '\t' || text.includes(delimiter),
  );
  const splitTexts: SplitText[] = [];
  for (const delimiter of delimiters) {
    const splitText = splitRows(text, delimiter);
    const table = findHeadedTable(splitText);
    if (table) return table;
    splitTexts.push(splitText);
  }
  const best = splitTexts
    .map((splitText) => ({ splitText, dataRows: splitText.rows.filter(isDataRow) }))
    .reduce((first, second) => (second.dataRows.length > first.dataRows.length ? second : first));
  return createUnmappedTable(best.splitText, best.dataRows);
}
