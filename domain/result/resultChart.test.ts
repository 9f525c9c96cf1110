import { buildResultFromPositions, buildResultView } from '@/test/resultViews';
import { createChartRows } from './resultChart';
import { createSharedResult } from './sharedResult';

const POSITIONS = [
  { ticker: 'BTC', unitPrice: '100', pctChange: '-30' },
  { ticker: 'VAS', unitPrice: '900', pctChange: '5' },
];

it('ranks effects by size and shows them as amounts', () => {
  expect(createChartRows(buildResultView(POSITIONS), 'effect', 'en-AU')).toMatchObject([
    { label: 'VAS', valueText: '+A$45.00' },
    { label: 'BTC', valueText: '−A$30.00' },
  ]);
});

it('ranks changes by size and shows them as percentages', () => {
  expect(createChartRows(buildResultView(POSITIONS), 'change', 'en-AU')).toMatchObject([
    { label: 'BTC', valueText: '−30.0%' },
    { label: 'VAS', valueText: '+5.0%' },
  ]);
});

it('shows effects in percentage points for a shared result', () => {
  const view = createSharedResult(buildResultFromPositions(POSITIONS));

  expect(createChartRows(view, 'effect', 'en-AU')).toMatchObject([
    { valueText: '+4.50 pts' },
    { valueText: '−3.00 pts' },
  ]);
});

it('adds the exchange to a ticker that is on two exchanges', () => {
  const view = buildResultView([
    { ticker: 'SOL' },
    { ticker: 'SOL', exchange: 'Crypto' },
    { ticker: 'BHP' },
  ]);

  expect(createChartRows(view, 'effect', 'en-AU').map(({ label }) => label)).toEqual([
    'SOL (ASX)',
    'SOL (Crypto)',
    'BHP',
  ]);
});
