import { findEpisode } from './episodes';
import {
  calculateHistoricalReturn,
  getSimilarEpisodes,
  isOppositeToHistory,
  rankHistoricalReturns,
} from './history';

const RATE_SHOCK = findEpisode('rate-shock-2022')!;
const FINANCIAL_CRISIS = findEpisode('global-financial-crisis-2007')!;
const FTX_COLLAPSE = findEpisode('ftx-collapse-2022')!;

function buildWeight(benchmarkId: string | null, weightPct = '100', exposureCurrency = 'USD') {
  return {
    ticker: benchmarkId ?? 'UNKNOWN',
    exchange: 'NYSE',
    benchmarkId,
    weightPct,
    exposureCurrency,
  };
}

describe('calculateHistoricalReturn in the 2022 rate shock', () => {
  it('returns the benchmark’s change when the exposure is the base currency', () => {
    const allocation = { baseCurrency: 'USD', holdings: [buildWeight('sp500')] };

    expect(calculateHistoricalReturn(allocation, RATE_SHOCK).returnPct).toBe('-24.5');
  });

  it('compounds the move of the exposure currency', () => {
    const allocation = { baseCurrency: 'AUD', holdings: [buildWeight('sp500')] };

    // 0.755 / 0.872 − 1
    expect(Number(calculateHistoricalReturn(allocation, RATE_SHOCK).returnPct)).toBeCloseTo(
      -13.4,
      1,
    );
  });

  it('gives a hedged fund no currency effect', () => {
    const allocation = { baseCurrency: 'AUD', holdings: [buildWeight('sp500', '100', 'AUD')] };

    expect(calculateHistoricalReturn(allocation, RATE_SHOCK).returnPct).toBe('-24.5');
  });

  it('weights the holdings', () => {
    const holdings = [buildWeight('asx200', '50', 'AUD'), buildWeight('bitcoin', '50')];

    const { returnPct } = calculateHistoricalReturn({ baseCurrency: 'AUD', holdings }, RATE_SHOCK);

    // (0.893 + 0.412 / 0.872) / 2 − 1
    expect(Number(returnPct)).toBeCloseTo(-31.7, 1);
  });

  it('derives a cross rate from two US dollar rates', () => {
    const allocation = { baseCurrency: 'AUD', holdings: [buildWeight('ftse100', '100', 'GBP')] };

    // 0.924 × 0.824 / 0.872 − 1
    expect(Number(calculateHistoricalReturn(allocation, RATE_SHOCK).returnPct)).toBeCloseTo(
      -12.69,
      2,
    );
  });

  it('counts cash as covered, with a return of zero', () => {
    const allocation = {
      baseCurrency: 'USD',
      holdings: [buildWeight('sp500', '40')],
      cashPct: '60',
    };

    expect(calculateHistoricalReturn(allocation, RATE_SHOCK)).toMatchObject({
      returnPct: '-9.8',
      coveragePct: '100',
    });
  });

  it.each([
    { baseCurrency: 'USD', exposureCurrency: 'CHF' },
    { baseCurrency: 'CHF', exposureCurrency: 'USD' },
  ])(
    'excludes and names a currency that the table lacks: %o',
    ({ baseCurrency, exposureCurrency }) => {
      const allocation = {
        baseCurrency,
        holdings: [buildWeight('sp500', '100', exposureCurrency)],
      };

      expect(calculateHistoricalReturn(allocation, RATE_SHOCK)).toMatchObject({
        returnPct: '-24.5',
        excludedCurrencies: ['CHF'],
      });
    },
  );

  it('needs no rate for a holding in a base currency that the table lacks', () => {
    const allocation = { baseCurrency: 'CHF', holdings: [buildWeight('sp500', '100', 'CHF')] };

    expect(calculateHistoricalReturn(allocation, RATE_SHOCK).excludedCurrencies).toEqual([]);
  });

  it('reports full coverage for rounded weights that total less than 100', () => {
    const holdings = [
      buildWeight('sp500', '33.3'),
      buildWeight('gold', '33.3'),
      buildWeight('oil', '33.3'),
    ];

    expect(
      calculateHistoricalReturn({ baseCurrency: 'USD', holdings }, RATE_SHOCK).coveragePct,
    ).toBe('100');
  });
});

