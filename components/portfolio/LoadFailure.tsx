import type { ReactElement } from 'react';
import { ErrorState } from '@/components/ui/ErrorState';
import { ERROR_MESSAGES } from '@/domain/errorMessages';
import type { ErrorCode } from '@/domain/errors';

export type LoadFailureProps = {
  isOnline: boolean;
  errorCode: ErrorCode | null;
  isRetrying: boolean;
  onRetry: () => void;
};

/** Shown when the portfolios are neither cached nor reachable. */
export function LoadFailure({
  isOnline,
  errorCode,
  ...retryProps
}: LoadFailureProps): ReactElement {
  return isOnline ? (
    <ErrorState
      title="Couldn’t load your portfolios"
      message={ERROR_MESSAGES[errorCode ?? 'internal']}
      {...retryProps}
    />
  ) : (
    <ErrorState
      icon="wifi-off"
      title="You’re offline"
      message="Connect once to load your portfolios. After that, they work offline."
      {...retryProps}
    />
  );
}
