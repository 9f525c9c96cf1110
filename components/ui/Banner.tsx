import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { getTint, toneColors } from '@/constants/colors';
import { iconSizes, radii, spacing } from '@/constants/layout';
import { MAX_FONT_SCALE, MAX_PINNED_FONT_SCALE } from '@/constants/typography';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { statusStyles } from './statusStyles';

export type BannerProps = {
  tone: keyof typeof statusStyles;
  message: string;
  title?: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
  /** Set in a footer, where the largest text would leave no height for the content. */
  isPinned?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Banner({
  tone,
  message,
  title,
  icon,
  action,
  onDismiss,
  isPinned = false,
  style,
}: BannerProps): ReactElement {
  const status = statusStyles[tone];
  const maxFontScale = isPinned ? MAX_PINNED_FONT_SCALE : MAX_FONT_SCALE;
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: getTint(status.tone) }, style]}
    >
      <Icon name={icon ?? status.icon} color={toneColors[status.tone]} />
      <View style={styles.text}>
        {!!title && (
          <AppText variant="bodyStrong" maxFontSizeMultiplier={maxFontScale}>
            {title}
          </AppText>
        )}
        <AppText maxFontSizeMultiplier={maxFontScale}>{message}</AppText>
        {action && (
          <Button
            variant="text"
            size="compact"
            label={action.label}
            onPress={action.onPress}
            style={styles.action}
          />
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon="x"
          label="Dismiss"
          tone="secondary"
          iconSize={iconSizes.md}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </View>
  );
}

// Negative margins keep the 44 pt touch targets from enlarging the banner.
const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.button,
  },
  text: { flex: 1, gap: spacing.xxs },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'flex-start',
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
  dismiss: { margin: -spacing.md },
});
