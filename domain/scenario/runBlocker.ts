import { ERROR_MESSAGES } from '../errorMessages';
import type { FxRates } from '../fx';
import { listMissingRates } from '../portfolio/fxUsage';
import type { Portfolio } from '../portfolio/portfolio';

/** Returns the reason why `portfolio` cannot be analysed yet, or null. */
export function describeRunBlocker(
  portfolio: Portfolio,
  fxRates: FxRates | null,
  isFxLoading: boolean,
): string | null {
  if (portfolio.holdings.length === 0) return ERROR_MESSAGES.empty_portfolio;
  if (listMissingRates([portfolio], fxRates).length === 0) return null;
  return isFxLoading ? 'Loading exchange rates…' : ERROR_MESSAGES.missing_rate;
}
