import { buildFxRates, buildHolding } from '@/test/builders';
import { formatMoney } from '../money';
import { calculateValuation } from './valuation';

function formatValuation(holdings, baseCurrency, fxRates = null) {
  const valuation = calculateValuation({ holdings, baseCurrency }, fxRates);
  return {
    total: formatMoney(valuation.totalValue, baseCurrency, 'en-AU'),
    rows: valuation.holdings.map(({ value }) => formatMoney(value, baseCurrency, 'en-AU')),
  };
}

describe('calculateValuation', () => {
  it.each([
    ['100', '365.2', 'GBX', 'GBP', '£365.20'],
    ['50000000', '0.00001234', 'USD', 'USD', 'US$617.00'],
    ['3', '2850.5', 'JPY', 'JPY', '¥8,552'],
  ])('values %s at %s %s in %s without rates', (quantity, unitPrice, currency, base, expected) => {
    const holding = buildHolding({ quantity, unitPrice, currency });

    expect(formatValuation([holding], base).total).toBe(expected);
  });

  it('converts pence to a third currency through the pound', () => {
    const holding = buildHolding({ quantity: '100', unitPrice: '365.2', currency: 'GBX' });

    // £365.20 × 1.5 / 0.75
    expect(formatValuation([holding], 'AUD', buildFxRates()).total).toBe('A$730.40');
  });

  it('rounds the total of the unrounded rows', () => {
    const holding = buildHolding({ quantity: '1', unitPrice: '10.005' });

    expect(formatValuation([holding, holding, holding], 'AUD')).toEqual({
      rows: ['A$10.01', 'A$10.01', 'A$10.01'],
      total: 'A$30.02',
    });
  });

  it('weights holdings by their value in the base currency', () => {
    const holdings = [
      buildHolding({ quantity: '1', unitPrice: '50', currency: 'AUD' }),
      buildHolding({ quantity: '1', unitPrice: '100', currency: 'USD' }),
    ];

    const valuation = calculateValuation({ holdings, baseCurrency: 'AUD' }, buildFxRates());

    expect(valuation.holdings.map(({ weightPct }) => weightPct)).toEqual(['25', '75']);
  });

  it.each([
    ['there are no rates', null],
    ['the rates lack the currency', buildFxRates({ rates: { AUD: '1.5' } })],
  ])('gives no total when %s', (_condition, fxRates) => {
    const holdings = [buildHolding({ currency: 'AUD' }), buildHolding({ currency: 'USD' })];

    expect(calculateValuation({ holdings, baseCurrency: 'AUD' }, fxRates)).toEqual({
      status: 'missing_rate',
      missingCurrencies: ['USD'],
    });
  });

  it('values an empty portfolio at zero', () => {
    expect(formatValuation([], 'AUD').total).toBe('A$0.00');
  });
});
