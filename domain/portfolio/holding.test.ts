import { buildHolding } from '@/test/builders';
import { getHoldingKey, holdingSchema } from './holding';

function getFirstMessage(overrides) {
  return holdingSchema.safeParse(buildHolding(overrides)).error?.issues[0].message;
}

describe('holdingSchema', () => {
  it('keeps a quantity with eight decimal places', () => {
    const holding = buildHolding({ quantity: '0.00000012' });

    expect(holdingSchema.parse(holding).quantity).toBe('0.00000012');
  });

  it.each([
    [{ quantity: '0.1234567891' }, 'Use at most 8 decimal places.'],
    [{ unitPrice: '0.0000000000001' }, 'Use at most 12 decimal places.'],
    [{ quantity: '0' }, 'Enter a number greater than 0.'],
    [{ unitPrice: '-1' }, 'Enter a number greater than 0.'],
    [{ quantity: '1000000000000000' }, 'Use at most 15 digits before the decimals.'],
    [{ ticker: '' }, 'Enter a ticker.'],
    [{ ticker: 'ABCDEFGHIJKLM' }, 'Use at most 12 characters.'],
    [{ ticker: 'B H P' }, 'Use letters, digits, “.” or “-”.'],
    [{ ticker: '..' }, 'Use letters, digits, “.” or “-”.'],
  ])('refuses %j', (overrides, expectedMessage) => {
    expect(getFirstMessage(overrides)).toBe(expectedMessage);
  });

  it('refuses a quantity that is not a decimal without throwing', () => {
    expect(holdingSchema.safeParse(buildHolding({ quantity: 'ten' })).success).toBe(false);
  });
});

describe('getHoldingKey', () => {
  const getKey = (ticker, exchange) => getHoldingKey({ ticker, exchange });

  it.each([
    ['BRK.B', 'NYSE', 'BRK-B', 'NYSE'],
    ['700', 'HKEX', '0700', 'HKEX'],
    ['SAP', 'Xetra', 'SAP', ' XETRA '],
  ])('equates %s on %s with %s on %s', (ticker, exchange, otherTicker, otherExchange) => {
    expect(getKey(ticker, exchange)).toBe(getKey(otherTicker, otherExchange));
  });

  it.each([
    ['SOL', 'ASX', 'SOL', 'Crypto'],
    ['360', 'ASX', '0360', 'ASX'],
  ])('separates %s on %s from %s on %s', (ticker, exchange, otherTicker, otherExchange) => {
    expect(getKey(ticker, exchange)).not.toBe(getKey(otherTicker, otherExchange));
  });
});
