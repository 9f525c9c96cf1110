import { z } from 'zod';
import { getEffectivePlan, type Account } from '../account/account';
import { AppError } from '../errors';
import { MAX_HOLDING_COUNT, type Portfolio } from '../portfolio/portfolio';
import { portfolioEditSchema, type PortfolioEdit } from '../portfolio/portfolioEdit';
import { getLastWriteAt, mergeEdit, type TimestampedEdit } from './mergeEdit';

interface PreparedEdit extends TimestampedEdit {
  portfolioName: string;
}

function parseEdit(edit: PortfolioEdit): PortfolioEdit {
  if (edit.kind === 'upsertHoldings' && edit.holdings.length > MAX_HOLDING_COUNT) {
    throw new AppError('holding_limit', `edit.holdings has ${edit.holdings.length} entries`);
  }
  const { data, error } = portfolioEditSchema.safeParse(edit);
  if (error) throw new AppError('invalid_input', `Invalid edit: ${z.prettifyError(error)}`);
  return data;
}

/** An edit is never older than the version that the user was looking at, whatever the clock says. */
function getEditTimestamp(portfolio: Portfolio | undefined, now: Date): string {
  const lastWriteMs = portfolio ? Date.parse(getLastWriteAt(portfolio)) : 0;
  return new Date(Math.max(now.getTime(), lastWriteMs)).toISOString();
}

/**
 * Validates and timestamps an edit on the device. Throws the `AppError` with which the server would
 * reject it, and returns null when the edit has nothing to do.
 */
export function prepareEdit(
  input: PortfolioEdit,
  { portfolios, account }: { portfolios: readonly Portfolio[]; account: Account | null },
  now: Date,
): PreparedEdit | null {
  const edit = parseEdit(input);
  const portfolio = portfolios.find(({ id }) => id === edit.portfolioId);
  const updatedAt = getEditTimestamp(portfolio, now);
  const plan = account ? getEffectivePlan(account, now) : 'free';

  const outcome = mergeEdit(portfolios, { edit, updatedAt }, plan);
  if (outcome.status === 'rejected') {
    throw new AppError(outcome.errorCode, `Edit ${edit.kind} failed with ${outcome.errorCode}`);
  }
  if (outcome.status === 'superseded') return null;
  return { edit, updatedAt, portfolioName: outcome.portfolio.name };
}
