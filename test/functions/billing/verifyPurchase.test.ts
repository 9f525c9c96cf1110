import { releaseUserPurchases } from '@/functions/src/billing/purchases';
import { getRootCollection, getUserReference } from '@/functions/src/collections';
import { buildPortfolio } from '../../builders';
import { buildCreateEdit, buildMutations } from '../../editBuilders';
import { buildTransaction } from '../../fakeAppStore';
import { buildLineItems } from '../../fakePlayStore';
import { seedPortfolio } from '../../seed';
import {
  FREE,
  NOW,
  PRO_UNTIL_FEBRUARY,
  PRO_UNTIL_MARCH,
  startBillingServer,
  type BillingServer,
} from './fixture';

let server: BillingServer;
let userId: string;

beforeAll(async () => {
  server = await startBillingServer();
});

beforeEach(async () => {
  server.setTime(NOW);
  userId = (await server.seedUser()).id;
});

afterAll(() => server.playStore.close());

function deleteAccount(deletedUserId: string) {
  return server.call(deletedUserId, 'deleteAccount', { userId: deletedUserId });
}

describe('granting', () => {
  it('sets the plan and its expiry, and returns the account with a new revision', async () => {
    const { revision } = await server.readUser(userId);
    const { account } = await server.submitTransaction(userId, buildTransaction());
    expect(account).toMatchObject({ ...PRO_UNTIL_FEBRUARY, revision: revision + 1 });
    expect(await server.readUser(userId)).toMatchObject(account);
  });

  it('changes nothing when a receipt is resent', async () => {
    const transaction = buildTransaction();
    const firstResponse = await server.submitTransaction(userId, transaction);
    expect(await server.submitTransaction(userId, transaction)).toEqual(firstResponse);
  });

  it('keeps the later expiry of two purchases', async () => {
    const lineItems = buildLineItems('2027-03-01T00:00:00Z');
    await server.submitPlayToken(userId, server.playStore.addSubscription(userId, { lineItems }));
    const { account } = await server.submitTransaction(userId, buildTransaction());
    expect(account).toMatchObject(PRO_UNTIL_MARCH);
  });

  it('falls back to the other purchase when the later one is refunded', async () => {
    const later = buildTransaction({ expiresDate: Date.parse('2027-03-01') });
    await server.submitTransaction(userId, buildTransaction());
    await server.submitTransaction(userId, later);
    const refundTime = Date.parse(NOW);
    await server.notifyAppStore(
      buildTransaction({ ...later, signedDate: refundTime, revocationDate: refundTime }),
    );
    expect(await server.readUser(userId)).toMatchObject(PRO_UNTIL_FEBRUARY);
  });
});

