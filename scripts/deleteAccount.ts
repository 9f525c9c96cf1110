import { emailSchema } from '@/domain/account/signIn';
import { eraseUser } from '@/functions/src/auth/eraseUser';
import { requireVariable } from '@/functions/src/environment';
import { createFirebaseDependencies } from '@/functions/src/firebaseDependencies';
import { queryUserByEmail } from '@/functions/src/users';
import { runCommand } from './runCommand';

/** Fulfils a deletion request that arrived by email, exactly as Delete account does in the app. */
async function deleteAccount(commandArguments: string[]): Promise<void> {
  const email = emailSchema.safeParse(commandArguments.join(' ')).data;
  if (!email) throw new Error('Usage: npm run delete:account -- EMAIL');
  // Required, so that the project is never inferred from the operator's credentials.
  const projectId = requireVariable('GOOGLE_CLOUD_PROJECT');
  const signInSecret = requireVariable('SIGN_IN_SECRET');
  const dependencies = { ...createFirebaseDependencies(), signInSecret };

  const [user] = (await queryUserByEmail(dependencies.firestore, email).get()).docs;
  if (!user) throw new Error(`Project ${projectId} has no account with email ${email}`);
  await eraseUser(user.id, dependencies);
  console.log(`Deleted the account of ${email} from project ${projectId}`);
}

void runCommand(() => deleteAccount(process.argv.slice(2)));
