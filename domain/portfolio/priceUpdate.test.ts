import { buildHoldings } from '@/test/builders';
import { parsePriceUpdate } from './priceUpdate';

const NOW = '2027-03-01T00:00:00.000Z';
const holdings = buildHoldings(2);

function updateSecondPrice(text, isUnchangedConfirmed = false) {
  const options = { isUnchangedConfirmed, locale: 'en-AU', now: new Date(NOW) };
  return parsePriceUpdate(holdings, new Map([[holdings[1].id, text]]), options);
}

it('returns only the changed holding', () => {
  expect(updateSecondPrice('$1,050.50').holdings).toEqual([
    { ...holdings[1], unitPrice: '1050.5', priceUpdatedAt: NOW },
  ]);
});

it('treats a retyped price as unchanged', () => {
  expect(updateSecondPrice('45.00').holdings).toEqual([]);
});

it('renews a confirmed price without changing it', () => {
  expect(updateSecondPrice('50', true).holdings[0]).toEqual({
    ...holdings[0],
    priceUpdatedAt: NOW,
  });
});

it('gives the index of an invalid price', () => {
  expect(updateSecondPrice('')).toEqual({ status: 'invalid', firstInvalidIndex: 1 });
});
