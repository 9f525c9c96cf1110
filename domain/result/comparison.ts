import { getHoldingKey } from '../portfolio/holding';
import { calculateProjection } from './projection';
import type { Projection, ScenarioResult } from './result';

export const MIN_COMPARED_COUNT = 2;
export const MAX_COMPARED_COUNT = 4;

export interface ComparisonColumn {
  runId: string;
  name: string;
  analysedAt: string;
  horizonDays: number;
  portfolioName: string;
  baseCurrency: string;
  overallPct: string;
}

export interface ComparisonRow {
  key: string;
  ticker: string;
  exchange: string;
  /** One for each column; null where that result lacks the holding. */
  cells: (Projection | null)[];
}

export interface Comparison {
  columns: ComparisonColumn[];
  rows: ComparisonRow[];
  hasMixedPortfolios: boolean;
  hasMixedCurrencies: boolean;
}

/** Parses the `runIds` route parameter. Returns null unless it has 2 to 4 distinct ids. */
export function parseComparedRunIds(parameter: string): string[] | null {
  const runIds = [...new Set(parameter.split(',').filter(Boolean))];
  return runIds.length >= MIN_COMPARED_COUNT && runIds.length <= MAX_COMPARED_COUNT ? runIds : null;
}

/** Rows follow the first result's portfolio order, then each later result's other holdings. */
export function createComparison(
  namedResults: readonly { name: string; result: ScenarioResult }[],
): Comparison {
  const rowsByKey = new Map<string, ComparisonRow>();

  const columns = namedResults.map(({ name, result }, columnIndex): ComparisonColumn => {
    const { overallPct, holdings } = calculateProjection(result);
    for (const holding of holdings) {
      const key = getHoldingKey(holding);
      const { ticker, exchange } = holding;
      const row = rowsByKey.get(key) ?? {
        key,
        ticker,
        exchange,
        cells: namedResults.map(() => null),
      };
      row.cells[columnIndex] = holding;
      rowsByKey.set(key, row);
    }
    return {
      runId: result.runId,
      name,
      analysedAt: result.createdAt,
      horizonDays: result.assumptions.horizonDays,
      portfolioName: result.portfolioSnapshot.name,
      baseCurrency: result.portfolioSnapshot.baseCurrency,
      overallPct,
    };
  });

  const snapshots = namedResults.map(({ result }) => result.portfolioSnapshot);
  return {
    columns,
    rows: [...rowsByKey.values()],
    hasMixedPortfolios: new Set(snapshots.map(({ id }) => id)).size > 1,
    hasMixedCurrencies: new Set(snapshots.map(({ baseCurrency }) => baseCurrency)).size > 1,
  };
}
