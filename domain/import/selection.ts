import { getUnitsPerMajorUnit } from '../currency';
import { Decimal, sumDecimals, type DecimalString } from '../decimal';
import { MAX_HOLDING_COUNT } from '../portfolio/portfolio';
import { calculateNativeValue } from '../portfolio/valuation';
import type { PreviewRow } from './preview';

export interface Selection {
  rows: PreviewRow[];
  /** The number of new holdings that the portfolio can take. */
  capacity: number;
  /** True when the file has more new holdings than `capacity`. */
  isOverCapacity: boolean;
  /** How many selected new holdings exceed `capacity`. */
  excessCount: number;
  /** In the base currency. Null when a rate is missing. */
  totalValue: DecimalString | null;
  /** The selected rows' share of the value of all importable rows. */
  sharePct: DecimalString | null;
}

function isNewHolding({ existing, problem }: PreviewRow): boolean {
  return !existing && !problem;
}

function getCapacity(holdingCount: number): number {
  return Math.max(MAX_HOLDING_COUNT - holdingCount, 0);
}

/** Without an exchange rate, the row's own currency gives an approximate rank. */
function getRankingValue({ value, draft }: PreviewRow): number {
  return Number(
    value ?? Number(calculateNativeValue(draft)) / getUnitsPerMajorUnit(draft.currency),
  );
}

/** Proposes every update, and the largest new holdings that fit beside those already held. */
export function proposeLines(rows: readonly PreviewRow[], holdingCount: number): Set<number> {
  const largestNewRows = rows
    .filter(isNewHolding)
    .sort((first, second) => getRankingValue(second) - getRankingValue(first))
    .slice(0, getCapacity(holdingCount));
  const updateRows = rows.filter(({ existing }) => existing);
  return new Set([...updateRows, ...largestNewRows].map(({ line }) => line));
}

function sumValues(rows: readonly PreviewRow[]): Decimal | null {
  const values = rows.map(({ value }) => value);
  return values.every((value) => value !== null) ? sumDecimals(values) : null;
}

export function summariseSelection(
  allRows: readonly PreviewRow[],
  isSelected: (row: PreviewRow) => boolean,
  holdingCount: number,
): Selection {
  const importableRows = allRows.filter(({ problem }) => !problem);
  const rows = importableRows.filter(isSelected);
  const capacity = getCapacity(holdingCount);
  const totalValue = sumValues(rows);
  const fileValue = sumValues(importableRows);
  return {
    rows,
    capacity,
    isOverCapacity: allRows.filter(isNewHolding).length > capacity,
    excessCount: Math.max(rows.filter(isNewHolding).length - capacity, 0),
    totalValue: totalValue?.toFixed() ?? null,
    sharePct:
      totalValue && fileValue?.gt(0) ? totalValue.times(100).div(fileValue).toFixed() : null,
  };
}
