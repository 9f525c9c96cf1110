import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import type { Tone } from '@/constants/colors';
import { spacing } from '@/constants/layout';

export interface KeyPointProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

/** One fact that the user should know before agreeing to something. */
export function KeyPoint({ icon, tone, title, message }: KeyPointProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.text}>
        <AppText variant="rowTitle">{title}</AppText>
        <AppText tone="secondary">{message}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.lg },
  text: { flex: 1, gap: spacing.xxs },
});
