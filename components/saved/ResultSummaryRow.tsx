import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { iconSizes, spacing } from '@/constants/layout';
import { formatPercent } from '@/domain/percent';
import type { ResultSummary } from '@/domain/result/savedResult';
import { useLocale } from '@/hooks/useLocale';
import { ScenarioSummary } from '../scenario/ScenarioSummary';
import { GroupedRow } from '../ui/GroupedRow';
import { IconButton } from '../ui/IconButton';
import { PercentText } from '../ui/PercentText';
import { SelectionIndicator } from '../ui/SelectionIndicator';

export interface ResultSummaryRowProps {
  summary: ResultSummary;
  subtitle: string;
  isFirst: boolean;
  isLast: boolean;
  /** When defined, the row is a checkbox. */
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress(runId: string): void;
  onLongPress?(runId: string): void;
  onOpenMenu?(runId: string): void;
}

export const ResultSummaryRow = memo(function ResultSummaryRow({
  summary: { runId, name, presetKey, overallPct },
  subtitle,
  isFirst,
  isLast,
  isSelected,
  isDisabled,
  onPress,
  onLongPress,
  onOpenMenu,
}: ResultSummaryRowProps): ReactElement {
  const locale = useLocale();
  const isCheckbox = isSelected !== undefined;
  return (
    <GroupedRow isFirst={isFirst} isLast={isLast} style={styles.row}>
      <ScenarioSummary
        role={isCheckbox ? 'checkbox' : 'button'}
        aria-label={`${name}, ${formatPercent(overallPct, locale)}, ${subtitle}`}
        aria-checked={isSelected}
        disabled={isDisabled}
        title={name}
        subtitle={subtitle}
        presetKey={presetKey}
        leading={isCheckbox && <SelectionIndicator isSelected={isSelected} />}
        outcome={<PercentText pct={overallPct} />}
        onPress={() => onPress(runId)}
        onLongPress={onLongPress && (() => onLongPress(runId))}
        style={!onOpenMenu && styles.summaryWithoutMenu}
      />
      {onOpenMenu && (
        <IconButton
          icon="more-vertical"
          label={`Actions for ${name}`}
          tone="secondary"
          iconSize={iconSizes.md}
          onPress={() => onOpenMenu(runId)}
        />
      )}
    </GroupedRow>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  summaryWithoutMenu: { paddingRight: spacing.lg },
});
