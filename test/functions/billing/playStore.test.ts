import { handleStoreNotification } from '@/functions/src/billing/notifications';
import { buildLineItems } from '../../fakePlayStore';
import { takeLoggedErrors } from '../loggedErrors';
import {
  FREE,
  NOW,
  PRO_UNTIL_FEBRUARY,
  PRO_UNTIL_MARCH,
  startBillingServer,
  type BillingServer,
} from './fixture';

const MARCH_EXPIRY = { lineItems: buildLineItems('2027-03-01T00:00:00.000123456Z') };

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

function buildState(name: string) {
  return { subscriptionState: `SUBSCRIPTION_STATE_${name}` };
}

describe('receipt', () => {
  it.each(['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'])('grants Pro in state %s', async (name) => {
    const token = server.playStore.addSubscription(userId, buildState(name));
    expect((await server.submitPlayToken(userId, token)).account).toMatchObject(PRO_UNTIL_FEBRUARY);
  });

  it.each(['PENDING', 'ON_HOLD', 'PAUSED', 'EXPIRED', 'PENDING_PURCHASE_CANCELED'])(
    'is refused and not acknowledged in state %s',
    async (name) => {
      const token = server.playStore.addSubscription(userId, buildState(name));
      const call = server.submitPlayToken(userId, token);
      await expect(call).rejects.toMatchObject({ code: 'receipt_invalid' });
      expect(server.playStore.countAcknowledgements(token)).toBe(0);
    },
  );

  it.each([
    [
      'is cancelled and past its expiry',
      { ...buildState('CANCELED'), lineItems: buildLineItems(NOW) },
    ],
    ['is for another product', { lineItems: buildLineItems('2027-02-01T00:00:00Z', 'coins') }],
    ['belongs to another app', { lookupStatus: 400 }],
    ['is too old to query', { lookupStatus: 410 }],
  ])('is refused when the subscription %s', async (_description, overrides) => {
    const call = server.submitPlayToken(
      userId,
      server.playStore.addSubscription(userId, overrides),
    );
    await expect(call).rejects.toMatchObject({ code: 'receipt_invalid' });
  });

  it('is refused when the token is forged', async () => {
    const call = server.submitPlayToken(userId, 'forged');
    await expect(call).rejects.toMatchObject({ code: 'receipt_invalid' });
  });

  it('is refused when another user bought the subscription', async () => {
    const token = server.playStore.addSubscription((await server.seedUser()).id);
    const call = server.submitPlayToken(userId, token);
    await expect(call).rejects.toMatchObject({ code: 'receipt_other_account' });
  });

  it.each([403, 429, 503])('can be resent after lookup status %i', async (lookupStatus) => {
    const call = server.submitPlayToken(
      userId,
      server.playStore.addSubscription(userId, { lookupStatus }),
    );
    await expect(call).rejects.toMatchObject({ code: 'store_unavailable' });
  });

  it('is acknowledged once', async () => {
    const token = server.playStore.addSubscription(userId);
    await server.submitPlayToken(userId, token);
    await server.submitPlayToken(userId, token);
    expect(server.playStore.countAcknowledgements(token)).toBe(1);
  });

  it('grants Pro when the acknowledgement fails', async () => {
    const token = server.playStore.addSubscription(userId, { acknowledgeStatus: 503 });
    expect((await server.submitPlayToken(userId, token)).account).toMatchObject(PRO_UNTIL_FEBRUARY);
    expect(takeLoggedErrors()).toHaveLength(1);
  });
});

