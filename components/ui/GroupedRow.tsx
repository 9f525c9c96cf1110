import type { ReactElement, ReactNode, Ref } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors } from '@/constants/colors';
import { radii } from '@/constants/layout';

export type GroupedRowProps = {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
};

/** One slice of a grouped card, so that the rows of a virtualised list render as a single card. */
export function GroupedRow({
  isFirst,
  isLast,
  children,
  style,
  ref,
}: GroupedRowProps): ReactElement {
  return (
    <View
      ref={ref}
      style={[styles.row, isFirst && styles.first, isLast ? styles.last : styles.divided, style]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { backgroundColor: colors.card, overflow: 'hidden' },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  divided: { borderBottomWidth: 1, borderBottomColor: colors.divider },
});
