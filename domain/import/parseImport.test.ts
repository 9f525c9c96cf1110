import fc from 'fast-check';
import { parseOrThrow, summariseImport } from '@/test/imports';
import { parseImport } from './parseImport';
import { findFileProblem } from './source';

const HEADER = 'Symbol,Quantity,Price\n';
const STATEMENT_HEADER = 'Open Positions,Header,DataDiscriminator,Symbol,Quantity,Close Price\n';

function readHoldings(text, options?) {
  return summariseImport(text, options).holdings;
}

describe('layouts', () => {
  const clean = 'Symbol,Quantity,Price\nBHP.AX,10,45.5\nCBA.AX,2,158';

  it.each([
    ['semicolons', clean.replace(/,/g, ';')],
    ['tabs', clean.replace(/,/g, '\t')],
    ['pipes', clean.replace(/,/g, '|')],
    ['spaces', clean.replace(/,/g, ' ')],
    ['padded cells', clean.replace(/,/g, ' ,  ')],
    ['lower case', clean.toLowerCase()],
    ['CRLF', clean.replace(/\n/g, '\r\n')],
    ['CR', clean.replace(/\n/g, '\r')],
    ['a byte-order mark', `\ufeff${clean}`],
    ['empty rows', clean.replace(/\n/g, '\n\n,,\n')],
    ['title rows', `My portfolio\nAs at,8 Jan\n\n${clean}`],
    ['a total row', `${clean}\nTotal,12,`],
    ['a row of units', clean.replace('\n', '\n,units,% of par\n')],
    ['a repeated header', clean.replace('\nCBA', `\n${HEADER}CBA`)],
    ['a later table', `${clean}\n\nDate,Action,Symbol,Quantity\n2026,3,KO,4`],
    ['other headings', 'Avg price,Last,Units,Code\n1,45.5,10,BHP.AX\n1,158,2,CBA.AX'],
    ['an exchange column', 'Ticker,Market,Qty,Price\nBHP,XASX,10,45.5\nCBA,asx,2,158'],
    ['typed lines', 'BHP.AX 10 45.5\nASX:CBA 2 @ $158'],
    ['a list', '- BHP.AX 10 45.5\n2. CBA.AX 2 158'],
    ['sentences', 'BHP.AX: 10 shares at $ 45.5\nCBA.AX x 2 @158'],
    ['dashes', 'BHP.AX - 10 - 45.5\nCBA.AX – 2 – 158'],
    ['the exchange after the ticker', 'BHP ASX 10 45.5\nCBA ASX 2 158'],
    ['Bloomberg tickers', `${HEADER}BHP AU Equity,10,45.5\nCBA AU,2,158`],
    ['an empty first column', '\tBHP.AX\t10\t45.5\n\tCBA.AX\t2\t158'],
    ['zero-width characters', clean.replace(/,/g, ',\u200b')],
    ['mixed separators', 'BHP.AX\t10\t45.5\nCBA.AX 2 158'],
  ])('reads %s like the clean file', (_, text) => {
    expect(summariseImport(text)).toEqual({
      holdings: [
        { ticker: 'BHP', exchange: 'ASX', quantity: '10', unitPrice: '45.5', currency: 'AUD' },
        { ticker: 'CBA', exchange: 'ASX', quantity: '2', unitPrice: '158', currency: 'AUD' },
      ],
      skippedRows: [],
    });
  });

  it('continues after a row that has words in place of its numbers', () => {
    const { holdings, skippedRows } = summariseImport(`${HEADER}XYZ,pending,unknown\nKO,4,60`);

    expect(holdings).toMatchObject([{ ticker: 'KO' }]);
    expect(skippedRows).toEqual([{ line: 2, reason: 'missing_quantity' }]);
  });

  it.each([
    ['unfamiliar headings', 'Thing,Now,How many\nKO,60,4'],
    ['an unfamiliar price heading', 'Symbol,Quantity,Now\nKO,4,60'],
    ['three numbers and no header', 'KO 4 55 60'],
    ['a list of trades', 'Action,Symbol,Quantity,Price\nBuy,KO,4,55'],
  ])('asks for the columns given %s', (_, text) => {
    expect(parseImport(text).status).toBe('needs_columns');
  });

  it('uses the columns that the user picked', () => {
    const columns = { ticker: 0, price: 1, quantity: 2 };

    expect(readHoldings('Thing,Now,How many\nKO,60,4', { columns })).toMatchObject([
      { ticker: 'KO', quantity: '4', unitPrice: '60' },
    ]);
  });
});

