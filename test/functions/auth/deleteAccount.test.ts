import { createHash, randomUUID } from 'node:crypto';
import { hashWithSecret } from '@/functions/src/auth/signInCodes';
import { getRootCollection } from '@/functions/src/collections';
import { buildPortfolio } from '../../builders';
import { buildCreateEdit, buildMutations, buildRenameEdit } from '../../editBuilders';
import { seedPortfolio } from '../../seed';
import { createPausedModel, createRunFixture } from '../scenarios/fixture';
import { createSignInServer, EMAIL, readAllDocuments } from './signInServer';

let server: ReturnType<typeof createSignInServer>;

beforeEach(() => {
  server = createSignInServer();
});

/** Signs a user in and uses every feature that stores data. */
async function createPopulatedAccount(email = EMAIL) {
  const userId = await server.signIn(email);
  await server.dependencies.auth.createUser({ uid: userId });
  const { id: portfolioId } = await seedPortfolio(server.firestore, userId, buildPortfolio());
  const runId = randomUUID();
  const mutations = buildMutations([buildRenameEdit(portfolioId, 'Growth')]);
  const prompt = 'Oil doubles after a blockade.';

  await server.call(userId, 'sync', { userId, cursor: null, mutations });
  await server.call(userId, 'runScenario', { runId, portfolioId, prompt, presetKey: null });
  await server.call(userId, 'cancelRun', { runId: randomUUID() });
  await server.call(userId, 'saveResult', { runId, name: 'Oil shock' });
  await server.call(userId, 'reportResult', { runId, reason: 'other', comment: 'Unclear.' });
  const { link } = await server.call(userId, 'createShare', { runId });
  await getRootCollection(server.firestore, 'purchases').add({ userId });
  await server.requestCode(email);
  return { userId, token: link.token };
}

/** Returns the paths of documents that hold the user's id or email, or a hash of either. */
async function findUserDocuments(userId: string) {
  const identifiers = [userId, EMAIL].flatMap((value) => [
    value,
    createHash('sha256').update(value).digest('hex'),
    hashWithSecret(value, server.dependencies),
  ]);
  return Object.entries(await readAllDocuments(server.firestore))
    .filter((document) => identifiers.some((identifier) => document.join().includes(identifier)))
    .map(([path]) => path);
}

function deleteAccount(userId: string) {
  return server.call(userId, 'deleteAccount', { userId });
}

async function interruptDeletion(userId: string) {
  jest.spyOn(server.firestore, 'recursiveDelete').mockRejectedValueOnce(new Error('Interrupted'));
  await expect(deleteAccount(userId)).rejects.toThrow('Interrupted');
}

it('leaves nothing in any collection that identifies the user', async () => {
  const { userId } = await createPopulatedAccount();
  expect(await findUserDocuments(userId)).not.toEqual([]);

  await deleteAccount(userId);

  expect(await findUserDocuments(userId)).toEqual([]);
});

it('leaves only shared rates, the released purchase, the client’s counter and the revoked link', async () => {
  const { userId } = await createPopulatedAccount();

  await deleteAccount(userId);

  const paths = Object.keys(await readAllDocuments(server.firestore));
  const collectionNames = paths.map((path) => path.split('/')[0]).sort();
  expect(collectionNames).toEqual(['fxCache', 'purchases', 'rateLimits', 'shareLinks']);
});

it('deletes the Auth user', async () => {
  const { userId } = await createPopulatedAccount();

  await deleteAccount(userId);

  await expect(server.dependencies.auth.getUser(userId)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
});

it('revokes the user’s links', async () => {
  const { userId, token } = await createPopulatedAccount();

  await deleteAccount(userId);

  await expect(server.call(null, 'getShared', { token })).rejects.toMatchObject({
    code: 'share_revoked',
  });
});

it('changes nothing of another user', async () => {
  await createPopulatedAccount();
  const documents = await readAllDocuments(server.firestore);
  const user = await server.seedUser();

  await deleteAccount(user.id);

  expect(await readAllDocuments(server.firestore)).toEqual(documents);
});

it.each([
  ['another user', randomUUID()],
  ['a caller without an ID token', null],
])('refuses %s', async (_description, callerId) => {
  const user = await server.seedUser();

  const response = server.call(callerId, 'deleteAccount', { userId: user.id });

  await expect(response).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(await server.readUser(user.id)).toEqual(user);
});

it('succeeds when it is repeated after completion', async () => {
  const { userId } = await createPopulatedAccount();
  await deleteAccount(userId);

  await expect(deleteAccount(userId)).resolves.toEqual({});
});

it('refuses a write with a token that is still valid', async () => {
  const userId = await server.signIn();
  await deleteAccount(userId);
  const mutations = buildMutations([buildCreateEdit()]);

  const response = server.call(userId, 'sync', { userId, cursor: null, mutations });

  await expect(response).rejects.toMatchObject({ code: 'account_deleted' });
  expect(await findUserDocuments(userId)).toEqual([]);
});

it('stores nothing from a run that was in flight', async () => {
  const { model, waitUntilPaused, resume } = createPausedModel();
  const { firestore } = server;
  const { user, startRun } = await createRunFixture({ model, dependencies: { firestore } });
  const settledRun = Promise.allSettled([startRun()]);
  await waitUntilPaused();

  await deleteAccount(user.id);
  resume();
  await settledRun;

  expect(await findUserDocuments(user.id)).toEqual([]);
});

describe('after an interruption', () => {
  it('refuses other calls', async () => {
    const { userId } = await createPopulatedAccount();

    await interruptDeletion(userId);

    await expect(server.call(userId, 'getFxRates', {})).rejects.toMatchObject({
      code: 'account_deleted',
    });
  });

  it('completes when it is called again', async () => {
    const { userId } = await createPopulatedAccount();
    await interruptDeletion(userId);

    await deleteAccount(userId);

    expect(await findUserDocuments(userId)).toEqual([]);
  });

  it('completes at the next sign-in, which creates a new account', async () => {
    const { userId } = await createPopulatedAccount();
    await interruptDeletion(userId);

    const newUserId = await server.signIn();

    expect(newUserId).not.toBe(userId);
    expect(await findUserDocuments(userId)).toEqual([`users/${newUserId}`]);
  });

  it('deletes an Auth user who outlived the user document', async () => {
    const { uid } = await server.dependencies.auth.createUser({ uid: randomUUID() });

    await deleteAccount(uid);

    expect((await server.dependencies.auth.listUsers()).users).toEqual([]);
  });
});