describe('notification', () => {
  it('grants and acknowledges a purchase that the app never sent', async () => {
    const token = server.playStore.addSubscription(userId);
    await server.notifyPlayStore(token);
    expect(await server.readUser(userId)).toMatchObject(PRO_UNTIL_FEBRUARY);
    expect(server.playStore.countAcknowledgements(token)).toBe(1);
  });

  it('does not acknowledge a purchase that belongs to no account', async () => {
    const token = server.playStore.addSubscription(null);
    await server.notifyPlayStore(token);
    expect(server.playStore.countAcknowledgements(token)).toBe(0);
  });

  it('finds the buyer of a resubscription made in the Play Store app', async () => {
    const expiredExternalAccountIdentifiers = { obfuscatedExternalAccountId: userId };
    const outOfAppPurchaseContext = { expiredExternalAccountIdentifiers };
    await server.notifyPlayStore(
      server.playStore.addSubscription(null, { outOfAppPurchaseContext }),
    );
    expect(await server.readUser(userId)).toMatchObject(PRO_UNTIL_FEBRUARY);
  });

  it('extends Pro on a renewal', async () => {
    const token = server.playStore.addSubscription(userId);
    await server.submitPlayToken(userId, token);
    server.playStore.updateSubscription(token, MARCH_EXPIRY);
    await server.notifyPlayStore(token);
    expect(await server.readUser(userId)).toMatchObject(PRO_UNTIL_MARCH);
  });

  it('changes nothing when it is delivered twice', async () => {
    const token = server.playStore.addSubscription(userId);
    await server.notifyPlayStore(token);
    const expectedUser = await server.readUser(userId);
    await server.notifyPlayStore(token);
    expect(await server.readUser(userId)).toEqual(expectedUser);
  });

  it.each(['subscriptionNotification', 'voidedPurchaseNotification'])(
    'ends Pro when a %s follows a refund',
    async (eventKey) => {
      const token = server.playStore.addSubscription(userId);
      await server.submitPlayToken(userId, token);
      server.playStore.updateSubscription(token, buildState('EXPIRED'));
      await server.notifyPlayStore(token, eventKey);
      expect(await server.readUser(userId)).toMatchObject(FREE);
    },
  );

  it.each([{ lookupStatus: 503 }, { acknowledgeStatus: 503 }])(
    'rejects after %j, so that Pub/Sub retries',
    async (failure) => {
      const delivery = server.notifyPlayStore(server.playStore.addSubscription(userId, failure));
      await expect(delivery).rejects.toMatchObject({ code: 'store_unavailable' });
    },
  );

  it.each([
    [true, { packageName: 'app.squall', testNotification: {} }],
    [false, { packageName: 'app.other', testNotification: {} }],
    [false, { packageName: 'app.squall', subscriptionNotification: { purchaseToken: 'unknown' } }],
  ])('resolves to %s without a retry for %j', async (expected, body) => {
    expect(await handleStoreNotification('play_store', body, server.dependencies)).toBe(expected);
  });
});

describe('linkedPurchaseToken', () => {
  let linkedPurchaseToken: string;

  beforeEach(() => {
    linkedPurchaseToken = server.playStore.addSubscription(userId, MARCH_EXPIRY);
  });

  it("replaces the linked purchase's entitlement and inherits its owner", async () => {
    await server.submitPlayToken(userId, linkedPurchaseToken);
    await server.notifyPlayStore(server.playStore.addSubscription(null, { linkedPurchaseToken }));
    expect(await server.readUser(userId)).toMatchObject(PRO_UNTIL_FEBRUARY);
  });

  it('ends Pro for the previous owner when another account replaces the purchase', async () => {
    await server.submitPlayToken(userId, linkedPurchaseToken);
    const buyer = await server.seedUser();
    await server.notifyPlayStore(
      server.playStore.addSubscription(buyer.id, { linkedPurchaseToken }),
    );
    expect(await server.readUser(userId)).toMatchObject(FREE);
  });

  it('refuses a replaced token that arrives after its replacement', async () => {
    await server.notifyPlayStore(server.playStore.addSubscription(userId, { linkedPurchaseToken }));
    const call = server.submitPlayToken(userId, linkedPurchaseToken);
    await expect(call).rejects.toMatchObject({ code: 'receipt_invalid' });
  });

  it('keeps the linked purchase while its replacement is unpaid', async () => {
    await server.submitPlayToken(userId, linkedPurchaseToken);
    const replacement = { linkedPurchaseToken, ...buildState('PENDING') };
    await server.notifyPlayStore(server.playStore.addSubscription(userId, replacement));
    expect(await server.readUser(userId)).toMatchObject(PRO_UNTIL_MARCH);
  });
});
