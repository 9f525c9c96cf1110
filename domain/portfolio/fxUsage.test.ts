import { buildFxRates } from '@/test/builders';
import { listMissingRates, listRequiredRates } from './fxUsage';

function buildExposure(baseCurrency, ...currencies) {
  return { baseCurrency, holdings: currencies.map((currency) => ({ currency })) };
}

it('needs no rate for pence in a portfolio in pounds', () => {
  expect(listRequiredRates([buildExposure('GBP', 'GBX', 'GBP')])).toEqual([]);
});

it('needs the rates of both sides of a conversion', () => {
  expect(listRequiredRates([buildExposure('AUD', 'AUD', 'GBX')])).toEqual(['GBP', 'AUD']);
});

it('names the base currency when that is the rate that the feed lacks', () => {
  expect(listMissingRates([buildExposure('THB', 'USD')], buildFxRates())).toEqual(['THB']);
});
