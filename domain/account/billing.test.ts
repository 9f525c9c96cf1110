import { calculateSavingPct, sortPlans, type StorePlan } from './billing';

function buildPlan(period: StorePlan['period'], price: string, currency = 'AUD'): StorePlan {
  return { id: period, period, price, currency, displayPrice: price };
}

describe('calculateSavingPct', () => {
  it.each([
    ['79.99', '9.99', 33], // 1 − 79.99 / 119.88 = 33.3%
    ['60.01', '10', 49], // 49.99% is not rounded up
    ['60', '10', 50],
    ['120', '10', null],
    ['130', '10', null],
    ['120', '0', null],
  ])('gives annual %s against monthly %s a saving of %s', (annualPrice, monthlyPrice, expected) => {
    const annualPlan = buildPlan('year', annualPrice);
    expect(calculateSavingPct(annualPlan, [buildPlan('month', monthlyPrice)])).toBe(expected);
  });

  it('does not compare prices in different currencies', () => {
    expect(
      calculateSavingPct(buildPlan('year', '60'), [buildPlan('month', '10', 'USD')]),
    ).toBeNull();
  });
});

it('sorts the plan with the lowest monthly price first', () => {
  const plans = sortPlans([buildPlan('month', '9.99'), buildPlan('year', '79.99')]);
  expect(plans.map(({ period }) => period)).toEqual(['year', 'month']);
});
