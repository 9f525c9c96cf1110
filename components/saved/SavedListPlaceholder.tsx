import type { ReactElement } from 'react';
import type { ErrorCode } from '@/domain/errors';
import { EmptyState } from '../ui/EmptyState';
import { SkeletonList } from '../ui/SkeletonList';
import { LoadFailure, type LoadFailureProps } from '../ui/LoadFailure';

export interface SavedListPlaceholderProps extends Pick<
  LoadFailureProps,
  'isOnline' | 'isRetrying' | 'onRetry'
> {
  isCurrent: boolean;
  errorCode: ErrorCode | null;
  onOpenScenarios(): void;
}

/** The empty, failed and loading states of the Saved tab. */
export function SavedListPlaceholder({
  isCurrent,
  errorCode,
  onOpenScenarios,
  ...failureProps
}: SavedListPlaceholderProps): ReactElement {
  if (isCurrent) {
    return (
      <EmptyState
        icon="bookmark"
        title="No saved results yet"
        message="Save a result to read it offline and compare it with others."
        action={{ label: 'Go to Scenarios', icon: 'zap', onPress: onOpenScenarios }}
      />
    );
  }
  if (errorCode === null) return <SkeletonList label="Loading saved results" />;
  return <LoadFailure {...failureProps} subject="your saved results" errorCode={errorCode} />;
}
