import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { DEV_SITE_SETTINGS } from '@/dev/functions/devSiteSettings';
import { devStoreVerifiers } from '@/dev/functions/devStoreVerifiers';
import { userRecordSchema, type UserRecord } from '@/domain/account/account';
import type { CallableInput, CallableName, CallableOutput } from '@/domain/api/contracts';
import { CALLABLES } from '@/functions/src/callables';
import { getUserReference } from '@/functions/src/collections';
import type { FunctionDependencies } from '@/functions/src/dependencies';
import { buildFxRates, buildUser, TEST_TIMESTAMP } from '../builders';
import { createFakeMailer } from './fakeMailer';
import { createFakeModel } from '../fakeModel';

/**
 * Runs the real callables in this process against the emulators. Each server has an empty
 * project of its own, and a clock that starts at `TEST_TIMESTAMP` and moves only when told to.
 */
export function createTestServer(overrides: Partial<FunctionDependencies> = {}) {
  const projectId = `demo-${randomUUID().slice(0, 13)}`;
  const app = initializeApp({ projectId }, projectId);
  let currentTimeMs = Date.parse(TEST_TIMESTAMP);

  const dependencies: FunctionDependencies = {
    firestore: getFirestore(app),
    auth: getAuth(app),
    getCurrentTime: () => new Date(currentTimeMs),
    scenarioModel: createFakeModel(),
    mailer: createFakeMailer(),
    signInSecret: 'test-sign-in-secret',
    storeVerifiers: devStoreVerifiers,
    fxFeed: { fetchRates: async () => ({ rates: buildFxRates().rates, attribution: null }) },
    siteSettings: DEV_SITE_SETTINGS,
    ...overrides,
  };
  const { firestore } = dependencies;

  return {
    dependencies,
    firestore,

    advanceTime(durationMs: number) {
      currentTimeMs += durationMs;
    },

    setTime(timestamp: string) {
      currentTimeMs = Date.parse(timestamp);
    },

    /** Calls as `userId`, or signed out when it is null. Rejects with the handler's error. */
    call<Name extends CallableName>(
      userId: string | null,
      name: Name,
      input: CallableInput<Name>,
      clientAddress = '127.0.0.1',
    ) {
      const callable = CALLABLES.find((candidate) => candidate.name === name);
      if (!callable) throw new Error(`CALLABLES has no callable named ${name}`);
      const output = callable.invoke(input, { userId, clientAddress }, dependencies);
      return output as Promise<CallableOutput<Name>>;
    },

    async seedUser(userOverrides: Partial<UserRecord> = {}) {
      const user = buildUser({ quotaResetAt: '2027-02-01T00:00:00.000Z', ...userOverrides });
      await getUserReference(firestore, user.id).set(user);
      return user;
    },

    async readUser(userId: string) {
      return userRecordSchema.parse((await getUserReference(firestore, userId).get()).data());
    },
  };
}

export type TestServer = ReturnType<typeof createTestServer>;
