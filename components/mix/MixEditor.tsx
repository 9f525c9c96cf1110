import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { DisclaimerBanner } from '@/components/ui/DisclaimerBanner';
import { Screen } from '@/components/ui/Screen';
import { screenStyles } from '@/components/ui/screenStyles';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import { LIST_WINDOW_SIZE, SCREEN_GUTTER, spacing } from '@/constants/layout';
import { describeHistoryMethod, NO_SIMILAR_EPISODE_NOTE } from '@/domain/history/historyText';
import { createMix, hasCash, setMixWeight } from '@/domain/result/mix';
import { calculateMixOutcomes, selectMixReturns } from '@/domain/result/mixOutcome';
import type { ResultView } from '@/domain/result/resultView';
import { useLocale } from '@/hooks/useLocale';
import { MixCashBar } from './MixCashBar';
import { MixOutcomeTable } from './MixOutcomeTable';
import { MixRow } from './MixRow';

const MIN_HEIGHTS_TO_PIN = { table: 700, projection: 500 };

/** Returns how many outcomes stay in view above the sliders. `height` is in unscaled points. */
function countPinnedOutcomes(height: number, outcomeCount: number): number {
  if (height >= MIN_HEIGHTS_TO_PIN.table) return outcomeCount;
  return height >= MIN_HEIGHTS_TO_PIN.projection ? 1 : 0;
}

export type MixEditorProps = { view: ResultView };

/** The whole what-if screen. The mix is local state, and `view` is never changed. */
export function MixEditor({ view }: MixEditorProps): ReactElement {
  const locale = useLocale();
  const { height, fontScale } = useWindowLayout();
  const [mix, setMix] = useState(() => createMix(view));
  const originalReturns = useMemo(() => selectMixReturns(view), [view]);
  const changeWeight = useCallback((holdingKey: string, targetPct: string): void => {
    setMix((currentMix) => setMixWeight(currentMix, holdingKey, targetPct));
  }, []);

  const outcomes = calculateMixOutcomes(view, originalReturns, mix, locale);
  const pinnedCount = countPinnedOutcomes(height / fontScale, outcomes.length);
  const isShowingWorstEpisode =
    view.assumptions.episodeIds.length === 0 && originalReturns.length > 0;

  return (
    <Screen
      kind="pushed"
      isScrollable={false}
      header={
        <>
          <DisclaimerBanner />
          {pinnedCount > 0 && (
            <View style={styles.pinnedTable}>
              <MixOutcomeTable outcomes={outcomes.slice(0, pinnedCount)} />
            </View>
          )}
        </>
      }
      footer={<MixCashBar mix={mix} onReset={() => setMix(createMix(view))} />}
    >
      <FlatList
        data={mix.holdings}
        windowSize={LIST_WINDOW_SIZE}
        indicatorStyle="white"
        contentContainerStyle={screenStyles.content}
        renderItem={({ item, index }) => (
          <MixRow
            holding={item}
            isFirst={index === 0}
            isLast={index === mix.holdings.length - 1}
            canRaise={hasCash(mix)}
            onChangeWeight={changeWeight}
          />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            {pinnedCount < outcomes.length && (
              <MixOutcomeTable outcomes={outcomes.slice(pinnedCount)} />
            )}
            {isShowingWorstEpisode && (
              <AppText variant="caption" tone="secondary">
                {NO_SIMILAR_EPISODE_NOTE} This is the worst one for your original mix.
              </AppText>
            )}
            <AppText tone="secondary">
              Lower a holding and the difference goes to cash. Use that cash to raise another.
            </AppText>
          </View>
        }
        ListFooterComponent={
          <AppText variant="caption" tone="secondary" style={styles.footer}>
            Your portfolio and this result stay as they are. This is arithmetic, not a
            recommendation, and it ignores fees and tax.{' '}
            {describeHistoryMethod(originalReturns, view.baseCurrency)}
          </AppText>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  pinnedTable: {
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  header: { gap: spacing.sm, marginBottom: spacing.md },
  footer: { marginTop: spacing.md },
});
