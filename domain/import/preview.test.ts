import { buildFxRates, buildHolding, buildPortfolio, TEST_TIMESTAMP } from '@/test/builders';
import { buildPastedLines, parseOrThrow } from '@/test/imports';
import type { Holding } from '../portfolio/holding';
import { createHolding, createPreview } from './preview';
import { describeCapacity } from './previewText';
import { proposeLines, summariseSelection } from './selection';

const NOW = new Date('2027-02-01T00:00:00.000Z');
const penceHolding = buildHolding({
  ticker: 'LGEN',
  exchange: 'LSE',
  unitPrice: '231.5',
  currency: 'GBX',
});

function buildPreview(text, { holdings = [] as Holding[], answers = {} } = {}) {
  return createPreview({
    parsedImport: parseOrThrow(text),
    portfolio: buildPortfolio({ holdings }),
    fxRates: buildFxRates(),
    answers,
    corrections: {},
  });
}

function importHoldings(text, holdings) {
  return buildPreview(text, { holdings }).rows.map((row) => createHolding(row, () => 'new', NOW));
}

describe('questions', () => {
  it('asks once for all rows that lack the same facts', () => {
    expect(buildPreview('BHP 1 45\nCBA 1 158\nWES.AX 1 80').questions).toMatchObject([
      { tickers: ['BHP', 'CBA'], market: { exchange: 'ASX', currency: 'AUD' } },
    ]);
  });

  it('proposes an exchange for each stated currency', () => {
    expect(buildPreview('KO 1 60 USD\nSAP 1 200 EUR').questions).toMatchObject([
      { market: { exchange: 'NASDAQ' } },
      { market: { exchange: 'XETRA' } },
    ]);
  });

  it('proposes the currency of the exchange that the user chose', () => {
    const { rows } = buildPreview('700 1 585', { answers: { '|': { exchange: 'HKEX' } } });

    expect(rows).toMatchObject([{ draft: { ticker: '0700', currency: 'HKD' } }]);
  });

  it('asks nothing about a holding that is already there', () => {
    expect(buildPreview('BHP 1 45', { holdings: [buildHolding()] }).questions).toEqual([]);
  });

  it('asks for the currency of a derived price, even for an existing holding', () => {
    const { questions } = buildPreview('Symbol,Qty,Value\nLGEN,2,9', { holdings: [penceHolding] });

    expect(questions).toMatchObject([{ isExchangeMissing: false, isCurrencyMissing: true }]);
  });
});

describe('importing again', () => {
  it('keeps the id, note and type of the holding', () => {
    const holding = buildHolding({ assetType: 'etf', note: 'Core' });

    expect(importHoldings('bhp 12 47', [holding])).toEqual([
      { ...holding, quantity: '12', unitPrice: '47', priceUpdatedAt: NOW.toISOString() },
    ]);
  });

  it.each(['LGEN 5 2.45 GBP', 'LGEN 5 2.45', 'LGEN 5 245', 'LGEN.L 5 245'])(
    'keeps a holding in pence given %s',
    (text) => {
      expect(importHoldings(text, [penceHolding])).toMatchObject([
        { id: penceHolding.id, unitPrice: '245', currency: 'GBX' },
      ]);
    },
  );

  it('keeps the price and its date when the file has no price', () => {
    expect(importHoldings('BHP 12', [buildHolding()])).toMatchObject([
      { quantity: '12', unitPrice: '45', priceUpdatedAt: TEST_TIMESTAMP },
    ]);
  });

  it.each(['KO 5 61', 'KO 5 61 USD', 'NASDAQ:KO 5 61'])(
    'updates an NYSE holding given %s',
    (text) => {
      const holding = buildHolding({ ticker: 'KO', exchange: 'NYSE', currency: 'USD' });

      expect(importHoldings(text, [holding])).toMatchObject([
        { id: holding.id, exchange: 'NYSE', quantity: '5' },
      ]);
    },
  );

  it('does not update a coin from a fund that has the same ticker', () => {
    const coin = buildHolding({ ticker: 'BTC', exchange: 'Crypto', assetType: 'crypto' });

    expect(importHoldings('Symbol,Qty,Price,Type\nBTC,5,40,ETF', [coin])).toMatchObject([
      { id: 'new' },
    ]);
  });

  it('does not update a holding in another currency that has the same ticker', () => {
    expect(importHoldings('BHP 1 60 USD', [buildHolding()])).toMatchObject([{ id: 'new' }]);
  });
});

describe('problems', () => {
  it.each([
    ['BHP.AX 1 45\nCBA.AX 2', 'Price missing'],
    ['BHP.AX 1 45\nBHP 2 45', 'Same holding as line 1'],
    ['BHP.AX 1 45\nCBA.AX 1234567890123456 45', 'Needs a correction'],
  ])('marks the second row of %j', (text, problem) => {
    expect(buildPreview(text).rows).toMatchObject([{ problem: null }, { problem }]);
  });
});

describe('the holding limit', () => {
  it('proposes the largest new holdings that fit, by value in the base currency', () => {
    const { rows } = buildPreview('A.AX 1 100\nB.L 1 900\nC 1 90 USD');

    expect(proposeLines(rows, 48)).toEqual(new Set([1, 3]));
  });

  it('proposes an update even when the portfolio is full', () => {
    const { rows } = buildPreview('CBA.AX 9 158\nBHP.AX 1 45', { holdings: [buildHolding()] });

    expect(proposeLines(rows, 50)).toEqual(new Set([2]));
  });

  it.each([
    [49, 'We ticked the largest new holding.'],
    [48, 'We ticked the largest 2 new holdings.'],
  ])('describes the proposal beside %i holdings', (holdingCount, expected) => {
    expect(
      describeCapacity(
        summariseSelection([], () => true, holdingCount),
        'en-AU',
      ),
    ).toContain(expected);
  });

  it('states the share of the value that is selected', () => {
    const { rows } = buildPreview(buildPastedLines(4));

    // (30 + 40) / (10 + 20 + 30 + 40)
    expect(summariseSelection(rows, ({ line }) => line > 2, 48)).toMatchObject({
      isOverCapacity: true,
      excessCount: 0,
      sharePct: '70',
    });
  });
});
