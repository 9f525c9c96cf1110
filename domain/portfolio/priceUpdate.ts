import { Decimal } from '../decimal';
import type { Holding } from './holding';
import { parseUnitPrice } from './holdingForm';

/** The typed text of each edited price, by holding id. */
export type PriceDrafts = ReadonlyMap<string, string>;

export type PriceUpdate =
  { status: 'valid'; holdings: Holding[] } | { status: 'invalid'; firstInvalidIndex: number };

/** Returns the holdings to save. An unchanged price is included only if `isUnchangedConfirmed`. */
export function parsePriceUpdate(
  holdings: readonly Holding[],
  drafts: PriceDrafts,
  options: { isUnchangedConfirmed: boolean; locale: string; now: Date },
): PriceUpdate {
  const updatedHoldings: Holding[] = [];
  for (const [index, holding] of holdings.entries()) {
    const draft = drafts.get(holding.id);
    const unitPrice =
      draft === undefined
        ? holding.unitPrice
        : parseUnitPrice(draft, holding.currency, options.locale).value;
    if (unitPrice === null) return { status: 'invalid', firstInvalidIndex: index };
    if (options.isUnchangedConfirmed || !Decimal(unitPrice).eq(holding.unitPrice)) {
      updatedHoldings.push({ ...holding, unitPrice, priceUpdatedAt: options.now.toISOString() });
    }
  }
  return { status: 'valid', holdings: updatedHoldings };
}
