import { BasicConstraintsExtension, X509Certificate } from '@peculiar/x509';
import { compactVerify, decodeProtectedHeader, importX509 } from 'jose';
import { z } from 'zod';
import { AppError } from '@/domain/errors';
import { MINUTE_MS } from '@/domain/time';

/** Without these extensions, any certificate that Apple issued to a developer would pass. */
const LEAF_EXTENSION_OID = '1.2.840.113635.100.6.11.1';
const INTERMEDIATE_EXTENSION_OID = '1.2.840.113635.100.6.2.1';
const MAX_CLOCK_SKEW_MS = MINUTE_MS;

/** Leaf, intermediate and root. The sender's root is never used. */
const headerSchema = z.object({ x5c: z.tuple([z.string(), z.string(), z.string()]) });
const payloadSchema = z.looseObject({ signedDate: z.number() });

async function assertIssuedBy(
  certificate: X509Certificate,
  issuer: X509Certificate,
): Promise<void> {
  const isIssued =
    certificate.issuer === issuer.subject &&
    issuer.getExtension(BasicConstraintsExtension)?.ca === true &&
    (await certificate.verify({ publicKey: issuer.publicKey, signatureOnly: true }));
  if (!isIssued) throw new Error(`${certificate.subject} was not issued by CA ${issuer.subject}`);
}

function assertHasExtension(certificate: X509Certificate, oid: string): void {
  if (!certificate.getExtension(oid))
    throw new Error(`${certificate.subject} lacks extension ${oid}`);
}

function assertValidAt({ subject, notBefore, notAfter }: X509Certificate, timeMs: number): void {
  const isValid =
    timeMs >= notBefore.getTime() - MAX_CLOCK_SKEW_MS &&
    timeMs <= notAfter.getTime() + MAX_CLOCK_SKEW_MS;
  if (!isValid) throw new Error(`${subject} is not valid at signedDate ${timeMs}`);
}

async function verifyJws(jws: string, root: X509Certificate): Promise<unknown> {
  const { x5c } = headerSchema.parse(decodeProtectedHeader(jws));
  const leaf = new X509Certificate(x5c[0]);
  const intermediate = new X509Certificate(x5c[1]);
  await assertIssuedBy(intermediate, root);
  await assertIssuedBy(leaf, intermediate);
  assertHasExtension(intermediate, INTERMEDIATE_EXTENSION_OID);
  assertHasExtension(leaf, LEAF_EXTENSION_OID);

  const publicKey = await importX509(leaf.toString('pem'), 'ES256');
  const verified = await compactVerify(jws, publicKey, { algorithms: ['ES256'] });
  const payload = payloadSchema.parse(JSON.parse(Buffer.from(verified.payload).toString()));
  for (const certificate of [leaf, intermediate, root]) {
    assertValidAt(certificate, payload.signedDate);
  }
  return payload;
}

/** Returns the payload of a JWS that the App Store signed, or rejects with `receipt_invalid`. */
export function verifyAppleSignedData(jws: string, root: X509Certificate): Promise<unknown> {
  return verifyJws(jws, root).catch((cause: unknown) => {
    throw new AppError('receipt_invalid', 'The JWS is not signed by the App Store', { cause });
  });
}
