import { useCallback, useEffect, useState } from 'react';
import { getErrorCode, type ErrorCode } from '@/domain/errors';
import { useErrorReporter } from './useErrorReporter';
import { useServices } from './useServices';

export type AsyncValue<T> =
  | { status: 'loading' }
  | { status: 'failed'; errorCode: ErrorCode; retry(): void }
  | { status: 'ready'; value: T };

const LOADING = { status: 'loading' } as const;

/** Calls `load`, which must be memoised, and repeats a failed call when the device reconnects. */
export function useAsyncValue<T>(load: () => Promise<T>): AsyncValue<T> {
  const { connectivity } = useServices();
  const reportError = useErrorReporter();
  const [settled, setSettled] = useState<{ load: typeof load; state: AsyncValue<T> } | null>(null);
  const state = settled?.load === load ? settled.state : LOADING;
  const retry = useCallback((): void => setSettled(null), []);

  useEffect(() => {
    if (state.status !== 'loading') return;
    let isCurrent = true;
    void load()
      .then(
        (value): AsyncValue<T> => ({ status: 'ready', value }),
        (error): AsyncValue<T> => {
          reportError(error);
          return { status: 'failed', errorCode: getErrorCode(error), retry };
        },
      )
      .then((settledState) => isCurrent && setSettled({ load, state: settledState }));
    return () => {
      isCurrent = false;
    };
  }, [load, reportError, retry, state.status]);

  useEffect(() => {
    if (state.status !== 'failed') return;
    return connectivity.subscribe(() => connectivity.isOnline() && retry());
  }, [connectivity, retry, state.status]);

  return state;
}
