import { useCallback, useRef, useState } from 'react';

export type AsyncAction<Args extends unknown[]> = {
  /** Never rejects. Does nothing while an earlier call is pending. */
  run: (...args: Args) => Promise<void>;
  isPending: boolean;
  /** The failure of the latest call. */
  error: Error | null;
  clearError: () => void;
};

/** Runs `action` one call at a time, so that a double tap submits once. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  onError?: (error: Error) => void,
): AsyncAction<Args> {
  // Two taps can arrive before the next render, so the lock is a ref and not `isPending`.
  const isLockedRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<Error | null>(null);

  const run = useCallback(
    async (...args: Args): Promise<void> => {
      if (isLockedRef.current) return;
      isLockedRef.current = true;
      setIsPending(true);
      setError(null);
      try {
        await action(...args);
      } catch (thrown) {
        const failure = thrown instanceof Error ? thrown : new Error(String(thrown));
        setError(failure);
        onError?.(failure);
      } finally {
        isLockedRef.current = false;
        setIsPending(false);
      }
    },
    [action, onError],
  );
  const clearError = useCallback((): void => setError(null), []);

  return { run, isPending, error, clearError };
}
