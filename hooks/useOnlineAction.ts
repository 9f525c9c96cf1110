import { showToast } from '@/lib/toast';
import { useIsOnline } from './useIsOnline';

/** Returns `action` while online; offline, a function that shows the offline toast instead. */
export function useOnlineAction<Args extends unknown[]>(
  action: (...args: Args) => void,
): (...args: Args) => void {
  return useIsOnline() ? action : () => showToast({ tone: 'warning', message: "You're offline" });
}
