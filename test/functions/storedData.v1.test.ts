import { randomUUID } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import { decodeJwt } from 'jose';
import { getWebResponse } from '@/functions/src/web/routes';
import { buildDeletePortfolioEdit } from '../editBuilders';
import { buildTransaction } from '../fakeAppStore';
import { buildLineItems } from '../fakePlayStore';
import DOCUMENTS from '../fixtures/storedData/v1/firestore.json';
import {
  DEVICE_ID,
  EARLY_CANCELLED_RUN_ID,
  LAST_WRITE_AT,
  PORTFOLIO_IDS,
  PURCHASE_IDS,
  RUN_IDS,
  SHARE_TOKENS,
  SIGN_IN_CODE,
  USER_ID,
} from '../fixtures/storedData/v1/ids';
import { readAllDocuments } from './auth/signInServer';
import { startBillingServer, type BillingServer } from './billing/fixture';

const USER_PATH = `users/${USER_ID}`;
const { email } = DOCUMENTS[USER_PATH];
const RUN_STORAGE_KEYS = ['schemaVersion', 'repairCount', 'shareToken'];

let server: BillingServer;

beforeEach(async () => {
  server = await startBillingServer();
  server.setTime(LAST_WRITE_AT);
  const batch = server.firestore.batch();
  for (const [path, document] of Object.entries(DOCUMENTS)) {
    const expiresAt = document.expiresAt?.firestoreTimestamp;
    const timestamps = expiresAt && { expiresAt: Timestamp.fromDate(new Date(expiresAt)) };
    batch.set(server.firestore.doc(path), { ...document, ...timestamps });
  }
  await batch.commit();
});

afterEach(() => server.playStore.close());

/** Returns a fixture without `storageKeys`, which the server stores and does not send. */
function getFixture(path: string, storageKeys: string[] = []) {
  const entries = Object.entries(DOCUMENTS[path]);
  return Object.fromEntries(entries.filter(([key]) => !storageKeys.includes(key)));
}

function callSync(input = {}) {
  return server.call(USER_ID, 'sync', { userId: USER_ID, cursor: null, mutations: [], ...input });
}

async function startRun(runId: string) {
  const scenario = { prompt: 'Oil doubles after a blockade.', presetKey: null };
  const request = { runId, portfolioId: PORTFOLIO_IDS.mixedCurrency, ...scenario };
  return (await server.call(USER_ID, 'runScenario', request)).run;
}

describe('the user', () => {
  it('is read whole', async () => {
    expect(await server.readUser(USER_ID)).toMatchObject(getFixture(USER_PATH));
  });

  it('signs in with the stored code', async () => {
    const input = { email, code: SIGN_IN_CODE, disclaimerAcceptedAt: LAST_WRITE_AT };

    const { customToken } = await server.call(null, 'verifyCode', input);

    expect(decodeJwt(customToken).uid).toBe(USER_ID);
  });

  it('keeps the two counted code requests, of a limit of five', async () => {
    await server.call(null, 'requestCode', { email });
    await server.call(null, 'requestCode', { email });
    await server.call(null, 'requestCode', { email });

    await expect(server.call(null, 'requestCode', { email })).rejects.toMatchObject({
      code: 'rate_limited',
    });
  });

  it('is deleted with every document that names it', async () => {
    await server.call(USER_ID, 'deleteAccount', { userId: USER_ID });

    expect(JSON.stringify(await readAllDocuments(server.firestore))).not.toContain(USER_ID);
  });
});

describe('portfolios', () => {
  it('are read whole, with the tombstone', async () => {
    const { portfolios } = await callSync({ cursor: { revision: 0, pulledAt: LAST_WRITE_AT } });

    expect(portfolios.sort((first, second) => first.sortIndex - second.sortIndex)).toMatchObject(
      Object.values(PORTFOLIO_IDS).map((id) =>
        getFixture(`${USER_PATH}/portfolios/${id}`, ['expiresAt']),
      ),
    );
  });

  it('are found by a full pull', async () => {
    const { portfolios } = await callSync();

    expect(portfolios.map(({ name }) => name).sort()).toEqual(['Japan', 'Long term']);
  });

  it('can be analysed', async () => {
    expect((await startRun(randomUUID()))?.status).toBe('succeeded');
  });

  it('repeat the stored rejection of a resent mutation', async () => {
    const key = { deviceId: DEVICE_ID, sequenceNumber: 8 };
    const edit = buildDeletePortfolioEdit(PORTFOLIO_IDS.deleted);

    const response = await callSync({ mutations: [{ ...key, updatedAt: LAST_WRITE_AT, edit }] });

    expect(response.rejections).toEqual([{ ...key, errorCode: 'portfolio_deleted' }]);
  });
});

