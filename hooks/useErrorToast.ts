import { ERROR_MESSAGES } from '@/domain/errorMessages';
import { getErrorCode } from '@/domain/errors';
import { showToast } from '@/lib/toast';
import { useErrorReporter } from './useErrorReporter';

/** Returns a function that shows an error's message as a toast, and reports an unexpected error. */
export function useErrorToast(): (error: unknown) => void {
  const reportError = useErrorReporter();
  return (error) => {
    reportError(error);
    showToast({ tone: 'error', message: ERROR_MESSAGES[getErrorCode(error)] });
  };
}
