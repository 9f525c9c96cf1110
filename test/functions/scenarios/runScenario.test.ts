import * as logger from 'firebase-functions/logger';
import { AppError } from '@/domain/errors';
import { RUN_TIMEOUT_MS } from '@/domain/scenario/run';
import { loadResult } from '@/functions/src/scenarios/runRecords';
import { buildHolding, buildHoldings, buildPortfolio, TEST_TIMESTAMP } from '../../builders';
import { buildBatchOutput, createFakeModel } from '../../fakeModel';
import { takeLoggedErrors } from '../loggedErrors';
import { createDeferred, createPausedModel, createRunFixture } from './fixture';

const NVDA = buildHolding({
  ticker: 'NVDA',
  exchange: 'NASDAQ',
  quantity: '1',
  unitPrice: '100',
  currency: 'USD',
});
const FAILING_FX_FEED = { fetchRates: () => Promise.reject(new Error('Unreachable')) };

describe('a succeeded run', () => {
  it('computes the overall change from the weights', async () => {
    const model = createFakeModel({
      project: (input) => ({
        holdings: buildBatchOutput(input).holdings.map((holding) => ({
          ...holding,
          priceChangePct: holding.ticker === 'BHP' ? -10 : 20,
        })),
      }),
    });
    const portfolio = buildPortfolio({ holdings: [buildHolding(), NVDA] });
    const { startRun } = await createRunFixture({ model, portfolio });

    // 75% × −10% + 25% × 20%
    expect(await startRun()).toMatchObject({
      status: 'succeeded',
      overallPct: '-2.5',
      projectedCount: 2,
    });
  });

  it('records the model and the prompt version', async () => {
    const { startRun } = await createRunFixture();

    const result = (await startRun())?.result;

    expect(result).toMatchObject({ modelId: 'test-model', promptVersion: expect.any(String) });
  });

  it('records only the rates that it used', async () => {
    const { startRun } = await createRunFixture();

    const result = (await startRun())?.result;

    expect(result?.fxSnapshot?.rates).toEqual({ USD: '1', AUD: '1.5' });
  });

  it('keeps the holdings as they were when it started', async () => {
    const { model, waitUntilPaused, resume } = createPausedModel();
    const { startRun, portfolioReference } = await createRunFixture({ model });
    const pendingRun = startRun();
    await waitUntilPaused();

    await portfolioReference.update({ holdings: [] });
    resume();

    expect((await pendingRun)?.result?.portfolioSnapshot.holdings).toMatchObject([
      { quantity: '10' },
    ]);
  });

  it('sets lastRun on the portfolio at the next revision', async () => {
    const { server, user, request, startRun, portfolioReference } = await createRunFixture({
      user: { revision: 7 },
    });

    await startRun();

    expect((await portfolioReference.get()).data()).toMatchObject({
      lastRun: { runId: request.runId, title: 'Rate spike', overallPct: '-10' },
      revision: 8,
    });
    expect((await server.readUser(user.id)).revision).toBe(8);
  });

  it('leaves a portfolio that was deleted meanwhile unchanged', async () => {
    const { model, waitUntilPaused, resume } = createPausedModel();
    const { startRun, portfolioReference } = await createRunFixture({ model });
    const pendingRun = startRun();
    await waitUntilPaused();

    await portfolioReference.update({ deletedAt: TEST_TIMESTAMP });
    resume();

    expect((await pendingRun)?.status).toBe('succeeded');
    expect((await portfolioReference.get()).data()).toMatchObject({
      deletedAt: TEST_TIMESTAMP,
      lastRun: null,
      revision: 1,
    });
  });

  it('needs no exchange rates for a single-currency portfolio', async () => {
    const { startRun } = await createRunFixture({ dependencies: { fxFeed: FAILING_FX_FEED } });

    expect((await startRun())?.result).toMatchObject({
      fxSnapshot: null,
      assumptions: { exchangeRates: [] },
    });
  });

  it('records one repair for one invalid batch among ten', async () => {
    const model = createFakeModel({
      project: (input, { repair }) =>
        buildBatchOutput(
          input,
          input.holdings[0]?.ticker === 'T6' && !repair ? { confidence: 101 } : {},
        ),
    });
    const portfolio = buildPortfolio({ holdings: buildHoldings(50) });
    const { startRun, readRepairCount } = await createRunFixture({ model, portfolio });

    expect((await startRun())?.status).toBe('succeeded');
    expect(await readRepairCount()).toBe(1);
  });
});

