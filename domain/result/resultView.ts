import type { DecimalString } from '../decimal';
import type { AssetType } from '../portfolio/holding';
import { calculateProjection } from './projection';
import type { ScenarioResult } from './result';
import type { SharedResult } from './sharedResult';

/** The optional members are present only in the owner's view. */
export type ResultHolding = SharedResult['holdings'][number] & {
  assetType?: AssetType;
  changeAmount?: DecimalString;
};

/** What a result screen or page displays. A `SharedResult` is a view without amounts. */
export interface ResultView extends SharedResult {
  holdings: ResultHolding[];
  amounts?: { totalValue: DecimalString; overallAmount: DecimalString };
}

/** Builds the owner's view, recomputing every total from the result's snapshots. */
export function createResultView(result: ScenarioResult): ResultView {
  const { totalValue, overallAmount, overallPct, holdings } = calculateProjection(result);
  const { fxSnapshot } = result;
  return {
    prompt: result.prompt,
    createdAt: result.createdAt,
    modelId: result.modelId,
    baseCurrency: result.portfolioSnapshot.baseCurrency,
    assumptions: result.assumptions,
    fxSource: fxSnapshot && {
      fetchedAt: fxSnapshot.fetchedAt,
      attribution: fxSnapshot.attribution,
    },
    riskFactors: result.riskFactors,
    overallPct,
    holdings,
    amounts: { totalValue, overallAmount },
  };
}
