import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { colors } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/layout';

const THUMB_SIZE = 24;
const TRACK_HEIGHT = 6;
const MARK_HEIGHT = 16;
/** A drag must travel this far sideways to move the thumb, so that the list still scrolls. */
const DRAG_THRESHOLD = 6;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export type WeightSliderProps = {
  label: string;
  valueText: string;
  weightPct: number;
  originalWeightPct: number;
  /** Receives a whole percentage, which is outside 0–100 when the drag passes an end. */
  onSlide: (targetPct: number) => void;
  onStep: (step: 1 | -1) => void;
};

export function WeightSlider({
  label,
  valueText,
  weightPct,
  originalWeightPct,
  onSlide,
  onStep,
}: WeightSliderProps): ReactElement {
  const [trackWidth, setTrackWidth] = useState(1);

  function slideToPosition({ x }: { x: number }): void {
    onSlide(Math.round(((x - THUMB_SIZE / 2) / trackWidth) * 100));
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(slideToPosition),
    Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(slideToPosition),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(weightPct)}
        aria-valuetext={valueText}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        style={styles.slider}
      >
        <View
          style={styles.track}
          onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
        >
          <View style={[styles.fill, { width: `${weightPct}%` }]} />
          <View style={[styles.mark, { left: `${originalWeightPct}%` }]} />
          <View style={[styles.thumb, { left: `${weightPct}%` }]} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: {
    flex: 1,
    height: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: THUMB_SIZE / 2,
  },
  track: {
    height: TRACK_HEIGHT,
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.divider,
  },
  fill: { height: TRACK_HEIGHT, borderRadius: radii.pill, backgroundColor: colors.actionFill },
  mark: {
    position: 'absolute',
    width: spacing.xxs,
    height: MARK_HEIGHT,
    marginLeft: -spacing.xxs / 2,
    backgroundColor: colors.textSecondary,
  },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.textPrimary,
  },
});
