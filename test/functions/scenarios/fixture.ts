import { randomUUID } from 'node:crypto';
import type { UserRecord } from '@/domain/account/account';
import type { RunRequest } from '@/domain/api/scenarios';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import { PRESETS } from '@/domain/scenario/scenario';
import { getUserCollection } from '@/functions/src/collections';
import type { FunctionDependencies } from '@/functions/src/dependencies';
import type { BatchInput } from '@/functions/src/scenarios/model/scenarioModel';
import { buildPortfolio } from '../../builders';
import { buildBatchOutput, createFakeModel } from '../../fakeModel';
import { seedPortfolio } from '../../seed';
import { createTestServer } from '../harness';

/** Seeds a user with one portfolio on a new server. */
export async function createRunFixture({
  model = createFakeModel(),
  user: userOverrides = {},
  portfolio = buildPortfolio(),
  dependencies = {},
}: {
  model?: ReturnType<typeof createFakeModel>;
  user?: Partial<UserRecord>;
  portfolio?: Portfolio;
  dependencies?: Partial<FunctionDependencies>;
} = {}) {
  const server = createTestServer({ scenarioModel: model, ...dependencies });
  const user = await server.seedUser(userOverrides);
  await seedPortfolio(server.firestore, user.id, portfolio);
  const request: RunRequest = {
    runId: randomUUID(),
    portfolioId: portfolio.id,
    prompt: PRESETS.rateSpike.prompt,
    presetKey: 'rateSpike',
  };
  const runs = getUserCollection(server.firestore, user.id, 'runs');

  async function startRun(overrides: Partial<RunRequest> = {}) {
    return (await server.call(user.id, 'runScenario', { ...request, ...overrides })).run;
  }

  return {
    server,
    model,
    user,
    request,
    runs,
    portfolioReference: getUserCollection(server.firestore, user.id, 'portfolios').doc(
      portfolio.id,
    ),
    /** Calls `runScenario` with the fixture's `runId`. */
    startRun,
    startNewRun: () => startRun({ runId: randomUUID() }),
    getRun: async () => (await server.call(user.id, 'getRun', request)).run,
    cancelRun: async () => (await server.call(user.id, 'cancelRun', request)).run,
    readUsedCount: async () => (await server.readUser(user.id)).analysesUsed,
    readRepairCount: async () => (await runs.doc(request.runId).get()).get('repairCount'),
  };
}

export function createDeferred() {
  let resolve!: () => void;
  const promise = new Promise<void>((resolvePromise) => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}

/** Returns a model that answers stage 2 only after `resume`, even when its request is aborted. */
export function createPausedModel() {
  const paused = createDeferred();
  const resumed = createDeferred();
  const model = createFakeModel({
    async project(input: BatchInput) {
      paused.resolve();
      await resumed.promise;
      return buildBatchOutput(input);
    },
  });
  return { model, waitUntilPaused: () => paused.promise, resume: resumed.resolve };
}
