import { randomUUID } from 'node:crypto';
import type { Holding } from '@/domain/portfolio/holding';
import type { PortfolioEdit } from '@/domain/portfolio/portfolioEdit';
import type { Mutation } from '@/domain/sync/mutation';
import { TEST_TIMESTAMP } from './builders';

export function buildCreateEdit(portfolioId: string = randomUUID()): PortfolioEdit {
  return { kind: 'createPortfolio', portfolioId, name: 'Growth', baseCurrency: 'AUD' };
}

export function buildRenameEdit(portfolioId: string, name: string): PortfolioEdit {
  return { kind: 'updatePortfolio', portfolioId, name, baseCurrency: 'AUD' };
}

export function buildDeletePortfolioEdit(portfolioId: string): PortfolioEdit {
  return { kind: 'deletePortfolio', portfolioId };
}

export function buildUpsertEdit(portfolioId: string, ...holdings: Holding[]): PortfolioEdit {
  return { kind: 'upsertHoldings', portfolioId, holdings };
}

export function buildDeleteHoldingEdit(portfolioId: string, holding: Holding): PortfolioEdit {
  return { kind: 'deleteHolding', portfolioId, holdingId: holding.id };
}

export function buildReorderEdit(portfolioId: string, ...holdings: Holding[]): PortfolioEdit {
  return { kind: 'reorderHoldings', portfolioId, holdingIds: holdings.map(({ id }) => id) };
}

/** Builds the mutations of one new device, numbered from 1. */
export function buildMutations(edits: unknown[], updatedAt = TEST_TIMESTAMP): Mutation[] {
  const deviceId = randomUUID();
  return edits.map((edit, index) => ({ deviceId, sequenceNumber: index + 1, updatedAt, edit }));
}
