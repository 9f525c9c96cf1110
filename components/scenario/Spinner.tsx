import { useEffect, type ReactElement, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const ROTATION_DURATION_MS = 1_800;

export type SpinnerProps = { children: ReactNode; style?: StyleProp<ViewStyle> };

/** Rotates `children` continuously, unless the user has asked for reduced motion. */
export function Spinner({ children, style }: SpinnerProps): ReactElement {
  const angleDegrees = useSharedValue(0);

  useEffect(() => {
    const rotation = withTiming(360, { duration: ROTATION_DURATION_MS, easing: Easing.linear });
    angleDegrees.set(withRepeat(rotation, -1));
  }, [angleDegrees]);

  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${angleDegrees.get()}deg` }],
  }));
  return <Animated.View style={[style, rotationStyle]}>{children}</Animated.View>;
}
