import { randomUUID } from 'node:crypto';
import { getUserReference } from '@/functions/src/collections';
import { buildHolding, buildPortfolio, TEST_TIMESTAMP } from '../../builders';
import { createPausedModel, createRunFixture } from './fixture';

describe('admission', () => {
  it.each([
    ['empty_portfolio', buildPortfolio({ holdings: [] })],
    ['portfolio_deleted', buildPortfolio({ deletedAt: TEST_TIMESTAMP })],
    ['missing_rate', buildPortfolio({ holdings: [buildHolding({ currency: 'CHF' })] })],
  ])('rejects with %s and leaves no record', async (code, portfolio) => {
    const { startRun, runs } = await createRunFixture({ portfolio });

    await expect(startRun()).rejects.toMatchObject({ code });
    expect((await runs.get()).size).toBe(0);
  });

  it.each([['Too short'], [' '.repeat(20)], ['x'.repeat(501)]])(
    'rejects a prompt outside 10 to 500 characters (%#)',
    async (prompt) => {
      const { startRun } = await createRunFixture();

      await expect(startRun({ prompt })).rejects.toMatchObject({ code: 'invalid_input' });
    },
  );
});

describe('account deletion during a run', () => {
  it('stores no result once deletion has started', async () => {
    const { model, waitUntilPaused, resume } = createPausedModel();
    const { server, user, request, startRun, runs } = await createRunFixture({ model });
    const pendingRun = startRun();
    await waitUntilPaused();

    await getUserReference(server.firestore, user.id).update({ deletionStartedAt: TEST_TIMESTAMP });
    resume();

    await expect(pendingRun).rejects.toMatchObject({ code: 'account_deleted' });
    expect((await runs.doc(request.runId).get()).get('result')).toBeNull();
  });

  it('recreates no document of a deleted user', async () => {
    const { model, waitUntilPaused, resume } = createPausedModel();
    const { server, user, startRun } = await createRunFixture({ model });
    const userReference = getUserReference(server.firestore, user.id);
    const pendingRun = startRun();
    await waitUntilPaused();

    await userReference.update({ deletionStartedAt: TEST_TIMESTAMP });
    await server.firestore.recursiveDelete(userReference);
    resume();

    await expect(pendingRun).rejects.toMatchObject({ code: 'account_deleted' });
    expect((await userReference.get()).exists).toBe(false);
    expect(await userReference.listCollections()).toEqual([]);
  });
});

describe('another user', () => {
  it('cannot analyse the portfolio', async () => {
    const { server, request } = await createRunFixture();
    const otherUser = await server.seedUser();

    await expect(
      server.call(otherUser.id, 'runScenario', { ...request, runId: randomUUID() }),
    ).rejects.toMatchObject({ code: 'not_found' });
  });

  it.each(['getRun', 'runScenario'] as const)('cannot read the run through %s', async (name) => {
    const { server, request, startRun } = await createRunFixture();
    const otherUser = await server.seedUser();
    await startRun();

    await expect(server.call(otherUser.id, name, request)).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});
