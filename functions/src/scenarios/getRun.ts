import { AppError } from '@/domain/errors';
import { defineUserCallable } from '../callable';
import { loadRun } from './runTransitions';

export const getRun = defineUserCallable('getRun', async ({ runId }, context) => {
  const run = await loadRun(context, runId);
  if (!run) throw new AppError('not_found', `No run has runId ${runId}`);
  return { run };
});
