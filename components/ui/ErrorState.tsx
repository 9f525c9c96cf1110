import type { ReactElement } from 'react';

import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';

export type ErrorStateProps = {
  message: string;
  title?: string;
  icon?: IconName;
  onRetry?: () => void;
  isRetrying?: boolean;
};

export function ErrorState({
  title = 'Something went wrong',
  icon = 'alert-circle',
  onRetry,
  isRetrying,
  ...stateProps
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      {...stateProps}
      title={title}
      icon={icon}
      tone="loss"
      action={
        onRetry && {
          label: 'Try again',
          icon: 'refresh-cw',
          onPress: onRetry,
          isLoading: isRetrying,
        }
      }
    />
  );
}
