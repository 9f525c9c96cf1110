import type { ReactElement } from 'react';
import { ERROR_MESSAGES } from '@/domain/errorMessages';
import { getErrorCode } from '@/domain/errors';
import { nameSchema } from '@/domain/name';
import { NameDialog, type NameDialogProps } from '../ui/NameDialog';

export type ResultNameDialogProps = Pick<
  NameDialogProps,
  'isVisible' | 'initialName' | 'onSubmit' | 'onClose'
> & { isSaved: boolean };

export function ResultNameDialog({ isSaved, ...dialogProps }: ResultNameDialogProps): ReactElement {
  return (
    <NameDialog
      {...dialogProps}
      title={isSaved ? 'Rename result' : 'Save result'}
      message={isSaved ? undefined : 'You’ll find it in Saved, even when you’re offline.'}
      submitLabel={isSaved ? 'Rename' : 'Save result'}
      validateName={(name) => nameSchema.safeParse(name).error?.issues[0]?.message ?? null}
      describeError={(error) => ERROR_MESSAGES[getErrorCode(error)]}
    />
  );
}
