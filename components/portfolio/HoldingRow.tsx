import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { GroupedRow } from '@/components/ui/GroupedRow';
import { Icon } from '@/components/ui/Icon';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { colors } from '@/constants/colors';
import { iconSizes, sizes, spacing } from '@/constants/layout';
import { HoldingRowContent, type HoldingRowContentProps } from './HoldingRowContent';
import { SwipeToDelete } from './SwipeToDelete';

/** Long enough that a scroll which starts on the handle does not pick up the row. */
const DRAG_DELAY_MS = 100;

export type HoldingRowProps = HoldingRowContentProps & {
  index: number;
  isLast: boolean;
  isDragging: boolean;
  onDragStart: () => void;
  onEdit: (holdingId: string) => void;
  onMove: (holdingId: string, index: number) => void;
  onDelete: (holdingId: string) => Promise<void>;
};

export const HoldingRow = memo(function HoldingRow({
  index,
  isLast,
  isDragging,
  onDragStart,
  onEdit,
  onMove,
  onDelete,
  ...contentProps
}: HoldingRowProps): ReactElement {
  const { holding } = contentProps;
  const isFirst = index === 0;
  const accessibilityActions = [
    ...(isFirst ? [] : [{ name: 'moveUp', label: 'Move up' }]),
    ...(isLast ? [] : [{ name: 'moveDown', label: 'Move down' }]),
    { name: 'delete', label: 'Delete' },
  ];

  function runAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    if (actionName === 'moveUp') onMove(holding.id, index - 1);
    if (actionName === 'moveDown') onMove(holding.id, index + 1);
    if (actionName === 'delete') void onDelete(holding.id);
  }

  return (
    <GroupedRow isFirst={isFirst || isDragging} isLast={isLast || isDragging}>
      <SwipeToDelete onDelete={() => onDelete(holding.id)}>
        {(isSwiped) => (
          <View style={[styles.row, isDragging && styles.dragging]}>
            <PressableSurface
              accessibilityHint="Opens the holding for editing"
              accessibilityActions={accessibilityActions}
              onAccessibilityAction={runAccessibilityAction}
              onPress={isSwiped ? undefined : () => onEdit(holding.id)}
              style={styles.content}
            >
              <HoldingRowContent {...contentProps} />
            </PressableSurface>
            {/* Screen readers move a row with its actions, so the handle is hidden from them. */}
            <Pressable
              aria-hidden
              aria-label={`Drag ${holding.ticker}`}
              tabIndex={-1}
              delayLongPress={DRAG_DELAY_MS}
              onLongPress={onDragStart}
              style={styles.handle}
            >
              <Icon name="menu" size={iconSizes.sm} color={colors.textSecondary} />
            </Pressable>
          </View>
        )}
      </SwipeToDelete>
    </GroupedRow>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', backgroundColor: colors.card, userSelect: 'none' },
  dragging: { backgroundColor: colors.divider },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
  },
  // The handle's empty margin overlaps the figures, which need the width.
  handle: {
    width: sizes.touchTarget,
    marginLeft: -spacing.sm,
    paddingRight: spacing.md,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
