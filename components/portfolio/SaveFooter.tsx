import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ERROR_MESSAGES } from '@/domain/errorMessages';
import { getErrorCode } from '@/domain/errors';

export type SaveFooterProps = {
  label: string;
  isSaving: boolean;
  error: Error | null;
  onSave: () => void;
};

/** A form's main button, below the reason why the last save failed. */
export function SaveFooter({ label, isSaving, error, onSave }: SaveFooterProps): ReactElement {
  return (
    <>
      {error && <Banner isPinned tone="error" message={ERROR_MESSAGES[getErrorCode(error)]} />}
      <Button label={label} isLoading={isSaving} onPress={onSave} />
    </>
  );
}
