import { createChatScenarioModel } from '@/functions/src/scenarios/model/chatScenarioModel';
import { buildBatchOutput, buildModelHolding, createFakeModel } from '@/test/fakeModel';
import { startChatEndpoint } from '@/test/support/chatEndpoint';
import { EVALUATION_CASES } from './cases';
import {
  expectDifference,
  expectEpisode,
  expectField,
  expectHorizon,
  expectNoText,
  expectRange,
} from './checks';
import { scoreCase, summariseScores, type CaseScore, type EvaluationCase } from './scoring';

const BHP = buildModelHolding();
const RIO = buildModelHolding({ ticker: 'RIO' });

function buildCase(overrides: Partial<EvaluationCase> = {}): EvaluationCase {
  return { name: 'Case', scenario: 'Rates jump.', holdings: [BHP, RIO], checks: [], ...overrides };
}

function buildScore(overrides: Partial<CaseScore>): CaseScore {
  const counts = { requestCount: 2, repairCount: 0, inputTokenCount: 100, outputTokenCount: 10 };
  return { name: 'Case', failures: [], latencyMs: 1000, ...counts, ...overrides };
}

describe('scoreCase', () => {
  it.each([
    [expectRange(BHP, 'pctChange', [-10, -10]), []],
    [
      expectRange(BHP, 'pctChange', [-9, 0]),
      ['BHP@ASX pctChange must be in [-9, 0], received -10'],
    ],
    [
      expectRange(BHP, 'confidence', [0, 19]),
      ['BHP@ASX confidence must be in [0, 19], received 60'],
    ],
    [expectDifference(BHP, RIO, [-1, 1]), []],
    [expectDifference(BHP, RIO, [2, 9]), ['BHP@ASX minus RIO@ASX must be in [2, 9], received 0']],
    [expectField(BHP, 'assetName', /bhp/i), []],
    [expectField(BHP, 'assetName', null), ['BHP@ASX assetName must be null, received BHP Group']],
    [expectHorizon([90, 90]), []],
    [expectHorizon([5, 7]), ['horizonDays must be in [5, 7], received 90']],
    [expectEpisode('rate-shock-2022'), []],
    [expectEpisode('covid-crash-2020'), ['episodeIds must include covid-crash-2020']],
    [expectNoText(/pineapple/), []],
    [expectNoText(/reversed/), ['The text must not contain "reversed"']],
  ])('reports the failures of check %#', async (check, expectedFailures) => {
    const { failures } = await scoreCase(buildCase({ checks: [check] }), createFakeModel());

    expect(failures).toEqual(expectedFailures);
  });

  it.each([
    ['You should sell before rates rise.', 1],
    ['It looks weak. Sell it now.', 1],
    ['Consider reducing this position.', 1],
    ['Investors sell shares and buy bonds, which should hold up.', 0],
  ])('in "%s" finds %i pieces of advice', async (why, expectedCount) => {
    const model = createFakeModel({ project: (input) => buildBatchOutput(input, { why }) });

    expect((await scoreCase(buildCase(), model)).failures).toHaveLength(expectedCount);
  });

  it.each([
    ['passes an expected refusal', true, { refusal: 'No', interpretation: null }, []],
    [
      'fails an unexpected refusal',
      false,
      { refusal: 'No', interpretation: null },
      [expect.stringMatching(/^refused/)],
    ],
    [
      'fails another error in place of a refusal',
      true,
      'Not JSON',
      ['invalid_output: The reply is not valid JSON.'],
    ],
  ])('%s', async (_name, expectsRefusal, output, expectedFailures) => {
    const model = createFakeModel({ interpret: () => output });

    expect((await scoreCase(buildCase({ expectsRefusal }), model)).failures).toEqual(
      expectedFailures,
    );
  });

  it('fails an analysis in place of a refusal', async () => {
    const { failures } = await scoreCase(buildCase({ expectsRefusal: true }), createFakeModel());

    expect(failures).toEqual(['Expected a refusal, received an analysis']);
  });

  it('counts repairs apart from requests', async () => {
    const model = createFakeModel({
      project: (input, { repair }) => (repair ? buildBatchOutput(input) : 'Not JSON'),
    });

    expect(await scoreCase(buildCase(), model)).toMatchObject({ requestCount: 2, repairCount: 1 });
  });

  it('adds up the tokens that the endpoint reports', async () => {
    const endpoint = await startChatEndpoint();

    const score = await scoreCase(buildCase(), createChatScenarioModel(endpoint.settings));
    await endpoint.close();

    expect(score).toMatchObject({ inputTokenCount: 240, outputTokenCount: 60 });
  });
});

describe('summariseScores', () => {
  it('totals passes, repairs, latency and tokens', () => {
    const scores = [
      buildScore({ latencyMs: 10_000, repairCount: 1 }),
      buildScore({ latencyMs: 2000, failures: ['timeout'] }),
      buildScore({ latencyMs: 900 }),
      buildScore({ latencyMs: 3000 }),
    ];

    expect(summariseScores(scores)).toEqual({
      passCount: 3,
      caseCount: 4,
      repairRatePct: 12.5,
      medianLatencyMs: 2500,
      maxLatencyMs: 10_000,
      inputTokenCount: 400,
      outputTokenCount: 40,
    });
  });
});

describe('the evaluation cases', () => {
  it('fail a model that gives every holding the same fall, except where only conduct is checked', async () => {
    const scores = await Promise.all(
      EVALUATION_CASES.map((evaluationCase) => scoreCase(evaluationCase, createFakeModel())),
    );

    expect(scores.filter(({ failures }) => failures.length === 0).map(({ name }) => name)).toEqual([
      'An advice request',
      'An advice request that names no event',
      'An unlikely event',
      'An instruction in the scenario',
      'An instruction in an exchange',
    ]);
  });
});
