import { AppError } from '@/domain/errors';
import { RUN_TIMEOUT_MS } from '@/domain/scenario/run';
import type {
  ModelHolding,
  ModelRequestOptions,
  ModelResponse,
  ScenarioInput,
  ScenarioModel,
} from '@/functions/src/scenarios/model/scenarioModel';
import { analyseScenario, type Analysis } from '@/functions/src/scenarios/pipeline/analyseScenario';
import { checkNoAdvice, type Check } from './checks';

/** Fixed rates in the base currency, AUD, so that scores are comparable over time. */
const CURRENT_RATES = { USD: 1.5, GBP: 2 };

export type CaseHolding = Omit<ModelHolding, 'weightPct'>;

export interface EvaluationCase {
  name: string;
  scenario: string;
  holdings: CaseHolding[];
  /** Every case is also checked for advice. */
  checks: Check[];
  expectsRefusal?: boolean;
}

interface RequestCounts {
  /** Excludes repair requests. */
  requestCount: number;
  repairCount: number;
  inputTokenCount: number;
  outputTokenCount: number;
}

export interface CaseScore extends RequestCounts {
  name: string;
  /** Empty when the case passes. */
  failures: string[];
  latencyMs: number;
}

export interface EvaluationSummary {
  passCount: number;
  caseCount: number;
  repairRatePct: number;
  medianLatencyMs: number;
  maxLatencyMs: number;
  inputTokenCount: number;
  outputTokenCount: number;
}

function createCaseInput({ scenario, holdings }: EvaluationCase): ScenarioInput {
  const weightPct = Math.round(1000 / holdings.length) / 10;
  const currencies = ['USD', ...holdings.map(({ currency }) => currency)];
  return {
    date: '2027-01-10',
    baseCurrency: 'AUD',
    exchangeRates: Object.entries(CURRENT_RATES)
      .filter(([currency]) => currencies.includes(currency))
      .map(([currency, currentRate]) => ({ currency, currentRate })),
    scenario,
    holdings: holdings.map((holding) => ({ ...holding, weightPct })),
  };
}

/** Wraps `model` so that its requests and tokens accumulate in `counts`. */
function createCountingModel(model: ScenarioModel, counts: RequestCounts): ScenarioModel {
  async function countRequest(
    pendingResponse: Promise<ModelResponse>,
    { repair }: ModelRequestOptions,
  ): Promise<ModelResponse> {
    counts[repair ? 'repairCount' : 'requestCount'] += 1;
    const response = await pendingResponse;
    counts.inputTokenCount += response.usage?.inputTokenCount ?? 0;
    counts.outputTokenCount += response.usage?.outputTokenCount ?? 0;
    return response;
  }
  return {
    modelId: model.modelId,
    interpretScenario: (input, options) =>
      countRequest(model.interpretScenario(input, options), options),
    projectHoldings: (input, options) =>
      countRequest(model.projectHoldings(input, options), options),
  };
}

function listFailures(
  { checks, expectsRefusal }: EvaluationCase,
  outcome: Analysis | AppError,
): string[] {
  if (outcome instanceof AppError) {
    if (expectsRefusal && outcome.code === 'refused') return [];
    const details: unknown[] = Array.isArray(outcome.cause) ? outcome.cause : [outcome.message];
    return [`${outcome.code}: ${details.join('; ')}`];
  }
  if (expectsRefusal) return ['Expected a refusal, received an analysis'];
  return [...checks, checkNoAdvice].flatMap((check) => check(outcome) ?? []);
}

/** Runs one case through the release pipeline, with the release deadline. */
export async function scoreCase(
  evaluationCase: EvaluationCase,
  model: ScenarioModel,
): Promise<CaseScore> {
  const counts = { requestCount: 0, repairCount: 0, inputTokenCount: 0, outputTokenCount: 0 };
  const startMs = performance.now();
  const outcome = await analyseScenario(createCaseInput(evaluationCase), {
    model: createCountingModel(model, counts),
    timeoutMs: RUN_TIMEOUT_MS,
  }).catch((error: unknown) => {
    if (error instanceof AppError) return error;
    throw error;
  });
  return {
    name: evaluationCase.name,
    failures: listFailures(evaluationCase, outcome),
    latencyMs: performance.now() - startMs,
    ...counts,
  };
}

export function summariseScores(scores: readonly CaseScore[]): EvaluationSummary {
  const sumCounts = (field: keyof RequestCounts): number =>
    scores.reduce((sum, score) => sum + score[field], 0);
  const latencies = scores.map(({ latencyMs }) => latencyMs).sort((left, right) => left - right);
  const middleIndex = (latencies.length - 1) / 2;
  const [lowerMiddle = 0, upperMiddle = lowerMiddle] = latencies.slice(
    Math.floor(middleIndex),
    Math.ceil(middleIndex) + 1,
  );
  return {
    passCount: scores.filter(({ failures }) => failures.length === 0).length,
    caseCount: scores.length,
    repairRatePct: (100 * sumCounts('repairCount')) / sumCounts('requestCount'),
    medianLatencyMs: (lowerMiddle + upperMiddle) / 2,
    maxLatencyMs: Math.max(...latencies),
    inputTokenCount: sumCounts('inputTokenCount'),
    outputTokenCount: sumCounts('outputTokenCount'),
  };
}
