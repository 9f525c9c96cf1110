import { useCallback } from 'react';
import { reportUnexpectedError } from '@/lib/reportUnexpectedError';
import { useServices } from './useServices';

/** Returns a function that sends an error to the crash reporter, unless it is an expected one. */
export function useErrorReporter(): (error: unknown) => void {
  const { crashReporter } = useServices();
  return useCallback((error) => reportUnexpectedError(crashReporter, error), [crashReporter]);
}
