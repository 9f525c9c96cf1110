import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { describeEdit } from '@/domain/portfolio/editText';
import { ERROR_MESSAGES } from '@/domain/errorMessages';
import type { ErrorCode } from '@/domain/errors';
import type { PortfolioEdit } from '@/domain/portfolio/portfolioEdit';
import type { QueueEntry, RejectedEdit } from '@/domain/sync/queue';
import { formatCount } from '@/domain/textFormat';
import { useLocale } from '@/hooks/useLocale';
import { BlockedQueueNotice } from './BlockedQueueNotice';

export type SyncNoticesProps = {
  isOnline: boolean;
  syncErrorCode: ErrorCode | null;
  pendingEdits: readonly PortfolioEdit[];
  /** The edit that keeps failing, with the edits that depend on it. */
  blockingEntries: readonly QueueEntry[];
  rejectedEdits: readonly RejectedEdit[];
  hasUnreadableEdits: boolean;
  onRetry: () => void;
  onDiscardEdits: (ids: string[]) => void;
  onDismissRejectedEdit: (id: string) => void;
  onDismissUnreadableEdits: () => void;
};

/** One banner for each sync problem. The parent sets the gap between them. */
export function SyncNotices({
  isOnline,
  syncErrorCode,
  pendingEdits,
  blockingEntries,
  rejectedEdits,
  hasUnreadableEdits,
  onRetry,
  onDiscardEdits,
  onDismissRejectedEdit,
  onDismissUnreadableEdits,
}: SyncNoticesProps): ReactElement {
  const locale = useLocale();
  const hasPendingEdits = pendingEdits.length > 0;
  const pendingCountText = formatCount(pendingEdits.length, 'change');

  return (
    <>
      {!isOnline && (
        <Banner
          tone="info"
          icon={hasPendingEdits ? 'upload-cloud' : 'wifi-off'}
          message={`Offline. ${hasPendingEdits ? pendingCountText : 'Changes'} will sync when you reconnect.`}
        />
      )}
      {isOnline && syncErrorCode !== null && (
        <Banner
          tone="warning"
          icon="cloud-off"
          title={hasPendingEdits ? `${pendingCountText} not synced yet` : 'Showing saved data'}
          message={ERROR_MESSAGES[syncErrorCode]}
          action={{ label: 'Sync now', onPress: onRetry }}
        />
      )}
      {isOnline && blockingEntries.length > 0 && (
        <BlockedQueueNotice entries={blockingEntries} onDiscard={onDiscardEdits} />
      )}
      {hasUnreadableEdits && (
        <Banner
          tone="error"
          title="Some changes were lost"
          message="Changes saved on this phone couldn’t be read. Check your latest edits and enter any that are missing."
          onDismiss={onDismissUnreadableEdits}
        />
      )}
      {rejectedEdits.map((rejectedEdit) => (
        <Banner
          key={rejectedEdit.id}
          tone="error"
          title={`Not saved. ${ERROR_MESSAGES[rejectedEdit.errorCode]}`}
          message={describeEdit(rejectedEdit, locale)}
          onDismiss={() => onDismissRejectedEdit(rejectedEdit.id)}
        />
      ))}
    </>
  );
}
