import { setTimeout as sleep } from 'node:timers/promises';
import { APIError } from 'openai';
import { AppError } from '@/domain/errors';
import type { ModelRequestOptions } from './scenarioModel';

const MAX_ATTEMPT_COUNT = 3;
const INITIAL_BACKOFF_MS = 500;
/** A retry that starts with less time than this cannot finish. */
const MIN_ATTEMPT_DURATION_MS = 5_000;
const CONTENT_POLICY_CODES = ['content_filter', 'content_policy_violation', 'invalid_prompt'];

/** An error without an HTTP status is a failed connection or an unreadable body. */
function isTransient(error: unknown): boolean {
  if (!(error instanceof APIError) || error.status === undefined) return true;
  if (error.status === 429) return error.code !== 'insufficient_quota';
  return error.status === 408 || error.status >= 500;
}

/** Parses `Retry-After`, which is a number of seconds or an HTTP date. */
function getRetryAfterMs(error: unknown): number | null {
  const header = error instanceof APIError ? error.headers?.get('retry-after') : null;
  if (!header) return null;
  const seconds = Number(header);
  const delayMs = Number.isNaN(seconds) ? Date.parse(header) - Date.now() : seconds * 1000;
  return Number.isNaN(delayMs) ? null : Math.max(0, delayMs);
}

/** The jitter keeps parallel batches from retrying at the same instant. */
function calculateBackoffMs(attemptNumber: number): number {
  return INITIAL_BACKOFF_MS * 2 ** (attemptNumber - 1) * (0.5 + Math.random() / 2);
}

/** Omits the provider's message, which can quote the API key or the scenario text. */
function convertToAppError(error: unknown): AppError {
  if (!(error instanceof APIError) || error.status === undefined) {
    return new AppError('model_unavailable', 'The model endpoint returned no readable response');
  }
  const { status, code, param } = error;
  return new AppError(
    CONTENT_POLICY_CODES.includes(code ?? '') ? 'refused' : 'model_unavailable',
    `The model endpoint responded with ${JSON.stringify({ status, code, param })}`,
  );
}

/**
 * Repeats `sendRequest` after a transient failure while the deadline allows. The SDK's own
 * retries are not used, because they wait for `Retry-After` without a limit and ignore `signal`.
 */
export async function sendWithRetries<T>(
  sendRequest: () => Promise<T>,
  { signal, deadlineMs }: Pick<ModelRequestOptions, 'signal' | 'deadlineMs'>,
): Promise<T> {
  for (let attemptNumber = 1; ; attemptNumber += 1) {
    try {
      return await sendRequest();
    } catch (error) {
      signal.throwIfAborted();
      const delayMs = getRetryAfterMs(error) ?? calculateBackoffMs(attemptNumber);
      const fitsDeadline = Date.now() + delayMs + MIN_ATTEMPT_DURATION_MS <= deadlineMs;
      if (!isTransient(error) || !fitsDeadline || attemptNumber === MAX_ATTEMPT_COUNT) {
        throw convertToAppError(error);
      }
      await sleep(delayMs, undefined, { signal });
    }
  }
}
