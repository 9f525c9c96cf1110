import type { ScenarioResult } from '@/domain/result/result';
import {
  buildAssumptions,
  buildHolding,
  buildPortfolio,
  buildProjection,
  buildResult,
} from '../builders';
import { seedSavedResults, seedShareLink } from '../seed';
import { getAppFirestore, seedUser } from './emulators';

/** Builds a result of equally weighted ASX holdings from their projected changes. */
export function buildTitledResult(
  title: string,
  pctChangeByTicker: Record<string, string> = { BHP: '-10' },
  baseCurrency = 'AUD',
) {
  const entries = Object.entries(pctChangeByTicker);
  return buildResult({
    portfolio: buildPortfolio({
      baseCurrency,
      holdings: entries.map(([ticker]) => buildHolding({ ticker })),
    }),
    assumptions: buildAssumptions({ title }),
    projections: entries.map(([ticker, pctChange]) => buildProjection({ ticker, pctChange })),
  });
}

export async function seedUserWithSavedResults(...results: ScenarioResult[]) {
  const user = await seedUser({ plan: 'pro' });
  await seedSavedResults(getAppFirestore(), user.id, results);
  return user;
}

/** Creates an account that has saved and shared `result`. */
export async function seedUserWithLink(result = buildTitledResult('Recession')) {
  const user = await seedUserWithSavedResults(result);
  return { user, token: await seedShareLink(getAppFirestore(), user.id, result) };
}
