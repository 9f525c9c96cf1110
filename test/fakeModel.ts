import { once } from 'node:events';
import { PRESETS } from '@/domain/scenario/scenario';
import type { HoldingOutput, Interpretation } from '@/functions/src/scenarios/model/outputSchemas';
import type {
  BatchInput,
  ModelHolding,
  ModelRequestOptions,
  ModelResponse,
  ScenarioInput,
  ScenarioModel,
} from '@/functions/src/scenarios/model/scenarioModel';

type Responder<Input> = (input: Input, options: ModelRequestOptions) => unknown;

export function buildModelHolding(overrides: Partial<ModelHolding> = {}): ModelHolding {
  return {
    ticker: 'BHP',
    exchange: 'ASX',
    assetType: 'stock',
    currency: 'AUD',
    weightPct: 100,
    ...overrides,
  };
}

/** Builds holdings with the tickers T1, T2, … */
export function buildModelHoldings(holdingCount: number): ModelHolding[] {
  return Array.from({ length: holdingCount }, (_, index) =>
    buildModelHolding({ ticker: `T${index + 1}`, weightPct: Math.round(1000 / holdingCount) / 10 }),
  );
}

export function buildScenarioInput(overrides: Partial<ScenarioInput> = {}): ScenarioInput {
  return {
    date: '2027-01-10',
    baseCurrency: 'AUD',
    exchangeRates: [{ currency: 'USD', currentRate: 1.5 }],
    scenario: PRESETS.rateSpike.prompt,
    holdings: [buildModelHolding()],
    ...overrides,
  };
}

/** Builds a valid output of stage 1 that leaves every exchange rate unchanged. */
export function buildInterpretationOutput(
  input: ScenarioInput,
  overrides: Partial<Interpretation> = {},
) {
  const interpretation: Interpretation = {
    title: 'Rate spike',
    horizonDays: 90,
    marketMoves: [{ label: 'US shares', change: -11, unit: 'percent' }],
    exchangeRates: input.exchangeRates.map(({ currency, currentRate }) => ({
      currency,
      strongerCurrency: null,
      changePct: 0,
      projectedRate: currentRate,
    })),
    episodeIds: ['rate-shock-2022'],
    riskFactors: ['The portfolio depends on one industry.'],
    ...overrides,
  };
  return { refusal: null, interpretation };
}

export function buildHoldingOutput(
  { ticker, exchange, currency }: ModelHolding,
  overrides: Partial<HoldingOutput> = {},
): HoldingOutput {
  return {
    ticker,
    exchange,
    assetName: `${ticker} Group`,
    benchmarkId: 'sp500',
    exposureCurrency: currency,
    why: 'Higher rates slow demand for what it sells.',
    evidence: ['US shares fell 24.5% during the 2022 rate shock.'],
    thesisBreaks: ['The rises are reversed.'],
    priceChangePct: -10,
    confidence: 60,
    ...overrides,
  };
}

/** Builds an output of stage 2, by default a valid fall of 10% for each holding. */
export function buildBatchOutput(input: ScenarioInput, overrides: Partial<HoldingOutput> = {}) {
  return { holdings: input.holdings.map((holding) => buildHoldingOutput(holding, overrides)) };
}

export function buildModelResponse(output: unknown): ModelResponse {
  const text = typeof output === 'string' ? output : JSON.stringify(output);
  return { text, isTruncated: false, usage: null };
}

/** A responder that never answers, and rejects when its request is aborted. */
export async function waitForAbort(_input: unknown, { signal }: ModelRequestOptions) {
  if (!signal.aborted) await once(signal, 'abort');
  throw new Error('The request was aborted');
}

/** Each responder returns the output as an object or as raw text. The model records its requests. */
export function createFakeModel({
  interpret = (input) => buildInterpretationOutput(input),
  project = (input) => buildBatchOutput(input),
}: { interpret?: Responder<ScenarioInput>; project?: Responder<BatchInput> } = {}) {
  const interpretationRequests: (ModelRequestOptions & { input: ScenarioInput })[] = [];
  const batchRequests: (ModelRequestOptions & { input: BatchInput })[] = [];
  const model: ScenarioModel = {
    modelId: 'test-model',
    async interpretScenario(input, options) {
      interpretationRequests.push({ input, ...options });
      return buildModelResponse(await interpret(input, options));
    },
    async projectHoldings(input, options) {
      batchRequests.push({ input, ...options });
      return buildModelResponse(await project(input, options));
    },
  };
  return { ...model, interpretationRequests, batchRequests };
}
