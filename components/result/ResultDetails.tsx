import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { HistorySection } from '@/components/history/HistorySection';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { GroupedList } from '@/components/ui/GroupedList';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { spacing } from '@/constants/layout';
import { CONFIDENCE_NOTE, describeProvenance } from '@/domain/result/resultText';
import type { ResultView } from '@/domain/result/resultView';
import { useLocale } from '@/hooks/useLocale';
import { ExchangeRateSection } from './ExchangeRateSection';

export type ResultDetailsProps = {
  view: ResultView;
  /** Opens the FX feed's attribution link. */
  onOpenUrl: (url: string) => void;
  onOpenHistory?: () => void;
  onOpenEpisode?: (episodeId: string) => void;
  onOpenMix?: () => void;
};

/** Everything below the list of holdings. */
export const ResultDetails = memo(function ResultDetails({
  view,
  onOpenUrl,
  onOpenHistory,
  onOpenEpisode,
  onOpenMix,
}: ResultDetailsProps): ReactElement {
  const locale = useLocale();
  return (
    <View style={styles.sections}>
      <AppText variant="caption" tone="secondary">
        {CONFIDENCE_NOTE}
      </AppText>
      <HistorySection view={view} onOpenHistory={onOpenHistory} onOpenEpisode={onOpenEpisode} />
      {onOpenMix && (
        <GroupedList>
          <ListRow
            title="Try a different mix"
            subtitle="Change the weights and see the effect. It doesn’t use an analysis."
            leading={<IconTile icon="sliders" />}
            hasChevron
            onPress={() => onOpenMix()}
          />
        </GroupedList>
      )}
      {view.riskFactors.length > 0 && (
        <View>
          <SectionHeader title="Risk factors" />
          <View style={styles.risks}>
            {view.riskFactors.map((riskFactor, index) => (
              <Banner key={index} tone="warning" message={riskFactor} />
            ))}
          </View>
        </View>
      )}
      <ExchangeRateSection view={view} onOpenUrl={onOpenUrl} />
      <AppText variant="caption" tone="secondary" align="center">
        {describeProvenance(view, locale)}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  sections: { gap: spacing.lg, marginTop: spacing.sm },
  risks: { gap: spacing.sm },
});
