import type { Account } from '../account/account';
import type { CallableOutput } from '../api/contracts';
import type { Portfolio } from '../portfolio/portfolio';
import type { Cursor } from './cursor';
import {
  listActivePortfolios,
  mergeEdit,
  upsertPortfolio,
  type TimestampedEdit,
} from './mergeEdit';

/** What a device last learned from the server. It contains no pending edits. */
export interface Snapshot {
  account: Account | null;
  portfolios: Portfolio[];
  /** Null when `portfolios` may be incomplete, which forces a full pull. */
  cursor: Cursor | null;
  /** Server time minus device time. */
  serverOffsetMs: number;
}

export const EMPTY_SNAPSHOT: Snapshot = {
  account: null,
  portfolios: [],
  cursor: null,
  serverOffsetMs: 0,
};

/** Responses of different callables can arrive in any order. */
export function selectNewerAccount(current: Account | null, received: Account): Account {
  return current && current.revision > received.revision ? current : received;
}

/** Keeps the identity of unchanged portfolios, and of the list when nothing changed. */
function mergePulledPortfolios(
  portfolios: Portfolio[],
  response: CallableOutput<'sync'>,
): Portfolio[] {
  if (response.isFullPull) return listActivePortfolios(response.portfolios);
  if (response.portfolios.length === 0) return portfolios;
  return listActivePortfolios(response.portfolios.reduce(upsertPortfolio, portfolios));
}

export function applyPull(
  snapshot: Snapshot,
  response: CallableOutput<'sync'>,
  deviceTimeMs: number,
): Snapshot {
  return {
    account: selectNewerAccount(snapshot.account, response.account),
    portfolios: mergePulledPortfolios(snapshot.portfolios, response),
    cursor: { revision: response.account.revision, pulledAt: response.serverTime },
    serverOffsetMs: Date.parse(response.serverTime) - deviceTimeMs,
  };
}

/** Returns what the screens show. A pending portfolio stays until the server applies the plan. */
export function applyPendingEdits(
  portfolios: Portfolio[],
  pendingEdits: readonly TimestampedEdit[],
): Portfolio[] {
  return pendingEdits.reduce((currentPortfolios, pendingEdit) => {
    const outcome = mergeEdit(currentPortfolios, pendingEdit, 'pro');
    return outcome.status === 'applied'
      ? listActivePortfolios(upsertPortfolio(currentPortfolios, outcome.portfolio))
      : currentPortfolios;
  }, portfolios);
}
