import type { PortfolioEdit } from './portfolioEdit';

/** Returns the ids of the holdings that `edits` add or change. */
export function getEditedHoldingIds(edits: readonly PortfolioEdit[]): Set<string> {
  const holdings = edits.flatMap((edit) => (edit.kind === 'upsertHoldings' ? edit.holdings : []));
  return new Set(holdings.map(({ id }) => id));
}
