import { randomUUID } from 'node:crypto';
import type { UserRecord } from '@/domain/account/account';
import type { FxRates } from '@/domain/fx';
import type { Holding } from '@/domain/portfolio/holding';
import { getDirection } from '@/domain/percent';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import { getNextQuotaResetAt } from '@/domain/account/quota';
import type { Assumptions, Projection, ScenarioResult } from '@/domain/result/result';
import type { Run } from '@/domain/scenario/run';
import { calculateProjection } from '@/domain/result/projection';
import { createResultSummary, type SavedResult } from '@/domain/result/savedResult';
import { PRESETS } from '@/domain/scenario/scenario';

export const TEST_TIMESTAMP = '2027-01-10T09:00:00.000Z';

export function buildUser(overrides: Partial<UserRecord> = {}): UserRecord {
  const id = overrides.id ?? randomUUID();
  return {
    schemaVersion: 1,
    id,
    email: `investor-${id.slice(0, 8)}@example.com`,
    plan: 'free',
    planExpiresAt: overrides.plan === 'pro' ? '2099-01-01T00:00:00.000Z' : null,
    analysesUsed: 0,
    quotaResetAt: getNextQuotaResetAt(new Date()),
    revision: 1,
    savedResultsRevision: 0,
    disclaimerAcceptedAt: TEST_TIMESTAMP,
    createdAt: TEST_TIMESTAMP,
    deletionStartedAt: null,
    ...overrides,
  };
}

export function buildHolding(overrides: Partial<Holding> = {}): Holding {
  return {
    id: randomUUID(),
    ticker: 'BHP',
    exchange: 'ASX',
    assetType: 'stock',
    quantity: '10',
    unitPrice: '45',
    currency: 'AUD',
    note: null,
    priceUpdatedAt: TEST_TIMESTAMP,
    ...overrides,
  };
}

/** Builds holdings with the tickers T1, T2, … */
export function buildHoldings(holdingCount: number): Holding[] {
  return Array.from({ length: holdingCount }, (_, index) =>
    buildHolding({ ticker: `T${index + 1}` }),
  );
}

export function buildPortfolio({
  holdings = [buildHolding()],
  ...overrides
}: Partial<Omit<Portfolio, 'holdings'>> & { holdings?: Holding[] } = {}): Portfolio {
  return {
    schemaVersion: 1,
    id: randomUUID(),
    name: 'Long term',
    baseCurrency: 'AUD',
    sortIndex: 0,
    holdings: holdings.map((holding) => ({ updatedAt: TEST_TIMESTAMP, ...holding })),
    deletedHoldings: [],
    lastRun: null,
    createdAt: TEST_TIMESTAMP,
    updatedAt: TEST_TIMESTAMP,
    orderUpdatedAt: TEST_TIMESTAMP,
    deletedAt: null,
    revision: 1,
    ...overrides,
  };
}

export function buildFxRates(overrides: Partial<FxRates> = {}): FxRates {
  return {
    base: 'USD',
    rates: { USD: '1', AUD: '1.5', GBP: '0.75', JPY: '150' },
    fetchedAt: TEST_TIMESTAMP,
    attribution: null,
    ...overrides,
  };
}

export function buildProjection(overrides: Partial<Projection> = {}): Projection {
  const pctChange = overrides.pctChange ?? '-10';
  return {
    ticker: 'BHP',
    exchange: 'ASX',
    assetName: 'BHP Group',
    benchmarkId: 'asx200',
    exposureCurrency: 'AUD',
    why: 'Higher rates slow construction, which lowers demand for iron ore.',
    evidence: ['Most of its profit comes from iron ore and copper.'],
    thesisBreaks: ['China announces a large building programme.'],
    priceChangePct: pctChange,
    currencyChangePct: '0',
    pctChange,
    direction: getDirection(pctChange),
    confidence: 60,
    ...overrides,
  };
}

export function buildAssumptions(overrides: Partial<Assumptions> = {}): Assumptions {
  return {
    title: 'Rate spike',
    horizonDays: 90,
    marketMoves: [
      { label: 'US 10-yr yield', change: '1.2', unit: 'percentagePoints' },
      { label: 'US shares', change: '-11', unit: 'percent' },
    ],
    exchangeRates: [{ currency: 'USD', currentRate: '1.5', projectedRate: '1.56' }],
    episodeIds: ['rate-shock-2022', 'yield-spike-2023'],
    ...overrides,
  };
}

/** Builds a result for `portfolio`, by default with one projection of −10% for each holding. */
export function buildResult({
  portfolio = buildPortfolio(),
  ...overrides
}: Partial<ScenarioResult> & { portfolio?: Portfolio } = {}): ScenarioResult {
  const { id, name, baseCurrency, holdings } = portfolio;
  return {
    schemaVersion: 1,
    runId: randomUUID(),
    prompt: PRESETS.rateSpike.prompt,
    presetKey: 'rateSpike',
    createdAt: TEST_TIMESTAMP,
    modelId: 'test-model',
    promptVersion: '1',
    portfolioSnapshot: {
      id,
      name,
      baseCurrency,
      holdings: holdings.map(({ note: _note, updatedAt: _updatedAt, ...holding }) => holding),
    },
    fxSnapshot: buildFxRates(),
    assumptions: buildAssumptions(),
    riskFactors: ['The portfolio depends on one industry.'],
    projections: holdings.map(({ ticker, exchange }) => buildProjection({ ticker, exchange })),
    ...overrides,
  };
}

export function buildSucceededRun(result: ScenarioResult = buildResult()): Run {
  return {
    id: result.runId,
    portfolioId: result.portfolioSnapshot.id,
    portfolioName: result.portfolioSnapshot.name,
    prompt: result.prompt,
    presetKey: result.presetKey,
    status: 'succeeded',
    errorCode: null,
    title: result.assumptions.title,
    holdingCount: result.projections.length,
    projectedCount: result.projections.length,
    overallPct: calculateProjection(result).overallPct,
    createdAt: result.createdAt,
    result,
  };
}

/** Builds a run without a result, by default one that the model has not yet interpreted. */
export function buildUnfinishedRun(overrides: Partial<Run> = {}): Run {
  return {
    ...buildSucceededRun(buildResult()),
    status: 'running',
    title: null,
    projectedCount: 0,
    overallPct: null,
    result: null,
    ...overrides,
  };
}

export function buildSavedResult(result: ScenarioResult = buildResult()): SavedResult {
  return { ...createResultSummary(result), savedAt: result.createdAt };
}