describe('runs', () => {
  it.each(Object.entries(RUN_IDS))('include the whole %s run', async (_name, runId) => {
    const { run } = await server.call(USER_ID, 'getRun', { runId });

    expect(run).toMatchObject(getFixture(`${USER_PATH}/runs/${runId}`, RUN_STORAGE_KEYS));
  });

  it('are listed', async () => {
    const { runs } = await server.call(USER_ID, 'listRuns', { cursor: null });

    expect(runs).toMatchObject(
      Object.values(RUN_IDS).map((runId) =>
        getFixture(`${USER_PATH}/runs/${runId}`, [...RUN_STORAGE_KEYS, 'result']),
      ),
    );
  });

  it('do not start after a stored cancellation', async () => {
    expect(await startRun(EARLY_CANCELLED_RUN_ID)).toBeNull();
  });
});

it('reads the saved result and the tombstone whole', async () => {
  const { changes } = await server.call(USER_ID, 'pullSavedResults', { sinceRevision: 0 });

  expect(changes).toMatchObject(
    [RUN_IDS.saved, RUN_IDS.withoutRates].map((runId) =>
      getFixture(`${USER_PATH}/savedResults/${runId}`, ['schemaVersion']),
    ),
  );
});

it('reads the cached exchange rates whole', async () => {
  const { fxRates } = await server.call(USER_ID, 'getFxRates', {});

  expect(fxRates).toMatchObject(DOCUMENTS['fxCache/USD'].fxRates);
});

describe('share links', () => {
  it('are listed whole', async () => {
    const { links } = await server.call(USER_ID, 'listShares', { after: null });

    expect(links).toMatchObject([
      getFixture(`shareLinks/${SHARE_TOKENS.active}`, ['schemaVersion', 'userId', 'revoked']),
    ]);
  });

  it('are found through their run', async () => {
    const { link } = await server.call(USER_ID, 'createShare', { runId: RUN_IDS.saved });

    expect(link.token).toBe(SHARE_TOKENS.active);
  });

  it.each([
    [SHARE_TOKENS.active, 200, 'Rate spike: +9.8%'],
    [SHARE_TOKENS.revoked, 410, 'This result is no longer shared.'],
  ])('open /s/%s with status %i', async (token, status, expectedText) => {
    expect(await getWebResponse(`/s/${token}`, server.dependencies)).toMatchObject({
      status,
      body: expect.stringContaining(expectedText),
    });
  });
});

describe('purchases', () => {
  it('keep the grace period', async () => {
    const transaction = buildTransaction({ originalTransactionId: PURCHASE_IDS.appStoreActive });

    const { account } = await server.submitTransaction(USER_ID, transaction);

    expect(account).toMatchObject({ plan: 'pro', planExpiresAt: '2027-02-17T00:00:00.000Z' });
  });

  it('keep their owner', async () => {
    const otherUser = await server.seedUser();
    const transaction = buildTransaction({ originalTransactionId: PURCHASE_IDS.appStoreActive });

    await expect(server.submitTransaction(otherUser.id, transaction)).rejects.toMatchObject({
      code: 'receipt_other_account',
    });
  });

  it('keep a refund', async () => {
    const transaction = buildTransaction({ originalTransactionId: PURCHASE_IDS.appStoreRefunded });

    await expect(server.submitTransaction(USER_ID, transaction)).rejects.toMatchObject({
      code: 'receipt_invalid',
    });
  });

  it('keep a replacement', async () => {
    const token = PURCHASE_IDS.playStoreReplaced;
    server.playStore.updateSubscription(token, {
      subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
      lineItems: buildLineItems('2027-03-01T00:00:00Z'),
    });

    await expect(server.submitPlayToken(USER_ID, token)).rejects.toMatchObject({
      code: 'receipt_invalid',
    });
  });
});
