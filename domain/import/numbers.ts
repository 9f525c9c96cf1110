import { Decimal, type DecimalString } from '../decimal';
import { readDecimalText, type DecimalReadings } from '../decimalText';

export type DecimalMark = '.' | ',';

const SCIENTIFIC_NOTATION = /^-?\d+([.,]\d+)?E[+-]?\d{1,2}$/;

/** Adds the forms of exports to those that people type: `(5)`, `5-`, `182.45p` and `1.5E-05`. */
export function readNumberCell(cell: string): DecimalReadings {
  const text = cell
    .toUpperCase()
    .replace(/^\((.*)\)$|^(.*\d)-$/, '-$1$2')
    .replace(/(\d) ?P$/, '$1')
    // A Windows-1252 currency symbol or no-break space decodes to U+FFFD.
    .replace(/\ufffd/g, ' ');
  if (!SCIENTIFIC_NOTATION.test(text)) return readDecimalText(text);
  const value = Decimal(text.replace(',', '.')).toFixed();
  return { withDecimalPoint: value, withDecimalComma: value, isAmbiguous: false, separator: '' };
}

/** Parses a cell. `decimalMark` decides only between two valid readings. */
export function parseNumberCell(cell: string, decimalMark: DecimalMark): DecimalString | null {
  const { withDecimalPoint, withDecimalComma } = readNumberCell(cell);
  return decimalMark === '.'
    ? (withDecimalPoint ?? withDecimalComma)
    : (withDecimalComma ?? withDecimalPoint);
}

export function isNumberCell(cell: string): boolean {
  return parseNumberCell(cell, '.') !== null;
}

/** Returns the mark on which the unambiguous cells agree; null if there is none, or both occur. */
export function inferDecimalMark(cells: readonly string[]): DecimalMark | null {
  const marks = new Set<DecimalMark>();
  for (const cell of cells) {
    const { withDecimalPoint, withDecimalComma } = readNumberCell(cell);
    if (withDecimalPoint !== null && withDecimalComma === null) marks.add('.');
    if (withDecimalComma !== null && withDecimalPoint === null) marks.add(',');
  }
  const [mark, otherMark] = marks;
  return mark && !otherMark ? mark : null;
}
