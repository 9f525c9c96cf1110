import { buildAssumptions, buildProjection } from '@/test/builders';
import { buildResultView } from '@/test/resultViews';
import { createBreakdownRows } from './episodeBreakdown';
import { findEpisode } from './episodes';
import { calculateHistoricalReturn } from './history';
import {
  createHistoryComparison,
  describeBenchmarkHistory,
  describeCoverage,
  formatEpisodePeriod,
} from './historyText';

const RATE_SHOCK = findEpisode('rate-shock-2022')!;
const FINANCIAL_CRISIS = findEpisode('global-financial-crisis-2007')!;

describe('formatEpisodePeriod', () => {
  it.each([
    [RATE_SHOCK, '3 Jan – 12 Oct 2022 · 9 months'],
    [FINANCIAL_CRISIS, '9 Oct 2007 – 9 Mar 2009 · 17 months'],
  ])('gives the dates and the duration of episode %#', (episode, expectedText) => {
    expect(formatEpisodePeriod(episode, 'en-AU')).toBe(expectedText);
  });
});

describe('describeCoverage', () => {
  it.each([
    ['80', '20', 'Covers 80.0%'],
    ['99.99', '0.01', 'Covers just under 100%'],
    ['49.99', '50.01', 'Covers just under 50%, too little for a total'],
    ['10', '90', 'Covers 10.0%, too little for a total'],
  ])('describes %s covered and %s omitted', (coveredValue, omittedValue, expectedText) => {
    const view = buildResultView([
      { unitPrice: coveredValue },
      { ticker: 'XYZ', benchmarkId: null, unitPrice: omittedValue },
    ]);

    expect(describeCoverage(calculateHistoricalReturn(view, RATE_SHOCK), 'en-AU')).toBe(
      expectedText,
    );
  });
});

describe('createHistoryComparison', () => {
  it('names the holdings that an episode leaves out', () => {
    const view = buildResultView([{}, { ticker: 'XYZ', benchmarkId: null }]);

    expect(createHistoryComparison(view, 'en-AU').episodeRows[0]?.details).toContain(
      'Covers 50.0% · Leaves out XYZ',
    );
  });

  it('says that currency moves are excluded for a currency that the table lacks', () => {
    const view = buildResultView([{ exposureCurrency: 'CHF' }]);

    expect(createHistoryComparison(view, 'en-AU').note).toContain(
      'Currency moves are excluded for CHF',
    );
  });

  it('says when no episode is similar', () => {
    const view = buildResultView([{}], { assumptions: buildAssumptions({ episodeIds: [] }) });

    expect(createHistoryComparison(view, 'en-AU')).toMatchObject({
      episodeRows: [],
      note: 'The AI found no past episode similar to this scenario.',
    });
  });
});

describe('describeBenchmarkHistory', () => {
  it('gives the benchmark’s change during each episode, or null', () => {
    const projection = buildProjection({ benchmarkId: 'bitcoin' });

    expect(
      describeBenchmarkHistory(projection, [RATE_SHOCK, FINANCIAL_CRISIS]).changes,
    ).toMatchObject([
      { label: 'During the 2022 rate shock', pct: '-58.8' },
      { label: 'During the global financial crisis', pct: null },
    ]);
  });

  it('says when no benchmark represents the holding', () => {
    const projection = buildProjection({ benchmarkId: null });

    expect(describeBenchmarkHistory(projection, [RATE_SHOCK]).summary).toMatch(
      /^No benchmark represents/,
    );
  });
});

describe('createBreakdownRows', () => {
  it('lists the largest effect first and omitted holdings last', () => {
    const view = buildResultView([
      { ticker: 'XYZ', benchmarkId: null },
      { ticker: 'BHP' },
      { ticker: 'BTC', benchmarkId: 'bitcoin', exposureCurrency: 'USD' },
    ]);

    expect(createBreakdownRows(calculateHistoricalReturn(view, RATE_SHOCK), 'en-AU')).toMatchObject(
      [
        { ticker: 'BTC', explanation: 'Bitcoin −58.8%\nCurrency (USD) +14.7%' },
        { ticker: 'BHP', explanation: 'Australian shares (ASX 200)', pct: '-10.7' },
        { ticker: 'XYZ', explanation: 'No benchmark represents it', pct: null },
      ],
    );
  });
});
