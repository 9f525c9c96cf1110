import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AmountText } from '@/components/ui/AmountText';
import { AppText } from '@/components/ui/AppText';
import { GroupedRow } from '@/components/ui/GroupedRow';
import { Icon } from '@/components/ui/Icon';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { SelectionIndicator } from '@/components/ui/SelectionIndicator';
import { colors } from '@/constants/colors';
import { CARD_RESERVED_WIDTH, iconSizes, spacing } from '@/constants/layout';
import { describeListing } from '@/domain/portfolio/holdingText';
import type { PreviewRow } from '@/domain/import/preview';
import { describeDraft, describePrevious } from '@/domain/import/previewText';
import { formatMoney } from '@/domain/money';
import { useLocale } from '@/hooks/useLocale';
import { playSelectionHaptic } from '@/lib/haptics';

/** Allows for the checkbox and the chevron. */
const RESERVED_WIDTH = CARD_RESERVED_WIDTH + iconSizes.lg + iconSizes.sm + spacing.lg;

export type PreviewListRowProps = {
  row: PreviewRow;
  baseCurrency: string;
  isSelected: boolean;
  isFirst: boolean;
  isLast: boolean;
  onSelect: (line: number, isSelected: boolean) => void;
  onEdit: (row: PreviewRow) => void;
};

export const PreviewListRow = memo(function PreviewListRow({
  row,
  baseCurrency,
  isSelected,
  isFirst,
  isLast,
  onSelect,
  onEdit,
}: PreviewListRowProps): ReactElement {
  const { line, draft, problem, value } = row;
  const locale = useLocale();
  const valueText = value && formatMoney(value, baseCurrency, locale);
  const statusText = problem ?? describePrevious(row, locale);
  const tone = isSelected ? 'primary' : 'secondary';

  function toggleRow(): void {
    playSelectionHaptic();
    if (problem) onEdit(row);
    else onSelect(line, !isSelected);
  }

  return (
    <GroupedRow isFirst={isFirst} isLast={isLast} style={styles.row}>
      <PressableSurface
        role="checkbox"
        aria-label={`Import ${draft.ticker}`}
        aria-checked={isSelected}
        onPress={toggleRow}
        style={styles.checkbox}
      >
        <SelectionIndicator isSelected={isSelected} />
      </PressableSurface>
      <PressableSurface
        accessibilityHint="Edits this row"
        onPress={() => onEdit(row)}
        style={styles.details}
      >
        <View style={styles.lines}>
          <View style={styles.line}>
            <AppText variant="rowTitle" tone={tone}>
              {draft.ticker}
            </AppText>
            {valueText && (
              <AmountText
                text={valueText}
                reservedWidth={RESERVED_WIDTH}
                variant="rowTitle"
                tone={tone}
              />
            )}
          </View>
          <View style={styles.line}>
            <AppText variant="caption" tone="secondary">
              {describeDraft(row, locale)}
            </AppText>
            <AppText variant="caption" tone="secondary">
              {describeListing(draft)}
            </AppText>
          </View>
          {statusText && (
            <AppText variant="caption" tone={problem ? 'warning' : 'info'}>
              {statusText}
            </AppText>
          )}
        </View>
        <Icon name="chevron-right" size={iconSizes.sm} color={colors.textSecondary} />
      </PressableSurface>
    </GroupedRow>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  checkbox: { justifyContent: 'center', paddingLeft: spacing.lg, paddingRight: spacing.md },
  details: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingRight: spacing.md,
  },
  lines: { flex: 1, gap: spacing.xxs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
