import fc from 'fast-check';
import type { Modes } from '@/dev/controls/modes';
import { findBenchmark } from '@/domain/history/episodes';
import { assetTypeSchema, getHoldingKey, LISTED_EXCHANGES } from '@/domain/portfolio/holding';
import { PRESETS } from '@/domain/scenario/scenario';
import type { ScenarioInput } from '@/functions/src/scenarios/model/scenarioModel';
import { analyseScenario } from '@/functions/src/scenarios/pipeline/analyseScenario';
import { buildModelHolding, buildScenarioInput } from '@/test/fakeModel';
import { createDevModel } from './devModel';
import { KNOWN_ASSETS } from './knownAssets';

function analyseWithDevModel(
  overrides: Partial<ScenarioInput>,
  mode: Modes['model'] = 'valid',
  options = {},
) {
  const model = createDevModel(async () => mode);
  return analyseScenario(buildScenarioInput(overrides), { model, timeoutMs: 90_000, ...options });
}

describe('the dev model', () => {
  it.each(Object.values(PRESETS))('recognises the preset $label', async ({ label, prompt }) => {
    expect((await analyseWithDevModel({ scenario: prompt })).assumptions.title).toBe(label);
  });

  it('names no similar episode for text without a keyword', async () => {
    expect(
      (await analyseWithDevModel({ scenario: 'Aliens land in Sydney.' })).assumptions.episodeIds,
    ).toEqual([]);
  });

  it.each([
    ['over six months', 180],
    ['within a month', 30],
    ['for 2 years', 730],
    ['for 999 years', 3650],
    ['by surprise', 90],
  ])('reads the horizon of "%s"', async (period, expectedDays) => {
    const { assumptions } = await analyseWithDevModel({ scenario: `Rates rise ${period}.` });

    expect(assumptions.horizonDays).toBe(expectedDays);
  });

  it('uses a stated value of the Australian dollar', async () => {
    const { assumptions } = await analyseWithDevModel({ scenario: 'AUD falls to 50 US cents.' });

    expect(assumptions.exchangeRates).toMatchObject([{ currency: 'USD', projectedRate: '2' }]);
  });

  it.each([
    ['The S&P 500 falls 35%.', 'US shares', '-35'],
    ['Shares rally 12.5% in a month.', 'US shares', '12.5'],
    ['The war ends with a peace deal.', 'US shares', '10'],
    ['Inflation falls back to 2%.', 'US shares', '10'],
    ['The AI bubble bursts and tech stocks fall 40%.', 'US technology', '-40'],
    ['Bitcoin doubles in six months.', 'Bitcoin', '100'],
    [PRESETS.cryptoCrash.prompt, 'Bitcoin', '-50'],
    ['The oil price crashes.', 'Oil', '-40'],
    ['A 25% fall in house prices.', 'Property', '-25'],
    ['China stops buying iron ore.', 'Miners', '-30'],
  ])('for "%s" assumes that %s change by %s%%', async (scenario, label, change) => {
    const { assumptions } = await analyseWithDevModel({ scenario });

    expect(assumptions.marketMoves).toContainEqual({ label, change, unit: 'percent' });
  });

  it('projects a rise for an oil producer when the oil price doubles', async () => {
    const holdings = [buildModelHolding({ ticker: 'WDS' })];

    const { projections } = await analyseWithDevModel({
      scenario: 'The oil price doubles.',
      holdings,
    });

    expect(projections[0]?.direction).toBe('up');
  });

  it('quotes the episode table as evidence', async () => {
    const { projections } = await analyseWithDevModel({
      holdings: [buildModelHolding({ ticker: 'NVDA', exchange: 'NASDAQ', currency: 'USD' })],
    });

    expect(projections[0]?.evidence[0]).toBe(
      'US technology fell 33.1% during the 2022 rate shock.',
    );
  });

  it.each([
    [
      { ticker: 'VGS', assetType: 'etf' },
      { benchmarkId: 'sp500', exposureCurrency: 'USD' },
    ],
    [
      { ticker: 'VGAD', assetType: 'etf' },
      { benchmarkId: 'sp500', exposureCurrency: 'AUD' },
    ],
    [
      { ticker: 'BTC', exchange: 'Crypto', assetType: 'crypto' },
      { assetName: 'Bitcoin', exposureCurrency: 'USD' },
    ],
    [{ ticker: 'QZXW' }, { assetName: null, benchmarkId: 'asx200' }],
  ] as const)('maps %j to %j', async (holding, expected) => {
    expect(
      (await analyseWithDevModel({ holdings: [buildModelHolding(holding)] })).projections,
    ).toMatchObject([expected]);
  });

  it('maps known assets only to benchmarks in the table', () => {
    const unknownRows = Object.values(KNOWN_ASSETS).filter(
      ([, benchmarkId]) => benchmarkId !== null && !findBenchmark(benchmarkId),
    );

    expect(unknownRows).toEqual([]);
  });

  it('gives the same valid analysis twice for any holdings and text', async () => {
    const holding = fc.record({
      ticker: fc.constantFrom('BHP', 'SOL', 'BTC', 'SHIB', 'TSLA', 'VAF', 'VGS', '0700', 'QZXW'),
      exchange: fc.constantFrom(...LISTED_EXCHANGES, 'Xetra', 'constructor'),
      assetType: fc.constantFrom(...assetTypeSchema.options),
      currency: fc.constantFrom('AUD', 'USD'),
      weightPct: fc.integer({ min: 0, max: 100 }),
    });
    const keywords = fc.constantFrom(
      '',
      'boom',
      'rate cut',
      'crash for 9 years',
      'bitcoin falls',
      'war',
      'bitcoin triples',
      'shares rise 900% in a day',
      'shares fall 100%',
      'oil doubles',
      'oil falls 99%',
    );
    const input = fc.record({
      scenario: fc.tuple(keywords, fc.string()).map((parts) => parts.join(' ')),
      holdings: fc.uniqueArray(holding, { minLength: 1, maxLength: 50, selector: getHoldingKey }),
    });

    await fc.assert(
      fc.asyncProperty(input, async (overrides) => {
        expect(await analyseWithDevModel(overrides)).toEqual(await analyseWithDevModel(overrides));
      }),
      { seed: 1, numRuns: 60 },
    );
  });

  it.each([
    ['invalid', 'invalid_output'],
    ['refusing', 'refused'],
    ['unavailable', 'model_unavailable'],
    ['slow', 'timeout'],
  ] as const)('in the mode %s gives %s', async (mode, code) => {
    await expect(analyseWithDevModel({}, mode, { timeoutMs: 200 })).rejects.toMatchObject({ code });
  });

  it('prefers a tag in the text to the mode', async () => {
    await expect(
      analyseWithDevModel({ scenario: 'Rates rise [dev:refusing]' }, 'unavailable'),
    ).rejects.toMatchObject({ code: 'refused' });
  });
});
