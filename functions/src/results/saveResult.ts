import { createResultSummary } from '@/domain/result/savedResult';
import { defineUserCallable } from '../callable';
import { loadResult } from '../scenarios/runRecords';
import { updateSavedResult } from './savedResultRecords';

export const saveResult = defineUserCallable(
  'saveResult',
  async ({ runId, name }, { firestore, user, getCurrentTime }) => {
    const summary = createResultSummary(await loadResult(firestore, user.id, runId));
    return updateSavedResult(firestore, user.id, runId, (current) => ({
      ...summary,
      name,
      savedAt: current?.savedAt ?? getCurrentTime().toISOString(),
    }));
  },
);
