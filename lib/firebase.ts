import { FirebaseError } from 'firebase/app';
import { onAuthStateChanged, signInWithCustomToken, signOut, type Auth } from 'firebase/auth';
import { FunctionsError, httpsCallable, type Functions } from 'firebase/functions';
import { z } from 'zod';
import {
  CONTRACTS,
  getCallTimeoutMs,
  type CallableInput,
  type CallableName,
  type CallableOutput,
} from '@/domain/api/contracts';
import { AppError, errorCodeSchema } from '@/domain/errors';
import type { Api, Session } from './services';

const errorDetailsSchema = z.object({ code: errorCodeSchema });

/** Every error that our functions throw has `details`, so one without them never reached us. */
function convertCallError(name: CallableName, error: unknown): AppError {
  const details = error instanceof FunctionsError ? error.details : undefined;
  const code = errorDetailsSchema.safeParse(details).data?.code ?? 'network';
  return new AppError(code, `Callable ${name} failed with code ${code}`, { cause: error });
}

export function createFirebaseApi(functions: Functions): Api {
  return {
    async call<Name extends CallableName>(
      name: Name,
      input: CallableInput<Name>,
    ): Promise<CallableOutput<Name>> {
      const callable = httpsCallable(functions, name, { timeout: getCallTimeoutMs(name) });
      const response = await callable(input).catch((error: unknown) => {
        throw convertCallError(name, error);
      });
      return CONTRACTS[name].output.parse(response.data) as CallableOutput<Name>;
    },
  };
}

export function createFirebaseSession(auth: Auth): Session {
  return {
    subscribe: (listener) => onAuthStateChanged(auth, (user) => listener(user?.uid ?? null)),
    async signIn(customToken): Promise<void> {
      await signInWithCustomToken(auth, customToken).catch((error: unknown) => {
        if (error instanceof FirebaseError && error.code === 'auth/network-request-failed') {
          throw new AppError('network', 'signInWithCustomToken got no response', { cause: error });
        }
        throw error;
      });
    },
    signOut: () => signOut(auth),
  };
}
