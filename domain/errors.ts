import { z } from 'zod';

export const errorCodeSchema = z.enum([
  // Any call
  'network',
  'internal',
  'invalid_input',
  'unauthenticated',
  'account_deleted',
  'not_found',
  'rate_limited',
  // Sign-in
  'code_wrong',
  'code_expired',
  'code_attempts_exceeded',
  'mail_unavailable',
  // Portfolios
  'portfolio_limit',
  'portfolio_deleted',
  'holding_limit',
  'duplicate_holding',
  'storage_full',
  // Runs
  'empty_portfolio',
  'missing_rate',
  'quota_exceeded',
  'run_in_progress',
  'invalid_output',
  'refused',
  'timeout',
  'model_unavailable',
  // Sharing
  'share_revoked',
  // Billing
  'store_unavailable',
  'purchase_failed',
  'receipt_invalid',
  'receipt_other_account',
]);

export type ErrorCode = z.infer<typeof errorCodeSchema>;

/** An expected failure. Callers branch on `code`; `message` is for developers. */
export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : 'internal';
}
