import { buildHolding, buildPortfolio, buildResult } from '@/test/builders';
import { createComparison, parseComparedRunIds } from './comparison';
import type { Holding } from '../portfolio/holding';

function buildNamedResult(holdings: Partial<Holding>[], baseCurrency = 'AUD') {
  const portfolio = buildPortfolio({ baseCurrency, holdings: holdings.map(buildHolding) });
  return { name: 'Rate spike', result: buildResult({ portfolio }) };
}

describe('createComparison', () => {
  it('gives a null cell where a result lacks the holding', () => {
    const { rows } = createComparison([
      buildNamedResult([{ ticker: 'BHP' }]),
      buildNamedResult([{ ticker: 'CBA' }, { ticker: 'BHP' }]),
    ]);

    expect(rows).toMatchObject([
      { ticker: 'BHP', cells: [{ pctChange: '-10' }, { pctChange: '-10' }] },
      { ticker: 'CBA', cells: [null, { pctChange: '-10' }] },
    ]);
  });

  it('gives one ticker on two exchanges two rows', () => {
    const { rows } = createComparison([
      buildNamedResult([{ ticker: 'SOL', exchange: 'ASX' }]),
      buildNamedResult([{ ticker: 'SOL', exchange: 'Crypto' }]),
    ]);

    expect(rows.map(({ exchange }) => exchange)).toEqual(['ASX', 'Crypto']);
  });

  it('gives two spellings of one listing one row', () => {
    const { rows } = createComparison([
      buildNamedResult([{ ticker: 'BRK.B', exchange: 'NYSE' }]),
      buildNamedResult([{ ticker: 'BRK-B', exchange: 'NYSE' }]),
    ]);

    expect(rows).toHaveLength(1);
  });

  it.each([
    ['AUD', false],
    ['USD', true],
  ])('sets hasMixedCurrencies for AUD beside %s to %s', (baseCurrency, expected) => {
    const comparison = createComparison([
      buildNamedResult([{}]),
      buildNamedResult([{}], baseCurrency),
    ]);

    expect(comparison.hasMixedCurrencies).toBe(expected);
  });
});

describe('parseComparedRunIds', () => {
  it.each([
    ['', null],
    ['a', null],
    ['a,a', null],
    ['a,b', ['a', 'b']],
    ['a,b,c,d', ['a', 'b', 'c', 'd']],
    ['a,b,c,d,e', null],
  ])('parses "%s" as %j', (parameter, expected) => {
    expect(parseComparedRunIds(parameter)).toEqual(expected);
  });
});
