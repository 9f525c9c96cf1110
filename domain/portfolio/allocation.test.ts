import { calculateAllocation } from './allocation';

function buildHoldingValue(assetType, value) {
  return { holding: { assetType }, value };
}

it('weighs each type that is held, in a fixed order', () => {
  const holdings = [
    buildHoldingValue('crypto', '20'),
    buildHoldingValue('stock', '121'),
    buildHoldingValue('stock', '59'),
  ];

  expect(calculateAllocation(holdings, '200')).toEqual([
    { assetType: 'stock', weightPct: '90' },
    { assetType: 'crypto', weightPct: '10' },
  ]);
});
