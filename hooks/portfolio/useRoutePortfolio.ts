import { router, useLocalSearchParams } from 'expo-router';
import type { ErrorCode } from '@/domain/errors';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import { useIsOnline } from '../useIsOnline';
import { usePortfolio } from '../usePortfolios';
import { useSyncStatus, type SyncStatus } from '../useSyncStatus';
import { useRefresh } from './useRefresh';

interface RoutePortfolio {
  portfolio: Portfolio | undefined;
  /** The props of `PortfolioFallback`, to render while `portfolio` is undefined. */
  fallbackProps: {
    loadStatus: SyncStatus['loadStatus'];
    isOnline: boolean;
    errorCode: ErrorCode;
    isRetrying: boolean;
    onRetry: () => void;
    onShowPortfolios: () => void;
  };
}

/** Finds the portfolio that the route's `portfolioId` parameter names. */
export function useRoutePortfolio(): RoutePortfolio {
  const { portfolioId } = useLocalSearchParams<{ portfolioId: string }>();
  const { loadStatus, syncErrorCode } = useSyncStatus();
  const { refresh, isRefreshing } = useRefresh();
  return {
    portfolio: usePortfolio(portfolioId),
    fallbackProps: {
      loadStatus,
      isOnline: useIsOnline(),
      errorCode: syncErrorCode ?? 'internal',
      isRetrying: isRefreshing,
      onRetry: refresh,
      onShowPortfolios: () => router.dismissTo('/'),
    },
  };
}
