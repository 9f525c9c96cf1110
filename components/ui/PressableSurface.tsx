import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { DISABLED_OPACITY, PRESSED_OPACITY, PRESSED_SCALE } from '@/constants/motion';

export type PressableSurfaceProps = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: supplies the default role and the pressed and disabled styles. */
export function PressableSurface({
  role = 'button',
  style,
  ...pressableProps
}: PressableSurfaceProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [
        pressableProps.disabled && styles.disabled,
        style,
        pressed && styles.dimmed,
        pressed && !isMotionReduced && styles.scaled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: DISABLED_OPACITY },
  dimmed: { opacity: PRESSED_OPACITY },
  scaled: { transform: [{ scale: PRESSED_SCALE }] },
});
