import { useMemo, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { GroupedList } from '@/components/ui/GroupedList';
import { GroupedRow } from '@/components/ui/GroupedRow';
import { screenStyles } from '@/components/ui/screenStyles';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { spacing } from '@/constants/layout';
import { rankHistoricalReturns } from '@/domain/history/history';
import { createReturnRows, describeHistoryMethod } from '@/domain/history/historyText';
import type { ResultView } from '@/domain/result/resultView';
import { useLocale } from '@/hooks/useLocale';
import { ReturnBar } from './ReturnBar';

export type EpisodeListProps = { view: ResultView; onOpenEpisode: (episodeId: string) => void };

/** Every episode applied to the result's weights, worst first. */
export function EpisodeList({ view, onOpenEpisode }: EpisodeListProps): ReactElement {
  const locale = useLocale();
  const returns = useMemo(() => rankHistoricalReturns(view), [view]);
  const { projectionRow, episodeRows } = useMemo(
    () => createReturnRows(view, returns, locale),
    [view, returns, locale],
  );
  const hasTotal = returns.some(({ returnPct }) => returnPct !== null);

  return (
    <FlatList
      data={episodeRows}
      indicatorStyle="white"
      contentContainerStyle={screenStyles.content}
      renderItem={({ item, index }) => (
        <GroupedRow isFirst={index === 0} isLast={index === episodeRows.length - 1}>
          {view.assumptions.episodeIds.includes(item.key) && (
            <Badge tone="ai" label="Similar to your scenario" style={styles.badge} />
          )}
          <ReturnBar row={item} tone="info" onOpen={onOpenEpisode} />
        </GroupedRow>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <AppText variant="caption" tone="secondary">
            {describeHistoryMethod(returns, view.baseCurrency)}
          </AppText>
          <GroupedList>
            <ReturnBar row={projectionRow} tone="ai" />
          </GroupedList>
          <SectionHeader
            title={`${episodeRows.length} episodes${hasTotal ? ', worst first' : ''}`}
          />
        </View>
      }
      ListFooterComponent={
        <AppText variant="caption" tone="secondary" style={styles.footer}>
          Episodes differ in length and some overlap. Their dates and names were chosen by AI; the
          figures come from daily closing prices. The past doesn’t predict the future.
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.xs },
  badge: {
    alignSelf: 'flex-start',
    marginTop: spacing.md,
    marginBottom: -spacing.xs,
    marginHorizontal: spacing.lg,
  },
  footer: { marginTop: spacing.md },
});
