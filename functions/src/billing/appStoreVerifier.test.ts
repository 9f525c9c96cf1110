import { randomUUID, X509Certificate } from 'node:crypto';
import { createDevReceipt } from '@/dev/devReceipt';
import {
  buildTransaction,
  createFakeAppStore,
  type ChainOptions,
  type FakeAppStore,
} from '@/test/fakeAppStore';
import { APPLE_ROOT_CERTIFICATE } from './appleRootCertificate';
import { createReleaseVerifiers } from './releaseVerifiers';

const REFUSAL = { code: 'receipt_invalid' };

let appStore: FakeAppStore;
let forger: FakeAppStore;

beforeAll(async () => {
  [appStore, forger] = await Promise.all([createFakeAppStore(), createFakeAppStore()]);
});

async function verifyTransaction(overrides: Record<string, unknown>) {
  return appStore.verifier.verifyReceipt(await appStore.signPayload(buildTransaction(overrides)));
}

describe('signature', () => {
  it('refuses a forged receipt whose chain ends at another root', async () => {
    const jws = await forger.signPayload(buildTransaction());
    await expect(appStore.verifier.verifyReceipt(jws)).rejects.toMatchObject(REFUSAL);
  });

  it('refuses a forged leaf under the genuine intermediate', async () => {
    const chain = [...forger.chain.slice(0, 1), ...appStore.chain.slice(1)];
    const jws = await forger.signPayload(buildTransaction(), chain);
    await expect(appStore.verifier.verifyReceipt(jws)).rejects.toMatchObject(REFUSAL);
  });

  it('refuses a forged signature under the genuine chain', async () => {
    const jws = await forger.signPayload(buildTransaction(), appStore.chain);
    await expect(appStore.verifier.verifyReceipt(jws)).rejects.toMatchObject(REFUSAL);
  });

  it('refuses a chain of two certificates', async () => {
    const jws = await appStore.signPayload(buildTransaction(), appStore.chain.slice(0, 2));
    await expect(appStore.verifier.verifyReceipt(jws)).rejects.toMatchObject(REFUSAL);
  });

  it.each<[string, ChainOptions]>([
    ['a leaf without the receipt extension', { leaf: { oid: null } }],
    ['an intermediate without the Apple extension', { intermediate: { oid: null } }],
    ['an intermediate that is not a CA', { intermediate: { isCa: false } }],
    ['a leaf that expired before signedDate', { leaf: { notAfter: '2026-12-31' } }],
    [
      'an intermediate that expired before signedDate',
      { intermediate: { notAfter: '2026-12-31' } },
    ],
    ['a root that expired before signedDate', { root: { notAfter: '2026-12-31' } }],
  ])('refuses %s', async (_description, chainOptions) => {
    const { signPayload, verifier } = await createFakeAppStore(chainOptions);
    const jws = await signPayload(buildTransaction());
    await expect(verifier.verifyReceipt(jws)).rejects.toMatchObject(REFUSAL);
  });

  it('accepts a leaf that expired after signedDate', async () => {
    const { signPayload, verifier } = await createFakeAppStore({
      leaf: { notAfter: '2022-01-01' },
    });
    const jws = await signPayload(buildTransaction({ signedDate: Date.parse('2021-01-01') }));
    const { state } = await verifier.verifyReceipt(jws);
    expect(state.observedAt).toBe('2021-01-01T00:00:00.000Z');
  });
});

describe('transaction', () => {
  it.each([
    ['another app', { bundleId: 'app.other' }],
    ['another product', { productId: 'coins' }],
    ['the Xcode environment', { environment: 'Xcode' }],
    ['a product without an expiry', { expiresDate: undefined }],
  ])('refuses a receipt of %s', async (_description, overrides) => {
    await expect(verifyTransaction(overrides)).rejects.toMatchObject(REFUSAL);
  });

  it('accepts a Sandbox receipt under a key of its own', async () => {
    const { key } = await verifyTransaction({ environment: 'Sandbox', originalTransactionId: '7' });
    expect(key).toBe('app_store:Sandbox:7');
  });

  it('reads appAccountToken in lower case', async () => {
    const userId = randomUUID();
    const { buyerId } = await verifyTransaction({ appAccountToken: userId.toUpperCase() });
    expect(buyerId).toBe(userId);
  });

  it('grants nothing for a transaction that an upgrade replaced', async () => {
    const { state } = await verifyTransaction({ isUpgraded: true });
    expect(state.expiresAt).toBeNull();
  });
});

describe('release verifier', () => {
  beforeEach(() => {
    jest.replaceProperty(process, 'env', {
      ...process.env,
      APPLICATION_ID: 'app.squall',
      APP_STORE_APP_ID: '1234567890',
      PRO_PRODUCT_IDS: 'pro_monthly, pro_annual',
    });
  });

  afterEach(() => jest.restoreAllMocks());

  it('embeds the root with the fingerprint of Apple Root CA - G3', () => {
    expect(new X509Certificate(APPLE_ROOT_CERTIFICATE).fingerprint256.replaceAll(':', '')).toBe(
      '63343ABFB89A6A03EBB57E9B3F5FA7BE7C4F5C756F3017B3A8C488C3653E9179',
    );
  });

  it("refuses the dev fake's receipt", async () => {
    const { store, token } = createDevReceipt({
      id: randomUUID(),
      userId: randomUUID(),
      purchasedAt: '2027-01-01T00:00:00.000Z',
      expiresAt: '2099-01-01T00:00:00.000Z',
    });
    // This verifier makes no request; the Google Play one would.
    expect(store).toBe('app_store');
    const verification = createReleaseVerifiers().app_store.verifyReceipt(token);
    await expect(verification).rejects.toMatchObject(REFUSAL);
  });

  it('refuses a receipt under a generated root', async () => {
    const jws = await appStore.signPayload(buildTransaction());
    const verification = createReleaseVerifiers().app_store.verifyReceipt(jws);
    await expect(verification).rejects.toMatchObject(REFUSAL);
  });

  it('names a missing setting', () => {
    delete process.env.PRO_PRODUCT_IDS;
    expect(createReleaseVerifiers).toThrow('PRO_PRODUCT_IDS');
  });
});
