import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TextLink } from '@/components/ui/TextLink';
import { spacing } from '@/constants/layout';
import {
  describeExchangeRates,
  describeFxSource,
  describeStaleRates,
} from '@/domain/result/resultText';
import type { ResultView } from '@/domain/result/resultView';
import { useLocale } from '@/hooks/useLocale';

export type ExchangeRateSectionProps = { view: ResultView; onOpenUrl: (url: string) => void };

export function ExchangeRateSection({ view, onOpenUrl }: ExchangeRateSectionProps): ReactElement {
  const locale = useLocale();
  const staleNote = describeStaleRates(view);
  const attribution = view.fxSource?.attribution;

  return (
    <View>
      <SectionHeader title="Exchange rates" />
      <Card>
        {describeExchangeRates(view, locale).map(({ currency, currentText, projectedText }) => (
          <View key={currency} accessible style={styles.row}>
            <AppText variant="bodyStrong">{currentText}</AppText>
            <AppText variant="caption" tone="ai">
              {projectedText}
            </AppText>
          </View>
        ))}
        {!!staleNote && <Banner tone="warning" icon="clock" message={staleNote} />}
        <AppText variant="caption" tone="secondary">
          {describeFxSource(view, locale)}
        </AppText>
        {attribution && (
          <View style={styles.attribution}>
            <TextLink label={attribution.text} onPress={() => onOpenUrl(attribution.url)} />
          </View>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  // Negative margins keep the 44 pt touch target from enlarging the card.
  attribution: { alignItems: 'flex-start', marginVertical: -spacing.md, marginLeft: -spacing.sm },
});
