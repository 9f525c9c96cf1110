import Papa from 'papaparse';
import { findKnownExchange } from './exchanges';
import { isKnownHeading } from './headings';
import { isNumberCell } from './numbers';
import { isTickerCell } from './tickers';

export interface Row {
  /** One-based, as in a text editor. */
  line: number;
  cells: string[];
  /** True when the cells are known not to line up with the header. */
  isMisaligned?: boolean;
  /** The currency that the title of the row's section establishes. */
  sectionCurrency?: string;
}

export interface SplitText {
  /** Without the empty rows. */
  rows: Row[];
  /** The line of a misplaced quotation mark, which makes the later rows unreliable. */
  quoteErrorLine: number | undefined;
}

/** Later cells are ignored. Exports have a few dozen columns. */
const MAX_COLUMN_COUNT = 200;
/** A longer line is prose, not a typed holding or padded columns. */
const MAX_SPACED_LINE_LENGTH = 1_000;

export function getCell({ cells }: Pick<Row, 'cells'>, columnIndex: number | undefined): string {
  return columnIndex === undefined ? '' : (cells[columnIndex] ?? '');
}

/** Spreadsheets write `="0700"` or `'0700` to keep a leading zero. */
function cleanCell(cell: string): string {
  return cell.trim().replace(/^="(.*)"$|^'/, '$1');
}

/** Splits a line such as `1. BHP: 10 shares at $ 45` or `BRK B 3 x 498` into its values. */
function splitTypedLine(text: string): string[] {
  return text
    .replace(/^(?:[-–•*]|\d+[.)])\s+/, '')
    .replace(/^([a-z]+) ([a-z]) (?=\d)/i, (match, root: string, shareClass: string) =>
      shareClass === 'x' ? match : `${root}.${shareClass} `,
    )
    .replace(/([$£€]) (?=\d)/g, '$1')
    .replace(/\s[@x×](?=\$?\d)/g, ' ')
    .split(/:?\s+(?:(?:shares?|units?|at|[@x×–-])(?:\s+|$))*/i)
    .filter(Boolean);
}

/** Returns the values of a line that starts with a ticker and a quantity, or else null. */
function readTypedHolding(text: string): string[] | null {
  // No ticker has a comma, so the lines of a CSV file need no splitting.
  if (/^\S*,/.test(text)) return null;
  const values = splitTypedLine(text);
  const [ticker = '', secondValue = '', thirdValue = ''] = values;
  const quantity = findKnownExchange(secondValue) ? thirdValue : secondValue;
  return isNumberCell(quantity) && isTickerCell(ticker) ? values : null;
}

/** Splits an undelimited line: a typed holding, a header, or padded columns. */
function splitAtSpaces(text: string): string[] {
  if (text.length > MAX_SPACED_LINE_LENGTH || /[\t\n;|]|, /.test(text)) return [text];
  const values = readTypedHolding(text);
  if (values) return values;
  if (/\s\s/.test(text)) return text.split(/\s{2,}/);
  const isHeader = /^[a-z\s]+$/i.test(text) && text.split(' ').every(isKnownHeading);
  return isHeader ? text.split(' ') : [text];
}

/** Papa Parse recognises an opening quotation mark only as the first character of a cell. */
export function normaliseText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u200b-\u200f\u2060\ufeff]/g, '')
    .replace(/\r\n?/g, '\n')
    .replace(/(^|[\n\t;,|]) +"/g, '$1"');
}

/** `text` must come from `normaliseText`. */
export function splitRows(text: string, delimiter: string): SplitText {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  let nextLine = 1;
  const rows = data.map((rawCells): Row => {
    const line = nextLine;
    nextLine += rawCells.join('').split('\n').length;
    const cells = rawCells.slice(0, MAX_COLUMN_COUNT).map(cleanCell);
    return { line, cells: cells.length === 1 ? splitAtSpaces(cells.join('')) : cells };
  });
  const errorRowIndex = errors[0]?.row;
  return {
    rows: rows.filter(({ cells }) => cells.some(Boolean)),
    quoteErrorLine: errorRowIndex === undefined ? undefined : rows[errorRowIndex]?.line,
  };
}
