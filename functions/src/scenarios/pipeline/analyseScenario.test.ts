import {
  buildBatchOutput,
  buildInterpretationOutput,
  buildModelHoldings,
  buildScenarioInput,
  createFakeModel,
  waitForAbort,
} from '@/test/fakeModel';
import type { BatchInput, ScenarioModel } from '../model/scenarioModel';
import { analyseScenario } from './analyseScenario';

const INPUT = buildScenarioInput({ holdings: buildModelHoldings(50) });

function runAnalysis(model: ScenarioModel, options = {}) {
  return analyseScenario(INPUT, { model, timeoutMs: 90_000, ...options });
}

function isSecondBatch({ holdings }: BatchInput) {
  return holdings[0]?.ticker === 'T6';
}

describe('analyseScenario', () => {
  it('returns the projections in the order of the holdings', async () => {
    const { projections } = await runAnalysis(createFakeModel());

    expect(projections.map(({ ticker }) => ticker)).toEqual(
      INPUT.holdings.map(({ ticker }) => ticker),
    );
  });

  it('gives every batch the output of stage 1', async () => {
    const model = createFakeModel();

    await runAnalysis(model);

    const { interpretation } = buildInterpretationOutput(INPUT);
    expect(model.batchRequests.map(({ input }) => input.interpretation)).toEqual(
      Array(10).fill(interpretation),
    );
  });

  it('sends exactly one repair request for one invalid batch among ten', async () => {
    const model = createFakeModel({
      project: (input, { repair }) =>
        buildBatchOutput(input, isSecondBatch(input) && !repair ? { confidence: 101 } : {}),
    });

    await runAnalysis(model);

    expect(model.batchRequests).toHaveLength(11);
    expect(model.batchRequests.filter(({ repair }) => repair)).toMatchObject([
      {
        input: { holdings: INPUT.holdings.slice(5, 10) },
        repair: { violations: Array(5).fill(expect.stringContaining('confidence')) },
      },
    ]);
  });

  it('repairs an invalid interpretation', async () => {
    const model = createFakeModel({
      interpret: (input, { repair }) => (repair ? buildInterpretationOutput(input) : 'Not JSON'),
    });

    expect((await runAnalysis(model)).assumptions.title).toBe('Rate spike');
  });

  it('uses the repaired rate when the model first inverts it', async () => {
    const move = { currency: 'USD', strongerCurrency: 'USD', changePct: 33.3 };
    const model = createFakeModel({
      interpret: (input, { repair }) =>
        buildInterpretationOutput(input, {
          exchangeRates: [{ ...move, projectedRate: repair ? 2 : 0.5 }],
        }),
    });

    expect((await runAnalysis(model)).assumptions.exchangeRates).toEqual([
      { currency: 'USD', currentRate: '1.5', projectedRate: '2' },
    ]);
  });

  it('fails with invalid_output after a second invalid response', async () => {
    const model = createFakeModel({ project: () => 'Not JSON' });

    await expect(runAnalysis(model)).rejects.toMatchObject({ code: 'invalid_output' });
  });

  it('aborts the other batches when one fails', async () => {
    const model = createFakeModel({
      project: (input, options) =>
        isSecondBatch(input) ? 'Not JSON' : waitForAbort(input, options),
    });

    await Promise.allSettled([runAnalysis(model)]);

    expect(model.batchRequests.map(({ signal }) => signal.aborted)).toEqual(Array(11).fill(true));
  });

  it('sends no further request after a refusal', async () => {
    const model = createFakeModel({ interpret: () => ({ refusal: 'No', interpretation: null }) });

    await expect(runAnalysis(model)).rejects.toMatchObject({ code: 'refused' });
    expect([...model.interpretationRequests, ...model.batchRequests]).toHaveLength(1);
  });

  it('fails with timeout at the deadline', async () => {
    const model = createFakeModel({ project: waitForAbort });

    await expect(runAnalysis(model, { timeoutMs: 1 })).rejects.toMatchObject({ code: 'timeout' });
  });

  it('starts no batch after the caller has aborted', async () => {
    const controller = new AbortController();
    const model = createFakeModel({
      interpret(input) {
        controller.abort(new Error('Cancelled'));
        return buildInterpretationOutput(input);
      },
    });

    await expect(runAnalysis(model, { signal: controller.signal })).rejects.toThrow('Cancelled');
    expect(model.batchRequests).toHaveLength(0);
  });

  it('reports progress after stage 1 and after each batch', async () => {
    const onProgress = jest.fn();

    await runAnalysis(createFakeModel(), { onProgress });

    expect(onProgress.mock.calls.map(([progress]) => progress.projectedCount)).toEqual([
      0, 5, 10, 15, 20, 25, 30, 35, 40, 45, 50,
    ]);
  });
});
