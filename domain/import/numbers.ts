import { Decimal, type DecimalString } from '../decimal';
import { readDecimalText, type DecimalReadings } from '../decimalText';

export type DecimalMark = '.' | ',';

/** Most number cells have this form, which `isNumberCell` accepts without parsing. */
const PLAIN_NUMBER = /^\d{1,20}(\.\d{1,20})?$/;
const SCIENTIFIC_NOTATION = /^-?\d+([.,]\d+)?E[+-]?\d{1,2}$/;

/** True for text of only digits and marks, which has no sign, unit or currency to look for. */
export function isBareNumberText(text: string): boolean {
  return /^[\d.,]*$/.test(text);
}

/** Adds the forms of exports to those that people type: `(5)`, `5-`, `182.45p` and `1.5E-05`. */
export function readNumberCell(cell: string): DecimalReadings {
  if (isBareNumberText(cell)) return readDecimalText(cell);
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

/** Only a mark before exactly three digits, as in `1,234`, can have two readings. */
export function isAmbiguousCell(cell: string): boolean {
  return /[.,]\d{3}(?![\d.,])/.test(cell) && readNumberCell(cell).isAmbiguous;
}

export function isNumberCell(cell: string): boolean {
  return PLAIN_NUMBER.test(cell) || (/\d/.test(cell) && parseNumberCell(cell, '.') !== null);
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
