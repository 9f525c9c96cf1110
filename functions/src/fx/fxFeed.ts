import type { FxRates } from '@/domain/fx';

export interface FxFeed {
  /** Rejects when the feed is unreachable or its response is invalid. */
  fetchRates(): Promise<Pick<FxRates, 'rates' | 'attribution'>>;
}
