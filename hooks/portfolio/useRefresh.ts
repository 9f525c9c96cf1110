import { useAsyncAction } from '../useAsyncAction';
import { useOnlineAction } from '../useOnlineAction';
import { useUserStores } from '../useUserStores';

interface Refresh {
  refresh: () => void;
  isRefreshing: boolean;
}

/** Syncs the portfolios and reloads the rates. A failure shows through `useSyncStatus`. */
export function useRefresh(): Refresh {
  const { sync, fx } = useUserStores();
  const { run, isPending } = useAsyncAction(() =>
    Promise.all([sync.getState().synchronise(), fx.getState().refresh()]),
  );
  return { refresh: useOnlineAction(() => void run()), isRefreshing: isPending };
}
