import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { toneColors, type Tone } from '@/constants/colors';
import { iconSizes, spacing } from '@/constants/layout';

export type ReasoningSectionProps = {
  title: string;
  icon: IconName;
  tone: Tone;
  children: ReactNode;
};

export function ReasoningSection({
  title,
  icon,
  tone,
  children,
}: ReasoningSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Icon name={icon} size={iconSizes.xs} color={toneColors[tone]} />
        <AppText role="heading" variant="bodyStrong" tone={tone} style={styles.title}>
          {title}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + spacing.xxs },
  title: { flexShrink: 1 },
});
