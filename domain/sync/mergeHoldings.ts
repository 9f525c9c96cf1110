import { getHoldingKey, type Holding } from '../portfolio/holding';
import { MAX_HOLDING_COUNT, type Portfolio } from '../portfolio/portfolio';
import type { EditOutcome } from './editOutcome';

export const MAX_DELETED_HOLDING_COUNT = 200;

/** A tie is not later, so it goes to the edit that arrives last. */
function hasLaterWrite(portfolio: Portfolio, holdingId: string, updatedAt: string): boolean {
  return [...portfolio.holdings, ...portfolio.deletedHoldings].some(
    (holding) => holding.id === holdingId && holding.updatedAt > updatedAt,
  );
}

function hasDuplicateListing(holdings: readonly Holding[]): boolean {
  return new Set(holdings.map(getHoldingKey)).size < holdings.length;
}

/** Writes each holding that has no later write. A violated limit rejects all of them. */
export function upsertHoldings(
  portfolio: Portfolio,
  editedHoldings: readonly Holding[],
  updatedAt: string,
): EditOutcome {
  const newerHoldings = editedHoldings.filter(({ id }) => !hasLaterWrite(portfolio, id, updatedAt));
  if (newerHoldings.length === 0) return { status: 'superseded' };

  const holdingsById = new Map(portfolio.holdings.map((holding) => [holding.id, holding]));
  newerHoldings.forEach((holding) => holdingsById.set(holding.id, { ...holding, updatedAt }));
  const holdings = [...holdingsById.values()];
  if (hasDuplicateListing(holdings)) return { status: 'rejected', errorCode: 'duplicate_holding' };
  if (holdings.length > MAX_HOLDING_COUNT) {
    return { status: 'rejected', errorCode: 'holding_limit' };
  }

  const deletedHoldings = portfolio.deletedHoldings.filter(({ id }) => !holdingsById.has(id));
  return { status: 'applied', portfolio: { ...portfolio, holdings, deletedHoldings } };
}

export function deleteHolding(
  portfolio: Portfolio,
  holdingId: string,
  updatedAt: string,
): EditOutcome {
  if (hasLaterWrite(portfolio, holdingId, updatedAt)) return { status: 'superseded' };

  const holdings = portfolio.holdings.filter(({ id }) => id !== holdingId);
  const deletedHoldings = [
    ...portfolio.deletedHoldings.filter(({ id }) => id !== holdingId),
    { id: holdingId, updatedAt },
  ].slice(-MAX_DELETED_HOLDING_COUNT);
  return { status: 'applied', portfolio: { ...portfolio, holdings, deletedHoldings } };
}

/** Holdings that `holdingIds` omits, which another device added, follow in their current order. */
export function reorderHoldings(
  portfolio: Portfolio,
  holdingIds: readonly string[],
  updatedAt: string,
): EditOutcome {
  if (portfolio.orderUpdatedAt > updatedAt) return { status: 'superseded' };

  const listedHoldings = portfolio.holdings
    .filter(({ id }) => holdingIds.includes(id))
    .sort((first, second) => holdingIds.indexOf(first.id) - holdingIds.indexOf(second.id));
  const unlistedHoldings = portfolio.holdings.filter(({ id }) => !holdingIds.includes(id));
  const holdings = [...listedHoldings, ...unlistedHoldings];
  return { status: 'applied', portfolio: { ...portfolio, holdings, orderUpdatedAt: updatedAt } };
}
