import * as logger from 'firebase-functions/logger';
import { AppError, getErrorCode } from '@/domain/errors';
import { scenarioResultSchema, type ScenarioResult } from '@/domain/result/result';
import { runErrorCodeSchema, type Run, type RunErrorCode } from '@/domain/scenario/run';
import type { UserContext } from '../callable';
import type { AdmittedRun } from './admitRun';
import { analyseScenario, type Analysis, type AnalysisProgress } from './pipeline/analyseScenario';
import { PROMPT_VERSION } from './prompts/version';
import { getRemainingMs, getRunReference } from './runRecords';
import { completeRun, saveProgress, updateRun } from './runTransitions';

/** The abort reason when another call has ended the run. */
class RunEndedError extends Error {}

interface ProgressWriter {
  write(progress: AnalysisProgress): void;
  flush(): Promise<unknown>;
}

/** Writes one update at a time, without delaying the analysis, and skips superseded updates. */
function createProgressWriter(context: UserContext, runId: string): ProgressWriter {
  let latestProgress: AnalysisProgress;
  let pendingWrites: Promise<unknown> = Promise.resolve();
  return {
    write(progress): void {
      latestProgress = progress;
      pendingWrites = pendingWrites
        .then(() => (progress === latestProgress ? saveProgress(context, runId, progress) : null))
        .catch((error: unknown) => logger.warn(`A progress update of run ${runId} failed`, error));
    },
    flush: () => pendingWrites,
  };
}

/**
 * Analyses while reporting progress. `cancelRun` can execute on another instance, so the run
 * document is the channel: the requests are aborted when it stops running or is deleted.
 */
async function analyseUntilEnded(
  { run, input }: AdmittedRun,
  context: UserContext,
): Promise<Analysis> {
  const { firestore, user, scenarioModel, getCurrentTime } = context;
  const controller = new AbortController();
  const stopListening = getRunReference(firestore, user.id, run.id).onSnapshot(
    (snapshot) => {
      if (snapshot.get('status') !== 'running') controller.abort(new RunEndedError());
    },
    (error) => logger.warn(`The listener of run ${run.id} failed`, error),
  );
  const progressWriter = createProgressWriter(context, run.id);

  try {
    return await analyseScenario(input, {
      model: scenarioModel,
      timeoutMs: getRemainingMs(run, getCurrentTime()),
      signal: controller.signal,
      onProgress: progressWriter.write,
    });
  } finally {
    stopListening();
    await progressWriter.flush();
  }
}

function logFailure(runId: string, error: unknown): void {
  if (error instanceof RunEndedError) return;
  if (error instanceof AppError) logger.warn(`Run ${runId} failed: ${error.message}`);
  else logger.error(`Unexpected error in run ${runId}`, error);
}

function getRunErrorCode(error: unknown): RunErrorCode {
  return runErrorCodeSchema.catch('internal').parse(getErrorCode(error));
}

/** Takes an admitted run to its final state, and returns it. */
export async function executeRun(
  admittedRun: AdmittedRun,
  context: UserContext,
): Promise<Run | null> {
  const { run, snapshots } = admittedRun;
  try {
    const analysis = await analyseUntilEnded(admittedRun, context);
    // Parsed before the charge, because a stored result that fails the schema is unreadable.
    const result = scenarioResultSchema.parse({
      schemaVersion: 1,
      runId: run.id,
      prompt: run.prompt,
      presetKey: run.presetKey,
      createdAt: run.createdAt,
      modelId: context.scenarioModel.modelId,
      promptVersion: PROMPT_VERSION,
      ...snapshots,
      ...analysis,
    } satisfies ScenarioResult);
    return await completeRun(context, result);
  } catch (error) {
    logFailure(run.id, error);
    // A run that has already ended keeps its state.
    return updateRun(context, run.id, { status: 'failed', errorCode: getRunErrorCode(error) });
  }
}
