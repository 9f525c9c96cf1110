import { useStore } from 'zustand';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import { useUserStores } from './useUserStores';

/** Returns the server's portfolios with the pending edits applied, in display order. */
export function usePortfolios(): Portfolio[] {
  return useStore(useUserStores().sync, ({ portfolios }) => portfolios);
}

export function usePortfolio(portfolioId: string | undefined): Portfolio | undefined {
  return useStore(useUserStores().sync, ({ portfolios }) =>
    portfolios.find(({ id }) => id === portfolioId),
  );
}
