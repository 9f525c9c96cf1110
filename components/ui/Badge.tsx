import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { getTint, type Tone, toneColors } from '@/constants/colors';
import { iconSizes, radii, spacing } from '@/constants/layout';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export type BadgeProps = {
  label: string;
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
};

export function Badge({ label, tone = 'secondary', icon, style }: BadgeProps): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: getTint(tone) }, style]}>
      {icon && <Icon name={icon} size={iconSizes.xs} color={toneColors[tone]} />}
      <AppText variant="captionStrong" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.badge,
  },
  label: { flexShrink: 1 },
});
