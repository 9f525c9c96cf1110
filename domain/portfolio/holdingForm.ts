import { Decimal, type DecimalString } from '../decimal';
import { ERROR_MESSAGES } from '../errorMessages';
import {
  EXCHANGE_CURRENCIES,
  getHoldingKey,
  holdingSchema,
  LISTED_EXCHANGES,
  normaliseExchange,
  type AssetType,
  type Holding,
  type HoldingIdentity,
  type ListedExchange,
} from './holding';
import {
  formatDecimalInput,
  getPriceDecimalPlaces,
  isAmbiguousDecimalInput,
  parseDecimalInput,
} from '../money';

export type ExchangeChoice = ListedExchange | 'Other';

/** A holding as the user types it. */
export interface HoldingForm {
  assetType: AssetType;
  ticker: string;
  exchange: ExchangeChoice;
  /** Read only when `exchange` is `Other`. */
  otherExchange: string;
  quantity: string;
  unitPrice: string;
  currency: string;
  note: string;
}

export type HoldingFormField = keyof HoldingForm & keyof Holding;
export type HoldingFormErrors = Partial<Record<HoldingFormField, string>>;

export type HoldingFormResult =
  { status: 'valid'; holding: Holding } | { status: 'invalid'; errors: HoldingFormErrors };

export interface HoldingFormContext {
  holdingId: string;
  /** The stored holding, when the form edits one. */
  original?: Holding;
  /** The portfolio's remaining holdings, for the duplicate check. */
  otherHoldings: readonly HoldingIdentity[];
  locale: string;
  now: Date;
}

export type ParsedAmount = { value: DecimalString; error: null } | { value: null; error: string };

const EMPTY_AMOUNT_MESSAGES = { quantity: 'Enter a quantity.', unitPrice: 'Enter a price.' };

function getDefaultExchange(currency: string): ListedExchange {
  const quoteCurrency = currency === 'GBP' ? 'GBX' : currency;
  return LISTED_EXCHANGES.find((name) => EXCHANGE_CURRENCIES[name] === quoteCurrency) ?? 'NASDAQ';
}

/** Returns an empty form on the home exchange of `baseCurrency`. */
export function createEmptyHoldingForm(baseCurrency: string): HoldingForm {
  const exchange = getDefaultExchange(baseCurrency);
  return {
    assetType: 'stock',
    ticker: '',
    exchange,
    otherExchange: '',
    quantity: '',
    unitPrice: '',
    currency: EXCHANGE_CURRENCIES[exchange],
    note: '',
  };
}

/** Maps an exchange name to the form's two exchange fields. */
export function splitExchange(name: string): Pick<HoldingForm, 'exchange' | 'otherExchange'> {
  const exchange = LISTED_EXCHANGES.find((listedName) => listedName === normaliseExchange(name));
  return exchange ? { exchange, otherExchange: '' } : { exchange: 'Other', otherExchange: name };
}

/** Formats a holding's price for a text field, padded to the currency's minor unit. */
export function formatPriceInput({ unitPrice, currency }: Holding, locale: string): string {
  const decimalPlaces = getPriceDecimalPlaces(unitPrice, currency);
  return formatDecimalInput(Decimal(unitPrice).toFixed(decimalPlaces), locale);
}

export function createHoldingForm(holding: Holding, locale: string): HoldingForm {
  return {
    assetType: holding.assetType,
    ticker: holding.ticker,
    ...splitExchange(holding.exchange),
    quantity: formatDecimalInput(holding.quantity, locale),
    unitPrice: formatPriceInput(holding, locale),
    currency: holding.currency,
    note: holding.note ?? '',
  };
}

/** Sets the exchange. A listed exchange also sets its currency and a matching asset type. */
export function selectExchange(form: HoldingForm, exchange: ExchangeChoice): HoldingForm {
  if (exchange === form.exchange) return form;
  if (exchange === 'Other') return { ...form, exchange };
  const securityType = form.assetType === 'crypto' ? 'stock' : form.assetType;
  return {
    ...form,
    exchange,
    currency: EXCHANGE_CURRENCIES[exchange],
    assetType: exchange === 'Crypto' ? 'crypto' : securityType,
  };
}

