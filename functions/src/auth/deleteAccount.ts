import { AppError } from '@/domain/errors';
import { definePublicCallable, requireUserId } from '../callable';
import { eraseUser } from './eraseUser';

/** Requires an ID token but no active user record, so that it can be repeated. */
export const deleteAccount = definePublicCallable('deleteAccount', async ({ userId }, context) => {
  if (userId !== requireUserId(context.caller)) {
    throw new AppError('unauthenticated', `userId ${userId} is not the user of the ID token`);
  }
  await eraseUser(userId, context);
  return {};
});
