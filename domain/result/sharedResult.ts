import { z } from 'zod';
import { currencyCodeSchema } from '../currency';
import { Decimal, decimalStringSchema } from '../decimal';
import { fxRatesSchema } from '../fx';
import { assumptionsSchema, projectionSchema, type ScenarioResult } from './result';
import { createResultView } from './resultView';
import { timestampSchema } from '../time';

/** The allowlist of what a share recipient sees. It holds no amount of money. */
export const sharedResultSchema = z.object({
  prompt: z.string(),
  createdAt: timestampSchema,
  modelId: z.string(),
  baseCurrency: currencyCodeSchema,
  assumptions: assumptionsSchema,
  /** When and from whom the current rates in `assumptions.exchangeRates` were fetched. */
  fxSource: fxRatesSchema.pick({ fetchedAt: true, attribution: true }).nullable(),
  riskFactors: z.array(z.string()),
  overallPct: decimalStringSchema,
  holdings: z.array(projectionSchema.extend({ weightPct: decimalStringSchema })),
});

export type SharedResult = z.infer<typeof sharedResultSchema>;

/**
 * Builds the shared payload. Parsing strips every key outside the allowlist. The overall change
 * is rounded like the weights, because its exact value would reveal the exact weights.
 */
export function createSharedResult(result: ScenarioResult): SharedResult {
  const view = createResultView(result);
  return sharedResultSchema.parse({
    ...view,
    overallPct: Decimal(view.overallPct).round(1).toFixed(),
    holdings: view.holdings.map((holding) => ({
      ...holding,
      weightPct: Decimal(holding.weightPct).round(1).toFixed(),
    })),
  });
}
