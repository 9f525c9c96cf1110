import { useState, type ReactElement } from 'react';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import type { Portfolio } from '@/domain/portfolio/portfolio';

export type PortfolioMenuProps = {
  portfolio: Portfolio;
  isVisible: boolean;
  onClose: () => void;
  onUpdatePrices: () => void;
  onOpenSettings: () => void;
  /** Called after the user has confirmed. */
  onDelete: () => void;
};

export function PortfolioMenu({
  portfolio,
  isVisible,
  onClose,
  onUpdatePrices,
  onOpenSettings,
  onDelete,
}: PortfolioMenuProps): ReactElement {
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  return (
    <>
      <ActionSheet
        isVisible={isVisible}
        title={portfolio.name}
        onClose={onClose}
        actions={[
          {
            label: 'Update prices',
            icon: 'refresh-cw',
            isDisabled: portfolio.holdings.length === 0,
            onPress: onUpdatePrices,
          },
          { label: 'Rename or change currency', icon: 'edit-2', onPress: onOpenSettings },
          {
            label: 'Delete portfolio',
            icon: 'trash-2',
            isDestructive: true,
            onPress: () => setIsConfirmingDelete(true),
          },
        ]}
      />
      <ConfirmDialog
        isVisible={isConfirmingDelete}
        title={`Delete “${portfolio.name}”?`}
        message="Its holdings go too, and this can’t be undone. Your saved results and shared links stay."
        confirmLabel="Delete"
        isDestructive
        onConfirm={onDelete}
        onClose={() => setIsConfirmingDelete(false)}
      />
    </>
  );
}
