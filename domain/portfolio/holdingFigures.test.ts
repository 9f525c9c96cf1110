import { buildFxRates, buildHolding } from '@/test/builders';
import { formatHoldingFigures } from './holdingFigures';

const portfolio = {
  baseCurrency: 'AUD',
  holdings: [buildHolding(), buildHolding({ currency: 'USD' })],
};

it('formats values in the base currency, with their weights', () => {
  expect(formatHoldingFigures(portfolio, buildFxRates(), 'en-AU')).toMatchObject([
    { valueText: 'A$450.00', weightText: '40.0%' },
    { valueText: 'A$675.00', weightText: '60.0%' },
  ]);
});

it('leaves a value without a rate in its own currency, and gives no weights', () => {
  expect(formatHoldingFigures(portfolio, null, 'en-AU')).toMatchObject([
    { valueText: 'A$450.00', weightText: null },
    { valueText: 'US$450.00', weightText: null },
  ]);
});
