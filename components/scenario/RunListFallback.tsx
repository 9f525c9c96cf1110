import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { ERROR_MESSAGES } from '@/domain/errorMessages';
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
  isOnline,
  onStartScenario,
  ...retryProps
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
  return isOnline ? (
    <ErrorState
      title="Couldn’t load your scenarios"
      message={ERROR_MESSAGES[errorCode]}
      {...retryProps}
    />
  ) : (
    <EmptyState
      icon="wifi-off"
      tone="info"
      title="You’re offline"
      message="Your scenarios will appear here when you reconnect."
    />
  );
}
