import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '@/constants/colors';
import { sizes, spacing } from '@/constants/layout';
import type { Comparison, ComparisonColumn } from '@/domain/result/comparison';
import { formatDate, formatDuration } from '@/domain/textFormat';
import { useLocale } from '@/hooks/useLocale';
import { AppText } from '../ui/AppText';
import { PressableSurface } from '../ui/PressableSurface';
import type { TableLayout } from './tableLayout';

export interface ColumnHeadingProps {
  column: ComparisonColumn;
  comparison: Comparison;
  layout: TableLayout;
  onPress(): void;
}

export function ColumnHeading({
  column,
  comparison,
  layout,
  onPress,
}: ColumnHeadingProps): ReactElement {
  const locale = useLocale();
  const details = [
    formatDate(column.analysedAt, locale, new Date()),
    formatDuration(column.horizonDays),
    comparison.hasMixedPortfolios && column.portfolioName,
    comparison.hasMixedCurrencies && `in ${column.baseCurrency}`,
  ].filter((detail) => detail !== false);

  return (
    <PressableSurface
      aria-label={[column.name, ...details].join(', ')}
      accessibilityHint="Opens the result"
      onPress={onPress}
      style={[styles.heading, { width: layout.columnWidth }]}
    >
      <AppText
        variant={layout.isNarrow ? 'captionStrong' : 'bodyStrong'}
        align="center"
        // A long single word would otherwise break before its last letters.
        numberOfLines={column.name.includes(' ') ? 2 : 1}
        style={styles.text}
      >
        {column.name}
      </AppText>
      {details.map((detail, index) => (
        <AppText
          key={index}
          variant="caption"
          tone="secondary"
          align="center"
          numberOfLines={detail === column.portfolioName ? 1 : undefined}
          style={styles.text}
        >
          {detail}
        </AppText>
      ))}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  heading: {
    justifyContent: 'flex-end',
    minHeight: sizes.touchTarget,
    marginTop: spacing.md,
    marginBottom: spacing.sm,
    paddingHorizontal: 1,
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderLeftColor: colors.divider,
  },
  // Proportional, tight text lets a long word fit the narrowest column.
  text: { fontVariant: ['proportional-nums'], letterSpacing: -0.4 },
});
