import { sumDecimals, type DecimalString } from '../decimal';
import { assetTypeSchema, type AssetType, type Holding } from './holding';
import type { ValuedHolding } from './valuation';

export interface AllocationShare {
  assetType: AssetType;
  weightPct: DecimalString;
}

/** Sums the weights by asset type, and omits the types that are not held. */
export function calculateAllocation(
  valuedHoldings: readonly ValuedHolding<Pick<Holding, 'assetType'>>[],
): AllocationShare[] {
  return assetTypeSchema.options.flatMap((assetType) => {
    const weights = valuedHoldings
      .filter(({ holding }) => holding.assetType === assetType)
      .map(({ weightPct }) => weightPct);
    return weights.length > 0 ? [{ assetType, weightPct: sumDecimals(weights).toFixed() }] : [];
  });
}
