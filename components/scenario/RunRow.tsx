import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { GroupedRow } from '@/components/ui/GroupedRow';
import { IconButton } from '@/components/ui/IconButton';
import { PercentText } from '@/components/ui/PercentText';
import { iconSizes } from '@/constants/layout';
import { formatPercent } from '@/domain/percent';
import { getRunTitle } from '@/domain/scenario/runText';
import { formatDateTime } from '@/domain/textFormat';
import type { ListedRun } from '@/domain/scenario/trackedRun';
import { useLocale } from '@/hooks/useLocale';
import { ScenarioSummary } from './ScenarioSummary';

const STATUS_BADGES = {
  running: { label: 'Running', tone: 'ai' },
  succeeded: { label: 'Finished', tone: 'gain' },
  failed: { label: 'Failed', tone: 'warning' },
  cancelled: { label: 'Cancelled', tone: 'secondary' },
} as const;

export type RunRowProps = {
  run: ListedRun;
  isFirst: boolean;
  isLast: boolean;
  onOpen: (run: ListedRun) => void;
  onRunAgain: (run: ListedRun) => void;
};

export const RunRow = memo(function RunRow({
  run,
  isFirst,
  isLast,
  onOpen,
  onRunAgain,
}: RunRowProps): ReactElement {
  const locale = useLocale();
  const { status, overallPct, portfolioName } = run;
  const title = getRunTitle(run);
  const badge = STATUS_BADGES[status];
  const subtitle = `${portfolioName} · ${formatDateTime(run.createdAt, locale, new Date())}`;
  const outcomeText = overallPct === null ? badge.label : formatPercent(overallPct, locale);
  const hasNoResult = status === 'failed' || status === 'cancelled';

  return (
    <GroupedRow isFirst={isFirst} isLast={isLast} style={styles.row}>
      <ScenarioSummary
        aria-label={`${title}, ${outcomeText}, ${subtitle}`}
        presetKey={run.presetKey}
        tone={hasNoResult ? 'secondary' : 'ai'}
        title={title}
        outcome={overallPct === null ? <Badge {...badge} /> : <PercentText pct={overallPct} />}
        subtitle={subtitle}
        onPress={() => onOpen(run)}
      />
      <IconButton
        icon="rotate-cw"
        iconSize={iconSizes.sm}
        label={`Run again: ${title}`}
        tone="action"
        isDisabled={status === 'running'}
        onPress={() => onRunAgain(run)}
      />
    </GroupedRow>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
});
