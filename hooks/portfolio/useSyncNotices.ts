import { useStore } from 'zustand';
import { listFirstEntryWithDependants, type QueueEntry } from '@/domain/sync/queue';
import { useIsOnline } from '../useIsOnline';
import { useSyncStatus, type SyncStatus } from '../useSyncStatus';
import { useUserStores } from '../useUserStores';
import { useRefresh } from './useRefresh';

interface SyncNoticeState extends SyncStatus {
  isOnline: boolean;
  blockingEntries: QueueEntry[];
  onRetry: () => void;
  onDiscardEdits: (ids: string[]) => void;
  onDismissRejectedEdit: (id: string) => void;
  onDismissUnreadableEdits: () => void;
}

/** Returns the props of `SyncNotices`. */
export function useSyncNotices(): SyncNoticeState {
  const state = useStore(useUserStores().sync);
  return {
    ...useSyncStatus(),
    isOnline: useIsOnline(),
    blockingEntries: state.isQueueBlocked ? listFirstEntryWithDependants(state.pendingEntries) : [],
    onRetry: useRefresh().refresh,
    onDiscardEdits: state.discardPendingEdits,
    onDismissRejectedEdit: state.dismissRejectedEdit,
    onDismissUnreadableEdits: state.dismissUnreadableEdits,
  };
}