describe('calculateHistoricalReturn with a missing figure', () => {
  function applyFinancialCrisis(sp500Pct: string, bitcoinPct: string) {
    const holdings = [buildWeight('sp500', sp500Pct), buildWeight('bitcoin', bitcoinPct)];
    return calculateHistoricalReturn({ baseCurrency: 'USD', holdings }, FINANCIAL_CRISIS);
  }

  it('states the coverage', () => {
    expect(applyFinancialCrisis('80', '20').coveragePct).toBe('80');
  });

  it('names the omitted holding', () => {
    expect(applyFinancialCrisis('80', '20').omittedHoldings).toMatchObject([{ ticker: 'bitcoin' }]);
  });

  it('does not count the omitted holding as a return of zero', () => {
    expect(applyFinancialCrisis('80', '20').returnPct).toBe('-55.2');
  });

  it.each([
    ['50', '50', '-55.2'],
    ['49.99', '50.01', null],
    ['0', '100', null],
  ])('with %s%% covered and %s%% omitted, returns %s', (coveredPct, omittedPct, expectedPct) => {
    expect(applyFinancialCrisis(coveredPct, omittedPct).returnPct).toBe(expectedPct);
  });

  it.each([null, 'unlisted', 'usTenYearYield'])(
    'omits a holding whose benchmarkId is %s',
    (benchmarkId) => {
      const allocation = { baseCurrency: 'USD', holdings: [buildWeight(benchmarkId)] };

      expect(calculateHistoricalReturn(allocation, RATE_SHOCK).coveragePct).toBe('0');
    },
  );
});

describe('rankHistoricalReturns', () => {
  it('puts the worst episodes first', () => {
    const returns = rankHistoricalReturns({
      baseCurrency: 'USD',
      holdings: [buildWeight('sp500')],
    });

    expect(returns.slice(0, 3).map(({ episode }) => episode.id)).toEqual([
      'global-financial-crisis-2007',
      'dot-com-bust-2000',
      'covid-crash-2020',
    ]);
  });

  it('puts the episodes without a total last', () => {
    const returns = rankHistoricalReturns({
      baseCurrency: 'USD',
      holdings: [buildWeight('bitcoin')],
    });

    expect(returns.map(({ returnPct }) => returnPct !== null)).toEqual([
      ...Array(11).fill(true),
      ...Array(6).fill(false),
    ]);
  });
});

describe('getSimilarEpisodes', () => {
  it('skips unknown and repeated ids', () => {
    const episodeIds = ['rate-shock-2022', 'unlisted', 'rate-shock-2022'];

    expect(getSimilarEpisodes({ episodeIds })).toEqual([RATE_SHOCK]);
  });
});

describe('isOppositeToHistory', () => {
  it.each([
    ['a rise against falls', 'sp500', '5', [RATE_SHOCK, FINANCIAL_CRISIS], true],
    ['a fall against a rise', 'sp500', '-5', [FTX_COLLAPSE], true],
    ['a rise against the only measured fall', 'bitcoin', '5', [RATE_SHOCK, FINANCIAL_CRISIS], true],
    ['a rise against a fall and a rise', 'sp500', '5', [RATE_SHOCK, FTX_COLLAPSE], false],
    ['a flat projection', 'sp500', '-0.4', [FTX_COLLAPSE], false],
    ['no figure', 'bitcoin', '5', [FINANCIAL_CRISIS], false],
    ['no benchmark', null, '5', [RATE_SHOCK], false],
    ['no similar episode', 'sp500', '5', [], false],
  ])('judges %s', (_name, benchmarkId, priceChangePct, episodes, isExpected) => {
    expect(isOppositeToHistory({ benchmarkId, priceChangePct }, episodes)).toBe(isExpected);
  });
});
