import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { colors, getTint } from '@/constants/colors';
import { iconSizes, radii, sizes, spacing } from '@/constants/layout';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableSurface } from './PressableSurface';

const VARIANT_COLORS = {
  primary: { fill: colors.actionFill, content: colors.onActionFill },
  secondary: { fill: colors.raised, content: colors.textPrimary },
  pro: { fill: colors.aiFill, content: colors.textPrimary },
  danger: { fill: getTint('loss'), content: colors.loss },
  text: { fill: colors.transparent, content: colors.actionText },
} as const;

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'regular' | 'compact';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Looks inactive but still calls `onPress`, so that the caller can give the reason. */
  isUnavailable?: boolean;
  /** Replaces `label` as the accessible name. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  isUnavailable = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const isText = variant === 'text';
  const isCompactText = isText && size === 'compact';
  const isInactive = isDisabled || isUnavailable;
  const { fill, content } = isInactive
    ? { fill: isText ? colors.transparent : colors.raised, content: colors.placeholder }
    : VARIANT_COLORS[variant];

  return (
    <PressableSurface
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      accessibilityHint={isUnavailable ? 'Not available right now' : undefined}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        isCompactText && styles.compactText,
        { backgroundColor: fill },
        style,
      ]}
    >
      {variant === 'pro' && !isInactive && (
        <LinearGradient
          colors={[colors.aiFill, colors.aiFillDark]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      {isLoading && <ActivityIndicator color={content} aria-hidden />}
      {icon && !isLoading && (
        <Icon name={icon} size={isCompactText ? iconSizes.sm : iconSizes.md} color={content} />
      )}
      <AppText
        variant={isCompactText ? 'bodyStrong' : 'rowTitle'}
        align="center"
        style={[styles.label, { color: content }]}
      >
        {label}
      </AppText>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    overflow: 'hidden',
    // The inactive colours replace PressableSurface's disabled opacity.
    opacity: 1,
  },
  regular: { minHeight: sizes.button, paddingHorizontal: spacing.sm, borderRadius: radii.button },
  compact: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
  compactText: {
    minWidth: sizes.touchTarget,
    paddingHorizontal: 0,
    gap: spacing.xs,
    borderRadius: 0,
  },
  label: { flexShrink: 1 },
});
