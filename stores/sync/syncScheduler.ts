import { AppError, getErrorCode, type ErrorCode } from '@/domain/errors';
import { reportUnexpectedError } from '@/lib/reportUnexpectedError';
import type { UserScope } from '../userScope';
import { createTaskQueue } from './taskQueue';

const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

export interface SyncScheduler {
  /** Resolves after a sync that began after this call. Rejects with an `AppError`. */
  synchronise(): Promise<void>;
  synchroniseInBackground(): void;
}

/** Exponential backoff, of which a random half is jitter. */
function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1));
  return (delayMs * (1 + Math.random())) / 2;
}

/** Runs one `runSync` at a time, and repeats a failed one for as long as the device is online. */
export function createSyncScheduler(
  { services, signal }: UserScope,
  runSync: () => Promise<void>,
  onFailure: (errorCode: ErrorCode) => void,
): SyncScheduler {
  const syncQueue = createTaskQueue();
  let waitingSync: Promise<void> | null = null;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function handleFailure(error: unknown): void {
    const errorCode = getErrorCode(error);
    reportUnexpectedError(services.crashReporter, error);
    failureCount += 1;
    if (services.connectivity.isOnline() && errorCode !== 'unauthenticated') {
      retryTimer = setTimeout(synchroniseInBackground, getRetryDelayMs(failureCount));
    }
    onFailure(errorCode);
  }

  async function attemptSync(): Promise<void> {
    waitingSync = null;
    clearTimeout(retryTimer);
    try {
      await runSync();
      failureCount = 0;
    } catch (error) {
      if (!signal.aborted) handleFailure(error);
      throw new AppError(getErrorCode(error), 'The sync failed', { cause: error });
    }
  }

  function synchronise(): Promise<void> {
    waitingSync ??= syncQueue.enqueue(attemptSync);
    return waitingSync;
  }

  function synchroniseInBackground(): void {
    // `onFailure` has already received the error.
    synchronise().catch(() => undefined);
  }

  signal.addEventListener('abort', () => clearTimeout(retryTimer));
  return { synchronise, synchroniseInBackground };
}
