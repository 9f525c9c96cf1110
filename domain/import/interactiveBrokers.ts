import { mapHeadings } from './headings';
import { getCell, type Row } from './rows';

/** Every row of a statement starts with its section's name and its kind. */
function selectSectionRows(rows: readonly Row[], section: string, kind: string): Row[] {
  return rows.filter(
    (row) => getCell(row, 0).toLowerCase() === section && getCell(row, 1).toLowerCase() === kind,
  );
}

/** Returns each symbol's exchange and description. The first header is that of the stocks. */
function readInstruments(rows: readonly Row[]): Map<string, string[]> {
  const section = 'financial instrument information';
  const [header] = selectSectionRows(rows, section, 'header');
  const { ticker, exchange, name } = mapHeadings(header?.cells ?? []);
  return new Map(
    selectSectionRows(rows, section, 'data').map((row) => [
      getCell(row, ticker),
      [getCell(row, exchange), getCell(row, name)],
    ]),
  );
}

/** Turns an Interactive Brokers statement into one plain table. Other rows are returned as is. */
export function flattenStatement(rows: Row[]): Row[] {
  const section = 'open positions';
  const [header] = selectSectionRows(rows, section, 'header');
  if (!header) return rows;

  const { ticker } = mapHeadings(header.cells);
  const instruments = readInstruments(rows);
  const positions = selectSectionRows(rows, section, 'data')
    // A position's lots repeat the quantity of its summary row.
    .filter((row) => getCell(row, 2).toLowerCase() !== 'lot')
    .map((row) => ({
      line: row.line,
      cells: [...(instruments.get(getCell(row, ticker)) ?? ['', '']), ...row.cells.slice(2)],
    }));
  return [{ ...header, cells: ['Exchange', 'Name', ...header.cells.slice(2)] }, ...positions];
}
