import Papa from 'papaparse';
import { isKnownHeading } from './headings';
import { isNumberCell } from './numbers';
import { isTickerCell } from './tickers';

export interface Row {
  /** One-based, as in a text editor. */
  line: number;
  cells: string[];
}

export interface SplitText {
  /** Without the empty rows. */
  rows: Row[];
  /** The line of a misplaced quotation mark, which makes the later rows unreliable. */
  quoteErrorLine: number | undefined;
}

export function getCell({ cells }: Row, columnIndex: number | undefined): string {
  return columnIndex === undefined ? '' : (cells[columnIndex] ?? '');
}

/** Spreadsheets write `="0700"` or `'0700` to keep a leading zero. */
function cleanCell(cell: string): string {
  return cell.trim().replace(/^="(.*)"$|^'/, '$1');
}

/** Splits an undelimited line: `BHP.AX 10 @ 45`, `BRK B 3 498`, a header, or padded columns. */
function splitAtSpaces(text: string): string[] {
  if (/[\t\n;|]|, /.test(text)) return [text];
  const words = text.replace(/^([a-z]+) ([a-z]) (?=\d)/i, '$1.$2 ').split(/\s+(?:[@x×]\s+)?/);
  const [firstWord = '', secondWord = ''] = words;
  if (isNumberCell(secondWord) && isTickerCell(firstWord)) return words;
  if (/\s\s/.test(text)) return text.split(/\s{2,}/);
  return /^[a-z\s]+$/i.test(text) && words.every(isKnownHeading) ? words : [text];
}

export function splitRows(text: string, delimiter: string): SplitText {
  // Papa Parse recognises an opening quotation mark only as the first character of a cell.
  const cleanText = text
    .normalize('NFKC')
    .replace(/\r\n?/g, '\n')
    .replace(/(^|[\n\t;,|]) +"/g, '$1"');
  const { data, errors } = Papa.parse<string[]>(cleanText, { delimiter, newline: '\n' });
  let nextLine = 1;
  const rows = data.map((rawCells): Row => {
    const line = nextLine;
    nextLine += rawCells.join('').split('\n').length;
    const cells = rawCells.map(cleanCell);
    return { line, cells: cells.length === 1 ? splitAtSpaces(cells.join('')) : cells };
  });
  const errorRowIndex = errors[0]?.row;
  return {
    rows: rows.filter(({ cells }) => cells.some(Boolean)),
    quoteErrorLine: errorRowIndex === undefined ? undefined : rows[errorRowIndex]?.line,
  };
}
