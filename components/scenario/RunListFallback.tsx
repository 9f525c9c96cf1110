import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadFailure } from '@/components/ui/LoadFailure';
import { SkeletonList } from '@/components/ui/SkeletonList';
import type { ErrorCode } from '@/domain/errors';

export type RunListFallbackProps = {
  isLoaded: boolean;
  errorCode: ErrorCode | null;
  isOnline: boolean;
  isRetrying: boolean;
  onRetry: () => void;
  onStartScenario: () => void;
};

/** Replaces a history that has no rows: empty, loading, offline or failed. */
export function RunListFallback({
  isLoaded,
  errorCode,
  onStartScenario,
  ...failureProps
}: RunListFallbackProps): ReactElement {
  if (isLoaded) {
    return (
      <EmptyState
        icon="zap"
        tone="ai"
        title="Ask your first “what if”"
        message="Describe a market event and see how each holding might react, and why."
        action={{ label: 'Run a scenario', icon: 'zap', onPress: onStartScenario }}
      />
    );
  }
  if (errorCode === null) return <SkeletonList label="Loading scenarios" rowCount={6} />;
  return <LoadFailure {...failureProps} subject="your scenarios" errorCode={errorCode} />;
}
