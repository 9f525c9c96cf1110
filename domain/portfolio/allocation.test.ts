import { calculateAllocation } from './allocation';

function buildValuedHolding(assetType, weightPct) {
  return { holding: { assetType }, value: weightPct, weightPct };
}

it('sums the weights of each type that is held, in a fixed order', () => {
  const holdings = [
    buildValuedHolding('crypto', '10'),
    buildValuedHolding('stock', '60.5'),
    buildValuedHolding('stock', '29.5'),
  ];

  expect(calculateAllocation(holdings)).toEqual([
    { assetType: 'stock', weightPct: '90' },
    { assetType: 'crypto', weightPct: '10' },
  ]);
});
