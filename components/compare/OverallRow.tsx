import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import type { ComparisonColumn } from '@/domain/result/comparison';
import { formatPercent } from '@/domain/percent';
import { useLocale } from '@/hooks/useLocale';
import { AppText } from '../ui/AppText';
import { PercentText } from '../ui/PercentText';
import { TableRow, type TableRowProps } from './TableRow';

export type OverallRowProps = Pick<TableRowProps, 'layout' | 'scrollX'> & {
  columns: readonly ComparisonColumn[];
};

export function OverallRow({ columns, ...rowProps }: OverallRowProps): ReactElement {
  const locale = useLocale();
  const { columnWidth, isNarrow } = rowProps.layout;
  return (
    <TableRow
      {...rowProps}
      labelStyle={[styles.band, styles.label]}
      label={<AppText variant="bodyStrong">Overall</AppText>}
    >
      <View style={[styles.band, styles.cells]}>
        {columns.map(({ runId, name, overallPct }) => (
          <View
            key={runId}
            accessible
            role="group"
            aria-label={`Overall, ${name}: ${formatPercent(overallPct, locale)}`}
            style={[styles.cell, { width: columnWidth }]}
          >
            <PercentText pct={overallPct} variant={isNarrow ? 'bodyStrong' : 'rowTitle'} />
          </View>
        ))}
      </View>
    </TableRow>
  );
}

const styles = StyleSheet.create({
  band: { marginBottom: spacing.xs, backgroundColor: colors.card },
  label: { borderTopLeftRadius: radii.button, borderBottomLeftRadius: radii.button },
  cells: {
    flexDirection: 'row',
    borderTopRightRadius: radii.button,
    borderBottomRightRadius: radii.button,
  },
  cell: { alignItems: 'center', paddingVertical: spacing.md },
});
