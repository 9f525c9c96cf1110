import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';

import { PressableSurface } from './PressableSurface';

export type CardProps = {
  children: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
  /** The accessible name of a pressable card. Defaults to the card's text. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Card({
  children,
  onPress,
  onLongPress,
  accessibilityLabel,
  style,
}: CardProps): ReactElement {
  if (!onPress) return <View style={[styles.card, style]}>{children}</View>;
  return (
    <PressableSurface
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      style={[styles.card, style]}
    >
      {children}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    gap: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
});
