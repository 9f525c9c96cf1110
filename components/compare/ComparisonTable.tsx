import { useMemo, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { HEAVY_LIST_WINDOW_SIZE, SCREEN_GUTTER, spacing } from '@/constants/layout';
import type { Comparison } from '@/domain/result/comparison';
import { AppText } from '../ui/AppText';
import { useWindowLayout } from '../ui/useWindowLayout';
import { ColumnHeading } from './ColumnHeading';
import { HoldingRow, type HoldingRowProps } from './HoldingRow';
import { OverallRow } from './OverallRow';
import { getTableLayout } from './tableLayout';
import { TableRow } from './TableRow';

const CELL_LEGEND = 'Projected change, then the AI’s confidence out of 100';
const TABLE_NOTE = 'Tap a cell for its reasoning. A dash means the holding was not in that result.';
const CURRENCY_NOTE =
  'These results have different base currencies, so each change includes a different currency move.';

export interface ComparisonTableProps {
  comparison: Comparison;
  /** Must be stable, so that opening a cell renders no row again. */
  onOpenCell: HoldingRowProps['onOpenCell'];
  onOpenResult(runId: string): void;
}

/** The headings stay in view while the rows scroll, and the tickers while the columns scroll. */
export function ComparisonTable({
  comparison,
  onOpenCell,
  onOpenResult,
}: ComparisonTableProps): ReactElement {
  const { columns, rows, hasMixedCurrencies } = comparison;
  const { width, fontScale } = useWindowLayout();
  const layout = useMemo(
    () => getTableLayout(width, fontScale, columns.length),
    [columns.length, fontScale, width],
  );
  const scrollX = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollX.set(event.contentOffset.x));
  const noteStyle = { width: width - 2 * SCREEN_GUTTER, marginLeft: SCREEN_GUTTER };
  const rowProps = { layout, scrollX };

  return (
    <Animated.ScrollView
      horizontal
      bounces={false}
      indicatorStyle="white"
      scrollEventThrottle={16}
      onScroll={handleScroll}
    >
      <View>
        <TableRow {...rowProps}>
          {columns.map((column) => (
            <ColumnHeading
              key={column.runId}
              column={column}
              comparison={comparison}
              layout={layout}
              onPress={() => onOpenResult(column.runId)}
            />
          ))}
        </TableRow>
        <FlatList
          data={rows}
          windowSize={HEAVY_LIST_WINDOW_SIZE}
          indicatorStyle="white"
          renderItem={({ item }) => (
            <HoldingRow {...rowProps} row={item} columns={columns} onOpenCell={onOpenCell} />
          )}
          ListHeaderComponent={
            <>
              <OverallRow {...rowProps} columns={columns} />
              <AppText variant="caption" tone="secondary" style={[styles.legend, noteStyle]}>
                {CELL_LEGEND}
              </AppText>
            </>
          }
          ListFooterComponent={
            <View style={[styles.notes, noteStyle]}>
              {hasMixedCurrencies && (
                <AppText variant="caption" tone="warning">
                  {CURRENCY_NOTE}
                </AppText>
              )}
              <AppText variant="caption" tone="secondary">
                {TABLE_NOTE}
              </AppText>
            </View>
          }
        />
      </View>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  legend: { paddingVertical: spacing.xs },
  notes: { gap: spacing.sm, paddingVertical: spacing.lg },
});
