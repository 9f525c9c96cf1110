import { Decimal } from '../decimal';
import { describePosition } from '../portfolio/holdingText';
import { formatMagnitude } from '../numberFormat';
import { formatWeight } from '../percent';
import { MAX_HOLDING_COUNT } from '../portfolio/portfolio';
import { formatCount } from '../textFormat';
import type { PreviewRow } from './preview';
import type { Selection } from './selection';

const MAX_LISTED_TICKER_COUNT = 3;

/** Returns `BHP, VAS, A2M and 2 more`. */
export function describeTickers(tickers: readonly string[]): string {
  const listedTickers = tickers.slice(0, MAX_LISTED_TICKER_COUNT).join(', ');
  const remainingCount = tickers.length - MAX_LISTED_TICKER_COUNT;
  return remainingCount > 0 ? `${listedTickers} and ${remainingCount} more` : listedTickers;
}

export function describeDraft({ draft }: PreviewRow, locale: string): string {
  if (draft.unitPrice) return describePosition(draft, locale);
  return `Quantity ${formatMagnitude(draft.quantity, locale)}`;
}

/** Returns the existing holding's quantity and price, or null for a new holding. */
export function describePrevious({ draft, existing }: PreviewRow, locale: string): string | null {
  if (!existing) return null;
  const isUnchanged =
    Decimal(existing.quantity).eq(draft.quantity) &&
    Decimal(existing.unitPrice).eq(draft.unitPrice) &&
    existing.currency === draft.currency;
  return isUnchanged ? 'No change' : `Was ${describePosition(existing, locale)}`;
}

/** Returns `3 new · 2 to update`. */
export function describeCounts({ rows }: Selection): string {
  const updateCount = rows.filter(({ existing }) => existing).length;
  const newCount = rows.length - updateCount;
  const parts = [newCount > 0 && `${newCount} new`, updateCount > 0 && `${updateCount} to update`];
  return parts.filter(Boolean).join(' · ') || 'Nothing selected';
}

export function describeCapacity({ capacity, sharePct }: Selection, locale: string): string {
  const heldCount = MAX_HOLDING_COUNT - capacity;
  const largestText = capacity === 1 ? 'new holding' : `${capacity} new holdings`;
  return [
    heldCount > 0 && `This one already has ${formatCount(heldCount, 'holding')}.`,
    capacity > 0
      ? `We ticked the largest ${largestText}.`
      : 'Delete some to make room for new ones.',
    sharePct && `Your selection is ${formatWeight(sharePct, locale)} of the value in this import.`,
  ]
    .filter(Boolean)
    .join(' ');
}
