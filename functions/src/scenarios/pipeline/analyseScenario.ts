import { setMaxListeners } from 'node:events';
import { AppError } from '@/domain/errors';
import type { ScenarioResult } from '@/domain/result/result';
import type {
  ModelRequestOptions,
  ModelResponse,
  ScenarioInput,
  ScenarioModel,
} from '../model/scenarioModel';
import { splitIntoBatches } from './batches';
import { validateBatch } from './validateBatch';
import { validateInterpretation } from './validateInterpretation';
import type { Validation } from './validation';

export type Analysis = Pick<ScenarioResult, 'assumptions' | 'riskFactors' | 'projections'>;

export interface AnalysisProgress {
  title: string | null;
  projectedCount: number;
  repairCount: number;
}

export const INITIAL_PROGRESS: AnalysisProgress = {
  title: null,
  projectedCount: 0,
  repairCount: 0,
};

interface AnalysisOptions {
  model: ScenarioModel;
  timeoutMs: number;
  signal?: AbortSignal;
  onProgress?(progress: AnalysisProgress): void;
}

async function runStages(
  input: ScenarioInput,
  { model, onProgress }: AnalysisOptions,
  limits: Pick<ModelRequestOptions, 'signal' | 'deadlineMs'>,
): Promise<Analysis> {
  let progress = INITIAL_PROGRESS;
  function reportProgress(changes: Partial<AnalysisProgress>): void {
    limits.signal.throwIfAborted();
    progress = { ...progress, ...changes };
    onProgress?.(progress);
  }

  async function requestWithRepair<T>(
    sendRequest: (options: ModelRequestOptions) => Promise<ModelResponse>,
    validateResponse: (response: ModelResponse) => Validation<T>,
  ): Promise<T> {
    limits.signal.throwIfAborted();
    const response = await sendRequest({ ...limits, repair: null });
    const validation = validateResponse(response);
    if (validation.isValid) return validation.value;

    reportProgress({ repairCount: progress.repairCount + 1 });
    const repair = { response, violations: validation.violations };
    const revalidation = validateResponse(await sendRequest({ ...limits, repair }));
    if (revalidation.isValid) return revalidation.value;
    // The message is logged, so it omits the violations, which name holdings.
    throw new AppError('invalid_output', 'The repaired response is invalid', {
      cause: revalidation.violations,
    });
  }

  const { interpretation, assumptions } = await requestWithRepair(
    (options) => model.interpretScenario(input, options),
    (response) => validateInterpretation(response, input),
  );
  reportProgress({ title: assumptions.title });

  const batchProjections = await Promise.all(
    splitIntoBatches(input.holdings).map(async (holdings) => {
      const batchInput = { ...input, interpretation, holdings };
      const projections = await requestWithRepair(
        (options) => model.projectHoldings(batchInput, options),
        (response) => validateBatch(response, batchInput, assumptions.exchangeRates),
      );
      reportProgress({ projectedCount: progress.projectedCount + projections.length });
      return projections;
    }),
  );
  const { riskFactors } = interpretation;
  return { assumptions, riskFactors, projections: batchProjections.flat() };
}

/**
 * Interprets the scenario, then projects the holdings in parallel batches, under one deadline.
 * The first failure aborts every outstanding request and is the error that this rejects with.
 */
export async function analyseScenario(
  input: ScenarioInput,
  options: AnalysisOptions,
): Promise<Analysis> {
  const { timeoutMs, signal: callerSignal } = options;
  const controller = new AbortController();
  const signal = AbortSignal.any([controller.signal, ...(callerSignal ? [callerSignal] : [])]);
  // Every request adds a listener, which exceeds the default warning threshold of ten.
  setMaxListeners(Infinity, signal);
  const timer = setTimeout(
    () => controller.abort(new AppError('timeout', `The analysis exceeded ${timeoutMs} ms`)),
    timeoutMs,
  );

  try {
    return await runStages(input, options, { signal, deadlineMs: Date.now() + timeoutMs });
  } catch (error) {
    controller.abort(error);
    throw signal.reason;
  } finally {
    clearTimeout(timer);
  }
}
