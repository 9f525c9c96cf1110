import { defineUserCallable } from '../callable';
import { loadResult } from '../scenarios/runRecords';

export const getResults = defineUserCallable(
  'getResults',
  async ({ runIds }, { firestore, user }) => ({
    results: await Promise.all(runIds.map((runId) => loadResult(firestore, user.id, runId))),
  }),
);
