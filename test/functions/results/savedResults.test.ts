import { randomUUID } from 'node:crypto';
import { buildPortfolio, buildResult, buildSucceededRun, TEST_TIMESTAMP } from '@/test/builders';
import { seedRun, seedSavedResults } from '@/test/seed';
import { createTestServer } from '../harness';

async function createFixture() {
  const server = createTestServer();
  const [user, otherUser] = await Promise.all([server.seedUser(), server.seedUser()]);
  const result = buildResult();
  await seedRun(server.firestore, user.id, buildSucceededRun(result));
  const { runId } = result;
  return {
    server,
    user,
    otherUser,
    result,
    runId,
    saveResult: (name = 'My spike') => server.call(user.id, 'saveResult', { runId, name }),
    pullChanges: (sinceRevision = 0) => server.call(user.id, 'pullSavedResults', { sinceRevision }),
  };
}

describe('saveResult', () => {
  it('stores the trimmed name with the summary of the result', async () => {
    const { saveResult, pullChanges, runId } = await createFixture();

    await saveResult('  My spike ');

    expect((await pullChanges()).changes).toEqual([
      {
        runId,
        revision: 2,
        savedResult: {
          runId,
          name: 'My spike',
          portfolioName: 'Long term',
          presetKey: 'rateSpike',
          overallPct: '-10',
          analysedAt: TEST_TIMESTAMP,
          savedAt: TEST_TIMESTAMP,
        },
      },
    ]);
  });

  it('keeps one entry and its savedAt when it is repeated', async () => {
    const { server, saveResult, pullChanges } = await createFixture();
    await saveResult('First');
    server.advanceTime(1000);

    await saveResult('Second');

    expect((await pullChanges()).changes).toMatchObject([
      { savedResult: { name: 'Second', savedAt: TEST_TIMESTAMP } },
    ]);
  });

  it.each(['', '   ', 'x'.repeat(41)])('refuses the name "%s"', async (name) => {
    const { saveResult } = await createFixture();

    await expect(saveResult(name)).rejects.toMatchObject({ code: 'invalid_input' });
  });

  it('refuses a run that failed', async () => {
    const { server, user } = await createFixture();
    const run = await seedRun(server.firestore, user.id, {
      ...buildSucceededRun(),
      status: 'failed',
      errorCode: 'refused',
      result: null,
    });

    await expect(
      server.call(user.id, 'saveResult', { runId: run.id, name: 'Failed' }),
    ).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('renameSavedResult', () => {
  it('changes the name', async () => {
    const { server, user, runId, saveResult, pullChanges } = await createFixture();
    await saveResult();

    await server.call(user.id, 'renameSavedResult', { runId, name: 'Renamed' });

    expect((await pullChanges()).changes).toMatchObject([{ savedResult: { name: 'Renamed' } }]);
  });

  it('does not restore a deleted entry', async () => {
    const { server, user, runId, saveResult } = await createFixture();
    await saveResult();
    await server.call(user.id, 'deleteSavedResult', { runId });

    await expect(
      server.call(user.id, 'renameSavedResult', { runId, name: 'Renamed' }),
    ).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('deleteSavedResult', () => {
  it('leaves a tombstone', async () => {
    const { server, user, runId, saveResult, pullChanges } = await createFixture();
    await saveResult();

    await server.call(user.id, 'deleteSavedResult', { runId });

    expect((await pullChanges(2)).changes).toEqual([{ runId, revision: 3, savedResult: null }]);
  });

  it('succeeds when it is repeated', async () => {
    const { server, user, runId, saveResult } = await createFixture();
    await saveResult();
    await server.call(user.id, 'deleteSavedResult', { runId });

    const { change } = await server.call(user.id, 'deleteSavedResult', { runId });

    expect(change.savedResult).toBeNull();
  });
});

describe.each(['saveResult', 'renameSavedResult', 'deleteSavedResult'] as const)('%s', (name) => {
  it('advances both revisions of the user', async () => {
    const { server, user, runId, saveResult } = await createFixture();
    await saveResult();

    const output = await server.call(user.id, name, { runId, name: 'Changed' });

    const revisions = { revision: 3, savedResultsRevision: 3 };
    expect(output).toMatchObject({ previousRevision: 2, account: revisions });
    expect(await server.readUser(user.id)).toMatchObject(revisions);
  });

  it('refuses another user’s run', async () => {
    const { server, otherUser, runId, saveResult, pullChanges } = await createFixture();
    await saveResult();

    await expect(server.call(otherUser.id, name, { runId, name: 'Mine' })).rejects.toMatchObject({
      code: 'not_found',
    });
    expect((await pullChanges()).changes).toMatchObject([{ savedResult: { name: 'My spike' } }]);
  });
});

describe('pullSavedResults', () => {
  it('returns nothing after the latest revision', async () => {
    const { saveResult, pullChanges } = await createFixture();
    const { change } = await saveResult();

    expect(await pullChanges(change.revision)).toEqual({ changes: [], hasMore: false });
  });

  it('returns 101 entries in two pages', async () => {
    const { server, user, pullChanges } = await createFixture();
    const portfolio = buildPortfolio();
    const results = Array.from({ length: 101 }, () => buildResult({ portfolio }));
    await seedSavedResults(server.firestore, user.id, results);

    const firstPage = await pullChanges();
    const secondPage = await pullChanges(firstPage.changes.at(-1)?.revision);

    expect([firstPage.changes.length, firstPage.hasMore]).toEqual([100, true]);
    expect([secondPage.changes.length, secondPage.hasMore]).toEqual([1, false]);
  });

  it('returns nothing of another user', async () => {
    const { server, otherUser, saveResult } = await createFixture();
    await saveResult();

    const { changes } = await server.call(otherUser.id, 'pullSavedResults', { sinceRevision: 0 });

    expect(changes).toEqual([]);
  });
});

describe('getResults', () => {
  it('returns whole results', async () => {
    const { server, user, runId, result } = await createFixture();

    expect(await server.call(user.id, 'getResults', { runIds: [runId] })).toEqual({
      results: [result],
    });
  });

  it('refuses another user’s run', async () => {
    const { server, otherUser, runId } = await createFixture();

    await expect(
      server.call(otherUser.id, 'getResults', { runIds: [runId] }),
    ).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  it('refuses more than 10 ids', async () => {
    const { server, user } = await createFixture();
    const runIds = Array.from({ length: 11 }, () => randomUUID());

    await expect(server.call(user.id, 'getResults', { runIds })).rejects.toMatchObject({
      code: 'invalid_input',
    });
  });
});
