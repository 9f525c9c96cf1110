import { useMemo, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { GroupedRow } from '@/components/ui/GroupedRow';
import { HeroFigure } from '@/components/ui/HeroFigure';
import { ListRow } from '@/components/ui/ListRow';
import { PercentText } from '@/components/ui/PercentText';
import { screenStyles } from '@/components/ui/screenStyles';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { directionTones } from '@/constants/colors';
import { LIST_WINDOW_SIZE, spacing } from '@/constants/layout';
import { createBreakdownRows } from '@/domain/history/episodeBreakdown';
import type { Episode } from '@/domain/history/episodes';
import { calculateHistoricalReturn } from '@/domain/history/history';
import {
  describeCoverage,
  describeHistoryMethod,
  formatEpisodePeriod,
  NO_TOTAL_LABEL,
} from '@/domain/history/historyText';
import { formatPercent, getDirection } from '@/domain/percent';
import { COMPOUNDING_NOTE } from '@/domain/result/resultText';
import type { ResultView } from '@/domain/result/resultView';
import { useLocale } from '@/hooks/useLocale';

export type EpisodeBreakdownProps = { view: ResultView; episode: Episode };

export function EpisodeBreakdown({ view, episode }: EpisodeBreakdownProps): ReactElement {
  const locale = useLocale();
  const historicalReturn = useMemo(() => calculateHistoricalReturn(view, episode), [view, episode]);
  const rows = useMemo(
    () => createBreakdownRows(historicalReturn, locale),
    [historicalReturn, locale],
  );
  const { returnPct } = historicalReturn;

  return (
    <FlatList
      data={rows}
      windowSize={LIST_WINDOW_SIZE}
      // No row is focusable, so a keyboard scrolls the list itself.
      tabIndex={0}
      indicatorStyle="white"
      contentContainerStyle={screenStyles.content}
      renderItem={({ item, index }) => (
        <GroupedRow isFirst={index === 0} isLast={index === rows.length - 1}>
          <View accessible>
            <ListRow
              title={item.ticker}
              titleDetail={item.detail}
              subtitle={item.explanation}
              trailing={
                item.pct === null ? (
                  <AppText tone="secondary">Left out</AppText>
                ) : (
                  <PercentText pct={item.pct} hasArrow />
                )
              }
            />
          </View>
        </GroupedRow>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <View>
            <AppText role="heading" variant="heading">
              {episode.name}
            </AppText>
            <AppText tone="secondary">{formatEpisodePeriod(episode, locale)}</AppText>
          </View>
          <View accessible>
            {returnPct === null ? (
              <HeroFigure text={NO_TOTAL_LABEL} size="card" tone="secondary" />
            ) : (
              <HeroFigure
                text={formatPercent(returnPct, locale)}
                tone={directionTones[getDirection(returnPct)]}
              />
            )}
            <AppText variant="bodyStrong">{describeCoverage(historicalReturn, locale)}</AppText>
          </View>
          <AppText variant="caption" tone="secondary">
            {describeHistoryMethod([historicalReturn], view.baseCurrency)}
          </AppText>
          <AppText variant="caption" tone="secondary">
            {COMPOUNDING_NOTE}
          </AppText>
          <SectionHeader title="By holding" />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingTop: spacing.sm },
});