describe('progress', () => {
  it('reports the title and the finished batches while the run continues', async () => {
    const lastBatch = createDeferred();
    const model = createFakeModel({
      async project(input) {
        if (input.holdings[0]?.ticker === 'T5') await lastBatch.promise;
        return buildBatchOutput(input);
      },
    });
    const portfolio = buildPortfolio({ holdings: buildHoldings(6) });
    const { startRun, getRun, runs } = await createRunFixture({ model, portfolio });
    const progressWritten = createDeferred();
    const stopListening = runs
      .where('projectedCount', '==', 4)
      .onSnapshot(({ empty }) => empty || progressWritten.resolve());

    const pendingRun = startRun();
    await progressWritten.promise;
    const run = await getRun();
    stopListening();
    lastBatch.resolve();
    await pendingRun;

    expect(run).toMatchObject({
      status: 'running',
      title: 'Rate spike',
      holdingCount: 6,
      projectedCount: 4,
      result: null,
    });
  });
});

describe('a failed run', () => {
  it.each([
    ['invalid_output', () => 'Not JSON'],
    ['refused', () => ({ refusal: 'Abusive', interpretation: null })],
    ['model_unavailable', () => Promise.reject(new AppError('model_unavailable', 'Status 503'))],
  ])('ends with %s and is not charged', async (errorCode, interpret) => {
    const { startRun, readUsedCount } = await createRunFixture({
      model: createFakeModel({ interpret }),
    });

    expect(await startRun()).toMatchObject({ status: 'failed', errorCode, result: null });
    expect(await readUsedCount()).toBe(0);
  });

  it('logs a defect, ends with internal and is not charged', async () => {
    const defect = new TypeError('A defect');
    const model = createFakeModel({ interpret: () => Promise.reject(defect) });
    const { startRun, readUsedCount } = await createRunFixture({ model });

    expect(await startRun()).toMatchObject({ status: 'failed', errorCode: 'internal' });
    expect(await readUsedCount()).toBe(0);
    expect(takeLoggedErrors()).toEqual([[expect.any(String), defect]]);
  });

  it('is not charged for a result that the app could not parse', async () => {
    const model = { ...createFakeModel(), modelId: null as never };
    const { startRun, readUsedCount } = await createRunFixture({ model });

    expect(await startRun()).toMatchObject({ status: 'failed', errorCode: 'internal' });
    expect(await readUsedCount()).toBe(0);
    expect(takeLoggedErrors()).toHaveLength(1);
  });

  it('logs invalid output without a holding', async () => {
    const model = createFakeModel({ project: () => ({ holdings: [] }) });
    const { startRun, request } = await createRunFixture({ model });

    await startRun();

    expect(logger.warn).toHaveBeenLastCalledWith(
      `Run ${request.runId} failed: The repaired response is invalid`,
    );
  });

  it('records its one repair', async () => {
    const model = createFakeModel({
      project: (input) => buildBatchOutput(input, { ticker: 'AAPL' }),
    });
    const { startRun, readRepairCount } = await createRunFixture({ model });

    await startRun();

    expect(await readRepairCount()).toBe(1);
  });

  it('times out uncharged when the model answers after the deadline', async () => {
    const { model, waitUntilPaused, resume } = createPausedModel();
    const { server, startRun, readUsedCount } = await createRunFixture({ model });
    const pendingRun = startRun();
    await waitUntilPaused();

    server.advanceTime(RUN_TIMEOUT_MS);
    resume();

    expect(await pendingRun).toMatchObject({
      status: 'failed',
      errorCode: 'timeout',
      result: null,
    });
    expect(await readUsedCount()).toBe(0);
  });

  it('has no result to load', async () => {
    const model = createFakeModel({ interpret: () => 'Not JSON' });
    const { server, user, request, startRun } = await createRunFixture({ model });
    await startRun();

    await expect(loadResult(server.firestore, user.id, request.runId)).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});