/** Sets the asset type. Choosing or leaving `crypto` also moves to or from the Crypto exchange. */
export function selectAssetType(form: HoldingForm, assetType: AssetType): HoldingForm {
  if (assetType === form.assetType) return form;
  if (assetType !== 'crypto' && form.exchange !== 'Crypto') return { ...form, assetType };
  const exchange = assetType === 'crypto' ? 'Crypto' : getDefaultExchange(form.currency);
  // A typed price is denominated in the current currency, which must then stay.
  const currency = form.unitPrice.trim() ? form.currency : EXCHANGE_CURRENCIES[exchange];
  return { ...form, assetType, exchange, currency };
}

function describeUnreadableAmount(text: string, locale: string): string {
  return isAmbiguousDecimalInput(text, locale)
    ? 'This could mean two numbers. Use a comma for decimals, and nothing for thousands.'
    : `Enter a number, like ${formatDecimalInput('12.5', locale)}.`;
}

function parseAmount(field: 'quantity' | 'unitPrice', text: string, locale: string): ParsedAmount {
  if (text.trim() === '') return { value: null, error: EMPTY_AMOUNT_MESSAGES[field] };
  const value = parseDecimalInput(text, locale);
  if (value === null) return { value, error: describeUnreadableAmount(text, locale) };
  const issue = holdingSchema.shape[field].safeParse(value).error?.issues[0];
  return issue ? { value: null, error: issue.message } : { value, error: null };
}

export function parseQuantity(text: string, locale: string): ParsedAmount {
  return parseAmount('quantity', text, locale);
}

export function parseUnitPrice(text: string, currency: string, locale: string): ParsedAmount {
  // Reading pounds as pence would understate the value by a factor of 100.
  if (currency === 'GBX' && text.includes('£')) {
    return { value: null, error: 'Enter this price in pence, without the £.' };
  }
  return parseAmount('unitPrice', text, locale);
}

function getPriceUpdatedAt(
  unitPrice: DecimalString | null,
  currency: string,
  { original, now }: HoldingFormContext,
): string {
  const isPriceUnchanged =
    original?.currency === currency &&
    unitPrice !== null &&
    Decimal(unitPrice).eq(original.unitPrice);
  return isPriceUnchanged ? original.priceUpdatedAt : now.toISOString();
}

/** Converts typed text to a holding, or to the first error of each invalid field. */
export function parseHoldingForm(
  form: HoldingForm,
  context: HoldingFormContext,
): HoldingFormResult {
  const quantity = parseQuantity(form.quantity, context.locale);
  const unitPrice = parseUnitPrice(form.unitPrice, form.currency, context.locale);
  const identity = {
    ticker: form.ticker.trim().toUpperCase(),
    exchange: form.exchange === 'Other' ? normaliseExchange(form.otherExchange) : form.exchange,
  };
  const parsed = holdingSchema.safeParse({
    id: context.holdingId,
    ...identity,
    assetType: form.assetType,
    quantity: quantity.value,
    unitPrice: unitPrice.value,
    currency: form.currency,
    note: form.note.trim() || null,
    priceUpdatedAt: getPriceUpdatedAt(unitPrice.value, form.currency, context),
  });
  const isDuplicate = context.otherHoldings.map(getHoldingKey).includes(getHoldingKey(identity));
  if (parsed.success && !isDuplicate) return { status: 'valid', holding: parsed.data };

  const errors: HoldingFormErrors = {};
  if (isDuplicate) errors.ticker = ERROR_MESSAGES.duplicate_holding;
  if (quantity.error) errors.quantity = quantity.error;
  if (unitPrice.error) errors.unitPrice = unitPrice.error;
  for (const { path, message } of parsed.error?.issues ?? []) {
    errors[path[0] as HoldingFormField] ??= message;
  }
  return { status: 'invalid', errors };
}
