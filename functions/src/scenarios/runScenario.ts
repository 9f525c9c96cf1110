import { defineUserCallable } from '../callable';
import { admitRun } from './admitRun';
import { executeRun } from './executeRun';
import { loadRun } from './runTransitions';

export const runScenario = defineUserCallable('runScenario', async (request, context) => {
  const admittedRun = await admitRun(request, context);
  if (!admittedRun) return { run: await loadRun(context, request.runId) };
  return { run: await executeRun(admittedRun, context) };
});
