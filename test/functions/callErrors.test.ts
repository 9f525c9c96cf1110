import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp, type FirebaseApp } from 'firebase/app';
import { getAuth } from 'firebase/auth';
import { createEmulatorServices, DEV_FIREBASE_OPTIONS } from '@/dev/emulatorServices';
import { getUserReference } from '@/functions/src/collections';
import {
  createCustomToken,
  getAppFirestore,
  getEmulatorAddresses,
  seedUser,
} from '../support/emulators';

// These calls go over HTTP, from the app's adapter in lib/firebase.ts to the emulated functions.

let app: FirebaseApp;
let services: ReturnType<typeof createEmulatorServices>;

beforeEach(() => {
  app = initializeApp(DEV_FIREBASE_OPTIONS, randomUUID());
  services = createEmulatorServices(getAuth(app), getEmulatorAddresses());
});

afterEach(() => deleteApp(app));

async function signInNewUser() {
  const user = await seedUser();
  await services.session.signIn(await createCustomToken(user));
  return getUserReference(getAppFirestore(), user.id);
}

function getRun(runId: string = randomUUID()) {
  return services.api.call('getRun', { runId });
}

it('gives unauthenticated to a signed-out caller', async () => {
  await expect(getRun()).rejects.toMatchObject({ code: 'unauthenticated' });
});

it.each([
  ['invalid_input', 'not-a-uuid'],
  ['not_found', randomUUID()],
])('gives the handler’s code %s', async (code, runId) => {
  await signInNewUser();

  await expect(getRun(runId)).rejects.toMatchObject({ code });
});

it('gives account_deleted for a token that outlives its account', async () => {
  await (await signInNewUser()).delete();

  await expect(getRun()).rejects.toMatchObject({ code: 'account_deleted' });
});

it('gives internal, and no detail, for an unexpected error', async () => {
  await (await signInNewUser()).update({ plan: 'corrupt' });

  await expect(getRun()).rejects.toMatchObject({
    code: 'internal',
    cause: { message: expect.stringMatching(/^Unexpected error/) },
  });
});
