import { listColumnCells, listFilledColumns } from './columns';
import type { ColumnField, Columns } from './headings';
import type { Table } from './table';

const SAMPLE_CELL_COUNT = 3;
const MAX_TEXT_LENGTH = 40;

export interface ColumnOption {
  /** The column's index. */
  value: number;
  label: string;
  /** The column's first cells. */
  description: string;
}

export function listColumnOptions({ header, rows }: Table): ColumnOption[] {
  return listFilledColumns(rows).map((index) => ({
    value: index,
    label: header[index]?.slice(0, MAX_TEXT_LENGTH) || `Column ${index + 1}`,
    description: listColumnCells(rows, index)
      .slice(0, SAMPLE_CELL_COUNT)
      .map((cell) => cell.slice(0, MAX_TEXT_LENGTH))
      .join(' · '),
  }));
}

/** Gives `field` the column at `index`, and takes that column from any other field. */
export function assignColumn(
  columns: Columns,
  field: ColumnField,
  index: number | undefined,
): Columns {
  const otherEntries = Object.entries(columns).filter(([, otherIndex]) => otherIndex !== index);
  return { ...Object.fromEntries(otherEntries), [field]: index };
}
