import { createStore } from 'zustand';
import type { Connectivity } from '@/lib/services';

/**
 * Starts online whatever `navigator.onLine` says, because the emulators are reachable on a
 * computer that has no network. Later changes, such as the DevTools offline switch, still apply.
 */
export function createBrowserConnectivity(): Connectivity {
  const isOnlineStore = createStore(() => true);
  window.addEventListener('online', () => isOnlineStore.setState(true));
  window.addEventListener('offline', () => isOnlineStore.setState(false));
  return { isOnline: isOnlineStore.getState, subscribe: isOnlineStore.subscribe };
}
