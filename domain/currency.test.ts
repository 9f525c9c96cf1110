import { normaliseCurrencyCode } from './currency';

describe('normaliseCurrencyCode', () => {
  it.each([
    ['GBp', 'GBX'],
    ['gbp', 'GBP'],
    [' aud ', 'AUD'],
  ])('reads "%s" as %s', (text, expected) => {
    expect(normaliseCurrencyCode(text)).toBe(expected);
  });
});