describe('refusal', () => {
  it.each([
    ['an expired', { expiresDate: Date.parse(NOW) }],
    ['a refunded', { revocationDate: Date.parse('2027-01-01') }],
    ["another app's", { bundleId: 'app.other' }],
  ])('refuses %s receipt', async (_description, overrides) => {
    const call = server.submitTransaction(userId, buildTransaction(overrides));
    await expect(call).rejects.toMatchObject({ code: 'receipt_invalid' });
    expect(await server.readUser(userId)).toMatchObject(FREE);
  });

  it('refuses a signed-out caller', async () => {
    const call = server.submitTransaction(null, buildTransaction());
    await expect(call).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  it('refuses the 61st receipt in an hour', async () => {
    const eventTimes = Array.from({ length: 60 }, () => NOW);
    const counter = getUserReference(server.firestore, userId)
      .collection('rateLimits')
      .doc('verifyPurchase');
    await counter.set({ schemaVersion: 1, eventTimes });
    const call = server.submitTransaction(userId, buildTransaction());
    await expect(call).rejects.toMatchObject({ code: 'rate_limited' });
  });
});

describe('ownership', () => {
  it("refuses another user's receipt that the buyer has not yet sent", async () => {
    const buyer = await server.seedUser();
    const call = server.submitTransaction(userId, buildTransaction({ appAccountToken: buyer.id }));
    await expect(call).rejects.toMatchObject({ code: 'receipt_other_account' });
    expect(await server.readUser(userId)).toMatchObject(FREE);
  });

  it('refuses a receipt that another user has bound', async () => {
    const owner = await server.seedUser();
    const transaction = buildTransaction();
    await server.submitTransaction(owner.id, transaction);
    const call = server.submitTransaction(userId, transaction);
    await expect(call).rejects.toMatchObject({ code: 'receipt_other_account' });
    expect(await server.readUser(owner.id)).toMatchObject(PRO_UNTIL_FEBRUARY);
  });

  it('grants one of two users who send the same receipt at once', async () => {
    const userIds = [userId, (await server.seedUser()).id];
    const transaction = buildTransaction();
    await Promise.allSettled(userIds.map((id) => server.submitTransaction(id, transaction)));
    const users = await Promise.all(userIds.map(server.readUser));
    expect(users.map(({ plan }) => plan).sort()).toEqual(['free', 'pro']);
  });

  describe('after the store account subscribes again for another user', () => {
    let firstTransaction: ReturnType<typeof buildTransaction>;
    let newBuyerId: string;

    beforeEach(async () => {
      newBuyerId = (await server.seedUser()).id;
      firstTransaction = buildTransaction({ appAccountToken: userId });
      await server.submitTransaction(userId, firstTransaction);
      const purchaseDate = Date.parse(NOW);
      await server.submitTransaction(
        newBuyerId,
        buildTransaction({
          ...firstTransaction,
          appAccountToken: newBuyerId,
          purchaseDate,
          signedDate: purchaseDate,
        }),
      );
    });

    it('moves the subscription to the new buyer', async () => {
      expect(await server.readUser(newBuyerId)).toMatchObject(PRO_UNTIL_FEBRUARY);
      expect(await server.readUser(userId)).toMatchObject(FREE);
    });

    it("refuses the first buyer's old receipt", async () => {
      const call = server.submitTransaction(userId, firstTransaction);
      await expect(call).rejects.toMatchObject({ code: 'receipt_other_account' });
    });
  });
});

describe('account deletion', () => {
  it('lets another account restore the purchase', async () => {
    const buyer = await server.seedUser();
    const transaction = buildTransaction({ appAccountToken: buyer.id });
    await server.submitTransaction(buyer.id, transaction);
    await deleteAccount(buyer.id);
    const { account } = await server.submitTransaction(userId, transaction);
    expect(account).toMatchObject(PRO_UNTIL_FEBRUARY);
  });

  it('leaves no user id in a purchase record', async () => {
    await server.submitTransaction(userId, buildTransaction({ appAccountToken: userId }));
    await releaseUserPurchases(server.firestore, userId);
    expect(await readPurchasesAsText()).not.toContain(userId);
  });

  it('stores nothing about a deleted buyer when a renewal names them', async () => {
    await deleteAccount(userId);
    expect(await server.notifyAppStore(buildTransaction({ appAccountToken: userId }))).toBe(200);
    expect(await readPurchasesAsText()).not.toContain(userId);
    expect((await getUserReference(server.firestore, userId).get()).exists).toBe(false);
  });

  it('binds no purchase to an account whose deletion has started', async () => {
    const buyer = await server.seedUser({ deletionStartedAt: NOW });
    await server.notifyAppStore(buildTransaction({ appAccountToken: buyer.id }));
    expect(await readPurchasesAsText()).not.toContain(buyer.id);
  });

  async function readPurchasesAsText() {
    const { docs } = await getRootCollection(server.firestore, 'purchases').get();
    return JSON.stringify(docs.map((doc) => [doc.id, doc.data()]));
  }
});

describe('expiry', () => {
  beforeEach(async () => {
    await server.submitTransaction(userId, buildTransaction());
    await seedPortfolio(server.firestore, userId, buildPortfolio());
    await seedPortfolio(server.firestore, userId, buildPortfolio());
  });

  function createPortfolio() {
    const mutations = buildMutations([buildCreateEdit()], NOW);
    return server.call(userId, 'sync', { userId, cursor: null, mutations });
  }

  it('allows another portfolio until the expiry', async () => {
    server.setTime('2027-01-31T23:59:59.999Z');
    expect((await createPortfolio()).portfolios).toHaveLength(3);
  });

  it('keeps every portfolio and refuses another at the expiry, with no client action', async () => {
    server.setTime('2027-02-01T00:00:00.000Z');
    const { portfolios, rejections } = await createPortfolio();
    expect(portfolios).toHaveLength(2);
    expect(rejections).toMatchObject([{ errorCode: 'portfolio_limit' }]);
  });
});
