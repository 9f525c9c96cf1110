import { definePublicCallable, requireUserId } from '../callable';
import { eraseUser } from './eraseUser';

/** Requires an ID token but no active user record, so that it can be repeated. */
export const deleteAccount = definePublicCallable('deleteAccount', async (_input, context) => {
  await eraseUser(requireUserId(context.caller), context);
  return {};
});
