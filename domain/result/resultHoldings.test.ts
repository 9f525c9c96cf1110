import { buildResultView } from '@/test/resultViews';
import { sortHoldings } from './resultHoldings';

const { holdings } = buildResultView([
  { ticker: 'CBA', unitPrice: '600', pctChange: '-1', confidence: 70 },
  { ticker: 'ANZ', unitPrice: '100', pctChange: '-20', confidence: 90 },
  { ticker: 'BHP', unitPrice: '300', pctChange: '10', confidence: 40 },
]);

it.each([
  ['effect', ['BHP', 'ANZ', 'CBA']],
  ['fall', ['ANZ', 'CBA', 'BHP']],
  ['rise', ['BHP', 'CBA', 'ANZ']],
  ['weight', ['CBA', 'BHP', 'ANZ']],
  ['confidence', ['BHP', 'CBA', 'ANZ']],
  ['ticker', ['ANZ', 'BHP', 'CBA']],
] as const)('sorts by %s', (order, expectedTickers) => {
  expect(sortHoldings(holdings, order).map(({ ticker }) => ticker)).toEqual(expectedTickers);
});
