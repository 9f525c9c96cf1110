import { type ReactElement, useState } from 'react';

import { useAsyncAction } from '@/hooks/useAsyncAction';

import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Dialog } from './Dialog';
import { TextField } from './TextField';

export type NameDialogProps = {
  isVisible: boolean;
  title: string;
  message?: string;
  initialName?: string;
  submitLabel: string;
  /** Returns the message for an invalid trimmed name, or null. */
  validateName: (name: string) => string | null;
  /** Receives the trimmed name. The dialog closes when it resolves and stays open when it rejects. */
  onSubmit: (name: string) => Promise<unknown> | void;
  /** Returns the message for a rejection of `onSubmit`. */
  describeError: (error: Error) => string;
  onClose: () => void;
};

export function NameDialog({
  initialName = '',
  submitLabel,
  validateName,
  onSubmit,
  describeError,
  onClose,
  ...dialogProps
}: NameDialogProps): ReactElement {
  const [editedName, setEditedName] = useState<string | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const name = editedName ?? initialName;

  const submission = useAsyncAction(
    async (): Promise<void> => {
      const validationMessage = validateName(name.trim());
      setErrorMessage(validationMessage);
      if (validationMessage !== null) return;
      await onSubmit(name.trim());
      onClose();
    },
    (error) => setErrorMessage(describeError(error)),
  );

  function changeName(text: string): void {
    setEditedName(text);
    setErrorMessage(null);
  }

  function cancelEntry(): void {
    if (!submission.isPending) onClose();
  }

  function resetEntry(): void {
    setEditedName(null);
    setErrorMessage(null);
  }

  return (
    <Dialog
      {...dialogProps}
      onClose={cancelEntry}
      onClosed={resetEntry}
      buttons={
        <ButtonRow>
          <Button
            label="Cancel"
            variant="secondary"
            isDisabled={submission.isPending}
            onPress={cancelEntry}
          />
          <Button label={submitLabel} isLoading={submission.isPending} onPress={submission.run} />
        </ButtonRow>
      }
    >
      <TextField
        label="Name"
        value={name}
        error={errorMessage}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={changeName}
        onSubmitEditing={() => void submission.run()}
      />
    </Dialog>
  );
}
