import { getPriceAge } from './priceAge';

const NOW = new Date('2027-01-22T09:00:00.000Z');

function getAgeOf(...timestamps) {
  return getPriceAge(
    timestamps.map((priceUpdatedAt) => ({ priceUpdatedAt })),
    NOW,
  );
}

it('has no age without holdings', () => {
  expect(getAgeOf()).toBeNull();
});

it('describes prices of one age together', () => {
  expect(getAgeOf(NOW.toISOString(), NOW.toISOString()).description).toBe('Prices entered today');
});

it('describes the oldest of different ages', () => {
  expect(getAgeOf(NOW.toISOString(), '2027-01-01T09:00:00.000Z').description).toBe(
    'Oldest price entered 3 weeks ago',
  );
});

it.each([
  ['2027-01-15T09:00:00.001Z', false],
  ['2027-01-15T09:00:00.000Z', true],
])('counts a price of %s as outdated: %s', (timestamp, expected) => {
  expect(getAgeOf(timestamp).isOutdated).toBe(expected);
});
