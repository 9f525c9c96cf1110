import { z } from 'zod';
import { decimalStringSchema } from '../decimal';
import { calculateProjection } from './projection';
import type { ScenarioResult } from './result';
import { presetKeySchema } from '../scenario/scenario';
import { timestampSchema } from '../time';

/** What a list shows of a result. */
export const resultSummarySchema = z.object({
  runId: z.uuid(),
  name: z.string(),
  portfolioName: z.string(),
  presetKey: presetKeySchema.nullable(),
  overallPct: decimalStringSchema,
  analysedAt: timestampSchema,
});

export type ResultSummary = z.infer<typeof resultSummarySchema>;

export const savedResultSchema = resultSummarySchema.extend({ savedAt: timestampSchema });

export type SavedResult = z.infer<typeof savedResultSchema>;

/** The latest state of one run's saved entry. A null `savedResult` is a tombstone. */
export const savedResultChangeSchema = z.object({
  runId: z.uuid(),
  revision: z.number().int(),
  savedResult: savedResultSchema.nullable(),
});

export type SavedResultChange = z.infer<typeof savedResultChangeSchema>;

export function createResultSummary(result: ScenarioResult): ResultSummary {
  return {
    runId: result.runId,
    name: result.assumptions.title,
    portfolioName: result.portfolioSnapshot.name,
    presetKey: result.presetKey,
    overallPct: calculateProjection(result).overallPct,
    analysedAt: result.createdAt,
  };
}

/** Returns `savedResults` with `changes` applied, most recently saved first. */
export function applySavedResultChanges(
  savedResults: readonly SavedResult[],
  changes: readonly SavedResultChange[],
): SavedResult[] {
  const changedRunIds = new Set(changes.map(({ runId }) => runId));
  return [
    ...savedResults.filter(({ runId }) => !changedRunIds.has(runId)),
    ...changes.flatMap(({ savedResult }) => savedResult ?? []),
  ].sort(compareByRecency);
}

export function compareByRecency(first: SavedResult, second: SavedResult): number {
  if (first.savedAt === second.savedAt) return first.runId < second.runId ? -1 : 1;
  return first.savedAt > second.savedAt ? -1 : 1;
}
