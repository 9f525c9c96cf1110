import fc from 'fast-check';
import { buildAssumptions } from '@/test/builders';
import { buildResultView } from '@/test/resultViews';
import { sumDecimals } from '../decimal';
import { createMix, getSteppedWeight, setMixWeight, type Mix } from './mix';
import { calculateMixOutcomes, selectMixReturns } from './mixOutcome';
import type { ResultView } from './resultView';

const PROPERTY_OPTIONS = { seed: 20_270_110, numRuns: 50 };

const viewArbitrary = fc
  .array(fc.tuple(fc.integer({ min: 1, max: 1e9 }), fc.integer({ min: -1000, max: 5000 })), {
    minLength: 1,
    maxLength: 50,
  })
  .map((entries) =>
    buildResultView(
      entries.map(([cents, tenths], index) => ({
        ticker: `T${index}`,
        unitPrice: String(cents / 100),
        pctChange: String(tenths / 10),
      })),
    ),
  );

const editedMixArbitrary = fc
  .tuple(viewArbitrary, fc.array(fc.tuple(fc.nat(), fc.integer({ min: -20, max: 120 }))))
  .map(([view, edits]) =>
    edits.reduce(
      (mix, [index, targetPct]) =>
        setMixWeight(mix, mix.holdings[index % mix.holdings.length]!.key, String(targetPct)),
      createMix(view),
    ),
  );

function listShares({ holdings, cashPct }: Mix) {
  return [...holdings.map(({ weightPct }) => weightPct), cashPct];
}

function calculateOutcomes(view: ResultView, mix: Mix) {
  return calculateMixOutcomes(view, selectMixReturns(view), mix, 'en-AU');
}

function buildEvenView() {
  return buildResultView([
    { ticker: 'BHP', pctChange: '-10' },
    { ticker: 'CBA', pctChange: '-30' },
  ]);
}

describe('for any portfolio and any edits', () => {
  it('keeps the weights and cash at a total of 100%', () => {
    fc.assert(
      fc.property(editedMixArbitrary, (mix) => {
        expect(sumDecimals(listShares(mix)).round(20).toFixed()).toBe('100');
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('makes no weight or cash negative', () => {
    fc.assert(
      fc.property(editedMixArbitrary, (mix) => {
        expect(Math.min(...listShares(mix).map(Number))).toBeGreaterThanOrEqual(0);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('gives the saved figures for unchanged weights', () => {
    fc.assert(
      fc.property(viewArbitrary, (view) => {
        const outcomes = calculateOutcomes(view, createMix(view));

        expect(outcomes.map(({ newPct }) => newPct)).toEqual([view.overallPct, '-10.7', '-7.9']);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('setMixWeight', () => {
  it('moves a reduction to cash', () => {
    const mix = setMixWeight(createMix(buildEvenView()), 'CBA@ASX', '20');

    expect(listShares(mix)).toEqual(['50', '20', '30']);
  });

  it('raises a weight only as far as the cash allows', () => {
    const mixWithCash = setMixWeight(createMix(buildEvenView()), 'CBA@ASX', '20');

    expect(listShares(setMixWeight(mixWithCash, 'BHP@ASX', '95'))).toEqual(['80', '20', '0']);
  });

  it('leaves the result unchanged', () => {
    const view = buildEvenView();

    setMixWeight(createMix(view), 'CBA@ASX', '20');

    expect(view.holdings.map(({ weightPct }) => weightPct)).toEqual(['50', '50']);
  });
});

describe('getSteppedWeight', () => {
  it.each([
    ['21.6', 1, '22'],
    ['21.6', -1, '21'],
    ['21', 1, '22'],
    ['21', -1, '20'],
    ['21.02', -1, '20'],
  ] as const)('steps %s by %d to %s', (weightPct, step, expectedPct) => {
    expect(getSteppedWeight(weightPct, step)).toBe(expectedPct);
  });
});

describe('calculateMixOutcomes', () => {
  it('gives cash no change in the projection or in history', () => {
    const view = buildEvenView();

    expect(
      calculateOutcomes(view, setMixWeight(createMix(view), 'CBA@ASX', '0')).slice(0, 2),
    ).toMatchObject([
      { title: 'AI projection', originalPct: '-20', newPct: '-5' },
      { title: 'The 2022 rate shock', originalPct: '-10.7', newPct: '-5.35' },
    ]);
  });

  it('uses the worst episode when none is similar', () => {
    const view = buildResultView([{}], { assumptions: buildAssumptions({ episodeIds: [] }) });

    expect(calculateOutcomes(view, createMix(view)).map(({ title }) => title)).toEqual([
      'AI projection',
      'The global financial crisis',
    ]);
  });
});
