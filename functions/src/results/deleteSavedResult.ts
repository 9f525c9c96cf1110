import { AppError } from '@/domain/errors';
import { defineUserCallable } from '../callable';
import { updateSavedResult } from './savedResultRecords';

export const deleteSavedResult = defineUserCallable(
  'deleteSavedResult',
  ({ runId }, { firestore, user }) =>
    updateSavedResult(firestore, user.id, runId, (current) => {
      if (current === undefined) throw new AppError('not_found', `runId ${runId} was never saved`);
      return null;
    }),
);
