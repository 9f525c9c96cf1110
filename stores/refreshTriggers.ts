import type { UserScope } from './userScope';

/** Calls `listener` when the app returns to the foreground or reconnects, until the session ends. */
export function subscribeToRefreshTriggers(
  { services, signal }: UserScope,
  listener: () => void,
): void {
  const { connectivity } = services;
  const unsubscribeFromForeground = services.subscribeToForeground(listener);
  const unsubscribeFromConnectivity = connectivity.subscribe(() => {
    if (connectivity.isOnline()) listener();
  });
  signal.addEventListener('abort', () => {
    unsubscribeFromForeground();
    unsubscribeFromConnectivity();
  });
}
