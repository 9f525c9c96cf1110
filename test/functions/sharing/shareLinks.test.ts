import { randomUUID } from 'node:crypto';
import { getRootCollection } from '@/functions/src/collections';
import { revokeUserLinks } from '@/functions/src/sharing/shareLinks';
import { buildPortfolio, buildResult, buildSucceededRun, TEST_TIMESTAMP } from '@/test/builders';
import { seedPortfolio, seedRun } from '@/test/seed';
import { createTestServer } from '../harness';

async function createFixture() {
  const server = createTestServer();
  const [user, otherUser] = await Promise.all([server.seedUser(), server.seedUser()]);
  const portfolio = await seedPortfolio(server.firestore, user.id, buildPortfolio());
  const run = await seedRun(
    server.firestore,
    user.id,
    buildSucceededRun(buildResult({ portfolio })),
  );
  return {
    server,
    user,
    otherUser,
    portfolio,
    runId: run.id,
    createLink: async (runId = run.id) =>
      (await server.call(user.id, 'createShare', { runId })).link,
    revokeLink: (token: string) => server.call(user.id, 'revokeShare', { token }),
    listLinks: () => server.call(user.id, 'listShares', { after: null }),
    getShared: (token: string) => server.call(null, 'getShared', { token }),
  };
}

describe('createShare', () => {
  it('creates a token of 22 URL-safe characters', async () => {
    const { createLink } = await createFixture();

    expect((await createLink()).token).toMatch(/^[A-Za-z0-9]{22}$/);
  });

  it('returns one link to concurrent calls', async () => {
    const { createLink } = await createFixture();

    const [firstLink, secondLink] = await Promise.all([createLink(), createLink()]);

    expect(secondLink).toEqual(firstLink);
  });

  it('creates a new link after a revocation', async () => {
    const { createLink, revokeLink } = await createFixture();
    const { token } = await createLink();
    await revokeLink(token);

    expect((await createLink()).token).not.toBe(token);
  });

  it('refuses another user’s run', async () => {
    const { server, otherUser, runId } = await createFixture();

    await expect(server.call(otherUser.id, 'createShare', { runId })).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});

describe('revokeShare', () => {
  it('makes getShared reject with share_revoked', async () => {
    const { createLink, revokeLink, getShared } = await createFixture();
    const { token } = await createLink();

    await revokeLink(token);

    await expect(getShared(token)).rejects.toMatchObject({ code: 'share_revoked' });
  });

  it('succeeds when it is repeated', async () => {
    const { createLink, revokeLink } = await createFixture();
    const { token } = await createLink();
    await revokeLink(token);

    await expect(revokeLink(token)).resolves.toEqual({});
  });

  it('refuses another user’s link', async () => {
    const { server, otherUser, createLink, listLinks } = await createFixture();
    const { token } = await createLink();

    await expect(server.call(otherUser.id, 'revokeShare', { token })).rejects.toMatchObject({
      code: 'not_found',
    });
    expect((await listLinks()).links).toMatchObject([{ token }]);
  });
});

describe('listShares', () => {
  it('omits a revoked link', async () => {
    const { createLink, revokeLink, listLinks } = await createFixture();
    await revokeLink((await createLink()).token);

    expect(await listLinks()).toEqual({ links: [], hasMore: false });
  });

  it('omits another user’s link', async () => {
    const { server, otherUser, createLink } = await createFixture();
    await createLink();

    expect((await server.call(otherUser.id, 'listShares', { after: null })).links).toEqual([]);
  });

  it('returns each of 51 links of the same instant once, in two pages', async () => {
    const { server, user, createLink, listLinks } = await createFixture();
    for (let index = 0; index < 51; index += 1) {
      await createLink((await seedRun(server.firestore, user.id, buildSucceededRun())).id);
    }

    const firstPage = await listLinks();
    const after = firstPage.links.at(-1) ?? null;
    const secondPage = await server.call(user.id, 'listShares', { after });

    const tokens = [...firstPage.links, ...secondPage.links].map(({ token }) => token);
    expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
    expect([tokens.length, new Set(tokens).size]).toEqual([51, 51]);
  });
});

describe('getShared', () => {
  it.each(['A'.repeat(22), '', 'short', 'a/b', '__name__', 'A'.repeat(2000)])(
    'rejects unknown token %# with not_found',
    async (token) => {
      const { getShared } = await createFixture();

      await expect(getShared(token)).rejects.toMatchObject({ code: 'not_found' });
    },
  );

  it('works after the saved result is deleted', async () => {
    const { server, user, runId, createLink, getShared } = await createFixture();
    await server.call(user.id, 'saveResult', { runId, name: 'My spike' });
    const { token } = await createLink();

    await server.call(user.id, 'deleteSavedResult', { runId });

    expect((await getShared(token)).sharedResult.overallPct).toBe('-10');
  });
});

it('keeps the saved result and its link when the portfolio is deleted', async () => {
  const { server, user, portfolio, runId, createLink, getShared } = await createFixture();
  await server.call(user.id, 'saveResult', { runId, name: 'My spike' });
  const { token } = await createLink();
  const edit = { kind: 'deletePortfolio', portfolioId: portfolio.id } as const;
  server.advanceTime(1000);
  const updatedAt = server.dependencies.getCurrentTime().toISOString();

  const { portfolios } = await server.call(user.id, 'sync', {
    userId: user.id,
    cursor: null,
    mutations: [{ deviceId: randomUUID(), sequenceNumber: 1, updatedAt, edit }],
  });

  const { changes } = await server.call(user.id, 'pullSavedResults', { sinceRevision: 0 });
  expect(portfolios.filter(({ deletedAt }) => deletedAt === null)).toEqual([]);
  expect(changes).toMatchObject([
    { savedResult: { name: 'My spike', analysedAt: TEST_TIMESTAMP } },
  ]);
  expect((await getShared(token)).sharedResult.holdings).toMatchObject([{ ticker: 'BHP' }]);
});

describe('revokeUserLinks', () => {
  it('leaves a revoked record that identifies no one', async () => {
    const { server, user, createLink } = await createFixture();
    const { token } = await createLink();

    await revokeUserLinks(server.firestore, user.id);

    const record = await getRootCollection(server.firestore, 'shareLinks').doc(token).get();
    expect(record.data()).toEqual({ schemaVersion: 1, revoked: true });
  });

  it('keeps another user’s link', async () => {
    const { server, otherUser, createLink, listLinks } = await createFixture();
    await createLink();

    await revokeUserLinks(server.firestore, otherUser.id);

    expect((await listLinks()).links).toHaveLength(1);
  });
});
