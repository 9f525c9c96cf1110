import { useRef } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

interface DragStartOffset {
  /** Spread onto `DraggableFlatList`. */
  listProps: {
    outerScrollOffset: SharedValue<number>;
    onAnimValInit: (values: { scrollOffset: SharedValue<number> }) => void;
  };
  /** Call in `onDragBegin`. */
  recordStartOffset: () => void;
}

/**
 * react-native-draggable-flatlist 4.0.3 records the offset at which a drag starts one frame late.
 * In that frame it counts all earlier scrolling as movement of the row, and scrolls the list. It
 * adds the change of `outerScrollOffset` to that movement, so an opposite change cancels it.
 */
export function useDragStartOffset(): DragStartOffset {
  const outerScrollOffset = useSharedValue(0);
  const scrollOffsetRef = useRef<SharedValue<number>>(null);

  return {
    listProps: {
      outerScrollOffset,
      onAnimValInit({ scrollOffset }): void {
        scrollOffsetRef.current = scrollOffset;
      },
    },
    recordStartOffset: () => outerScrollOffset.set(-(scrollOffsetRef.current?.get() ?? 0)),
  };
}
