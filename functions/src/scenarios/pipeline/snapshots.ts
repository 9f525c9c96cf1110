import { getMajorCurrency } from '@/domain/currency';
import { Decimal } from '@/domain/decimal';
import { AppError } from '@/domain/errors';
import { convertAmount, type FxRates } from '@/domain/fx';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import { scenarioResultSchema, type ScenarioResult } from '@/domain/result/result';
import { calculateValuation } from '@/domain/portfolio/valuation';
import type { ScenarioInput } from '../model/scenarioModel';

export const RATE_SIGNIFICANT_DIGITS = 6;

export type Snapshots = Pick<ScenarioResult, 'portfolioSnapshot' | 'fxSnapshot'>;

/** Returns USD, the base currency and the held currencies, with GBX as GBP. */
function listCurrencies({ baseCurrency, holdings }: Snapshots['portfolioSnapshot']): string[] {
  const currencies = ['USD', baseCurrency, ...holdings.map(({ currency }) => currency)];
  return [...new Set(currencies.map(getMajorCurrency))];
}

/** Copies the portfolio without its notes, and the rates that it needs. */
export function createSnapshots(portfolio: Portfolio, fxRates: FxRates | null): Snapshots {
  const portfolioSnapshot = scenarioResultSchema.shape.portfolioSnapshot.parse(portfolio);
  if (!fxRates) return { portfolioSnapshot, fxSnapshot: null };

  const currencies = listCurrencies(portfolioSnapshot);
  const rates = Object.entries(fxRates.rates).filter(([currency]) => currencies.includes(currency));
  return { portfolioSnapshot, fxSnapshot: { ...fxRates, rates: Object.fromEntries(rates) } };
}

/** Builds all that the model receives. Throws `empty_portfolio` or `missing_rate`. */
export function createScenarioInput(
  { portfolioSnapshot, fxSnapshot }: Snapshots,
  scenario: string,
  now: Date,
): ScenarioInput {
  if (portfolioSnapshot.holdings.length === 0) {
    throw new AppError('empty_portfolio', `Portfolio ${portfolioSnapshot.id} has no holdings`);
  }
  const valuation = calculateValuation(portfolioSnapshot, fxSnapshot);
  if (valuation.status === 'missing_rate') {
    throw new AppError('missing_rate', `No rate for ${valuation.missingCurrencies.join(', ')}`);
  }

  const baseCurrency = getMajorCurrency(portfolioSnapshot.baseCurrency);
  const exchangeRates = listCurrencies(portfolioSnapshot).flatMap((currency) => {
    const rate = convertAmount('1', currency, baseCurrency, fxSnapshot);
    if (currency === baseCurrency || rate === null) return [];
    return { currency, currentRate: Decimal(rate).prec(RATE_SIGNIFICANT_DIGITS).toNumber() };
  });

  return {
    date: now.toISOString().slice(0, 10),
    baseCurrency,
    exchangeRates,
    scenario,
    holdings: valuation.holdings.map(({ holding, weightPct }) => ({
      ticker: holding.ticker,
      exchange: holding.exchange,
      assetType: holding.assetType,
      currency: getMajorCurrency(holding.currency),
      weightPct: Decimal(weightPct).round(1).toNumber(),
    })),
  };
}
