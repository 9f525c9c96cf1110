import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { colors, getTint } from '@/constants/colors';
import { spacing } from '@/constants/layout';

const DELETE_DISTANCE = 120;

/** Leaves the screen's left edge to the system's back gesture. */
const SWIPE_HIT_SLOP = { left: -spacing.xxxl };

export type SwipeToDeleteProps = {
  onDelete: () => Promise<void>;
  /** Receives true during a swipe, whose release must not count as a tap. */
  children: (isSwiped: boolean) => ReactNode;
};

export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);
  const [hasBeenSwiped, setHasBeenSwiped] = useState(false);

  function startSwipe(): void {
    setIsSwiped(true);
    setHasBeenSwiped(true);
  }

  async function deleteRow(): Promise<void> {
    await onDelete();
    // The row is still mounted only if the deletion failed.
    swipeableRef.current?.reset();
    setIsSwiped(false);
  }

  // The content mounts at the first swipe. The view cannot, because the swipe measures it at once.
  function renderDeleteAction(): ReactElement {
    return (
      <View aria-hidden style={styles.action}>
        {hasBeenSwiped && (
          <>
            <Icon name="trash-2" color={colors.loss} />
            <AppText variant="bodyStrong" tone="loss">
              Delete
            </AppText>
          </>
        )}
      </View>
    );
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      hitSlop={SWIPE_HIT_SLOP}
      rightThreshold={DELETE_DISTANCE}
      renderRightActions={renderDeleteAction}
      onSwipeableOpenStartDrag={startSwipe}
      onSwipeableWillClose={() => setIsSwiped(false)}
      onSwipeableOpen={() => void deleteRow()}
    >
      {children(isSwiped)}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  action: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    backgroundColor: getTint('loss'),
  },
});
