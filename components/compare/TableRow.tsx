import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import type { TableLayout } from './tableLayout';

export interface TableRowProps {
  layout: TableLayout;
  /** The table's horizontal scroll offset. */
  scrollX: SharedValue<number>;
  label?: ReactNode;
  children: ReactNode;
}

/** A row whose label stays at the screen's left edge while its cells scroll. */
export function TableRow({ layout, scrollX, label, children }: TableRowProps): ReactElement {
  const pinnedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scrollX.get() }] }));
  const { gutter, labelWidth, isNarrow } = layout;
  const paddingLeft = gutter + (isNarrow ? spacing.xxs : spacing.sm);
  return (
    <View style={[styles.row, { paddingRight: gutter }]}>
      <Animated.View style={[styles.label, { width: labelWidth, paddingLeft }, pinnedStyle]}>
        {label}
      </Animated.View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  label: { zIndex: 1, justifyContent: 'center', backgroundColor: colors.background },
});
