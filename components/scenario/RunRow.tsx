import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { GroupedRow } from '@/components/ui/GroupedRow';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { PercentText } from '@/components/ui/PercentText';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { iconSizes, spacing } from '@/constants/layout';
import { formatPercent } from '@/domain/percent';
import { getRunTitle } from '@/domain/scenario/runText';
import { formatDateTime } from '@/domain/textFormat';
import type { ListedRun } from '@/domain/scenario/trackedRun';
import { useLocale } from '@/hooks/useLocale';
import { getScenarioIcon } from './presetIcons';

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
  const dateText = formatDateTime(run.createdAt, locale, new Date());
  const outcomeText = overallPct === null ? badge.label : formatPercent(overallPct, locale);
  const hasNoResult = status === 'failed' || status === 'cancelled';

  return (
    <GroupedRow isFirst={isFirst} isLast={isLast} style={styles.row}>
      <PressableSurface
        aria-label={`${title}, ${outcomeText}, ${portfolioName}, ${dateText}`}
        onPress={() => onOpen(run)}
        style={styles.summary}
      >
        <IconTile icon={getScenarioIcon(run.presetKey)} tone={hasNoResult ? 'secondary' : 'ai'} />
        <View style={styles.text}>
          <View style={styles.line}>
            <AppText variant="rowTitle" numberOfLines={2} style={styles.title}>
              {title}
            </AppText>
            {overallPct === null ? <Badge {...badge} /> : <PercentText pct={overallPct} />}
          </View>
          <AppText variant="caption" tone="secondary">
            {`${portfolioName} · ${dateText}`}
          </AppText>
        </View>
      </PressableSurface>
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
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: spacing.xxs },
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  title: { flex: 1 },
});
