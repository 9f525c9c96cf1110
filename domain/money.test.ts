import fc from 'fast-check';
import { Decimal } from './decimal';
import {
  formatDecimalInput,
  formatMoney,
  formatMoneyChange,
  formatUnitPrice,
  isAmbiguousDecimalInput,
  parseDecimalInput,
} from './money';

describe('formatMoney', () => {
  it.each([
    ['450', 'AUD', 'en-AU', 'A$450.00'],
    ['617', 'USD', 'en-US', 'US$617.00'],
    ['8551.5', 'JPY', 'en-AU', '¥8,552'],
    ['10.005', 'AUD', 'en-AU', 'A$10.01'],
    ['1.2345', 'KWD', 'en-AU', 'KWD\u00a01.235'],
    ['1234567.891', 'EUR', 'de-DE', '€1.234.567,89'],
    ['1234.5', 'EUR', 'es-ES', '€1.234,50'],
    ['123456789012345678.99', 'GBP', 'en-GB', '£123,456,789,012,345,678.99'],
    ['-554.045', 'AUD', 'en-AU', '−A$554.05'],
    ['-0.004', 'AUD', 'en-AU', 'A$0.00'],
  ])('formats %s %s in %s as %s', (amount, currency, locale, expected) => {
    expect(formatMoney(amount, currency, locale)).toBe(expected);
  });
});

describe('formatMoneyChange', () => {
  it('puts a plus sign before a gain', () => {
    expect(formatMoneyChange('288.64', 'AUD', 'en-AU')).toBe('+A$288.64');
  });
});

describe('formatUnitPrice', () => {
  it.each([
    ['0.00001234', '0.00001234'],
    ['0.000000000001', '0.000000000001'],
    ['89640', '89,640.00'],
  ])('shows %s as %s, without an exponent or rounding', (price, expected) => {
    expect(formatUnitPrice(price, 'USD', 'en-AU')).toBe(expected);
  });
});

describe('parseDecimalInput', () => {
  it.each([
    ['6,83', 'de-DE', '6.83'],
    ['6.83', 'de-DE', '6.83'],
    ['1,234', 'de-DE', '1.234'],
    ['0.125', 'de-DE', '0.125'],
    ['1.234,50', 'de-DE', '1234.5'],
    ['1.234.567', 'de-DE', '1234567'],
    ['1\u202f234,5 €', 'fr-FR', '1234.5'],
    ['1’234.50', 'de-CH', '1234.5'],
    ['1,23,456.5', 'en-IN', '123456.5'],
    ['1,000', 'en-AU', '1000'],
    ['1.234', 'en-AU', '1.234'],
    ['6,83', 'en-AU', '6.83'],
    ['0,125', 'en-AU', '0.125'],
    ['$1,234.56', 'en-AU', '1234.56'],
    [' A$ 45 ', 'en-AU', '45'],
    ['45 AUD', 'en-AU', '45'],
    ['.5', 'en-AU', '0.5'],
    ['5.', 'en-AU', '5'],
    ['007', 'en-AU', '7'],
    ['0.00000012', 'en-AU', '0.00000012'],
    ['-5', 'en-AU', '-5'],
  ])('reads %s in %s as %s', (text, locale, expected) => {
    expect(parseDecimalInput(text, locale)).toBe(expected);
  });

  it.each(['', '$', '.', 'ten', '1e5', '5k', '5 mil', '1.2.3', '1,23,4', '1 2', '45%', '--5'])(
    'refuses "%s"',
    (text) => {
      expect(parseDecimalInput(text, 'en-AU')).toBeNull();
    },
  );

  it('refuses 1.234 in de-DE', () => {
    expect(parseDecimalInput('1.234', 'de-DE')).toBeNull();
  });

  it('reads back every value that formatDecimalInput writes', () => {
    const values = fc
      .tuple(fc.bigInt(1n, 10n ** 15n), fc.integer({ min: 0, max: 12 }))
      .map(([digits, scale]) => Decimal(`${digits}e-${scale}`).toFixed());
    const locales = fc.constantFrom('en-AU', 'de-DE', 'fr-FR', 'de-CH', 'ar-EG');

    fc.assert(
      fc.property(values, locales, (value, locale) => {
        expect(parseDecimalInput(formatDecimalInput(value, locale), locale)).toBe(value);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('isAmbiguousDecimalInput', () => {
  it.each([
    ['1.234', 'de-DE', true],
    ['1,234', 'de-DE', false],
    ['1.234', 'en-AU', false],
    ['abc', 'de-DE', false],
  ])('for %s in %s is %s', (text, locale, expected) => {
    expect(isAmbiguousDecimalInput(text, locale)).toBe(expected);
  });
});
