import { useEffect, useEffectEvent, useState } from 'react';

import { durationsMs } from '@/constants/motion';

// iOS cannot present a modal or share sheet until the previous modal's dismissal has completed,
// and Modal's onDismiss is not called on Android.
const NATIVE_DISMISSAL_MS = 50;

type OverlayPhase = 'mounted' | 'dismissing' | 'closed';

/** Returns true until the exit animation ends, and calls `onClosed` once the modal is gone. */
export function useOverlayPresence(isVisible: boolean, onClosed?: () => void): boolean {
  const [phase, setPhase] = useState<OverlayPhase>('closed');
  if (isVisible && phase !== 'mounted') setPhase('mounted');

  const finishClosing = useEffectEvent((): void => {
    setPhase('closed');
    onClosed?.();
  });

  useEffect(() => {
    if (isVisible || phase === 'closed') return undefined;
    const timer =
      phase === 'mounted'
        ? setTimeout(() => setPhase('dismissing'), durationsMs.fast)
        : setTimeout(() => finishClosing(), NATIVE_DISMISSAL_MS);
    return () => clearTimeout(timer);
  }, [isVisible, phase]);

  return phase === 'mounted';
}
