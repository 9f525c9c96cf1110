import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { ErrorCode } from '@/domain/errors';
import type { PortfolioEdit } from '@/domain/portfolio/portfolioEdit';
import type { RejectedEdit } from '@/domain/sync/queue';
import type { SyncData } from '@/stores/sync/syncState';
import { useUserStores } from './useUserStores';

export interface SyncStatus {
  /** `ready` when there is cached or fetched data to show, even if the last sync failed. */
  loadStatus: 'loading' | 'failed' | 'ready';
  syncErrorCode: ErrorCode | null;
  pendingEdits: PortfolioEdit[];
  rejectedEdits: RejectedEdit[];
  hasUnreadableEdits: boolean;
}

function getLoadStatus({ account, portfolios, syncErrorCode }: SyncData): SyncStatus['loadStatus'] {
  if (account !== null || portfolios.length > 0) return 'ready';
  return syncErrorCode === null ? 'loading' : 'failed';
}

export function useSyncStatus(): SyncStatus {
  const state = useStore(useUserStores().sync);
  const { syncErrorCode, pendingEntries, rejectedEdits, unreadableIds } = state;
  const pendingEdits = useMemo(() => pendingEntries.map(({ edit }) => edit), [pendingEntries]);
  return {
    loadStatus: getLoadStatus(state),
    syncErrorCode,
    pendingEdits,
    rejectedEdits,
    hasUnreadableEdits: unreadableIds.length > 0,
  };
}
