import { compoundChanges, formatPercent, formatWeight, getDirection } from './percent';

it.each([
  ['0.49', 'flat'],
  ['-0.49', 'flat'],
  ['0.5', 'up'],
  ['-0.5', 'down'],
])('getDirection of %s is %s', (pct, expected) => {
  expect(getDirection(pct)).toBe(expected);
});

it.each([
  ['2', 'en-AU', '+2.0%'],
  ['-10.25', 'en-AU', '−10.3%'],
  ['-0.04', 'en-AU', '0.0%'],
  ['5.5', 'de-DE', '+5,5%'],
])('formatPercent shows %s in %s as %s', (pct, locale, expected) => {
  expect(formatPercent(pct, locale)).toBe(expected);
});

it.each([
  ['100', '100%'],
  ['99.99999999999', '100%'],
  ['99.97', '>99.9%'],
  ['21.64', '21.6%'],
  ['0.01', '<0.1%'],
  ['0', '0%'],
])('formatWeight shows %s as %s', (weightPct, expected) => {
  expect(formatWeight(weightPct, 'en-AU')).toBe(expected);
});

it('compoundChanges multiplies the two growth factors', () => {
  // 0.78 × 1.042 − 1
  expect(compoundChanges('-22', '4.2')).toBe('-18.724');
});
