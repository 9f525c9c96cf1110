import { randomUUID } from 'node:crypto';
import type { Firestore } from 'firebase-admin/firestore';
import { userRecordSchema, type UserRecord } from '@/domain/account/account';
import { getNextQuotaResetAt } from '@/domain/account/quota';
import { definePublicCallable } from '../callable';
import { getUserReference } from '../collections';
import { queryUserByEmail } from '../users';
import { eraseUser } from './eraseUser';
import { consumeSignInCode } from './signInCodes';

function createUserRecord(email: string, disclaimerAcceptedAt: string, now: Date): UserRecord {
  const createdAt = now.toISOString();
  return {
    schemaVersion: 1,
    id: randomUUID(),
    email,
    plan: 'free',
    planExpiresAt: null,
    analysesUsed: 0,
    quotaResetAt: getNextQuotaResetAt(now),
    revision: 1,
    savedResultsRevision: 0,
    // The device's clock can be ahead of the server's.
    disclaimerAcceptedAt: disclaimerAcceptedAt < createdAt ? disclaimerAcceptedAt : createdAt,
    createdAt,
    deletionStartedAt: null,
  };
}

function findOrCreateUser(firestore: Firestore, newUser: UserRecord): Promise<UserRecord> {
  const query = queryUserByEmail(firestore, newUser.email);
  return firestore.runTransaction(async (transaction) => {
    const [snapshot] = (await transaction.get(query)).docs;
    if (snapshot) return userRecordSchema.parse(snapshot.data());
    transaction.create(getUserReference(firestore, newUser.id), newUser);
    return newUser;
  });
}

/** Firebase Auth creates its own user, with the same id, when the app first uses the token. */
export const verifyCode = definePublicCallable('verifyCode', async (input, context) => {
  const { firestore, auth, getCurrentTime } = context;
  await consumeSignInCode(input.email, input.code, context);

  const newUser = createUserRecord(input.email, input.disclaimerAcceptedAt, getCurrentTime());
  let user = await findOrCreateUser(firestore, newUser);
  if (user.deletionStartedAt !== null) {
    await eraseUser(user.id, context);
    user = await findOrCreateUser(firestore, newUser);
  }
  return { customToken: await auth.createCustomToken(user.id) };
});
