import type { ReactElement } from 'react';
import { ERROR_MESSAGES } from '@/domain/errorMessages';
import type { ErrorCode } from '@/domain/errors';
import { ErrorState } from './ErrorState';

export interface LoadFailureProps {
  /** What failed to load, as it reads in a sentence: `your links`. */
  subject: string;
  errorCode: ErrorCode;
  isOnline: boolean;
  isRetrying?: boolean;
  onRetry(): void;
}

/** Replaces content that is neither cached nor reachable. */
export function LoadFailure({
  subject,
  errorCode,
  isOnline,
  ...retryProps
}: LoadFailureProps): ReactElement {
  if (isOnline) {
    return (
      <ErrorState
        {...retryProps}
        title={`Couldn’t load ${subject}`}
        message={ERROR_MESSAGES[errorCode]}
      />
    );
  }
  return (
    <ErrorState
      {...retryProps}
      icon="wifi-off"
      title="You’re offline"
      message={`Connect to the internet to see ${subject}.`}
    />
  );
}
