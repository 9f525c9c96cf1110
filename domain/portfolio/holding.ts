import { z } from 'zod';
import { currencyCodeSchema } from '../currency';
import { countDecimalPlaces, decimalStringSchema } from '../decimal';
import { timestampSchema } from '../time';

const MAX_TICKER_LENGTH = 12;
const MAX_EXCHANGE_LENGTH = 30;
export const MAX_NOTE_LENGTH = 200;
export const MAX_QUANTITY_DECIMAL_PLACES = 8;
const MAX_PRICE_DECIMAL_PLACES = 12;
const MAX_INTEGER_DIGITS = 15;

/** The listed exchanges, each with the currency in which it usually quotes prices. */
export const EXCHANGE_CURRENCIES = {
  ASX: 'AUD',
  NASDAQ: 'USD',
  NYSE: 'USD',
  LSE: 'GBX',
  TSX: 'CAD',
  HKEX: 'HKD',
  Crypto: 'USD',
} as const;

export type ListedExchange = keyof typeof EXCHANGE_CURRENCIES;
export const LISTED_EXCHANGES = Object.keys(EXCHANGE_CURRENCIES) as ListedExchange[];

export const assetTypeSchema = z.enum(['stock', 'etf', 'crypto']);
export type AssetType = z.infer<typeof assetTypeSchema>;

export const ASSET_TYPE_LABELS: Readonly<Record<AssetType, string>> = {
  stock: 'Stock',
  etf: 'ETF',
  crypto: 'Crypto',
};

function createAmountSchema(maxDecimalPlaces: number): z.ZodString {
  return decimalStringSchema
    .refine((value) => Number(value) > 0, 'Enter a number greater than 0.')
    .refine(
      (value) => countDecimalPlaces(value) <= maxDecimalPlaces,
      `Use at most ${maxDecimalPlaces} decimal places.`,
    )
    .refine(
      (value) => Number.parseInt(value, 10) < 10 ** MAX_INTEGER_DIGITS,
      `Use at most ${MAX_INTEGER_DIGITS} digits before the decimals.`,
    );
}

/** The rules for a holding, shared by the forms and the server. Messages are shown to users. */
export const holdingSchema = z.object({
  id: z.uuid(),
  ticker: z
    .string()
    .min(1, 'Enter a ticker.')
    .max(MAX_TICKER_LENGTH, `Use at most ${MAX_TICKER_LENGTH} characters.`)
    .regex(/^[.-]*[A-Z0-9][A-Z0-9.-]*$/, 'Use letters, digits, “.” or “-”.'),
  exchange: z
    .string()
    .trim()
    .min(1, 'Enter the exchange.')
    .max(MAX_EXCHANGE_LENGTH, `Use at most ${MAX_EXCHANGE_LENGTH} characters.`),
  assetType: assetTypeSchema,
  quantity: createAmountSchema(MAX_QUANTITY_DECIMAL_PLACES),
  unitPrice: createAmountSchema(MAX_PRICE_DECIMAL_PLACES),
  currency: currencyCodeSchema,
  note: z.string().max(MAX_NOTE_LENGTH, `Use at most ${MAX_NOTE_LENGTH} characters.`).nullable(),
  /** When the user last entered or confirmed `unitPrice`. */
  priceUpdatedAt: timestampSchema,
});

export type Holding = z.infer<typeof holdingSchema>;
export type HoldingIdentity = Pick<Holding, 'ticker' | 'exchange'>;

/** Collapses white space, and spells a listed exchange in its canonical case. */
export function normaliseExchange(text: string): string {
  const exchange = text.trim().replace(/\s+/g, ' ');
  return LISTED_EXCHANGES.find((name) => name.toUpperCase() === exchange.toUpperCase()) ?? exchange;
}

/** Returns a key that is equal for two spellings of one listing: `BRK-B` and `BRK.B`. */
export function getHoldingKey({ ticker, exchange }: HoldingIdentity): string {
  const exchangeKey = normaliseExchange(exchange).toUpperCase();
  const tickerKey = ticker.trim().toUpperCase().replace(/-/g, '.');
  return `${exchangeKey === 'HKEX' ? tickerKey.replace(/^0+(?=\d)/, '') : tickerKey}@${exchangeKey}`;
}
