import { handleAppStoreRequest } from '@/functions/src/billing/notifications';
import { buildTransaction, createFakeAppStore } from '../../fakeAppStore';
import { takeLoggedErrors } from '../loggedErrors';
import {
  FREE,
  NOW,
  PRO_UNTIL_FEBRUARY,
  PRO_UNTIL_MARCH,
  startBillingServer,
  type BillingServer,
} from './fixture';

const RENEWAL = {
  purchaseDate: Date.parse('2027-02-01'),
  signedDate: Date.parse('2027-02-01'),
  expiresDate: Date.parse('2027-03-01'),
};
const REFUND = { signedDate: Date.parse('2027-01-05'), revocationDate: Date.parse('2027-01-05') };
const GRACE_PERIOD = { gracePeriodExpiresDate: Date.parse('2027-02-17') };
const PRO_IN_GRACE_PERIOD = { plan: 'pro', planExpiresAt: '2027-02-17T00:00:00.000Z' };

let server: BillingServer;
let userId: string;
let purchase: ReturnType<typeof buildTransaction>;

beforeAll(async () => {
  server = await startBillingServer();
});

beforeEach(async () => {
  server.setTime(NOW);
  userId = (await server.seedUser()).id;
  purchase = buildTransaction({ appAccountToken: userId });
  await server.notifyAppStore(purchase);
});

afterAll(() => server.playStore.close());

it('grants Pro to the buyer before the app has sent a receipt', async () => {
  expect(await server.readUser(userId)).toMatchObject(PRO_UNTIL_FEBRUARY);
});

describe('renewal', () => {
  it('extends Pro', async () => {
    expect(await server.notifyAppStore({ ...purchase, ...RENEWAL })).toBe(200);
    expect(await server.readUser(userId)).toMatchObject(PRO_UNTIL_MARCH);
  });

  it('changes nothing when it is delivered twice', async () => {
    await server.notifyAppStore({ ...purchase, ...RENEWAL });
    const expectedUser = await server.readUser(userId);
    await server.notifyAppStore({ ...purchase, ...RENEWAL });
    expect(await server.readUser(userId)).toEqual(expectedUser);
  });

  it('is not undone by an earlier notification that arrives later', async () => {
    await server.notifyAppStore({ ...purchase, ...RENEWAL });
    await server.notifyAppStore(purchase);
    expect(await server.readUser(userId)).toMatchObject(PRO_UNTIL_MARCH);
  });

  it("reaches the account that restored a deleted buyer's purchase", async () => {
    const newUser = await server.seedUser();
    await server.call(userId, 'deleteAccount', { userId });
    await server.submitTransaction(newUser.id, purchase);
    await server.notifyAppStore({ ...purchase, ...RENEWAL });
    expect(await server.readUser(newUser.id)).toMatchObject(PRO_UNTIL_MARCH);
  });
});

describe('failed renewal', () => {
  const failureTime = { signedDate: Date.parse('2027-02-01') };
  const resendTime = { signedDate: Date.parse('2027-02-02') };

  beforeEach(() => server.setTime('2027-02-02T00:00:00.000Z'));

  it('ends Pro without a grace period', async () => {
    await server.notifyAppStore({ ...purchase, ...failureTime }, { isInBillingRetryPeriod: true });
    expect(await server.readUser(userId)).toMatchObject(FREE);
  });

  it('keeps Pro until the grace period ends', async () => {
    await server.notifyAppStore({ ...purchase, ...failureTime }, GRACE_PERIOD);
    expect(await server.readUser(userId)).toMatchObject(PRO_IN_GRACE_PERIOD);
  });

  it('keeps the grace period when the app sends a newer receipt', async () => {
    await server.notifyAppStore({ ...purchase, ...failureTime }, GRACE_PERIOD);
    const { account } = await server.submitTransaction(userId, { ...purchase, ...resendTime });
    expect(account).toMatchObject(PRO_IN_GRACE_PERIOD);
  });

  it('applies a grace period that arrives after newer data', async () => {
    await server.notifyAppStore({ ...purchase, ...resendTime });
    await server.notifyAppStore({ ...purchase, ...failureTime }, GRACE_PERIOD);
    expect(await server.readUser(userId)).toMatchObject(PRO_IN_GRACE_PERIOD);
  });
});

describe('refund', () => {
  it('ends Pro at once', async () => {
    await server.notifyAppStore({ ...purchase, ...REFUND });
    expect(await server.readUser(userId)).toMatchObject(FREE);
  });

  it('is not undone by a replay of the old signed transaction', async () => {
    await server.notifyAppStore({ ...purchase, ...REFUND });
    const replay = server.submitTransaction(userId, purchase);
    await expect(replay).rejects.toMatchObject({ code: 'receipt_invalid' });
    expect(await server.readUser(userId)).toMatchObject(FREE);
  });

  it('is not undone by a replay from a new account after deletion', async () => {
    await server.notifyAppStore({ ...purchase, ...REFUND });
    await server.call(userId, 'deleteAccount', { userId });
    const replay = server.submitTransaction((await server.seedUser()).id, purchase);
    await expect(replay).rejects.toMatchObject({ code: 'receipt_invalid' });
  });

  it('restores Pro when it is reversed', async () => {
    await server.notifyAppStore({ ...purchase, ...REFUND });
    await server.notifyAppStore({ ...purchase, signedDate: Date.parse('2027-01-06') });
    expect(await server.readUser(userId)).toMatchObject(PRO_UNTIL_FEBRUARY);
  });

  it('of an earlier period leaves the current period active', async () => {
    await server.notifyAppStore({ ...purchase, ...RENEWAL });
    await server.notifyAppStore({ ...purchase, ...REFUND, signedDate: Date.parse('2027-02-05') });
    expect(await server.readUser(userId)).toMatchObject(PRO_UNTIL_MARCH);
  });
});

describe('response', () => {
  it('is 200 for a notification without data', async () => {
    const signedPayload = await server.appStore.signPayload({ signedDate: Date.parse(NOW) });
    expect(await handleAppStoreRequest({ signedPayload }, server.dependencies)).toBe(200);
  });

  it('is 400 for a body without signedPayload', async () => {
    expect(await handleAppStoreRequest({}, server.dependencies)).toBe(400);
  });

  it('is 400 for a forged notification, which changes nothing', async () => {
    const body = await (await createFakeAppStore()).signNotification({ ...purchase, ...REFUND });
    expect(await handleAppStoreRequest(body, server.dependencies)).toBe(400);
    expect(await server.readUser(userId)).toMatchObject(PRO_UNTIL_FEBRUARY);
  });

  it.each(['signedTransactionInfo', 'signedRenewalInfo'])('is 400 for a forged %s', async (key) => {
    const forgedJws = await (await createFakeAppStore()).signPayload(purchase);
    expect(await server.notifyAppStore(purchase, {}, { [key]: forgedJws })).toBe(400);
  });

  it.each([{ bundleId: 'app.other' }, { appAppleId: 1 }])('is 400 for data %j', async (data) => {
    expect(await server.notifyAppStore(purchase, {}, data)).toBe(400);
  });

  it('is 500 when the database fails, so that Apple redelivers', async () => {
    jest.spyOn(server.firestore, 'runTransaction').mockRejectedValueOnce(new Error('UNAVAILABLE'));
    expect(await server.notifyAppStore(purchase)).toBe(500);
    expect(takeLoggedErrors()).toHaveLength(1);
  });
});
