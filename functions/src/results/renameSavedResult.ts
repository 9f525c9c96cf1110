import { AppError } from '@/domain/errors';
import { defineUserCallable } from '../callable';
import { updateSavedResult } from './savedResultRecords';

export const renameSavedResult = defineUserCallable(
  'renameSavedResult',
  ({ runId, name }, { firestore, user }) =>
    updateSavedResult(firestore, user.id, runId, (current) => {
      if (!current) throw new AppError('not_found', `runId ${runId} is not saved`);
      return { ...current, name };
    }),
);
