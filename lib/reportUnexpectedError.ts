import { AppError } from '@/domain/errors';
import type { CrashReporter } from './services';

/** Sends `error` to the crash reporter, unless it is an `AppError`, which is an expected failure. */
export function reportUnexpectedError(crashReporter: CrashReporter, error: unknown): void {
  if (!(error instanceof AppError)) crashReporter.reportError(error);
}
