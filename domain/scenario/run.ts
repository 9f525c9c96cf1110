import { z } from 'zod';
import { decimalStringSchema } from '../decimal';
import { scenarioResultSchema } from '../result/result';
import { presetKeySchema } from './scenario';
import { timestampSchema } from '../time';

export const RUN_TIMEOUT_MS = 90_000;

export const runErrorCodeSchema = z.enum([
  'invalid_output',
  'refused',
  'timeout',
  'model_unavailable',
  'internal',
]);

export type RunErrorCode = z.infer<typeof runErrorCodeSchema>;

/** A run without its result: one row of the history. */
export const runSummarySchema = z.object({
  id: z.uuid(),
  portfolioId: z.uuid(),
  portfolioName: z.string(),
  prompt: z.string(),
  presetKey: presetKeySchema.nullable(),
  status: z.enum(['running', 'succeeded', 'failed', 'cancelled']),
  errorCode: runErrorCodeSchema.nullable(),
  /** Null until the model has interpreted the scenario. */
  title: z.string().nullable(),
  holdingCount: z.number().int(),
  projectedCount: z.number().int(),
  overallPct: decimalStringSchema.nullable(),
  createdAt: timestampSchema,
});

export type RunSummary = z.infer<typeof runSummarySchema>;

/** `result` is set exactly when `status` is `succeeded`. */
export const runSchema = runSummarySchema.extend({ result: scenarioResultSchema.nullable() });

export type Run = z.infer<typeof runSchema>;
