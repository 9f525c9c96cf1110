import { useIsOnline } from '../useIsOnline';
import { useSyncStatus, type SyncStatus } from '../useSyncStatus';
import { useUserStores } from '../useUserStores';
import { useRefresh } from './useRefresh';

interface SyncNoticeState extends SyncStatus {
  isOnline: boolean;
  onRetry: () => void;
  onDismissRejectedEdit: (id: string) => void;
  onDismissUnreadableEdits: () => void;
}

/** Returns the props of `SyncNotices`. */
export function useSyncNotices(): SyncNoticeState {
  const { dismissRejectedEdit, dismissUnreadableEdits } = useUserStores().sync.getState();
  return {
    ...useSyncStatus(),
    isOnline: useIsOnline(),
    onRetry: useRefresh().refresh,
    onDismissRejectedEdit: dismissRejectedEdit,
    onDismissUnreadableEdits: dismissUnreadableEdits,
  };
}
