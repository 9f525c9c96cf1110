import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { sizes, spacing } from '@/constants/layout';

import { AppText } from './AppText';

export type SectionHeaderProps = {
  title: string;
  action?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

export function SectionHeader({ title, action, style }: SectionHeaderProps): ReactElement {
  return (
    <View style={[styles.header, style]}>
      <AppText role="heading" variant="section" style={styles.title}>
        {title}
      </AppText>
      {!!action && <View style={styles.actions}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    minHeight: sizes.touchTarget,
    alignContent: 'center',
  },
  title: { flexShrink: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
});
