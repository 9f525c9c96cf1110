import type { ReactElement } from 'react';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { formatCount } from '@/domain/textFormat';

export interface SignOutDialogProps {
  isVisible: boolean;
  unsentEditCount: number;
  onConfirm(): void;
  onClose(): void;
}

export function SignOutDialog({
  unsentEditCount,
  ...dialogProps
}: SignOutDialogProps): ReactElement {
  if (unsentEditCount === 0) {
    return (
      <ConfirmDialog
        {...dialogProps}
        title="Sign out?"
        message="Your portfolios and results stay in your account. You’ll need a new code to sign in again."
        confirmLabel="Sign out of Squall"
      />
    );
  }
  return (
    <ConfirmDialog
      {...dialogProps}
      title={`Lose ${formatCount(unsentEditCount, 'unsent change')}?`}
      message="Signing out removes anything that hasn’t reached your account. To keep your changes, stay signed in until Squall is back online."
      confirmLabel="Sign out anyway"
      cancelLabel="Stay signed in"
      isDestructive
    />
  );
}
