import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { describeEdit } from '@/domain/portfolio/editText';
import type { QueueEntry } from '@/domain/sync/queue';
import { formatCount } from '@/domain/textFormat';
import { useLocale } from '@/hooks/useLocale';

export type BlockedQueueNoticeProps = {
  entries: readonly QueueEntry[];
  onDiscard: (ids: string[]) => void;
};

/** Offers to discard `entries`, after a confirmation that describes each of them. */
export function BlockedQueueNotice({ entries, onDiscard }: BlockedQueueNoticeProps): ReactElement {
  const locale = useLocale();
  const [isConfirming, setIsConfirming] = useState(false);
  const descriptions = entries.map((entry) => describeEdit(entry, locale));

  return (
    <>
      <Banner
        tone="warning"
        title="Still not syncing"
        message="We’ll keep trying. If one change is the cause, you can discard it."
        action={{ label: 'Discard oldest change', onPress: () => setIsConfirming(true) }}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={`Discard ${formatCount(entries.length, 'change')}?`}
        message={['This can’t be undone. You’ll lose:', ...descriptions].join('\n\n')}
        confirmLabel="Discard"
        cancelLabel="Keep trying"
        isDestructive
        onConfirm={() => onDiscard(entries.map(({ id }) => id))}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
