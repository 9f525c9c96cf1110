import { captureException, init } from '@sentry/react-native';
import { redactCrashEvent } from './crashEvent';
import type { CrashReporter } from './services';

/** Starts Sentry, which also reports uncaught errors and native crashes. No `dsn` disables it. */
export function createSentryCrashReporter(dsn: string | undefined): CrashReporter {
  if (dsn) {
    init({
      dsn,
      beforeSend: redactCrashEvent,
      // Native crash reports bypass `beforeSend`, so breadcrumbs must never be recorded.
      maxBreadcrumbs: 0,
      enableAutoSessionTracking: false,
    });
  }
  return { reportError: (error) => void captureException(error) };
}
