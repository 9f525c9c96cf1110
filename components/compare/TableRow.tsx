import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import type { TableLayout } from './tableLayout';

export interface TableRowProps {
  layout: TableLayout;
  /** The table's horizontal scroll offset. */
  scrollX: SharedValue<number>;
  label?: ReactNode;
  labelStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A row whose label stays at the screen's left edge while its cells scroll. */
export function TableRow({
  layout,
  scrollX,
  label,
  labelStyle,
  children,
}: TableRowProps): ReactElement {
  const pinnedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scrollX.get() }] }));
  const { gutter, labelWidth, isNarrow } = layout;
  const paddingLeft = isNarrow ? spacing.xs : spacing.sm;
  return (
    <View style={[styles.row, { paddingRight: gutter }]}>
      <Animated.View
        style={[styles.pinned, { width: labelWidth, paddingLeft: gutter }, pinnedStyle]}
      >
        <View style={[styles.label, { paddingLeft }, labelStyle]}>{label}</View>
      </Animated.View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  pinned: { zIndex: 1, backgroundColor: colors.background },
  label: { flexGrow: 1, justifyContent: 'center' },
});
