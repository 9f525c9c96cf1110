import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { ROOT_COLLECTIONS, USER_COLLECTIONS } from '@/functions/src/collections';

type ClientFirestore = ReturnType<
  ReturnType<RulesTestEnvironment['unauthenticatedContext']>['firestore']
>;
type Collection = ReturnType<ClientFirestore['collection']>;

/** Also the id of each seeded document, so that `users/{OWNER_ID}` is the owner's record. */
const OWNER_ID = 'owner';
const OWNED_DOCUMENT = { userId: OWNER_ID };

const COLLECTION_PATHS = [
  ...ROOT_COLLECTIONS,
  ...USER_COLLECTIONS.map((name) => `users/${OWNER_ID}/${name}`),
];

const OPERATIONS: [string, (collection: Collection) => Promise<unknown>][] = [
  ['read', (collection) => collection.doc(OWNER_ID).get()],
  ['list', (collection) => collection.where('userId', '==', OWNER_ID).get()],
  ['create', (collection) => collection.add(OWNED_DOCUMENT)],
  ['update', (collection) => collection.doc(OWNER_ID).update({ plan: 'pro' })],
  ['delete', (collection) => collection.doc(OWNER_ID).delete()],
];

let environment: RulesTestEnvironment;

beforeAll(async () => {
  // The SDK logs a warning for each denied write.
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: `demo-${randomUUID().slice(0, 13)}`,
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
  await environment.withSecurityRulesDisabled(async (context) => {
    const firestore = context.firestore();
    await Promise.all(
      COLLECTION_PATHS.map((path) => firestore.collection(path).doc(OWNER_ID).set(OWNED_DOCUMENT)),
    );
  });
});

afterAll(() => environment.cleanup());

describe.each([
  ['the owner', OWNER_ID],
  ['another user', 'other-user'],
  ['a signed-out client', null],
])('as %s', (_caller, userId) => {
  let firestore: ClientFirestore;

  beforeAll(() => {
    const context = userId
      ? environment.authenticatedContext(userId)
      : environment.unauthenticatedContext();
    firestore = context.firestore();
  });

  describe.each(COLLECTION_PATHS)('%s', (path) => {
    it.each(OPERATIONS)('denies %s', async (_operation, runOperation) => {
      await expect(runOperation(firestore.collection(path))).rejects.toMatchObject({
        code: 'permission-denied',
      });
    });
  });
});
