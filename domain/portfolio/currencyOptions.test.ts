import { buildFxRates } from '@/test/builders';
import {
  describeCurrency,
  getDefaultBaseCurrency,
  listBaseCurrencies,
  listHoldingCurrencies,
  searchCurrencies,
} from './currencyOptions';

it('lists the common currencies, then the rest of the feed in code order', () => {
  const fxRates = buildFxRates({ rates: { ZAR: '17', USD: '1', BRL: '5' } });

  expect(listHoldingCurrencies(fxRates).join(' ')).toBe(
    'AUD USD EUR GBP GBX CAD NZD HKD SGD JPY CHF BRL ZAR',
  );
});

it('does not offer pence as a base currency', () => {
  expect(listBaseCurrencies(null)).not.toContain('GBX');
});

it.each([
  ['USD', 'USD · US dollar'],
  ['ZZZ', 'ZZZ'],
])('describes %s as %s', (currency, expected) => {
  expect(describeCurrency(currency)).toBe(expected);
});

it.each([
  [' us ', ['USD', 'AUD']],
  ['yen', ['JPY']],
  ['', ['AUD', 'USD', 'JPY']],
  ['doubloon', []],
])('finds codes before names for "%s"', (query, expected) => {
  expect(searchCurrencies(['AUD', 'USD', 'JPY'], query)).toEqual(expected);
});

it.each([
  ['en-AU', 'AUD'],
  ['de-DE', 'USD'],
])('proposes the base currency of %s', (locale, expected) => {
  expect(getDefaultBaseCurrency(locale)).toBe(expected);
});
