import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { EmulatorAddresses } from '@/dev/emulatorServices';
import { DEV_PROJECT_ID } from '@/dev/project';
import type { UserRecord } from '@/domain/account/account';
import { getUserReference } from '@/functions/src/collections';
import { requireVariable } from '@/functions/src/environment';
import { buildUser } from '../builders';

export function getEmulatorAddresses(): EmulatorAddresses {
  const authUrl = new URL(`http://${requireVariable('FIREBASE_AUTH_EMULATOR_HOST')}`);
  const functionsUrl = new URL(`http://${requireVariable('FUNCTIONS_EMULATOR_HOST')}`);
  return {
    host: authUrl.hostname,
    authPort: Number(authUrl.port),
    functionsPort: Number(functionsUrl.port),
  };
}

function getAdminApp() {
  const existingApp = getApps().find(({ name }) => name === DEV_PROJECT_ID);
  return existingApp ?? initializeApp({ projectId: DEV_PROJECT_ID }, DEV_PROJECT_ID);
}

/** Returns the database that the emulated functions use. Every test file shares it. */
export function getAppFirestore() {
  return getFirestore(getAdminApp());
}

/** Creates an account without `requestCode`, whose rate limit all tests would share. */
export async function seedUser(overrides: Partial<UserRecord> = {}) {
  const user = buildUser(overrides);
  await getAuth(getAdminApp()).createUser({ uid: user.id, email: user.email, emailVerified: true });
  await getUserReference(getAppFirestore(), user.id).set(user);
  return user;
}

export function createCustomToken(user: UserRecord) {
  return getAuth(getAdminApp()).createCustomToken(user.id);
}
