import { PLAN_LIMITS, type Plan } from '../account/account';
import type { Portfolio } from '../portfolio/portfolio';
import type { PortfolioEdit } from '../portfolio/portfolioEdit';
import type { EditOutcome } from './editOutcome';
import { deleteHolding, reorderHoldings, upsertHoldings } from './mergeHoldings';

export interface TimestampedEdit {
  edit: PortfolioEdit;
  updatedAt: string;
}

/** Returns the time of the last write to any part of the portfolio. */
export function getLastWriteAt(portfolio: Portfolio): string {
  return [...portfolio.holdings, ...portfolio.deletedHoldings]
    .map(({ updatedAt }) => updatedAt)
    .concat(portfolio.updatedAt, portfolio.orderUpdatedAt)
    .reduce((latest, timestamp) => (timestamp > latest ? timestamp : latest));
}

/** Returns `portfolios` with `changedPortfolio` added, or in place of its previous version. */
export function upsertPortfolio(
  portfolios: readonly Portfolio[],
  changedPortfolio: Portfolio,
): Portfolio[] {
  return [...portfolios.filter(({ id }) => id !== changedPortfolio.id), changedPortfolio];
}

/** Returns the portfolios that are not tombstones, in display order. */
export function listActivePortfolios(portfolios: readonly Portfolio[]): Portfolio[] {
  return portfolios
    .filter(({ deletedAt }) => deletedAt === null)
    .sort((first, second) => first.sortIndex - second.sortIndex || (first.id < second.id ? -1 : 1));
}

function createPortfolio(
  portfolios: readonly Portfolio[],
  edit: Extract<PortfolioEdit, { kind: 'createPortfolio' }>,
  updatedAt: string,
  plan: Plan,
): EditOutcome {
  const activePortfolios = listActivePortfolios(portfolios);
  if (activePortfolios.length >= PLAN_LIMITS[plan].portfolioCount) {
    return { status: 'rejected', errorCode: 'portfolio_limit' };
  }
  const portfolio: Portfolio = {
    schemaVersion: 1,
    id: edit.portfolioId,
    name: edit.name,
    baseCurrency: edit.baseCurrency,
    sortIndex: Math.max(-1, ...activePortfolios.map(({ sortIndex }) => sortIndex)) + 1,
    holdings: [],
    deletedHoldings: [],
    lastRun: null,
    createdAt: updatedAt,
    updatedAt,
    orderUpdatedAt: updatedAt,
    deletedAt: null,
    revision: 0,
  };
  return { status: 'applied', portfolio };
}

function updatePortfolio(
  portfolio: Portfolio,
  { name, baseCurrency }: Pick<Portfolio, 'name' | 'baseCurrency'>,
  updatedAt: string,
): EditOutcome {
  if (portfolio.updatedAt > updatedAt) return { status: 'superseded' };
  return { status: 'applied', portfolio: { ...portfolio, name, baseCurrency, updatedAt } };
}

/** A deletion overwrites every part of the portfolio, so a later write to any part wins. */
function deletePortfolio(portfolio: Portfolio, updatedAt: string): EditOutcome {
  if (getLastWriteAt(portfolio) > updatedAt) return { status: 'superseded' };
  const tombstone = { holdings: [], deletedHoldings: [], lastRun: null, deletedAt: updatedAt };
  return { status: 'applied', portfolio: { ...portfolio, ...tombstone, updatedAt } };
}

/**
 * Merges one edit, on the device and on the server. `portfolios` must include the edited
 * portfolio if it exists and, for `createPortfolio`, every active portfolio.
 */
export function mergeEdit(
  portfolios: readonly Portfolio[],
  { edit, updatedAt }: TimestampedEdit,
  plan: Plan,
): EditOutcome {
  const portfolio = portfolios.find(({ id }) => id === edit.portfolioId);
  if (!portfolio && edit.kind === 'createPortfolio') {
    return createPortfolio(portfolios, edit, updatedAt, plan);
  }
  if (!portfolio || portfolio.deletedAt !== null) {
    const isDeletion = edit.kind === 'deletePortfolio' || edit.kind === 'deleteHolding';
    return isDeletion
      ? { status: 'superseded' }
      : { status: 'rejected', errorCode: 'portfolio_deleted' };
  }

  switch (edit.kind) {
    case 'createPortfolio':
      return { status: 'superseded' };
    case 'updatePortfolio':
      return updatePortfolio(portfolio, edit, updatedAt);
    case 'deletePortfolio':
      return deletePortfolio(portfolio, updatedAt);
    case 'upsertHoldings':
      return upsertHoldings(portfolio, edit.holdings, updatedAt);
    case 'deleteHolding':
      return deleteHolding(portfolio, edit.holdingId, updatedAt);
    case 'reorderHoldings':
      return reorderHoldings(portfolio, edit.holdingIds, updatedAt);
  }
}
