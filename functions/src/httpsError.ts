import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { AppError, type ErrorCode } from '@/domain/errors';

/** Sets the HTTP status for monitoring. The app reads only `details.code`. */
const STATUS_BY_CODE: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  internal: 'internal',
  invalid_input: 'invalid-argument',
  unauthenticated: 'unauthenticated',
  account_deleted: 'permission-denied',
  not_found: 'not-found',
  rate_limited: 'resource-exhausted',
  quota_exceeded: 'resource-exhausted',
  run_in_progress: 'resource-exhausted',
  mail_unavailable: 'unavailable',
  store_unavailable: 'unavailable',
};

/** Converts a handler's error for the client. An unexpected error is logged, and not disclosed. */
export function convertToHttpsError(error: unknown): HttpsError {
  if (error instanceof AppError) {
    const status = STATUS_BY_CODE[error.code] ?? 'failed-precondition';
    // An outage or a missing permission at a provider is otherwise invisible to the operator.
    if (status === 'unavailable') logger.warn(error.message);
    return new HttpsError(status, error.message, { code: error.code });
  }
  logger.error('Unexpected error in a callable', error);
  return new HttpsError('internal', 'Unexpected error', { code: 'internal' });
}
