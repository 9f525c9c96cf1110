import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import DraggableFlatList, { type DragEndParams } from 'react-native-draggable-flatlist';
import { screenStyles } from '@/components/ui/screenStyles';
import { HEAVY_LIST_WINDOW_SIZE, SCREEN_GUTTER, sizes, spacing } from '@/constants/layout';
import type { HoldingFigures } from '@/domain/portfolio/holdingFigures';
import { MAX_HOLDING_COUNT } from '@/domain/portfolio/portfolio';
import { playSelectionHaptic } from '@/lib/haptics';
import { HoldingRow, type HoldingRowProps } from './HoldingRow';
import { useDragStartOffset } from './useDragStartOffset';

/** Above zero, so that the drag gesture does not capture a row's horizontal swipe. */
const DRAG_ACTIVATION_DISTANCE = 10;

/** Limits the drag gesture to the handles, away from scrolling and the back gesture. */
const DRAG_HIT_SLOP = { right: 0, width: SCREEN_GUTTER + sizes.touchTarget };

/** Covers every row, so that the dragged row stays mounted however far the list scrolls. */
const DRAG_WINDOW_SIZE = 2 * MAX_HOLDING_COUNT + 1;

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
  const [isDragging, setIsDragging] = useState(false);
  const { listProps, recordStartOffset } = useDragStartOffset();
  const rows = droppedFigures ?? figures;

  function startDrag(): void {
    recordStartOffset();
    playSelectionHaptic();
    setIsDragging(true);
  }

  async function dropRow({ data, from, to }: DragEndParams<HoldingFigures>): Promise<void> {
    setIsDragging(false);
    const droppedRow = data[to];
    if (from === to || !droppedRow) return;
    setDroppedFigures(data);
    await onMove(droppedRow.holding.id, to);
    setDroppedFigures(null);
  }

  return (
    <DraggableFlatList
      {...listProps}
      testID="holding-list"
      data={rows}
      keyExtractor={({ holding }) => holding.id}
      windowSize={isDragging ? DRAG_WINDOW_SIZE : HEAVY_LIST_WINDOW_SIZE}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      dragHitSlop={DRAG_HIT_SLOP}
      onDragBegin={startDrag}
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
