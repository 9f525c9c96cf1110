import { assertIsCaller, definePublicCallable } from '../callable';
import { eraseUser } from './eraseUser';

/** Requires an ID token but no active user record, so that it can be repeated. */
export const deleteAccount = definePublicCallable('deleteAccount', async ({ userId }, context) => {
  assertIsCaller(userId, context.caller.userId);
  await eraseUser(userId, context);
  return {};
});
