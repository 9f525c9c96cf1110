import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadFailure, type LoadFailureProps } from '@/components/ui/LoadFailure';
import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/SkeletonList';

export type PortfolioFallbackProps = Omit<LoadFailureProps, 'subject'> & {
  loadStatus: 'loading' | 'failed' | 'ready';
  onShowPortfolios: () => void;
};

/** Replaces a screen whose portfolio is still loading, failed to load or does not exist. */
export function PortfolioFallback({
  loadStatus,
  onShowPortfolios,
  ...failureProps
}: PortfolioFallbackProps): ReactElement {
  return (
    <Screen kind="pushed">
      {loadStatus === 'loading' && <SkeletonList label="Loading portfolio" />}
      {loadStatus === 'failed' && <LoadFailure subject="your portfolio" {...failureProps} />}
      {loadStatus === 'ready' && (
        <EmptyState
          icon="search"
          title="Portfolio not found"
          message="It may have been deleted on another device."
          action={{ label: 'Go to Portfolios', onPress: onShowPortfolios }}
        />
      )}
    </Screen>
  );
}