describe('cells', () => {
  it.each([
    [
      'Depot\n\nSymbol;Quantity;Price;Currency\nSAP;2;1.234,50;EUR',
      { quantity: '2', unitPrice: '1234.5', currency: 'EUR' },
    ],
    ['AAPL\t1,000\t180.5', { quantity: '1000', unitPrice: '180.5' }],
    [`${HEADER}AAPL,2,$`, { unitPrice: null }],
    [`${HEADER}AAPL,2,0.00`, { unitPrice: null }],
    ['Symbol,Shares,Purchase Price\nAAPL,1,100', { unitPrice: null }],
    [`${HEADER}0700,2,5`, { ticker: '0700' }],
    [`${HEADER}360,2,5`, { ticker: '360' }],
    ['BT-A.L 2 180', { ticker: 'BT.A', exchange: 'LSE', currency: 'GBX' }],
    ['BT-A.L 2 £1.80', { unitPrice: '1.8', currency: 'GBP' }],
    ['BRK B 3 498', { ticker: 'BRK.B', quantity: '3' }],
    ['BTC-EUR 1.5E-05 80000', { exchange: 'Crypto', quantity: '0.000015', currency: 'EUR' }],
    ['Symbol,Qty,Price,Currency\nAZN,2,13250,GBp', { currency: 'GBX' }],
    ['Symbol,Qty,Price,Currency,Value\nAZN,2,13250,GBP,265', { currency: 'GBX' }],
    ['Symbol,Qty,Price,Exchange\nAZN,2,132,LSE', { currency: null }],
    ['Symbol,Qty,Value\nBHP.AX,2,60', { unitPrice: '30', currency: null }],
    [`${HEADER}CASH,2,70`, { ticker: 'CASH' }],
    ['Symbol,Qty,Market Price,Market Price Currency\nKO,2,60,USD', { currency: 'USD' }],
    ['Coin,Amount,Price\nETH,2,3000', { exchange: 'Crypto' }],
    ['Symbol,Qty,Price,Name,Type\nAGG,2,99,Core Bond ETF,Fixed Income & Cash', { ticker: 'AGG' }],
  ])('reads %j', (text, expected) => {
    expect(readHoldings(text)).toMatchObject([expected]);
  });

  it('reads a currency on one typed line and an exchange on the next', () => {
    expect(readHoldings('BHP 10 45 AUD\nKO 4 60 NYSE')).toMatchObject([
      { exchange: null, currency: 'AUD' },
      { exchange: 'NYSE' },
    ]);
  });

  it('applies the currency of a section until the next title', () => {
    expect(readHoldings(`${HEADER}CHESS,,\nBHP,10,45\nInternational,,\nKO,4,60`)).toMatchObject([
      { currency: 'AUD' },
      { currency: null },
    ]);
  });

  it('asks about a number that has two readings', () => {
    expect(parseImport(`${HEADER}KO,4,60\nPLS,10,2.315`)).toMatchObject({
      status: 'needs_decimal_mark',
      ambiguousNumber: { line: 3, withDecimalPoint: '2.315', withDecimalComma: '2315' },
    });
  });

  it('asks when the other cells use both decimal marks', () => {
    expect(parseImport('A\t1,5\t2.5\nB\t1,000\t3').status).toBe('needs_decimal_mark');
  });

  it('applies the decimal mark that the user chose', () => {
    expect(readHoldings('PLS 10 2.315', { decimalMark: ',' })).toMatchObject([
      { unitPrice: '2315' },
    ]);
  });

  it('rounds a quantity to 8 decimal places and names its ticker', () => {
    expect(parseOrThrow('BTC-USD 0.123456789 90000')).toMatchObject({
      positions: [{ quantity: '0.12345679' }],
      roundedTickers: ['BTC'],
    });
  });

  it('reads the type of each security', () => {
    const text = 'Symbol,Qty,Price,Asset type\nKO,1,2,Equity\nSPY,1,2,ETF\nETH,1,2,Cryptocurrency';

    expect(parseOrThrow(text).positions.map(({ assetType }) => assetType)).toEqual([
      'stock',
      'etf',
      'crypto',
    ]);
  });
});

