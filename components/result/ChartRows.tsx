import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AmountText } from '@/components/ui/AmountText';
import { AppText } from '@/components/ui/AppText';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import { directionTones } from '@/constants/colors';
import { CARD_RESERVED_WIDTH, spacing } from '@/constants/layout';
import type { ChartRow } from '@/domain/result/resultChart';
import { BarPlot } from './BarPlot';
import { LabelledBar } from './LabelledBar';

const ROW_HEIGHT = 30;
const BAR_HEIGHT = 16;
/** With less window width than this for each character of a row, the bars would be too short. */
const MIN_WIDTH_PER_CHARACTER = 16;

export type ChartRowsProps = { rows: readonly ChartRow[] };

/** Draws labels, bars and values in three columns, or stacks each row when its text is long. */
export function ChartRows({ rows }: ChartRowsProps): ReactElement {
  const { width, fontScale } = useWindowLayout();
  const characterCount =
    Math.max(...rows.map(({ label }) => label.length)) +
    Math.max(...rows.map(({ valueText }) => valueText.length));

  function renderValue({ direction, valueText }: ChartRow): ReactElement {
    return (
      <AmountText
        text={valueText}
        reservedWidth={CARD_RESERVED_WIDTH}
        variant="bodyStrong"
        tone={directionTones[direction]}
        align="right"
      />
    );
  }

  if (width / (characterCount * fontScale) < MIN_WIDTH_PER_CHARACTER) {
    return (
      <View style={styles.stack}>
        {rows.map((row) => (
          <LabelledBar
            key={row.key}
            title={row.label}
            value={renderValue(row)}
            bar={row.bar}
            tone={directionTones[row.direction]}
          />
        ))}
      </View>
    );
  }

  const rowHeight = ROW_HEIGHT * Math.max(fontScale, 1);
  const cellStyle = [styles.cell, { height: rowHeight }];
  return (
    <View style={styles.columns}>
      <View>
        {rows.map(({ key, label }) => (
          <View key={key} style={cellStyle}>
            <AppText variant="bodyStrong">{label}</AppText>
          </View>
        ))}
      </View>
      <View style={styles.plot}>
        <BarPlot
          bars={rows.map(({ bar, direction }) => ({ ...bar, tone: directionTones[direction] }))}
          rowHeight={rowHeight}
          barHeight={BAR_HEIGHT}
        />
      </View>
      <View>
        {rows.map((row) => (
          <View key={row.key} style={cellStyle}>
            {renderValue(row)}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md, paddingTop: spacing.xs },
  columns: { flexDirection: 'row', gap: spacing.md },
  plot: { flex: 1 },
  cell: { justifyContent: 'center' },
});
