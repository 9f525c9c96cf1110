import { buildFxRates, buildHolding } from '@/test/builders';
import { createHoldingForm } from './holdingForm';
import { calculateHoldingPreview } from './holdingPreview';

const form = createHoldingForm(buildHolding({ currency: 'USD' }), 'en-AU');
const portfolio = { otherHoldings: [buildHolding()], baseCurrency: 'AUD' };

it('values the typed holding beside the others', () => {
  expect(calculateHoldingPreview(form, portfolio, buildFxRates(), 'en-AU')).toEqual({
    nativeValue: '450',
    rate: '1.5',
    baseValue: '675',
    weightPct: '60',
  });
});

it('gives only the native value without rates', () => {
  expect(calculateHoldingPreview(form, portfolio, null, 'en-AU')).toEqual({
    nativeValue: '450',
    rate: null,
    baseValue: null,
    weightPct: null,
  });
});

it('gives only the rate while the quantity is invalid', () => {
  expect(
    calculateHoldingPreview({ ...form, quantity: '0' }, portfolio, buildFxRates(), 'en-AU'),
  ).toEqual({ nativeValue: null, rate: '1.5', baseValue: null, weightPct: null });
});
