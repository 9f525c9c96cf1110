import fc from 'fast-check';
import { findRateViolation } from './validateRate';

/** By default, one US dollar is A$1.50 now. */
function findUsdViolation(strongerCurrency, changePct, projectedRate, currentRate = 1.5) {
  const rate = { currency: 'USD', strongerCurrency, changePct, currentRate, projectedRate };
  return findRateViolation(rate, 'AUD');
}

it.each([
  ['a rise', 'USD', 4, 1.56],
  ['a fall', 'AUD', -10, 1.35],
  ['no change', null, 0, 1.5],
  ['a flat move with any strongerCurrency', 'AUD', 0.2, 1.503],
  ['a rounded changePct', 'USD', 20, 1.818],
  ['a move to the reciprocal of the current rate', 'AUD', -55.6, 0.6667],
  ['a hyperinflation of the base currency', 'USD', 9900, 150],
])('accepts %s', (_name, strongerCurrency, changePct, projectedRate) => {
  expect(findUsdViolation(strongerCurrency, changePct, projectedRate)).toBeNull();
});

it.each([
  ['an inverted rise', 'USD', 20, 0.5556, 'give 1.800'],
  ['an inverted fall', 'AUD', -10, 0.7407, 'give 1.350'],
  ['an inverted unchanged rate', null, 0, 0.6667, 'give 1.500'],
  ['a rate in cents', 'USD', 20, 180, 'give 1.800'],
  ['the base currency’s changePct', 'USD', -25, 2, 'give 1.125'],
  ['a changePct derived from an inverted rate', 'USD', -66.7, 0.5, 'strengthens AUD'],
  ['a rate derived from the base currency’s changePct', 'USD', -25, 1.125, 'strengthens AUD'],
  ['a move without a strongerCurrency', null, 4, 1.56, 'strongerCurrency is null'],
])('rejects %s', (_name, strongerCurrency, changePct, projectedRate, expectedText) => {
  expect(findUsdViolation(strongerCurrency, changePct, projectedRate)).toContain(expectedText);
});

it('rejects an inversion near parity that reverses the move', () => {
  expect(findUsdViolation('USD', 0.8, 0.992, 1)).toContain('strengthens AUD');
});

it('rejects the inversion of any rate that is at least 1.5% from parity', () => {
  const rates = fc.oneof(
    fc.double({ min: 0.0001, max: 0.985, noNaN: true }),
    fc.double({ min: 1.015, max: 10_000, noNaN: true }),
  );
  const changes = fc.integer({ min: -90, max: 500 });

  fc.assert(
    fc.property(rates, changes, (rate, changePct) => {
      const currentRate = rate / (1 + changePct / 100);
      const strongerCurrency = changePct > 0 ? 'USD' : 'AUD';

      expect(findUsdViolation(strongerCurrency, changePct, 1 / rate, currentRate)).not.toBeNull();
    }),
    { seed: 1, numRuns: 500 },
  );
});
