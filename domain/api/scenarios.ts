import { z } from 'zod';
import { RUN_TIMEOUT_MS, runSchema, runSummarySchema } from '../scenario/run';
import { presetKeySchema, promptSchema } from '../scenario/scenario';

export const runRequestSchema = z.object({
  runId: z.uuid(),
  portfolioId: z.uuid(),
  prompt: promptSchema,
  presetKey: presetKeySchema.nullable(),
});

export type RunRequest = z.infer<typeof runRequestSchema>;

const runIdInput = z.object({ runId: z.uuid() });

export const scenarioContracts = {
  /**
   * Resolves when the run ends; a failure of the model is in `run.errorCode`. A repeated `runId`
   * resolves at once with the run's current state. `run` is null when `cancelRun` arrived first.
   * A run that is not admitted rejects, and leaves no record.
   */
  runScenario: {
    input: runRequestSchema,
    output: z.object({ run: runSchema.nullable() }),
    timeoutMs: RUN_TIMEOUT_MS + 20_000,
  },
  /** Rejects with `not_found` when the caller has no such run. */
  getRun: { input: runIdInput, output: z.object({ run: runSchema }) },
  /** `run` is null when it had not started, and has succeeded when the cancellation was late. */
  cancelRun: { input: runIdInput, output: z.object({ run: runSchema.nullable() }) },
  /** Returns one page, newest first. */
  listRuns: {
    input: z.object({ cursor: z.string().max(100).nullable() }),
    output: z.object({ runs: z.array(runSummarySchema), nextCursor: z.string().nullable() }),
  },
};
