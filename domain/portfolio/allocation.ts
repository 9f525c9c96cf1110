import { sumDecimals, type DecimalString } from '../decimal';
import { assetTypeSchema, type AssetType, type Holding } from './holding';
import { calculateWeightPct, type HoldingValue } from './valuation';

export interface AllocationShare {
  assetType: AssetType;
  weightPct: DecimalString;
}

/** Returns the weight of each asset type, and omits the types that are not held. */
export function calculateAllocation(
  holdingValues: readonly HoldingValue<Pick<Holding, 'assetType'>>[],
  totalValue: DecimalString,
): AllocationShare[] {
  return assetTypeSchema.options.flatMap((assetType) => {
    const values = holdingValues
      .filter(({ holding }) => holding.assetType === assetType)
      .map(({ value }) => value);
    if (values.length === 0) return [];
    return [{ assetType, weightPct: calculateWeightPct(sumDecimals(values), totalValue) }];
  });
}
