import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import { FieldValue, Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import { z } from 'zod';
import { AppError, type ErrorCode } from '@/domain/errors';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '@/domain/account/signIn';
import { addMilliseconds, MINUTE_MS } from '@/domain/time';
import { getRootCollection } from '../collections';
import type { AuthDependencies } from '../dependencies';

const MAX_ATTEMPT_COUNT = 5;

const signInCodeSchema = z.object({
  schemaVersion: z.literal(1),
  codeHash: z.string(),
  attemptCount: z.number().int(),
  expiresAt: z.instanceof(Timestamp),
});

/** Hashes with a key, because addresses and six-digit codes are few enough to enumerate. */
export function hashWithSecret(text: string, { signInSecret }: AuthDependencies): string {
  return createHmac('sha256', signInSecret).update(text).digest('hex');
}

function hashCode(email: string, code: string, dependencies: AuthDependencies): string {
  return hashWithSecret(`${email} ${code}`, dependencies);
}

function getCodeReference(email: string, dependencies: AuthDependencies): DocumentReference {
  const emailHash = hashWithSecret(email, dependencies);
  return getRootCollection(dependencies.firestore, 'signInCodes').doc(emailHash);
}

/** Returns a new random code for `email`, which replaces any earlier one. */
export async function createSignInCode(
  email: string,
  dependencies: AuthDependencies,
): Promise<string> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const expiry = addMilliseconds(dependencies.getCurrentTime(), CODE_LIFETIME_MINUTES * MINUTE_MS);
  await getCodeReference(email, dependencies).set({
    schemaVersion: 1,
    codeHash: hashCode(email, code, dependencies),
    attemptCount: 0,
    expiresAt: Timestamp.fromDate(expiry),
  } satisfies z.infer<typeof signInCodeSchema>);
  return code;
}

/** Deletes the stored code if `code` matches it. Otherwise counts the attempt and rejects. */
export async function consumeSignInCode(
  email: string,
  code: string,
  dependencies: AuthDependencies,
): Promise<void> {
  const { firestore, getCurrentTime } = dependencies;
  const reference = getCodeReference(email, dependencies);
  const codeHash = hashCode(email, code, dependencies);

  // Throwing inside the transaction would roll back the attempt count.
  const errorCode = await firestore.runTransaction<ErrorCode | null>(async (transaction) => {
    const stored = signInCodeSchema.optional().parse((await transaction.get(reference)).data());
    if (!stored || stored.expiresAt.toDate() <= getCurrentTime()) return 'code_expired';
    if (stored.attemptCount >= MAX_ATTEMPT_COUNT) return 'code_attempts_exceeded';
    if (timingSafeEqual(Buffer.from(stored.codeHash), Buffer.from(codeHash))) {
      transaction.delete(reference);
      return null;
    }
    transaction.update(reference, { attemptCount: FieldValue.increment(1) });
    return stored.attemptCount + 1 < MAX_ATTEMPT_COUNT ? 'code_wrong' : 'code_attempts_exceeded';
  });
  if (errorCode) throw new AppError(errorCode, `The sign-in code was refused: ${errorCode}`);
}

export async function deleteSignInCode(
  email: string,
  dependencies: AuthDependencies,
): Promise<void> {
  await getCodeReference(email, dependencies).delete();
}
