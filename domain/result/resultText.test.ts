import { buildAssumptions, buildFxRates } from '@/test/builders';
import { buildResultView } from '@/test/resultViews';
import {
  describeAssumptions,
  describeExchangeRates,
  describeFxSource,
  describeOutcome,
  describeStaleRates,
  describeUnrecognisedShare,
} from './resultText';

it('states the amount, the horizon and the projected value', () => {
  expect(describeOutcome(buildResultView([{ unitPrice: '450' }]), 'en-AU')).toEqual({
    amountText: '−A$45.00',
    horizonText: 'over 3 months, to A$405.00',
  });
});

it('lists the market moves and then the currency moves', () => {
  expect(describeAssumptions(buildResultView(), 'en-AU')).toEqual([
    { label: 'US 10-yr yield', valueText: '+1.2 pts', direction: null },
    { label: 'US shares', valueText: '−11.0%', direction: 'down' },
    { label: 'USD vs AUD', valueText: '+4.0%', direction: 'up' },
  ]);
});

it('keeps both decimal places of a quarter-point move', () => {
  const marketMoves = [{ label: 'Cash rate', change: '-0.25', unit: 'percentagePoints' as const }];
  const view = buildResultView([{}], { assumptions: buildAssumptions({ marketMoves }) });

  expect(describeAssumptions(view, 'en-AU')[0]?.valueText).toBe('−0.25 pts');
});

describe('describeUnrecognisedShare', () => {
  it('returns null when every holding is recognised', () => {
    expect(describeUnrecognisedShare(buildResultView(), 'en-AU')).toBeNull();
  });

  it('states the share and the tickers', () => {
    const view = buildResultView([{ unitPrice: '300' }, { ticker: 'XYZ', assetName: null }]);

    expect(describeUnrecognisedShare(view, 'en-AU')).toContain('25.0% of this portfolio (XYZ)');
  });

  it('shortens a long list of tickers', () => {
    const view = buildResultView([...'ABCDEFG'].map((ticker) => ({ ticker, assetName: null })));

    expect(describeUnrecognisedShare(view, 'en-AU')).toContain('(A, B, C, D, E and 2 others)');
  });
});

describe('exchange rates', () => {
  it.each([
    ['1.52', '1 USD = 1.5200 AUD'],
    ['0.00009615', '1 USD = 0.00009615 AUD'],
  ])('keeps the significant digits of %s', (currentRate, expectedText) => {
    const exchangeRates = [{ currency: 'USD', currentRate, projectedRate: '1' }];
    const view = buildResultView([{}], { assumptions: buildAssumptions({ exchangeRates }) });

    expect(describeExchangeRates(view, 'en-AU')[0]?.currentText).toBe(expectedText);
  });

  it.each([
    ['2027-01-09T09:00:00.001Z', null],
    ['2027-01-09T09:00:00.000Z', 'Stale rates: they were over a day old when this analysis ran.'],
  ])(
    'judges rates fetched at %s by their age at the time of the run',
    (fetchedAt, expectedNote) => {
      const view = buildResultView([{}], { fxSnapshot: buildFxRates({ fetchedAt }) });

      expect(describeStaleRates(view)).toBe(expectedNote);
    },
  );

  it('says when no rates were available', () => {
    expect(describeFxSource(buildResultView([{}], { fxSnapshot: null }), 'en-AU')).toMatch(
      /^No exchange rates were available/,
    );
  });
});
