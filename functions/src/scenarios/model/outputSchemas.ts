import { z } from 'zod';
import { BENCHMARKS, EPISODES } from '@/domain/history/episodes';

export const MIN_CHANGE_PCT = -100;
export const MAX_CHANGE_PCT = 500;
export const MAX_HORIZON_DAYS = 3650;
const MAX_LIST_LENGTH = 6;
const MAX_EPISODE_COUNT = 3;

/** The prompts ask for much shorter text; these limits reject only excessive output. */
function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength);
}

// A variation that changes no figure is normalised, because a repair costs seconds and can fail.
const currencySchema = z.string().trim().toUpperCase();

const pointsSchema = z
  .array(createTextSchema(400))
  .overwrite((points) => points.filter((point) => point !== '').slice(0, MAX_LIST_LENGTH))
  .min(1);

/** An endpoint that ignores `response_format` can omit the key or send an empty string. */
function createOptionalTextSchema(maxLength: number): z.ZodType<string | null> {
  return createTextSchema(maxLength)
    .nullable()
    .default(null)
    .overwrite((text) => text || null);
}

/** States one move three times, so that `findRateViolation` can detect an inverted rate. */
const rateOutputSchema = z.object({
  currency: currencySchema,
  strongerCurrency: currencySchema.nullable().default(null),
  changePct: z.number(),
  projectedRate: z.number().positive(),
});

export type RateOutput = z.infer<typeof rateOutputSchema>;

const interpretationSchema = z.object({
  title: createTextSchema(60).min(1),
  horizonDays: z.number().int().min(1).max(MAX_HORIZON_DAYS),
  episodeIds: z
    .array(z.enum(EPISODES.map(({ id }) => id)))
    .overwrite((ids) => [...new Set(ids)].slice(0, MAX_EPISODE_COUNT)),
  marketMoves: z
    .array(
      z.object({
        label: createTextSchema(40).min(1),
        change: z.number().min(-100).max(10_000),
        unit: z.enum(['percent', 'percentagePoints']),
      }),
    )
    .overwrite((moves) => moves.slice(0, MAX_LIST_LENGTH)),
  exchangeRates: z.array(rateOutputSchema),
  riskFactors: pointsSchema,
});

export type Interpretation = z.infer<typeof interpretationSchema>;

/** Providers signal refusals differently, or not at all, so the schema has its own field. */
export const interpretationOutputSchema = z.object({
  refusal: createOptionalTextSchema(2000),
  interpretation: interpretationSchema.nullable().default(null),
});

/** A model generates keys in this order, so the reasoning precedes the figures. */
const holdingOutputSchema = z.object({
  ticker: z.string(),
  exchange: z.string(),
  assetName: createOptionalTextSchema(120),
  benchmarkId: z.enum(BENCHMARKS.map(({ id }) => id)).nullable(),
  exposureCurrency: currencySchema,
  why: createTextSchema(800).min(1),
  evidence: pointsSchema,
  thesisBreaks: pointsSchema,
  priceChangePct: z.number().min(MIN_CHANGE_PCT).max(MAX_CHANGE_PCT),
  confidence: z.number().int().min(0).max(100),
});

export type HoldingOutput = z.infer<typeof holdingOutputSchema>;

export const batchOutputSchema = z.object({ holdings: z.array(holdingOutputSchema) });