describe('skipped rows', () => {
  it.each([
    [`${HEADER}USD,500,1`, 'cash'],
    ['Symbol,Qty,Last,Action\nKO,3,60,Dividend', 'cash'],
    [`${HEADER}AAPL270618C00260000,1,9`, 'unsupported_asset_type'],
    ['Symbol,Qty,Price,Security type\nT10,1,99,Bond', 'unsupported_asset_type'],
    [`${HEADER}912797KJ5,10000,98.25`, 'unsupported_asset_type'],
    ['Code,Qty,Price,Market\nUSD,100,1.5,FX', 'cash'],
    ['Symbol,Qty,Price,Position Direction\nTSLA,5,310,SHORT', 'non_positive_quantity'],
    [`${HEADER}null,10,98`, 'invalid_ticker'],
    [`${STATEMENT_HEADER}Open Positions,Data.Summary,KO,12,60.5`, 'misaligned_cells'],
    [`${STATEMENT_HEADER}Open Positions.Data,Summary,KO,12,60.5`, 'misaligned_cells'],
    [`${HEADER}TSLA,(5),310`, 'non_positive_quantity'],
    [`${HEADER}TSLA,,`, 'missing_quantity'],
    [`${HEADER}AAPL,1,000,180.5`, 'misaligned_cells'],
    ['KO 4 60\nRio Tinto 10 120', 'invalid_ticker'],
  ])('reports %j as %s', (text, reason) => {
    expect(summariseImport(text).skippedRows).toEqual([{ line: 2, reason }]);
  });
});

describe('refusals', () => {
  it.each([
    ['an empty file', ' \n', /empty/],
    ['a PDF', '%PDF-1.7', /PDF/],
    ['a workbook', 'PK\u0003\u0004', /workbook/],
    ['UTF-16', 'K\u0000O\u0000', /CSV UTF-8/],
    ['text over 2 MB', 'x'.repeat(2 * 1024 * 1024 + 1), /2 MB/],
    ['20,001 lines', 'KO 4 60\n'.repeat(20_001), /20,000 lines/],
    ['prose', 'Hello there', /no holdings/],
    ['an unclosed quotation', `${HEADER}"KO,4,60\nPEP,1,2`, /Line 2/],
  ])('names the cause for %s', (_, text, message) => {
    expect(parseImport(text)).toEqual({
      status: 'failed',
      message: expect.stringMatching(message),
    });
  });

  it.each([
    ['holdings.csv', 2 * 1024 * 1024 + 1, /2 MB/],
    ['holdings.XLSX', 100, /workbook/],
    ['statement.pdf', 100, /PDF/],
  ])('refuses %s of %i bytes before reading it', (name, sizeBytes, message) => {
    expect(findFileProblem({ name, sizeBytes })).toMatch(message);
  });

  it('never throws', () => {
    const fragment = fc.constantFrom(
      ...[
        HEADER,
        'Value',
        'KO',
        '.L',
        '0',
        '1',
        '-',
        '.',
        ',',
        ',',
        '\n',
        '\t',
        ' ',
        '"',
        '$',
        'E9',
      ],
    );

    fc.assert(
      fc.property(fc.string({ unit: fragment, maxLength: 30, size: 'max' }), (text) => {
        expect(() => parseImport(text)).not.toThrow();
      }),
      { seed: 8, numRuns: 500 },
    );
  });
});
