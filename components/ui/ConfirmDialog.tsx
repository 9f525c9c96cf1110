import type { ReactElement } from 'react';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { useCloseThenRun } from './useCloseThenRun';

export type ConfirmDialogProps = {
  isVisible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Captured when the button is pressed, and called after the dialog has closed. */
  onConfirm: () => void;
  /** Called for both answers. It must set `isVisible` to false. */
  onClose: () => void;
};

export function ConfirmDialog({
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  const { closeThenRun, runDeferredAction } = useCloseThenRun(dialogProps.onClose);
  return (
    <Dialog
      {...dialogProps}
      onClosed={runDeferredAction}
      buttons={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => closeThenRun(onConfirm)}
          />
          <Button label={cancelLabel} variant="secondary" onPress={dialogProps.onClose} />
        </>
      }
    />
  );
}
