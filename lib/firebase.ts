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
import { AppError, errorCodeSchema, type ErrorCode } from '@/domain/errors';
import type { Api, Session } from './services';

/** A newer server can send a code that this version of the app lacks. */
const errorDetailsSchema = z.object({ code: errorCodeSchema.catch('internal') });

/**
 * Our handlers put the code in `details`. An error without them comes from the platform's check of
 * the ID token, or means that no response from a handler arrived.
 */
function getCallErrorCode(error: unknown): ErrorCode {
  if (!(error instanceof FunctionsError)) return 'network';
  const platformCode = error.code === 'functions/unauthenticated' ? 'unauthenticated' : 'network';
  return errorDetailsSchema.safeParse(error.details).data?.code ?? platformCode;
}

function convertCallError(name: CallableName, error: unknown): AppError {
  const code = getCallErrorCode(error);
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
