import { Decimal, sumDecimals, type DecimalString } from '../decimal';
import { getHoldingKey, type AssetType } from '../portfolio/holding';
import type { Projection, ScenarioResult } from './result';
import { calculateValuation } from '../portfolio/valuation';

interface WeightedChange {
  weightPct: DecimalString;
  pctChange: DecimalString;
}

export interface ProjectedHolding extends Projection {
  assetType: AssetType;
  weightPct: DecimalString;
  /** In the base currency. */
  changeAmount: DecimalString;
}

export interface PortfolioProjection {
  totalValue: DecimalString;
  overallPct: DecimalString;
  overallAmount: DecimalString;
  holdings: ProjectedHolding[];
}

/** Returns a holding's contribution to the overall change, in percentage points. */
export function calculateEffectPct({ weightPct, pctChange }: WeightedChange): DecimalString {
  return Decimal(weightPct).times(pctChange).div(100).toFixed();
}

/**
 * Returns Σ(weight × change). Rounding to 20 places removes the error of recurring weights,
 * which could otherwise move an exact half to the wrong side on display.
 */
export function calculateOverallPct(changes: readonly WeightedChange[]): DecimalString {
  const products = changes.map(({ weightPct, pctChange }) => Decimal(weightPct).times(pctChange));
  return sumDecimals(products).div(100).round(20).toFixed();
}

/** Computes a result's totals from its own snapshots and per-holding changes. */
export function calculateProjection(
  result: Pick<ScenarioResult, 'portfolioSnapshot' | 'fxSnapshot' | 'projections'>,
): PortfolioProjection {
  const valuation = calculateValuation(result.portfolioSnapshot, result.fxSnapshot);
  if (valuation.status === 'missing_rate') {
    throw new Error(`fxSnapshot has no rate for ${valuation.missingCurrencies.join(', ')}`);
  }

  const projectionsByKey = new Map(
    result.projections.map((projection) => [getHoldingKey(projection), projection]),
  );
  const holdings = valuation.holdings.map(({ holding, value, weightPct }): ProjectedHolding => {
    const projection = projectionsByKey.get(getHoldingKey(holding));
    if (!projection) throw new Error(`projections has no entry for holding id ${holding.id}`);
    const changeAmount = Decimal(value).times(projection.pctChange).div(100).toFixed();
    return { ...projection, assetType: holding.assetType, weightPct, changeAmount };
  });

  return {
    totalValue: valuation.totalValue,
    overallPct: calculateOverallPct(holdings),
    overallAmount: sumDecimals(holdings.map(({ changeAmount }) => changeAmount)).toFixed(),
    holdings,
  };
}
