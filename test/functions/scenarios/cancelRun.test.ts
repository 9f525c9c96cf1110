import { saveProgress } from '@/functions/src/scenarios/runTransitions';
import { buildHoldings, buildPortfolio, buildUnfinishedRun } from '../../builders';
import { createFakeModel, waitForAbort } from '../../fakeModel';
import { seedRun } from '../../seed';
import { createTestServer } from '../harness';
import { createDeferred, createPausedModel, createRunFixture } from './fixture';

/** Starts a run of three batches that never answer, and returns once they are outstanding. */
async function startStalledRun() {
  const requested = createDeferred();
  const model = createFakeModel({
    project(input, options) {
      requested.resolve();
      return waitForAbort(input, options);
    },
  });
  const portfolio = buildPortfolio({ holdings: buildHoldings(6) });
  const fixture = await createRunFixture({ model, portfolio });
  const pendingRun = fixture.startRun();
  await requested.promise;
  return { ...fixture, pendingRun };
}

describe('cancelRun', () => {
  it('prevents a run that has not started', async () => {
    const { cancelRun, startRun, model, readUsedCount } = await createRunFixture();

    expect(await cancelRun()).toBeNull();

    expect(await startRun()).toBeNull();
    expect(model.interpretationRequests).toHaveLength(0);
    expect(await readUsedCount()).toBe(0);
  });

  it('ends a running run without a charge', async () => {
    const { cancelRun, pendingRun, readUsedCount } = await startStalledRun();

    expect((await cancelRun())?.status).toBe('cancelled');

    expect(await pendingRun).toMatchObject({ status: 'cancelled', errorCode: null, result: null });
    expect(await readUsedCount()).toBe(0);
  });

  it('aborts the outstanding model requests from another instance', async () => {
    const { server, user, request, model, pendingRun } = await startStalledRun();
    const { firestore } = server;
    const otherInstance = createTestServer({ firestore });

    await otherInstance.call(user.id, 'cancelRun', request);
    await pendingRun;

    expect(model.batchRequests.map(({ signal }) => signal.aborted)).toEqual([true, true, true]);
  });

  it('releases the reservation', async () => {
    const { model, waitUntilPaused, resume } = createPausedModel();
    const { startRun, startNewRun, cancelRun } = await createRunFixture({
      model,
      user: { analysesUsed: 2 },
    });
    const pendingRun = startRun();
    await waitUntilPaused();

    await cancelRun();
    resume();
    await pendingRun;

    expect((await startNewRun())?.status).toBe('succeeded');
  });

  it('discards an answer that arrives just after the cancellation', async () => {
    const { model, waitUntilPaused, resume } = createPausedModel();
    const { startRun, cancelRun, readUsedCount } = await createRunFixture({ model });
    const pendingRun = startRun();
    await waitUntilPaused();

    await cancelRun();
    resume();

    expect(await pendingRun).toMatchObject({ status: 'cancelled', result: null });
    expect(await readUsedCount()).toBe(0);
  });

  it('charges only with a result when it races with completion', async () => {
    const { model, waitUntilPaused, resume } = createPausedModel();
    const { startRun, cancelRun, readUsedCount } = await createRunFixture({ model });
    const pendingRun = startRun();
    await waitUntilPaused();

    resume();
    const [, run] = await Promise.all([cancelRun(), pendingRun]);

    expect([
      { status: 'cancelled', hasResult: false, usedCount: 0 },
      { status: 'succeeded', hasResult: true, usedCount: 1 },
    ]).toContainEqual({
      status: run?.status,
      hasResult: run?.result !== null,
      usedCount: await readUsedCount(),
    });
  });

  it('returns the same run as runScenario when it races with completion', async () => {
    const { model, waitUntilPaused, resume } = createPausedModel();
    const { startRun, cancelRun } = await createRunFixture({ model });
    const pendingRun = startRun();
    await waitUntilPaused();

    resume();
    const [cancelledRun, run] = await Promise.all([cancelRun(), pendingRun]);

    expect(cancelledRun).toEqual(run);
  });

  it('is not followed by a progress update that was already in flight', async () => {
    const { server, user, request, cancelRun, getRun, runs } = await createRunFixture();
    await seedRun(server.firestore, user.id, buildUnfinishedRun({ id: request.runId }));
    const runningSnapshot = await runs.doc(request.runId).get();
    const cancelledRun = await cancelRun();
    jest.spyOn(server.firestore, 'getAll').mockResolvedValueOnce([runningSnapshot]);

    const progress = { title: 'Rate spike', projectedCount: 1, repairCount: 0 };
    await saveProgress({ ...server.dependencies, user }, request.runId, progress);

    expect(await getRun()).toEqual(cancelledRun);
  });

  it('returns the result when the run has already succeeded', async () => {
    const { startRun, cancelRun } = await createRunFixture();
    const run = await startRun();

    expect(await cancelRun()).toEqual(run);
  });

  it('has no effect on the run of another user', async () => {
    const { model, waitUntilPaused, resume } = createPausedModel();
    const { server, request, startRun } = await createRunFixture({ model });
    const otherUser = await server.seedUser();
    const pendingRun = startRun();
    await waitUntilPaused();

    const output = await server.call(otherUser.id, 'cancelRun', request);
    resume();

    expect(output).toEqual({ run: null });
    expect((await pendingRun)?.status).toBe('succeeded');
  });
});
