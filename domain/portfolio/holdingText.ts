import { ASSET_TYPE_LABELS, type Holding } from './holding';
import { formatUnitPrice } from '../money';
import { formatMagnitude } from '../numberFormat';

/** Returns `ASX · ETF`, or `Crypto` where the exchange and the type have the same name. */
export function describeListing({
  exchange,
  assetType,
}: Pick<Holding, 'exchange' | 'assetType'>): string {
  return [...new Set([exchange, ASSET_TYPE_LABELS[assetType]])].join(' · ');
}

/** Returns `210 × 104.62 AUD`. */
export function describePosition(
  { quantity, unitPrice, currency }: Pick<Holding, 'quantity' | 'unitPrice' | 'currency'>,
  locale: string,
): string {
  const price = formatUnitPrice(unitPrice, currency, locale);
  return `${formatMagnitude(quantity, locale)} × ${price}\u00a0${currency}`;
}
