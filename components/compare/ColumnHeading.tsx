import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '@/constants/layout';
import type { Comparison, ComparisonColumn } from '@/domain/comparison';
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
        numberOfLines={2}
      >
        {column.name}
      </AppText>
      {details.map((detail, index) => (
        <AppText key={index} variant="caption" tone="secondary" align="center" numberOfLines={1}>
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
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
});
