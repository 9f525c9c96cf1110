import { z } from 'zod';
import { BENCHMARKS, EPISODES } from '@/domain/history/episodes';

export const MIN_CHANGE_PCT = -100;
export const MAX_CHANGE_PCT = 500;
export const MAX_HORIZON_DAYS = 3650;

/** The prompts ask for much shorter text; these limits reject only runaway output. */
function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().min(1).max(maxLength);
}

const pointsSchema = z.array(createTextSchema(400)).min(1).max(6);

const interpretationSchema = z.object({
  title: createTextSchema(60),
  horizonDays: z.number().int().min(1).max(MAX_HORIZON_DAYS),
  marketMoves: z
    .array(
      z.object({
        label: createTextSchema(40),
        change: z.number().min(-100).max(10_000),
        unit: z.enum(['percent', 'percentagePoints']),
      }),
    )
    .max(6),
  exchangeRates: z.array(z.object({ currency: z.string(), projectedRate: z.number().positive() })),
  episodeIds: z.array(z.enum(EPISODES.map(({ id }) => id))).max(3),
  riskFactors: pointsSchema,
});

export type Interpretation = z.infer<typeof interpretationSchema>;

/** Providers signal refusals differently, or not at all, so the schema has its own field. */
export const interpretationOutputSchema = z.object({
  refusal: z.string().nullable(),
  interpretation: interpretationSchema.nullable(),
});

/** A model generates keys in this order, so the reasoning precedes the figures. */
const holdingOutputSchema = z.object({
  ticker: z.string(),
  exchange: z.string(),
  assetName: createTextSchema(120).nullable(),
  benchmarkId: z.enum(BENCHMARKS.map(({ id }) => id)).nullable(),
  exposureCurrency: z.string(),
  why: createTextSchema(800),
  evidence: pointsSchema,
  thesisBreaks: pointsSchema,
  priceChangePct: z.number().min(MIN_CHANGE_PCT).max(MAX_CHANGE_PCT),
  confidence: z.number().int().min(0).max(100),
});

export type HoldingOutput = z.infer<typeof holdingOutputSchema>;

export const batchOutputSchema = z.object({ holdings: z.array(holdingOutputSchema) });
