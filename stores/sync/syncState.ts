import type { StoreApi } from 'zustand';
import type { Account } from '@/domain/account/account';
import type { ErrorCode } from '@/domain/errors';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import type { PortfolioEdit } from '@/domain/portfolio/portfolioEdit';
import type { QueueEntry, RejectedEdit } from '@/domain/sync/queue';

export interface SyncData {
  account: Account | null;
  /** The server snapshot with the pending edits applied, in display order. */
  portfolios: Portfolio[];
  pendingEntries: QueueEntry[];
  rejectedEdits: RejectedEdit[];
  /** The ids of stored queue entries that could not be read. */
  unreadableIds: string[];
  /** Why the last sync failed; null after a success. */
  syncErrorCode: ErrorCode | null;
  /** True once the first pending edit has failed repeatedly while online, and then alone. */
  isQueueBlocked: boolean;
}

export interface SyncState extends SyncData {
  /** Checks, stores and shows an edit, then syncs in the background. Rejects with an `AppError`. */
  submitEdit(edit: PortfolioEdit): Promise<void>;
  /** Sends every edit submitted before the call, and pulls. Rejects with an `AppError`. */
  synchronise(): Promise<void>;
  /** Removes pending edits permanently. Call it only after the user has confirmed. */
  discardPendingEdits(ids: readonly string[]): void;
  dismissRejectedEdit(id: string): void;
  dismissUnreadableEdits(): void;
  /** Takes the account that another callable returned, unless a newer one is known. */
  applyAccount(account: Account): void;
  getServerTime(): Date;
}

export type SyncStore = StoreApi<SyncState>;

export const INITIAL_SYNC_DATA: SyncData = {
  account: null,
  portfolios: [],
  pendingEntries: [],
  rejectedEdits: [],
  unreadableIds: [],
  syncErrorCode: null,
  isQueueBlocked: false,
};
