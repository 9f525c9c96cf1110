import { Query } from 'firebase-admin/firestore';
import type { UserRecord } from '@/domain/account/account';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import { SYNC_RETENTION_MS, type Cursor } from '@/domain/sync/cursor';
import type { Mutation } from '@/domain/sync/mutation';
import { getUserCollection } from '@/functions/src/collections';
import { buildHolding, buildHoldings, buildPortfolio, TEST_TIMESTAMP } from '../../builders';
import {
  buildCreateEdit,
  buildDeletePortfolioEdit,
  buildMutations,
  buildRenameEdit,
  buildUpsertEdit,
} from '../../editBuilders';
import { seedPortfolio } from '../../seed';
import { countDocumentReads } from '../../support/readCounter';
import { createTestServer } from '../harness';

const server = createTestServer();
const portfolio = buildPortfolio();
const { id } = portfolio;
const seededCursor: Cursor = { revision: 1, pulledAt: TEST_TIMESTAMP };

beforeEach(() => server.setTime(TEST_TIMESTAMP));

async function seedOwner(portfolios: Portfolio[], overrides: Partial<UserRecord> = {}) {
  const user = await server.seedUser(overrides);
  await Promise.all(portfolios.map((item) => seedPortfolio(server.firestore, user.id, item)));
  return user.id;
}

function callSync(userId: string, mutations: Mutation[] = [], cursor: Cursor | null = null) {
  return server.call(userId, 'sync', { userId, cursor, mutations });
}

