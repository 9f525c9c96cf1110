import { type ReactElement, useEffect } from 'react';
import { type DimensionValue, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors } from '@/constants/colors';
import { radii } from '@/constants/layout';
import { durationsMs } from '@/constants/motion';

const MIN_OPACITY = 0.5;
const REPEAT_FOREVER = -1;

export type SkeletonProps = {
  height: number;
  width?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
};

export function Skeleton({
  height,
  width = '100%',
  radius = radii.badge,
  style,
}: SkeletonProps): ReactElement {
  const opacity = useSharedValue(1);
  // Reanimated skips the animation when the system setting reduces motion.
  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(MIN_OPACITY, { duration: 2 * durationsMs.slow }), REPEAT_FOREVER, true),
    );
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      aria-hidden
      style={[styles.block, { height, width, borderRadius: radius }, style, pulseStyle]}
    />
  );
}

const styles = StyleSheet.create({
  block: { backgroundColor: colors.divider },
});
