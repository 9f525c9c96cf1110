import { mapHeadings } from './headings';
import { getCell, type Row } from './rows';

/** The rows of the positions section that are not positions. Lots repeat their summary's quantity. */
const IGNORED_ROW_TYPE = /^openpositions,(header|(sub)?total|notes|data,lot)/;

/** Every row of a statement starts with its section and its kind: `openpositions,data,summary`. */
function getRowType({ cells }: Row): string {
  return cells
    .slice(0, 3)
    .map((cell) => cell.toLowerCase().replace(/[^a-z]/g, ''))
    .join();
}

function selectRows(rows: readonly Row[], typePrefix: string): Row[] {
  return rows.filter((row) => getRowType(row).startsWith(typePrefix));
}

/** Returns each symbol's exchange and description. The first header is that of the stocks. */
function readInstruments(rows: readonly Row[]): Map<string, string[]> {
  const [header] = selectRows(rows, 'financialinstrumentinformation,header');
  const { ticker, exchange, name } = mapHeadings(header?.cells ?? []);
  return new Map(
    selectRows(rows, 'financialinstrumentinformation,data').map((row) => [
      getCell(row, ticker),
      [getCell(row, exchange), getCell(row, name)],
    ]),
  );
}

/** Turns an Interactive Brokers statement into one plain table. Other rows are returned as is. */
export function flattenStatement(rows: Row[]): Row[] {
  const candidateRows = rows.filter((row) => /positions/i.test(getCell(row, 0)));
  const [header] = selectRows(candidateRows, 'openpositions,header');
  if (!header) return rows;

  const { ticker } = mapHeadings(header.cells);
  const instruments = readInstruments(rows);
  const positions = selectRows(rows, 'openpositions')
    .filter((row) => !IGNORED_ROW_TYPE.test(getRowType(row)))
    .map((row): Row => {
      const { line, cells } = row;
      if (getRowType(row) !== 'openpositions,data,summary') {
        return { line, cells: ['', cells.slice(2).join(' ').trim()], isMisaligned: true };
      }
      const instrumentCells = instruments.get(getCell(row, ticker)) ?? ['', ''];
      return { line, cells: [...instrumentCells, ...cells.slice(2)] };
    });
  return [{ ...header, cells: ['Exchange', 'Name', ...header.cells.slice(2)] }, ...positions];
}
