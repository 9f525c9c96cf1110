import { z } from 'zod';
import { currencyCodeSchema } from '../currency';
import { decimalStringSchema, positiveDecimalSchema } from '../decimal';
import { fxRatesSchema } from '../fx';
import { holdingSchema } from '../portfolio/holding';
import { directionSchema } from '../percent';
import { presetKeySchema } from '../scenario/scenario';
import { timestampSchema } from '../time';

export const projectionSchema = z.object({
  ticker: z.string(),
  exchange: z.string(),
  /** Null when the model does not recognise the holding. */
  assetName: z.string().nullable(),
  benchmarkId: z.string().nullable(),
  exposureCurrency: currencyCodeSchema,
  why: z.string(),
  evidence: z.array(z.string()),
  thesisBreaks: z.array(z.string()),
  /** The model's figure, in `exposureCurrency`. */
  priceChangePct: decimalStringSchema,
  /** The change of `exposureCurrency` against the base currency. */
  currencyChangePct: decimalStringSchema,
  /** The two changes compounded: the change in the base currency. */
  pctChange: decimalStringSchema,
  direction: directionSchema,
  confidence: z.number().int().min(0).max(100),
});

export type Projection = z.infer<typeof projectionSchema>;

/** The view of the market that every holding's projection shares. */
export const assumptionsSchema = z.object({
  title: z.string(),
  horizonDays: z.number().int().positive(),
  marketMoves: z.array(
    z.object({
      label: z.string(),
      change: decimalStringSchema,
      unit: z.enum(['percent', 'percentagePoints']),
    }),
  ),
  /** Each rate is the price of one unit of `currency` in the base currency. */
  exchangeRates: z.array(
    z.object({
      currency: currencyCodeSchema,
      currentRate: positiveDecimalSchema,
      projectedRate: positiveDecimalSchema,
    }),
  ),
  episodeIds: z.array(z.string()),
});

export type Assumptions = z.infer<typeof assumptionsSchema>;

/** The immutable outcome of a succeeded run. It is read without any other record. */
export const scenarioResultSchema = z.object({
  schemaVersion: z.literal(1),
  runId: z.uuid(),
  prompt: z.string(),
  presetKey: presetKeySchema.nullable(),
  createdAt: timestampSchema,
  modelId: z.string(),
  promptVersion: z.string(),
  portfolioSnapshot: z.object({
    id: z.uuid(),
    name: z.string(),
    baseCurrency: currencyCodeSchema,
    holdings: z.array(holdingSchema.omit({ note: true })),
  }),
  /** Holds only the rates that the portfolio needs. Null when no rates were available. */
  fxSnapshot: fxRatesSchema.nullable(),
  assumptions: assumptionsSchema,
  riskFactors: z.array(z.string()),
  projections: z.array(projectionSchema),
});

export type ScenarioResult = z.infer<typeof scenarioResultSchema>;
