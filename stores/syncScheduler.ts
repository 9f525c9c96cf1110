import { AppError, getErrorCode, type ErrorCode } from '@/domain/errors';
import { subscribeToRefreshTriggers } from './refreshTriggers';
import { coalesceCalls } from './taskQueue';
import type { UserScope } from './userScope';

const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

export interface SyncScheduler {
  /** Resolves after a sync that began after this call. Rejects with an `AppError`. */
  synchronise(): Promise<void>;
  /** Like `synchronise`, but never rejects: only `onFailure` receives the error. */
  synchroniseInBackground(): Promise<void>;
}

/** Exponential backoff, of which a random half is jitter. */
function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1));
  return (delayMs * (1 + Math.random())) / 2;
}

/**
 * Runs one `runSync` at a time, also on foreground and reconnect, and repeats a failed one while
 * the device is online. That includes `unauthenticated`, which a failed token refresh causes:
 * when the user is no longer valid, Firebase Auth ends the session.
 */
export function createSyncScheduler(
  scope: UserScope,
  runSync: () => Promise<void>,
  onFailure: (errorCode: ErrorCode) => void,
): SyncScheduler {
  const { services, signal } = scope;
  const synchronise = coalesceCalls(attemptSync);
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function handleFailure(error: unknown): void {
    const errorCode = getErrorCode(error);
    scope.reportError(error);
    failureCount += 1;
    // Retrying frees no storage, and would download the same data each time.
    if (services.connectivity.isOnline() && errorCode !== 'storage_full') {
      retryTimer = setTimeout(synchroniseInBackground, getRetryDelayMs(failureCount));
    }
    onFailure(errorCode);
  }

  async function attemptSync(): Promise<void> {
    clearTimeout(retryTimer);
    try {
      await runSync();
      failureCount = 0;
    } catch (error) {
      if (!signal.aborted) handleFailure(error);
      throw new AppError(getErrorCode(error), 'The sync failed', { cause: error });
    }
  }

  function synchroniseInBackground(): Promise<void> {
    return synchronise().catch(() => undefined);
  }

  subscribeToRefreshTriggers(scope, synchroniseInBackground);
  signal.addEventListener('abort', () => clearTimeout(retryTimer));
  return { synchronise, synchroniseInBackground };
}
