import { buildHolding } from '@/test/builders';
import {
  createEmptyHoldingForm,
  createHoldingForm,
  parseHoldingForm,
  selectAssetType,
  selectExchange,
} from './holdingForm';
import { describePosition } from './holdingText';
import { formatMoney } from '../money';
import { calculateBaseValue } from './valuation';

const NOW = '2027-03-01T00:00:00.000Z';
const { id: holdingId } = buildHolding();

function buildForm(overrides = {}) {
  const amounts = { quantity: '10', unitPrice: '45' };
  return { ...createEmptyHoldingForm('AUD'), ticker: 'BHP', ...amounts, ...overrides };
}

function parseForm(form, context = {}) {
  const defaults = { holdingId, otherHoldings: [], locale: 'en-AU', now: new Date(NOW) };
  return parseHoldingForm(form, { ...defaults, ...context });
}

function reopenAndSave(original, changes = {}, locale = 'en-AU') {
  const form = { ...createHoldingForm(original, locale), ...changes };
  return parseForm(form, { holdingId: original.id, original, locale }).holding;
}

function formatValue(holding, baseCurrency) {
  return formatMoney(calculateBaseValue(holding, baseCurrency, null), baseCurrency, 'en-AU');
}

describe('parseHoldingForm', () => {
  it('accepts a padded, lower-case ticker', () => {
    expect(parseForm(buildForm({ ticker: ' brk.b ' })).holding.ticker).toBe('BRK.B');
  });

  it.each([
    ['6,83', 'de-DE', '6.83'],
    ['1,000', 'en-AU', '1000'],
    ['$1,234.56', 'en-AU', '1234.56'],
  ])('reads the price %s in %s as %s', (unitPrice, locale, expected) => {
    expect(parseForm(buildForm({ unitPrice }), { locale }).holding.unitPrice).toBe(expected);
  });

  it('refuses 1.234 in de-DE as ambiguous', () => {
    const { errors } = parseForm(buildForm({ quantity: '1.234' }), { locale: 'de-DE' });

    expect(errors.quantity).toMatch(/^This could mean two numbers/);
  });

  it.each([
    [{ ticker: ' ' }, { ticker: 'Enter a ticker.' }],
    [{ ticker: 'ABCDEFGHIJKLM' }, { ticker: 'Use at most 12 characters.' }],
    [{ ticker: 'B HP' }, { ticker: 'Use letters, digits, “.” or “-”.' }],
    [{ exchange: 'Other' }, { exchange: 'Enter the exchange.' }],
    [{ quantity: '' }, { quantity: 'Enter a quantity.' }],
    [{ quantity: '-1' }, { quantity: 'Enter a number greater than 0.' }],
    [{ quantity: '0.1234567891' }, { quantity: 'Use at most 8 decimal places.' }],
    [{ unitPrice: 'ten' }, { unitPrice: 'Enter a number, like 12.5.' }],
    [
      { unitPrice: '£3.65', currency: 'GBX' },
      { unitPrice: 'Enter this price in pence, without the £.' },
    ],
    [{ note: 'x'.repeat(201) }, { note: 'Use at most 200 characters.' }],
  ])('names the fault in %j', (overrides, errors) => {
    expect(parseForm(buildForm(overrides))).toEqual({ status: 'invalid', errors });
  });

  it('refuses another spelling of a listing that is held', () => {
    const otherHoldings = [{ ticker: 'BRK.B', exchange: 'NYSE' }];
    const form = buildForm({ ticker: 'brk-b', exchange: 'Other', otherExchange: 'nyse' });

    expect(parseForm(form, { otherHoldings }).errors).toEqual({ ticker: 'Already in portfolio.' });
  });

  it('accepts a ticker that is held on another exchange', () => {
    const otherHoldings = [{ ticker: 'SOL', exchange: 'Crypto' }];

    expect(parseForm(buildForm({ ticker: 'SOL' }), { otherHoldings }).status).toBe('valid');
  });

  it('values 100 TSCO at 365.2 GBX as £365.20, also after reopening', () => {
    const form = selectExchange(buildForm({ quantity: '100', unitPrice: '365.2' }), 'LSE');
    const { holding } = parseForm(form);

    expect(formatValue(holding, 'GBP')).toBe('£365.20');
    expect(formatValue(reopenAndSave(holding), 'GBP')).toBe('£365.20');
  });

  it('keeps every digit of a sub-cent price', () => {
    const form = buildForm({ quantity: '50000000', unitPrice: '0.00001234', currency: 'USD' });
    const { holding } = parseForm(form);

    expect(formatValue(holding, 'USD')).toBe('US$617.00');
    expect(describePosition(holding, 'en-AU')).toBe('50,000,000 × 0.00001234\u00a0USD');
  });
});

