import { getErrorCode } from '@/domain/errors';
import { RUN_TIMEOUT_MS } from '@/domain/scenario/run';
import { HOUR_MS } from '@/domain/time';
import { buildSucceededRun } from '../../builders';
import { createFakeModel } from '../../fakeModel';
import { seedRun } from '../../seed';
import { createPausedModel, createRunFixture } from './fixture';

describe('charging', () => {
  it('charges one analysis for a succeeded run', async () => {
    const { startRun, readUsedCount } = await createRunFixture();

    await startRun();

    expect(await readUsedCount()).toBe(1);
  });

  it.each([
    ['a free user after 3', { analysesUsed: 3 }],
    ['a pro user after 100', { plan: 'pro', analysesUsed: 100 }],
    [
      'an expired pro user after 3',
      { plan: 'pro', planExpiresAt: '2027-01-01T00:00:00.000Z', analysesUsed: 3 },
    ],
  ] as const)('refuses %s analyses without calling the model', async (_name, user) => {
    const { startRun, model } = await createRunFixture({ user });

    await expect(startRun()).rejects.toMatchObject({ code: 'quota_exceeded' });
    expect(model.interpretationRequests).toHaveLength(0);
  });

  it('admits the 100th analysis of a pro user', async () => {
    const { startRun } = await createRunFixture({ user: { plan: 'pro', analysesUsed: 99 } });

    expect((await startRun())?.status).toBe('succeeded');
  });

  it('gives one success and one charge for 20 concurrent runs with one analysis left', async () => {
    const { startNewRun, readUsedCount } = await createRunFixture({ user: { analysesUsed: 2 } });

    const outcomes = await Promise.all(
      Array.from({ length: 20 }, () =>
        startNewRun().then(
          (run) => run?.status,
          (error) => error.code,
        ),
      ),
    );

    expect(outcomes.sort()).toEqual([
      ...Array(19).fill(expect.stringMatching(/^(quota_exceeded|run_in_progress)$/)),
      'succeeded',
    ]);
    expect(await readUsedCount()).toBe(3);
  });

  it('reports run_in_progress, not quota_exceeded, while a run reserves the last analysis', async () => {
    const { model, waitUntilPaused, resume } = createPausedModel();
    const { startRun, startNewRun } = await createRunFixture({ model, user: { analysesUsed: 2 } });
    const pendingRun = startRun();
    await waitUntilPaused();

    const errorCode = await startNewRun().catch(getErrorCode);
    resume();
    await pendingRun;

    expect(errorCode).toBe('run_in_progress');
  });
});

describe('a repeated runId', () => {
  it('returns the stored result to a retry after a lost response, with one charge', async () => {
    const { startRun, model, readUsedCount } = await createRunFixture({
      user: { analysesUsed: 2 },
    });
    const firstRun = await startRun();

    expect(await startRun()).toEqual(firstRun);
    expect(model.interpretationRequests).toHaveLength(1);
    expect(await readUsedCount()).toBe(3);
  });

  it('returns at once while the first call is still running', async () => {
    const { model, waitUntilPaused, resume } = createPausedModel();
    const { startRun } = await createRunFixture({ model });
    const pendingRun = startRun();
    await waitUntilPaused();

    const repeatedRun = await startRun();
    resume();
    await pendingRun;

    expect(repeatedRun?.status).toBe('running');
  });

  it('runs and charges once when the calls are concurrent', async () => {
    const { startRun, model, readUsedCount } = await createRunFixture();

    await Promise.all([startRun(), startRun(), startRun()]);

    expect(model.interpretationRequests).toHaveLength(1);
    expect(await readUsedCount()).toBe(1);
  });
});

describe('a run whose function crashed', () => {
  async function createCrashedRunFixture() {
    const fixture = await createRunFixture({ user: { analysesUsed: 2 } });
    await seedRun(fixture.server.firestore, fixture.user.id, {
      ...buildSucceededRun(),
      id: fixture.request.runId,
      status: 'running',
      overallPct: null,
      result: null,
    });
    return fixture;
  }

  it('holds its reservation until its deadline', async () => {
    const { server, startNewRun } = await createCrashedRunFixture();
    server.advanceTime(RUN_TIMEOUT_MS - 1);

    await expect(startNewRun()).rejects.toMatchObject({ code: 'run_in_progress' });
  });

  it('releases its reservation at its deadline', async () => {
    const { server, startNewRun } = await createCrashedRunFixture();
    server.advanceTime(RUN_TIMEOUT_MS);

    expect((await startNewRun())?.status).toBe('succeeded');
  });

  it.each(['getRun', 'startRun', 'cancelRun'] as const)('is a timeout to %s', async (action) => {
    const fixture = await createCrashedRunFixture();
    fixture.server.advanceTime(RUN_TIMEOUT_MS);

    expect(await fixture[action]()).toMatchObject({ status: 'failed', errorCode: 'timeout' });
  });
});

describe('the month boundary', () => {
  it('keeps the count until the last millisecond of the UTC month, when Sydney is in February', async () => {
    const { server, startRun } = await createRunFixture({ user: { analysesUsed: 3 } });
    server.setTime('2027-01-31T23:59:59.999Z');

    await expect(startRun()).rejects.toMatchObject({ code: 'quota_exceeded' });
  });

  it('resets the count at the start of the UTC month, when New York is in January', async () => {
    const { server, user, startRun } = await createRunFixture({ user: { analysesUsed: 3 } });
    server.setTime('2027-02-01T00:00:00.000Z');

    await startRun();

    expect(await server.readUser(user.id)).toMatchObject({
      analysesUsed: 1,
      quotaResetAt: '2027-03-01T00:00:00.000Z',
    });
  });

  it('ignores a time or time zone that the device sends', async () => {
    const { startRun } = await createRunFixture({ user: { analysesUsed: 3 } });
    const deviceFields = { createdAt: '2027-02-15T00:00:00.000Z', timeZone: 'Pacific/Kiritimati' };

    await expect(startRun({ presetKey: null, ...deviceFields })).rejects.toMatchObject({
      code: 'quota_exceeded',
    });
  });

  it('charges a run that crosses it to the new month', async () => {
    const { model, waitUntilPaused, resume } = createPausedModel();
    const { server, startRun, readUsedCount } = await createRunFixture({
      model,
      user: { analysesUsed: 2 },
    });
    server.setTime('2027-01-31T23:59:50.000Z');
    const pendingRun = startRun();
    await waitUntilPaused();

    server.advanceTime(20_000);
    resume();
    await pendingRun;

    expect(await readUsedCount()).toBe(1);
  });
});

describe('the hourly limit', () => {
  async function createFixtureAfterRefusedRuns(runCount: number) {
    const model = createFakeModel({ interpret: () => ({ refusal: 'No', interpretation: null }) });
    const fixture = await createRunFixture({ model });
    for (let runIndex = 0; runIndex < runCount; runIndex += 1) await fixture.startNewRun();
    return fixture;
  }

  it('refuses the 41st run of an hour, although none was charged', async () => {
    const { startRun } = await createFixtureAfterRefusedRuns(40);

    await expect(startRun()).rejects.toMatchObject({ code: 'rate_limited' });
  });

  it('admits a run again an hour later', async () => {
    const { server, startRun } = await createFixtureAfterRefusedRuns(40);
    server.advanceTime(HOUR_MS);

    expect((await startRun())?.errorCode).toBe('refused');
  });
});
