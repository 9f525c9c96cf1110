import type { ReactElement } from 'react';
import { ERROR_MESSAGES } from '@/domain/errorMessages';
import { EmptyState } from '../ui/EmptyState';
import { LoadFailure, type LoadFailureProps } from '../ui/LoadFailure';

export type SharedViewFailureProps = Omit<LoadFailureProps, 'subject'>;

export function SharedViewFailure(props: SharedViewFailureProps): ReactElement {
  if (props.errorCode === 'share_revoked') {
    return (
      <EmptyState
        icon="eye-off"
        tone="secondary"
        title={ERROR_MESSAGES.share_revoked}
        message="Ask the person who sent it for a new link."
      />
    );
  }
  if (props.errorCode === 'not_found') {
    return (
      <EmptyState
        icon="link"
        tone="secondary"
        title="We couldn’t find this result"
        message="Check that you have the whole link, or ask for a new one."
      />
    );
  }
  return <LoadFailure {...props} subject="this result" />;
}
