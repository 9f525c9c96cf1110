import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AmountText } from '@/components/ui/AmountText';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { HeroFigure } from '@/components/ui/HeroFigure';
import { directionTones } from '@/constants/colors';
import { SCREEN_GUTTER, spacing } from '@/constants/layout';
import { formatPercent, getDirection } from '@/domain/percent';
import { describeOutcome, describeUnrecognisedShare } from '@/domain/result/resultText';
import type { ResultView } from '@/domain/result/resultView';
import { useLocale } from '@/hooks/useLocale';
import { AssumptionGrid } from './AssumptionGrid';
import { HoldingChart } from './HoldingChart';

export type ResultSummaryProps = { view: ResultView; caption?: string };

/** Everything above the list of holdings. */
export const ResultSummary = memo(function ResultSummary({
  view,
  caption,
}: ResultSummaryProps): ReactElement {
  const locale = useLocale();
  const tone = directionTones[getDirection(view.overallPct)];
  const { amountText, horizonText } = describeOutcome(view, locale);
  const unrecognisedNote = describeUnrecognisedShare(view, locale);

  return (
    <View style={styles.sections}>
      <View style={styles.headline}>
        {!!caption && <AppText variant="captionStrong">{caption}</AppText>}
        <AppText tone="secondary">“{view.prompt}”</AppText>
        <View accessible>
          <HeroFigure
            text={formatPercent(view.overallPct, locale)}
            size="result"
            tone={tone === 'secondary' ? 'primary' : tone}
          />
          <View style={styles.outcome}>
            {!!amountText && (
              <AmountText
                text={amountText}
                reservedWidth={2 * SCREEN_GUTTER}
                variant="rowTitle"
                tone={tone}
              />
            )}
            <AppText tone="secondary" style={styles.horizon}>
              {horizonText}
            </AppText>
          </View>
        </View>
      </View>
      {!!unrecognisedNote && (
        <Banner tone="warning" icon="help-circle" message={unrecognisedNote} />
      )}
      <HoldingChart view={view} />
      <AssumptionGrid view={view} />
    </View>
  );
});

const styles = StyleSheet.create({
  sections: { gap: spacing.lg, marginBottom: spacing.lg },
  headline: { gap: spacing.xs, paddingTop: spacing.xs },
  outcome: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xs,
  },
  horizon: { flexShrink: 1 },
});
