import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { DisclaimerBanner } from '@/components/ui/DisclaimerBanner';
import { Screen } from '@/components/ui/Screen';
import { screenStyles } from '@/components/ui/screenStyles';
import { LIST_WINDOW_SIZE, SCREEN_GUTTER, spacing } from '@/constants/layout';
import { describeHistoryMethod, NO_SIMILAR_EPISODE_NOTE } from '@/domain/history/historyText';
import { createMix, hasCash, setMixWeight } from '@/domain/result/mix';
import { calculateMixOutcomes, selectMixReturns } from '@/domain/result/mixOutcome';
import type { ResultView } from '@/domain/result/resultView';
import { useLocale } from '@/hooks/useLocale';
import { MixCashBar } from './MixCashBar';
import { MixOutcomeTable } from './MixOutcomeTable';
import { MixRow } from './MixRow';

/** In a shorter window, measured in unscaled points, a pinned table would hide the sliders. */
const MIN_HEIGHT_TO_PIN_TABLE = 600;

export type MixEditorProps = { view: ResultView };

/** The whole what-if screen. The mix is local state, and `view` is never changed. */
export function MixEditor({ view }: MixEditorProps): ReactElement {
  const locale = useLocale();
  const { height, fontScale } = useWindowDimensions();
  const [mix, setMix] = useState(() => createMix(view));
  const originalReturns = useMemo(() => selectMixReturns(view), [view]);
  const changeWeight = useCallback((holdingKey: string, targetPct: string): void => {
    setMix((currentMix) => setMixWeight(currentMix, holdingKey, targetPct));
  }, []);

  const table = (
    <MixOutcomeTable outcomes={calculateMixOutcomes(view, originalReturns, mix, locale)} />
  );
  const isTablePinned = height / fontScale >= MIN_HEIGHT_TO_PIN_TABLE;
  const isShowingWorstEpisode =
    view.assumptions.episodeIds.length === 0 && originalReturns.length > 0;

  return (
    <Screen
      kind="pushed"
      isScrollable={false}
      header={
        <>
          <DisclaimerBanner />
          {isTablePinned && <View style={styles.pinnedTable}>{table}</View>}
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
            {!isTablePinned && table}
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
