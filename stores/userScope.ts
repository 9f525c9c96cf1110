import { AppError } from '@/domain/errors';
import { reportUnexpectedError } from '@/lib/reportUnexpectedError';
import type { Api, AppServices, KeyValueStorage } from '@/lib/services';
import { createUserStorage } from '@/lib/userStorage';

/** What a signed-in user's stores are created with. */
export interface UserScope {
  services: Pick<AppServices, 'billing' | 'connectivity' | 'createId' | 'subscribeToForeground'>;
  userId: string;
  /** Rejects with `unauthenticated` once `signal` has aborted, even for a call in flight. */
  api: Api;
  /** Holds only this user's keys. */
  storage: KeyValueStorage;
  /** Aborts when the user's session ends. A store then stops its timers and listeners. */
  signal: AbortSignal;
  /** Sends `error` to the crash reporter, unless it is an expected failure. */
  reportError(error: unknown): void;
}

export function assertSessionIsActive(signal: AbortSignal): void {
  if (signal.aborted) throw new AppError('unauthenticated', 'The session has ended');
}

export function createUserScope(
  services: AppServices,
  userId: string,
  signal: AbortSignal,
): UserScope {
  return {
    services,
    userId,
    signal,
    api: {
      // A call takes the ID token of whoever is signed in when it is sent: possibly the next user.
      call: async (name, input) => {
        assertSessionIsActive(signal);
        const output = await services.api.call(name, input);
        assertSessionIsActive(signal);
        return output;
      },
    },
    storage: createUserStorage(services.storage, userId, signal),
    reportError: (error) => reportUnexpectedError(services.crashReporter, error),
  };
}
