import { useEffect, useState } from 'react';

const SLOW_THRESHOLD_MS = 5_000;

/** Returns true once `isPending` has been true for `SLOW_THRESHOLD_MS`. */
export function useIsSlow(isPending: boolean): boolean {
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    if (!isPending) return;
    const timer = setTimeout(() => setIsSlow(true), SLOW_THRESHOLD_MS);
    return (): void => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [isPending]);

  return isSlow;
}
