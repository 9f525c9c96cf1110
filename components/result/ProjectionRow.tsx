import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { GroupedRow } from '@/components/ui/GroupedRow';
import { Icon } from '@/components/ui/Icon';
import { PercentText } from '@/components/ui/PercentText';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { TickerTile } from '@/components/ui/TickerTile';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { getSimilarEpisodes, isOppositeToHistory } from '@/domain/history/history';
import { describeBenchmarkHistory, OPPOSITE_LABEL } from '@/domain/history/historyText';
import { getHoldingKey } from '@/domain/portfolio/holding';
import { formatPercent, formatWeight } from '@/domain/percent';
import { UNRECOGNISED_LABEL } from '@/domain/result/resultText';
import type { ResultHolding, ResultView } from '@/domain/result/resultView';
import { useLocale } from '@/hooks/useLocale';
import { BenchmarkPanel } from './BenchmarkPanel';
import { HoldingReasoning } from './HoldingReasoning';

export type ProjectionRowProps = {
  holding: ResultHolding;
  view: ResultView;
  isFirst: boolean;
  isLast: boolean;
  isExpanded: boolean;
  onToggle: (holdingKey: string) => void;
};

/** The row's accessible name is its visible text, in which the two percentages are labelled. */
export const ProjectionRow = memo(function ProjectionRow({
  holding,
  view,
  isFirst,
  isLast,
  isExpanded,
  onToggle,
}: ProjectionRowProps): ReactElement {
  const locale = useLocale();
  const { ticker, exchange, assetName, direction, pctChange, confidence } = holding;
  const episodes = getSimilarEpisodes(view.assumptions);
  const isOpposite = isOppositeToHistory(holding, episodes);
  const weightText = formatWeight(holding.weightPct, locale);

  return (
    <GroupedRow isFirst={isFirst} isLast={isLast}>
      <PressableSurface
        aria-expanded={isExpanded}
        onPress={() => onToggle(getHoldingKey(holding))}
        style={styles.row}
      >
        {holding.assetType && <TickerTile ticker={ticker} assetType={holding.assetType} />}
        <View style={styles.lines}>
          <View style={styles.line}>
            <View style={styles.title}>
              <AppText variant="rowTitle" style={styles.ticker}>
                {ticker}
              </AppText>
              <AppText
                variant="caption"
                tone="secondary"
                aria-label={`${weightText} of the portfolio`}
              >
                {weightText}
              </AppText>
            </View>
            <View
              aria-label={`${direction} ${formatPercent(pctChange, locale)}`}
              style={styles.figure}
            >
              <PercentText pct={pctChange} hasArrow />
            </View>
          </View>
          <View style={styles.line}>
            <AppText
              variant="caption"
              tone="secondary"
              numberOfLines={isExpanded ? undefined : 2}
              style={styles.name}
            >
              {assetName ? `${exchange} · ${assetName}` : exchange}
            </AppText>
            <Badge tone="ai" label={`${confidence} confidence`} style={styles.figure} />
          </View>
          {assetName === null && (
            <Badge
              tone="warning"
              icon="help-circle"
              label={UNRECOGNISED_LABEL}
              style={styles.mark}
            />
          )}
          {isOpposite && (
            <Badge tone="warning" icon="shuffle" label={OPPOSITE_LABEL} style={styles.mark} />
          )}
        </View>
        <View style={styles.chevron}>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color={colors.textSecondary} />
        </View>
      </PressableSurface>
      {isExpanded && (
        <View style={styles.reasoning}>
          <HoldingReasoning projection={holding} baseCurrency={view.baseCurrency} />
          <BenchmarkPanel history={describeBenchmarkHistory(holding, episodes)} />
        </View>
      )}
    </GroupedRow>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  lines: { flex: 1, gap: spacing.xxs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: spacing.sm,
  },
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    flexShrink: 1,
    columnGap: spacing.xs,
  },
  ticker: { maxWidth: '100%' },
  figure: { marginLeft: 'auto' },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: '35%', paddingTop: spacing.xxs },
  mark: { alignSelf: 'flex-start', marginTop: spacing.xxs },
  chevron: { marginTop: spacing.md, marginLeft: -spacing.xs },
  reasoning: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