describe('ownership', () => {
  it('refuses a signed-out caller', async () => {
    const userId = await seedOwner([portfolio]);
    const call = server.call(null, 'sync', { userId, cursor: null, mutations: [] });
    await expect(call).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  it("does not apply one user's queue with another user's token", async () => {
    const [queueOwnerId, callerId] = [await seedOwner([]), await seedOwner([])];
    const mutations = buildMutations([buildCreateEdit()]);
    const call = server.call(callerId, 'sync', { userId: queueOwnerId, cursor: null, mutations });
    await expect(call).rejects.toMatchObject({ code: 'unauthenticated' });
    expect((await callSync(callerId)).portfolios).toEqual([]);
  });

  it("neither changes nor returns another user's portfolio", async () => {
    const [ownerId, callerId] = [await seedOwner([portfolio]), await seedOwner([])];
    const edits = [buildRenameEdit(id, 'Mine'), buildDeletePortfolioEdit(id)];
    expect((await callSync(callerId, buildMutations(edits))).portfolios).toEqual([]);
    expect((await callSync(ownerId)).portfolios).toEqual([portfolio]);
  });

  it('refuses an account that is being deleted', async () => {
    const userId = await seedOwner([], { deletionStartedAt: TEST_TIMESTAMP });
    await expect(callSync(userId)).rejects.toMatchObject({ code: 'account_deleted' });
  });
});

describe('limits', () => {
  it.each<[string, Partial<UserRecord>, string[]]>([
    ['free', {}, ['portfolio_limit']],
    ['pro', { plan: 'pro' }, []],
    [
      'expired pro',
      { plan: 'pro', planExpiresAt: '2027-01-10T08:30:00.000Z' },
      ['portfolio_limit'],
    ],
  ])('applies the %s plan to a second portfolio queued earlier', async (_plan, user, expected) => {
    const userId = await seedOwner([portfolio], user);
    const mutations = buildMutations([buildCreateEdit()], '2027-01-10T08:00:00.000Z');
    const { rejections } = await callSync(userId, mutations);
    expect(rejections.map(({ errorCode }) => errorCode)).toEqual(expected);
  });

  it('lets a free user replace their portfolio in one batch', async () => {
    const userId = await seedOwner([portfolio]);
    const mutations = buildMutations([buildDeletePortfolioEdit(id), buildCreateEdit()]);
    expect((await callSync(userId, mutations)).portfolios).toMatchObject([{ name: 'Growth' }]);
  });

  it('rejects a 51st holding', async () => {
    const userId = await seedOwner([buildPortfolio({ id, holdings: buildHoldings(50) })]);
    const response = await callSync(userId, buildMutations([buildUpsertEdit(id, buildHolding())]));
    expect(response.rejections).toMatchObject([{ errorCode: 'holding_limit' }]);
  });

  it('rejects an invalid edit and applies the next one', async () => {
    const userId = await seedOwner([portfolio]);
    const invalidEdit = buildUpsertEdit(id, buildHolding({ quantity: 'ten' }));
    const mutations = buildMutations([invalidEdit, buildRenameEdit(id, 'Income')]);
    expect(await callSync(userId, mutations)).toMatchObject({
      portfolios: [{ name: 'Income' }],
      rejections: [{ sequenceNumber: 1, errorCode: 'invalid_input' }],
    });
  });

  it('refuses a batch of 101 mutations', async () => {
    const mutations = buildMutations(Array.from({ length: 101 }, () => buildCreateEdit()));
    const call = callSync(await seedOwner([]), mutations);
    await expect(call).rejects.toMatchObject({ code: 'invalid_input' });
  });

  it('caps updatedAt at server time', async () => {
    const mutations = buildMutations([buildCreateEdit()], '2027-01-11T09:00:00.000Z');
    const { portfolios } = await callSync(await seedOwner([]), mutations);
    expect(portfolios).toMatchObject([{ updatedAt: TEST_TIMESTAMP }]);
  });
});

describe('resends and concurrency', () => {
  it('gives a resent batch the same response', async () => {
    const userId = await seedOwner([]);
    const mutations = buildMutations([buildCreateEdit(), buildCreateEdit()]);
    const firstResponse = await callSync(userId, mutations);
    expect(firstResponse.rejections).toHaveLength(1);
    expect(await callSync(userId, mutations)).toEqual(firstResponse);
  });

  it('applies a batch once when it arrives twice at the same time', async () => {
    const userId = await seedOwner([portfolio]);
    const mutations = buildMutations([buildRenameEdit(id, 'Income')]);
    await Promise.all([callSync(userId, mutations), callSync(userId, mutations)]);
    expect((await server.readUser(userId)).revision).toBe(2);
  });

  it('admits one of two simultaneous first portfolios on the free plan', async () => {
    const userId = await seedOwner([]);
    await Promise.all([
      callSync(userId, buildMutations([buildCreateEdit()])),
      callSync(userId, buildMutations([buildCreateEdit()])),
    ]);
    expect((await callSync(userId)).portfolios).toHaveLength(1);
  });

  it('keeps the holdings that two devices add at the same time', async () => {
    const userId = await seedOwner([portfolio]);
    await Promise.all([
      callSync(userId, buildMutations([buildUpsertEdit(id, buildHolding({ ticker: 'CBA' }))])),
      callSync(userId, buildMutations([buildUpsertEdit(id, buildHolding({ ticker: 'CSL' }))])),
    ]);
    expect((await callSync(userId)).portfolios[0]?.holdings).toHaveLength(3);
  });
});

describe('pulling', () => {
  it('returns only the portfolios that changed after the cursor', async () => {
    const userId = await seedOwner([portfolio, buildPortfolio()]);
    await callSync(userId, buildMutations([buildRenameEdit(id, 'Income')]));
    expect(await callSync(userId, [], seededCursor)).toMatchObject({
      account: { revision: 2 },
      isFullPull: false,
      portfolios: [{ id, revision: 2 }],
    });
  });

  it('returns the changes of a batch without a query when the cursor was current', async () => {
    const userId = await seedOwner([portfolio]);
    const getQuery = jest.spyOn(Query.prototype, 'get');
    const response = await callSync(
      userId,
      buildMutations([buildRenameEdit(id, 'Income')]),
      seededCursor,
    );
    const queryCount = getQuery.mock.calls.length;
    getQuery.mockRestore();
    expect(response.portfolios).toMatchObject([{ name: 'Income', revision: 2 }]);
    expect(queryCount).toBe(0);
  });

  it('returns another device’s change with those of the batch', async () => {
    const otherPortfolio = buildPortfolio();
    const userId = await seedOwner([portfolio, otherPortfolio]);
    await callSync(userId, buildMutations([buildRenameEdit(otherPortfolio.id, 'Growth')]));
    const mutations = buildMutations([buildRenameEdit(id, 'Income')]);
    const { portfolios } = await callSync(userId, mutations, seededCursor);
    expect(portfolios).toMatchObject([{ name: 'Growth' }, { name: 'Income' }]);
  });

  it('returns the tombstone of a portfolio that was deleted after the cursor', async () => {
    const userId = await seedOwner([portfolio]);
    await callSync(userId, buildMutations([buildDeletePortfolioEdit(id)]));
    const { portfolios } = await callSync(userId, [], seededCursor);
    expect(portfolios).toMatchObject([{ id, deletedAt: TEST_TIMESTAMP }]);
  });

  it('lets a tombstone expire after 180 days, and an active portfolio never', async () => {
    const edits = [buildDeletePortfolioEdit(id), buildCreateEdit()];
    const userId = await seedOwner([portfolio]);
    await callSync(userId, buildMutations(edits));
    const { docs } = await getUserCollection(server.firestore, userId, 'portfolios')
      .orderBy('expiresAt')
      .get();
    expect(docs.map((document) => [document.id, document.get('expiresAt').toDate()])).toEqual([
      [id, new Date('2027-07-09T09:00:00.000Z')],
    ]);
  });

  it('returns every portfolio when tombstones after the cursor may have expired', async () => {
    const userId = await seedOwner([portfolio]);
    server.advanceTime(SYNC_RETENTION_MS);
    const response = await callSync(userId, [], seededCursor);
    expect(response).toMatchObject({ isFullPull: true, portfolios: [portfolio] });
  });

  it.each([
    [1, 'nothing changed', seededCursor],
    [3, 'two portfolios are pulled', null],
  ])('reads %i documents when %s', async (expected, _situation, cursor) => {
    const userId = await seedOwner([portfolio, buildPortfolio()]);
    expect(await countDocumentReads(() => callSync(userId, [], cursor))).toBe(expected);
  });
});
