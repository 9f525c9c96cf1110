import type { CollectionReference, Firestore } from 'firebase-admin/firestore';
import { decodeJwt } from 'jose';
import { TEST_TIMESTAMP } from '../../builders';
import { createFakeMailer } from '../fakeMailer';
import { createTestServer } from '../harness';

export const EMAIL = 'investor@example.com';

/** A test server with shortcuts for the sign-in callables. */
export function createSignInServer() {
  const mailer = createFakeMailer();
  const server = createTestServer({ mailer });

  async function requestCode(email = EMAIL, clientAddress?: string) {
    await server.call(null, 'requestCode', { email }, clientAddress);
    return mailer.getLatestCode();
  }

  /** Returns the id of the user whom the custom token signs in. */
  async function verifyCode(code: string, email = EMAIL, disclaimerAcceptedAt = TEST_TIMESTAMP) {
    const input = { email, code, disclaimerAcceptedAt };
    const { customToken } = await server.call(null, 'verifyCode', input);
    return decodeJwt(customToken).uid as string;
  }

  async function signIn(email = EMAIL) {
    return verifyCode(await requestCode(email), email);
  }

  return { ...server, mailer, requestCode, verifyCode, signIn };
}

async function readCollection(collection: CollectionReference): Promise<[string, string][]> {
  // Unlike a query, `listDocuments` includes missing documents that still have subcollections.
  const documents = await Promise.all(
    (await collection.listDocuments()).map(async (reference): Promise<[string, string][]> => {
      const data = JSON.stringify((await reference.get()).data() ?? null);
      const descendants = await Promise.all(
        (await reference.listCollections()).map(readCollection),
      );
      return [[reference.path, data], ...descendants.flat()];
    }),
  );
  return documents.flat();
}

/** Returns the JSON text of every document at any depth, by path. */
export async function readAllDocuments(firestore: Firestore) {
  const collections = await Promise.all((await firestore.listCollections()).map(readCollection));
  return Object.fromEntries(collections.flat());
}