describe('reopening a holding', () => {
  describe.each(['en-AU', 'de-DE', 'fr-FR'])('in %s', (locale) => {
    it.each([
      { quantity: '100', unitPrice: '365.2', exchange: 'LSE', currency: 'GBX' },
      { quantity: '50000000', unitPrice: '0.00001234' },
      { quantity: '0.00000012' },
      { quantity: '1.234', unitPrice: '10.005' },
      { quantity: '3', unitPrice: '2850.5', currency: 'JPY' },
      { exchange: 'Xetra', note: 'Bought in May' },
    ])('and saving changes nothing for %j', (overrides) => {
      const original = buildHolding(overrides);

      expect(reopenAndSave(original, {}, locale)).toEqual(original);
    });
  });

  it('prefills in the format of the locale, without grouping', () => {
    const holding = buildHolding({ quantity: '12345', unitPrice: '1234.5' });

    expect(createHoldingForm(holding, 'de-DE')).toMatchObject({
      quantity: '12345',
      unitPrice: '1234,50',
    });
  });

  it.each([{ quantity: '11' }, { unitPrice: '45.000' }, { note: 'Core' }])(
    'keeps priceUpdatedAt after the change %j',
    (changes) => {
      expect(reopenAndSave(buildHolding(), changes).priceUpdatedAt).toBe(
        '2027-01-10T09:00:00.000Z',
      );
    },
  );

  it.each([{ unitPrice: '46' }, { currency: 'USD' }])(
    'renews priceUpdatedAt after the change %j',
    (changes) => {
      expect(reopenAndSave(buildHolding(), changes).priceUpdatedAt).toBe(NOW);
    },
  );
});

describe('createEmptyHoldingForm', () => {
  it.each([
    ['AUD', 'ASX', 'AUD'],
    ['GBP', 'LSE', 'GBX'],
    ['EUR', 'NASDAQ', 'USD'],
  ])('starts a portfolio in %s on %s in %s', (baseCurrency, exchange, currency) => {
    expect(createEmptyHoldingForm(baseCurrency)).toMatchObject({ exchange, currency });
  });
});

describe('selectExchange', () => {
  it.each([
    ['HKEX', { currency: 'HKD', assetType: 'etf' }],
    ['Crypto', { currency: 'USD', assetType: 'crypto' }],
    ['Other', { currency: 'AUD', assetType: 'etf' }],
  ])('follows %s with %j', (exchange, expected) => {
    expect(selectExchange(buildForm({ assetType: 'etf' }), exchange)).toMatchObject(expected);
  });

  it('turns crypto into a stock on a stock exchange', () => {
    const form = buildForm({ assetType: 'crypto', exchange: 'Crypto' });

    expect(selectExchange(form, 'NYSE').assetType).toBe('stock');
  });
});

describe('selectAssetType', () => {
  it('moves crypto to the Crypto exchange, in USD', () => {
    expect(selectAssetType(createEmptyHoldingForm('AUD'), 'crypto')).toMatchObject({
      exchange: 'Crypto',
      currency: 'USD',
    });
  });

  it('keeps the currency of a typed price', () => {
    expect(selectAssetType(buildForm(), 'crypto').currency).toBe('AUD');
  });

  it('moves a stock off the Crypto exchange', () => {
    const form = buildForm({ assetType: 'crypto', exchange: 'Crypto' });

    expect(selectAssetType(form, 'stock').exchange).toBe('ASX');
  });
});
