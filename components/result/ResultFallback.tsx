import type { ReactElement } from 'react';
import { DisclaimerBanner } from '@/components/ui/DisclaimerBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadFailure } from '@/components/ui/LoadFailure';
import { Screen } from '@/components/ui/Screen';
import { ERROR_MESSAGES } from '@/domain/errorMessages';
import type { ErrorCode } from '@/domain/errors';
import { ResultSkeleton } from './ResultSkeleton';

export type ResultFallbackProps = {
  state: { status: 'loading' } | { status: 'failed'; errorCode: ErrorCode; retry: () => void };
  isOnline: boolean;
  onLeave: () => void;
};

/** The whole screen while a result is loading, or when it could not be loaded. */
export function ResultFallback({ state, isOnline, onLeave }: ResultFallbackProps): ReactElement {
  if (state.status === 'loading') {
    return (
      <Screen kind="pushed" header={<DisclaimerBanner />}>
        <ResultSkeleton />
      </Screen>
    );
  }

  if (state.errorCode === 'not_found' || state.errorCode === 'invalid_input') {
    return (
      <Screen kind="pushed">
        <EmptyState
          icon="search"
          title="Result not found"
          message={ERROR_MESSAGES.not_found}
          action={{ label: 'Go to Scenarios', onPress: onLeave }}
        />
      </Screen>
    );
  }

  return (
    <Screen kind="pushed">
      <LoadFailure
        subject="this result"
        errorCode={state.errorCode}
        isOnline={isOnline}
        onRetry={state.retry}
      />
    </Screen>
  );
}
