import { useState, type ReactElement } from 'react';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { Button } from '@/components/ui/Button';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { HOLDING_ORDER_LABELS, type HoldingOrder } from '@/domain/result/resultHoldings';

const ORDERS = Object.keys(HOLDING_ORDER_LABELS) as HoldingOrder[];

export type HoldingsHeaderProps = {
  order: HoldingOrder;
  isSortable: boolean;
  onChangeOrder: (order: HoldingOrder) => void;
};

export function HoldingsHeader({
  order,
  isSortable,
  onChangeOrder,
}: HoldingsHeaderProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <SectionHeader
        title="Holdings"
        action={
          isSortable && (
            <Button
              variant="text"
              size="compact"
              icon="chevron-down"
              label={HOLDING_ORDER_LABELS[order]}
              accessibilityLabel={`Sort holdings: ${HOLDING_ORDER_LABELS[order]}`}
              onPress={() => setIsSheetVisible(true)}
            />
          )
        }
      />
      <ActionSheet
        isVisible={isSheetVisible}
        title="Sort holdings"
        onClose={() => setIsSheetVisible(false)}
        actions={ORDERS.map((option) => ({
          label: HOLDING_ORDER_LABELS[option],
          isSelected: option === order,
          onPress: () => onChangeOrder(option),
        }))}
      />
    </>
  );
}
