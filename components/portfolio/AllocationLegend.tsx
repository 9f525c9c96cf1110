import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { assetTypeTones, toneColors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import type { AllocationShare } from '@/domain/portfolio/allocation';
import { ASSET_TYPE_LABELS } from '@/domain/portfolio/holding';
import { formatWeight } from '@/domain/percent';
import { useLocale } from '@/hooks/useLocale';

export type AllocationLegendProps = { allocation: readonly AllocationShare[] };

export function AllocationLegend({ allocation }: AllocationLegendProps): ReactElement {
  const locale = useLocale();
  return (
    <View style={styles.legend}>
      {allocation.map(({ assetType, weightPct }) => (
        <View key={assetType} style={styles.entry}>
          <View style={[styles.dot, { backgroundColor: toneColors[assetTypeTones[assetType]] }]} />
          <AppText variant="caption" tone="secondary">
            {`${ASSET_TYPE_LABELS[assetType]} `}
            <AppText variant="captionStrong">{formatWeight(weightPct, locale)}</AppText>
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.pill },
});
