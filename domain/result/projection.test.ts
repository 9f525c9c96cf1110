import { buildHolding, buildPortfolio, buildProjection, buildResult } from '@/test/builders';
import { calculateProjection } from './projection';

const twoListings = buildResult({
  portfolio: buildPortfolio({
    holdings: [
      buildHolding({ ticker: 'SOL', exchange: 'ASX', quantity: '1', unitPrice: '50' }),
      buildHolding({
        ticker: 'SOL',
        exchange: 'Crypto',
        quantity: '1',
        unitPrice: '100',
        currency: 'USD',
      }),
    ],
  }),
  projections: [
    buildProjection({ ticker: 'SOL', exchange: 'Crypto', pctChange: '-40' }),
    buildProjection({ ticker: 'SOL', exchange: 'ASX', pctChange: '4' }),
  ],
});

describe('calculateProjection', () => {
  it('sums weight × change', () => {
    // 25% × 4% + 75% × −40%, of A$200
    expect(calculateProjection(twoListings)).toMatchObject({
      totalValue: '200',
      overallPct: '-29',
      overallAmount: '-58',
    });
  });

  it('matches projections to holdings by ticker and exchange', () => {
    expect(calculateProjection(twoListings).holdings).toMatchObject([
      { exchange: 'ASX', changeAmount: '2' },
      { exchange: 'Crypto', changeAmount: '-60' },
    ]);
  });

  it('gives the exact overall change for recurring weights', () => {
    const tickers = ['A', 'B', 'C'];
    const result = buildResult({
      portfolio: buildPortfolio({ holdings: tickers.map((ticker) => buildHolding({ ticker })) }),
      projections: tickers.map((ticker) => buildProjection({ ticker, pctChange: '10.05' })),
    });

    expect(calculateProjection(result).overallPct).toBe('10.05');
  });

  it('throws rather than skip a holding that has no projection', () => {
    expect(() => calculateProjection(buildResult({ projections: [] }))).toThrow('no entry');
  });
});
