import { useRef } from 'react';

type CloseThenRun = {
  closeThenRun: (action: () => void) => void;
  /** Pass as the overlay's `onClosed`. */
  runDeferredAction: () => void;
};

/** Defers an overlay's chosen action until the overlay has closed, and runs it once. */
export function useCloseThenRun(onClose: () => void): CloseThenRun {
  const deferredActionRef = useRef<(() => void) | null>(null);

  function closeThenRun(action: () => void): void {
    deferredActionRef.current = action;
    onClose();
  }

  function runDeferredAction(): void {
    const action = deferredActionRef.current;
    deferredActionRef.current = null;
    action?.();
  }

  return { closeThenRun, runDeferredAction };
}
