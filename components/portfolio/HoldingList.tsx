import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import DraggableFlatList, { type DragEndParams } from 'react-native-draggable-flatlist';
import { screenStyles } from '@/components/ui/screenStyles';
import { SCREEN_GUTTER, sizes, spacing } from '@/constants/layout';
import type { HoldingFigures } from '@/domain/portfolio/holdingFigures';
import { playSelectionHaptic } from '@/lib/haptics';
import { HoldingRow, type HoldingRowProps } from './HoldingRow';

/** Above zero, so that the drag gesture does not capture a row's horizontal swipe. */
const DRAG_ACTIVATION_DISTANCE = 10;

/** Limits the drag gesture to the handles, away from scrolling and the back gesture. */
const DRAG_HIT_SLOP = { right: 0, width: SCREEN_GUTTER + sizes.touchTarget };

export type HoldingListProps = Pick<HoldingRowProps, 'onEdit' | 'onDelete'> & {
  figures: HoldingFigures[];
  pendingHoldingIds: ReadonlySet<string>;
  header: ReactElement;
  footer: ReactElement;
  /** Settles once `figures` has the new order, or the move has failed. */
  onMove: (holdingId: string, index: number) => Promise<void>;
};

export function HoldingList({
  figures,
  pendingHoldingIds,
  header,
  footer,
  onEdit,
  onMove,
  onDelete,
}: HoldingListProps): ReactElement {
  // The list needs the new order at the drop, and a move shows only after it has been stored.
  const [droppedFigures, setDroppedFigures] = useState<HoldingFigures[] | null>(null);
  const rows = droppedFigures ?? figures;

  async function dropRow({ data, from, to }: DragEndParams<HoldingFigures>): Promise<void> {
    const droppedRow = data[to];
    if (from === to || !droppedRow) return;
    setDroppedFigures(data);
    await onMove(droppedRow.holding.id, to);
    setDroppedFigures(null);
  }

  return (
    <DraggableFlatList
      data={rows}
      keyExtractor={({ holding }) => holding.id}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      dragHitSlop={DRAG_HIT_SLOP}
      onDragBegin={playSelectionHaptic}
      onPlaceholderIndexChange={playSelectionHaptic}
      onDragEnd={(params) => void dropRow(params)}
      indicatorStyle="white"
      containerStyle={styles.container}
      contentContainerStyle={screenStyles.content}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      renderItem={({ item, drag, isActive }) => (
        <HoldingRow
          {...item}
          index={rows.indexOf(item)}
          isLast={item === rows.at(-1)}
          isPending={pendingHoldingIds.has(item.holding.id)}
          isDragging={isActive}
          onDragStart={drag}
          onEdit={onEdit}
          onMove={onMove}
          onDelete={onDelete}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  footer: { paddingTop: spacing.lg },
});
