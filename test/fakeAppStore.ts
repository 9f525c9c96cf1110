import { KeyObject, randomUUID, webcrypto } from 'node:crypto';
import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
  type X509Certificate,
} from '@peculiar/x509';
import { CompactSign } from 'jose';
import { createAppStoreVerifier } from '@/functions/src/billing/appStoreVerifier';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const DER_NULL = new Uint8Array([5, 0]);
const LEAF_OID = '1.2.840.113635.100.6.11.1';
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const BUNDLE_ID = 'app.squall';
const APP_APPLE_ID = 1234567890;

interface Signer {
  certificate: X509Certificate;
  privateKey: CryptoKey;
}

interface CertificateOptions {
  isCa?: boolean;
  oid?: string | null;
  notAfter?: string;
}

export interface ChainOptions {
  root?: CertificateOptions;
  intermediate?: CertificateOptions;
  leaf?: CertificateOptions;
}

async function createSigner(
  subject: string,
  issuer: Signer | null,
  { isCa = true, oid, notAfter = '2039-01-01' }: CertificateOptions,
): Promise<Signer> {
  const keys = await webcrypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const { publicKey, privateKey } = keys as CryptoKeyPair;
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    notBefore: new Date('2020-01-01'),
    notAfter: new Date(notAfter),
    signingAlgorithm: ALGORITHM,
    signingKey: issuer?.privateKey ?? privateKey,
    publicKey,
    extensions: [
      new BasicConstraintsExtension(isCa),
      ...(oid ? [new Extension(oid, false, DER_NULL)] : []),
    ],
  });
  return { certificate, privateKey };
}

/** A monthly subscription that was bought on 1 January 2027 and expires on 1 February. */
export function buildTransaction(overrides: Record<string, unknown> = {}) {
  return {
    bundleId: BUNDLE_ID,
    environment: 'Production',
    productId: 'pro_monthly',
    originalTransactionId: randomUUID(),
    purchaseDate: Date.parse('2027-01-01'),
    signedDate: Date.parse('2027-01-01'),
    expiresDate: Date.parse('2027-02-01'),
    ...overrides,
  };
}

/** Signs data as the App Store does, under a generated root that only `verifier` trusts. */
export async function createFakeAppStore(options: ChainOptions = {}) {
  const root = await createSigner('CN=Root', null, { ...options.root });
  const intermediate = await createSigner('CN=Intermediate', root, {
    oid: INTERMEDIATE_OID,
    ...options.intermediate,
  });
  const leaf = await createSigner('CN=Leaf', intermediate, {
    isCa: false,
    oid: LEAF_OID,
    ...options.leaf,
  });
  const chain = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));

  function signPayload(payload: object, x5c = chain) {
    return new CompactSign(Buffer.from(JSON.stringify(payload)))
      .setProtectedHeader({ alg: 'ES256', x5c })
      .sign(KeyObject.from(leaf.privateKey));
  }

  /** Returns a request body. `dataOverrides` replaces fields of the notification's `data`. */
  async function signNotification(
    transaction: ReturnType<typeof buildTransaction>,
    renewalInfo: object = {},
    dataOverrides: object = {},
  ) {
    const { signedDate } = transaction;
    const data = {
      bundleId: BUNDLE_ID,
      appAppleId: APP_APPLE_ID,
      environment: 'Production',
      signedTransactionInfo: await signPayload(transaction),
      signedRenewalInfo: await signPayload({ signedDate, ...renewalInfo }),
      ...dataOverrides,
    };
    return { signedPayload: await signPayload({ signedDate, data }) };
  }

  const verifier = createAppStoreVerifier({
    rootCertificate: root.certificate.toString('pem'),
    bundleId: BUNDLE_ID,
    appAppleId: APP_APPLE_ID,
    productIds: ['pro_monthly', 'pro_annual'],
  });
  return { chain, signPayload, signNotification, verifier };
}

export type FakeAppStore = Awaited<ReturnType<typeof createFakeAppStore>>;
