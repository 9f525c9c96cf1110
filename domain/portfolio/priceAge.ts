import type { Holding } from './holding';
import { formatAge } from '../textFormat';
import { DAY_MS } from '../time';

const OUTDATED_PRICE_AGE_MS = 7 * DAY_MS;

export interface PriceAge {
  description: string;
  /** True when the oldest price is at least a week old. */
  isOutdated: boolean;
}

/** Describes the age of the oldest price. Returns null when `holdings` is empty. */
export function getPriceAge(
  holdings: readonly Pick<Holding, 'priceUpdatedAt'>[],
  now: Date,
): PriceAge | null {
  const timestamps = holdings.map(({ priceUpdatedAt }) => priceUpdatedAt).sort();
  const [oldestTimestamp] = timestamps;
  if (oldestTimestamp === undefined) return null;

  const oldestAge = formatAge(oldestTimestamp, now);
  const hasOneAge = timestamps.every((timestamp) => formatAge(timestamp, now) === oldestAge);
  return {
    description: `${hasOneAge ? 'Prices' : 'Oldest price'} entered ${oldestAge}`,
    isOutdated: now.getTime() - Date.parse(oldestTimestamp) >= OUTDATED_PRICE_AGE_MS,
  };
}
