import { AppError } from '@/domain/errors';
import { useServices } from './useServices';

/** Returns a function that sends an error to the crash reporter, unless it is an expected one. */
export function useErrorReporter(): (error: unknown) => void {
  const { crashReporter } = useServices();
  return (error) => {
    if (!(error instanceof AppError)) crashReporter.reportError(error);
  };
}
