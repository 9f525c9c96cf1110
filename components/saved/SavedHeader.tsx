import type { ReactElement } from 'react';
import { MAX_COMPARED_COUNT, MIN_COMPARED_COUNT } from '@/domain/result/comparison';
import { formatCount } from '@/domain/textFormat';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { TabHeader } from '../ui/TabHeader';

export interface SavedHeaderProps {
  resultCount: number;
  isSelecting: boolean;
  onStartSelecting(): void;
  onStopSelecting(): void;
  onOpenLinks(): void;
}

export function SavedHeader({
  resultCount,
  isSelecting,
  onStartSelecting,
  onStopSelecting,
  onOpenLinks,
}: SavedHeaderProps): ReactElement {
  if (isSelecting) {
    return (
      <TabHeader
        title="Saved"
        subtitle={`Choose ${MIN_COMPARED_COUNT} to ${MAX_COMPARED_COUNT} to compare`}
        action={<Button variant="text" size="compact" label="Done" onPress={onStopSelecting} />}
      />
    );
  }
  return (
    <TabHeader
      title="Saved"
      subtitle={resultCount > 0 ? formatCount(resultCount, 'result') : undefined}
      action={
        <>
          <IconButton icon="link" label="Shared links" tone="action" onPress={onOpenLinks} />
          {resultCount >= MIN_COMPARED_COUNT && (
            <Button
              variant="text"
              size="compact"
              label="Select"
              accessibilityLabel="Select results to compare"
              onPress={onStartSelecting}
            />
          )}
        </>
      }
    />
  );
}
