import { useState, type ReactElement } from 'react';
import type { SavedResult } from '@/domain/result/savedResult';
import { ActionSheet } from '../ui/ActionSheet';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { ResultNameDialog } from './ResultNameDialog';

export interface SavedResultMenuProps {
  /** The menu is open while this is defined. */
  savedResult: SavedResult | undefined;
  /** Runs `action`, unless the device is offline. */
  runOnline(action: () => void): void;
  onRename(runId: string, name: string): Promise<void>;
  onDelete(runId: string): void;
  onClose(): void;
}

/** A saved result's menu, with the dialogs that follow it. */
export function SavedResultMenu({
  savedResult,
  runOnline,
  onRename,
  onDelete,
  onClose,
}: SavedResultMenuProps): ReactElement {
  const [resultToRename, setResultToRename] = useState<SavedResult>();
  const [resultToDelete, setResultToDelete] = useState<SavedResult>();

  return (
    <>
      <ActionSheet
        isVisible={savedResult !== undefined}
        title={savedResult?.name ?? ''}
        onClose={onClose}
        actions={[
          {
            label: 'Rename',
            icon: 'edit-2',
            onPress: () => runOnline(() => setResultToRename(savedResult)),
          },
          {
            label: 'Delete',
            icon: 'trash-2',
            isDestructive: true,
            onPress: () => runOnline(() => setResultToDelete(savedResult)),
          },
        ]}
      />
      <ResultNameDialog
        isSaved
        isVisible={resultToRename !== undefined}
        initialName={resultToRename?.name}
        onSubmit={(name) => resultToRename && onRename(resultToRename.runId, name)}
        onClose={() => setResultToRename(undefined)}
      />
      <ConfirmDialog
        isVisible={resultToDelete !== undefined}
        title={`Delete “${resultToDelete?.name}”?`}
        message="It stays in your Scenarios history, and any link you shared keeps working."
        confirmLabel="Delete from Saved"
        isDestructive
        onConfirm={() => resultToDelete && onDelete(resultToDelete.runId)}
        onClose={() => setResultToDelete(undefined)}
      />
    </>
  );
}
